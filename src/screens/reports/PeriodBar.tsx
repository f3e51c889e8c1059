import { zodResolver } from '@hookform/resolvers/zod';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useWindowDimensions } from 'react-native';
import { z } from 'zod';
import type { ReportPeriod } from '../../api';
import {
  Chip,
  ChipRow,
  DateField,
  FormSheet,
  OptionPickerSheet,
} from '../../components';
import type { Option } from '../../components';
import { useGym } from '../../store';
import { countDaysBetween, useFormatters } from '../../utils';
import {
  convertPeriod,
  createPeriod,
  formatPeriod,
  getPeriodUnit,
  listRecentPeriods,
  MAX_PERIOD_DAYS,
} from './period';
import type { PeriodUnit } from './period';
import type { ReportFilterProps } from './reportFilter';

const UNIT_OPTIONS: readonly Option<PeriodUnit | undefined>[] = [
  { value: 'day', label: 'Day' },
  { value: 'month', label: 'Month' },
  { value: 'year', label: 'Year' },
];
// Below this width, divided by the font scale, the icon would push the chip off the screen.
const MIN_WIDTH_FOR_ICON = 360;
const RANGE_OPTION = { value: 'range', label: 'Pick dates…' };

const rangeSchema = z
  .object({ from: z.string(), to: z.string() })
  .refine(({ from, to }) => from <= to, {
    path: ['to'],
    message: 'Pick a date on or after the first.',
  })
  .refine(({ from, to }) => countDaysBetween(from, to) < MAX_PERIOD_DAYS, {
    path: ['to'],
    message: `A report covers up to ${MAX_PERIOD_DAYS} days.`,
  });

/** Selects a day, a month, a year or any range. */
export function PeriodBar({
  filter,
  onChange,
}: ReportFilterProps): ReactElement {
  const { getToday, getLocalDate } = useFormatters();
  const firstDate = getLocalDate(useGym().createdAt);
  const [isListOpen, setIsListOpen] = useState(false);
  const [isRangeOpen, setIsRangeOpen] = useState(false);
  const { width, fontScale } = useWindowDimensions();
  const today = getToday();
  const unit = getPeriodUnit(filter);
  const recentOptions = (
    unit ? listRecentPeriods(unit, today, firstDate) : []
  ).map(period => ({
    value: period.from,
    label: formatPeriod(period, today),
  }));

  function selectOption(value: string): void {
    if (unit && value !== RANGE_OPTION.value) {
      onChange(createPeriod(unit, value));
    } else {
      setIsRangeOpen(true);
    }
  }

  return (
    <>
      <ChipRow
        label="Period"
        options={UNIT_OPTIONS}
        value={unit}
        onChange={newUnit =>
          newUnit && onChange(convertPeriod(filter, newUnit, today))
        }
        trailing={
          <Chip
            icon={width / fontScale < MIN_WIDTH_FOR_ICON ? undefined : Calendar}
            label={formatPeriod(filter, today)}
            isSelected={unit === undefined}
            onPress={() => (unit ? setIsListOpen(true) : setIsRangeOpen(true))}
          />
        }
      />
      <OptionPickerSheet
        title="Period"
        isVisible={isListOpen}
        options={[RANGE_OPTION, ...recentOptions]}
        value={filter.from}
        onSelect={selectOption}
        onClose={() => setIsListOpen(false)}
      />
      {isRangeOpen && (
        <RangeSheet
          period={filter}
          onSelect={onChange}
          onClose={() => setIsRangeOpen(false)}
        />
      )}
    </>
  );
}

interface RangeSheetProps {
  period: ReportPeriod;
  onSelect: (period: ReportPeriod) => void;
  onClose: () => void;
}

function RangeSheet({
  period: { from, to },
  onSelect,
  onClose,
}: RangeSheetProps): ReactElement {
  const today = useFormatters().getToday();
  const form = useForm({
    resolver: zodResolver(rangeSchema),
    defaultValues: { from, to: to < today ? to : today },
  });
  return (
    <FormSheet
      form={form}
      title="Pick dates"
      subtitle={`Up to ${MAX_PERIOD_DAYS} days`}
      submitLabel="Show report"
      onSubmit={async range => {
        onSelect(range);
        return true;
      }}
      onClose={onClose}
    >
      <DateField
        control={form.control}
        name="from"
        label="From"
        maximumDate={today}
      />
      <DateField
        control={form.control}
        name="to"
        label="To"
        maximumDate={today}
      />
    </FormSheet>
  );
}

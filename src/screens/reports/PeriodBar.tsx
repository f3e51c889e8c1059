import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { Chip, ChipRow, useIsNarrow } from '../../components';
import type { Option } from '../../components';
import { useFormatters } from '../../utils';
import { convertPeriod, formatPeriod, getPeriodUnit } from './period';
import type { PeriodUnit } from './period';
import { PeriodSheet } from './PeriodSheet';
import { RangeSheet } from './RangeSheet';
import type { ReportFilterProps } from './reportFilter';

const UNIT_OPTIONS: readonly Option<PeriodUnit | undefined>[] = [
  { value: 'day', label: 'Day' },
  { value: 'month', label: 'Month' },
  { value: 'year', label: 'Year' },
];

/** Selects a day, a month, a year or any range. */
export function PeriodBar({
  filter,
  onChange,
}: ReportFilterProps): ReactElement {
  const today = useFormatters().getToday();
  const [isListOpen, setIsListOpen] = useState(false);
  const [isRangeOpen, setIsRangeOpen] = useState(false);
  const isNarrow = useIsNarrow();
  const unit = getPeriodUnit(filter);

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
            icon={isNarrow ? undefined : Calendar}
            label={formatPeriod(filter, today)}
            isSelected={unit === undefined}
            onPress={() => (unit ? setIsListOpen(true) : setIsRangeOpen(true))}
          />
        }
      />
      {unit && (
        <PeriodSheet
          isVisible={isListOpen}
          unit={unit}
          selectedDate={filter.from}
          onSelect={onChange}
          onPickDates={() => setIsRangeOpen(true)}
          onClose={() => setIsListOpen(false)}
        />
      )}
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

import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Chip, Row } from '../../components';
import type { Option } from '../../components';
import { spacing } from '../../theme';
import { useFormatters } from '../../utils';
import { convertPeriod, formatPeriod, getPeriodUnit } from './period';
import type { PeriodUnit } from './period';
import { PeriodSheet } from './PeriodSheet';
import { RangeSheet } from './RangeSheet';
import type { ReportFilterProps } from './reportFilter';

const UNIT_OPTIONS: readonly Option<PeriodUnit>[] = [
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
  const unit = getPeriodUnit(filter);

  return (
    <>
      <Row wrap justify="space-between" style={styles.bar}>
        <Row role="radiogroup" aria-label="Period" gap="sm">
          {UNIT_OPTIONS.map(({ value, label }) => (
            <Chip
              key={value}
              role="radio"
              label={label}
              isSelected={value === unit}
              onPress={() => onChange(convertPeriod(filter, value, today))}
            />
          ))}
        </Row>
        <Chip
          icon={Calendar}
          label={formatPeriod(filter, today)}
          isSelected={unit === undefined}
          onPress={() => (unit ? setIsListOpen(true) : setIsRangeOpen(true))}
        />
      </Row>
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

const styles = StyleSheet.create({
  // A chip's touch target is taller than the chip.
  bar: { marginVertical: -spacing.xs, rowGap: 0, columnGap: spacing.sm },
});

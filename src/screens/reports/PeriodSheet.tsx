import CalendarRange from 'lucide-react-native/icons/calendar-range';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ReportPeriod } from '../../api';
import { Button, Chip, SectionLabel, Sheet, Stack } from '../../components';
import type { SheetVisibilityProps } from '../../components';
import { useGym } from '../../store';
import { spacing } from '../../theme';
import { useFormatters } from '../../utils';
import type { CalendarDate } from '../../utils';
import { createPeriod } from './period';
import type { PeriodUnit } from './period';
import { listPeriodGroups } from './periodGroups';

const TITLES: Record<PeriodUnit, string> = {
  day: 'Pick a day',
  month: 'Pick a month',
  year: 'Pick a year',
};

interface PeriodSheetProps extends SheetVisibilityProps {
  unit: PeriodUnit;
  /** The first date of the selected period. */
  selectedDate: CalendarDate;
  onSelect: (period: ReportPeriod) => void;
  onPickDates: () => void;
}

/** A grid of the recent days, or of the months or years since the gym was set up. */
export function PeriodSheet({
  unit,
  selectedDate,
  onSelect,
  onPickDates,
  ...visibility
}: PeriodSheetProps): ReactElement {
  const { getToday, getLocalDate } = useFormatters();
  const firstDate = getLocalDate(useGym().createdAt);
  const { onClose } = visibility;
  return (
    <Sheet
      {...visibility}
      title={TITLES[unit]}
      footer={
        <Button
          label="Pick dates"
          variant="secondary"
          icon={CalendarRange}
          onPress={() => {
            onClose();
            onPickDates();
          }}
        />
      }
    >
      {listPeriodGroups(unit, getToday(), firstDate).map(
        ({ title, options }) => (
          <Stack key={title ?? unit} gap="sm">
            {title && <SectionLabel title={title} />}
            <View
              role="radiogroup"
              aria-label={title ?? TITLES[unit]}
              style={styles.grid}
            >
              {options.map(({ value, label }) => (
                <View
                  key={value}
                  style={[styles.cell, unit === 'day' && styles.wideCell]}
                >
                  <Chip
                    role="radio"
                    label={label}
                    isSelected={value === selectedDate}
                    onPress={() => {
                      onClose();
                      onSelect(createPeriod(unit, value));
                    }}
                  />
                </View>
              ))}
            </View>
          </Stack>
        ),
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -spacing.xs,
  },
  cell: { width: '25%', paddingHorizontal: spacing.xs },
  wideCell: { width: '50%' },
});

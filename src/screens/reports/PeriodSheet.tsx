import CalendarRange from 'lucide-react-native/icons/calendar-range';
import type { ReactElement } from 'react';
import type { ReportPeriod } from '../../api';
import { Button, SectionLabel, Sheet, Stack } from '../../components';
import type { SheetVisibilityProps } from '../../components';
import { useGym } from '../../store';
import { useFormatters } from '../../utils';
import type { CalendarDate } from '../../utils';
import { ChipGrid } from './ChipGrid';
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
            <ChipGrid
              label={title ?? TITLES[unit]}
              columnCount={unit === 'day' ? 2 : 4}
              options={options}
              value={selectedDate}
              onChange={date => {
                onClose();
                onSelect(createPeriod(unit, date));
              }}
            />
          </Stack>
        ),
      )}
    </Sheet>
  );
}

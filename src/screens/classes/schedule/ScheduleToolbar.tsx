import type { LucideIcon } from 'lucide-react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MapPin from 'lucide-react-native/icons/map-pin';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import type { ReactElement } from 'react';
import type { ScheduleOptions } from '../../../api';
import {
  DayStrip,
  IconButton,
  OptionPickerSheet,
  Row,
  Stack,
  Text,
} from '../../../components';
import { addDays, countDaysBetween, useFormatters } from '../../../utils';
import type { Schedule } from './useSchedule';

const DAYS_PER_WEEK = 7;
// Slots exist four weeks ahead.
const HORIZON_DAYS = 28;
const WEEK_NAMES: Record<number, string | undefined> = {
  [-1]: 'Last week',
  0: 'This week',
  1: 'Next week',
};

interface ScheduleToolbarProps {
  schedule: Schedule;
  options: ScheduleOptions | undefined;
}

export function ScheduleToolbar({
  schedule,
  options,
}: ScheduleToolbarProps): ReactElement {
  const { week, date, view, filters, selectDate, changeFilters } = schedule;
  const { getToday, formatShortDate } = useFormatters();
  const today = getToday();
  const weekOffset = Math.ceil(
    countDaysBetween(today, week.from) / DAYS_PER_WEEK,
  );
  const dates = Array.from({ length: DAYS_PER_WEEK }, (_, index) =>
    addDays(week.from, index),
  );

  function moveByWeeks(weekCount: number): void {
    const isCurrentWeek = weekOffset + weekCount === 0;
    selectDate(
      isCurrentWeek ? today : addDays(week.from, weekCount * DAYS_PER_WEEK),
    );
  }

  return (
    <Stack gap="sm">
      <Row gap="sm">
        <Row fill gap="xxs">
          <IconButton
            icon={ChevronLeft}
            label="Previous week"
            variant="text"
            onPress={() => moveByWeeks(-1)}
          />
          <Text
            variant="bodyStrong"
            numberOfLines={1}
            maxFontSizeMultiplier={1}
          >
            {WEEK_NAMES[weekOffset] ?? formatShortDate(week.from)}
          </Text>
          <IconButton
            icon={ChevronRight}
            label="Next week"
            variant="text"
            isDisabled={week.to >= addDays(today, HORIZON_DAYS)}
            onPress={() => moveByWeeks(1)}
          />
        </Row>
        <FilterButton
          noun="trainer"
          title="Trainer"
          allLabel="All trainers"
          icon={UserRound}
          choices={options?.trainers}
          value={filters.trainerId}
          hasBadge={filters.trainerId !== undefined}
          onSelect={trainerId => changeFilters({ trainerId })}
        />
        <FilterButton
          noun="branch"
          title="Branch"
          allLabel="All branches"
          icon={MapPin}
          choices={options?.branches}
          value={filters.branchId}
          onSelect={branchId => changeFilters({ branchId })}
        />
      </Row>
      {view === 'day' && (
        <DayStrip
          dates={dates}
          value={date}
          today={today}
          onChange={selectDate}
        />
      )}
    </Stack>
  );
}

interface FilterButtonProps {
  noun: string;
  title: string;
  allLabel: string;
  icon: LucideIcon;
  choices: readonly { id: string; name: string }[] | undefined;
  value: string | undefined;
  hasBadge?: boolean;
  onSelect: (id: string | undefined) => void;
}

/** Draws nothing while there is nothing to choose between. */
function FilterButton({
  noun,
  title,
  allLabel,
  icon,
  choices = [],
  value,
  hasBadge,
  onSelect,
}: FilterButtonProps): ReactElement | null {
  const [isOpen, setIsOpen] = useState(false);
  if (choices.length < 2 && !hasBadge) {
    return null;
  }
  return (
    <>
      <IconButton
        icon={icon}
        label={`Filter by ${noun}`}
        hasBadge={hasBadge}
        onPress={() => setIsOpen(true)}
      />
      <OptionPickerSheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        title={title}
        options={[
          { value: '', label: allLabel },
          ...choices.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        value={value ?? ''}
        onSelect={id => onSelect(id || undefined)}
      />
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import type { ScheduleOptions } from '../../../api';
import { EmptyState } from '../../../components';
import type { ButtonProps } from '../../../components';
import { addDays, formatDate, useFormatters } from '../../../utils';
import { useIsDesk } from '../useIsDesk';
import type { Schedule } from './useSchedule';

interface ScheduleEmptyStateProps {
  schedule: Schedule;
  options: ScheduleOptions | undefined;
}

export function ScheduleEmptyState({
  schedule: { view, week, filters, nextDate, selectDate, changeFilters },
  options,
}: ScheduleEmptyStateProps): ReactElement {
  const navigation = useNavigation();
  const isDesk = useIsDesk();
  const today = useFormatters().getToday();
  const trainer = options?.trainers.find(({ id }) => id === filters.trainerId);
  const addBatchAction = isDesk
    ? { label: 'Add a batch', onPress: () => navigation.navigate('BatchForm') }
    : undefined;

  function getContent(): {
    title: string;
    message?: string;
    action?: ButtonProps;
  } {
    const title = `No classes ${view === 'day' ? 'on this day' : 'in this week'}`;
    if (trainer) {
      return {
        title,
        message: `${trainer.name} isn’t teaching then.`,
        action: {
          label: 'Show all trainers',
          variant: 'secondary',
          onPress: () => changeFilters({ trainerId: undefined }),
        },
      };
    }
    if (nextDate) {
      return {
        title,
        action: {
          label: `See ${formatDate(nextDate, 'dddd')}’s classes`,
          variant: 'secondary',
          onPress: () => selectDate(nextDate),
        },
      };
    }
    // `options.trainers` lists those who teach from this week onwards.
    if (options?.trainers.length === 0) {
      return {
        title: 'No classes scheduled yet',
        message: isDesk
          ? 'Add a batch for each class that repeats every week.'
          : 'They appear here once the gym adds them.',
        action: addBatchAction,
      };
    }
    if (week.from <= today) {
      return {
        title,
        action: {
          label: 'See the next week',
          variant: 'secondary',
          onPress: () => selectDate(addDays(week.to, 1)),
        },
      };
    }
    const hasOtherBranches =
      filters.branchId !== undefined && (options?.branches.length ?? 0) > 1;
    return {
      title,
      message: `Try another ${view}${hasOtherBranches ? ' or branch' : ''}.`,
      action: addBatchAction,
    };
  }

  return (
    <EmptyState
      isCompact
      icon={CalendarDays}
      tone="neutral"
      {...getContent()}
    />
  );
}

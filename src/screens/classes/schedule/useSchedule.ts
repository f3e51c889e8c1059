import { useEffect, useState } from 'react';
import type { Slot } from '../../../api';
import type { ListState } from '../../../components';
import { addDays, getCalendarRange, useFormatters } from '../../../utils';
import type { CalendarDate } from '../../../utils';
import type { ScheduleTarget } from '../routes';
import { getSlotPhase } from '../slotStatus';
import { useNow } from '../useNow';
import { useWeekSlots } from './useWeekSlots';

export type ScheduleView = 'day' | 'week';

export interface ScheduleFilters {
  branchId?: string;
  trainerId?: string;
}

interface ScheduleConfig {
  /** Undefined shows every branch. */
  defaultBranchId?: string;
  /** One of the user's own profiles; shows the schedule as a member sees it. */
  ownMemberId?: string;
  /** Each new object opens the day view on its `date`, or on the default day without one. */
  params?: ScheduleTarget;
  /** Makes the default day the first with a slot yet to start, and lists this week from today. */
  shouldSkipPastDays?: boolean;
}

export interface Schedule {
  now: number;
  date: CalendarDate;
  week: { from: CalendarDate; to: CalendarDate };
  /** The first day of `week` after `date` that has a slot. */
  nextDate: CalendarDate | undefined;
  view: ScheduleView;
  filters: ScheduleFilters;
  /** The slots of `date` or of `week`, by `view`. */
  list: ListState<Slot>;
  selectDate: (date: CalendarDate) => void;
  selectView: (view: ScheduleView) => void;
  changeFilters: (changes: ScheduleFilters) => void;
}

/** Loads a week at a time, so that switching between its days needs no request. */
export function useSchedule({
  defaultBranchId,
  ownMemberId,
  params,
  shouldSkipPastDays,
}: ScheduleConfig): Schedule {
  const now = useNow();
  const today = useFormatters().getToday();
  const [view, selectView] = useState<ScheduleView>('day');
  const [selectedDate, selectDate] = useState(params?.date);
  // The Monday from which to look for the default day when this week has no slot left.
  const [searchDate, setSearchDate] = useState(today);
  const [filters, setFilters] = useState<ScheduleFilters>({
    branchId: defaultBranchId,
  });

  useEffect(() => {
    setFilters(current => ({ ...current, branchId: defaultBranchId }));
  }, [defaultBranchId]);
  // The tab stays mounted overnight, so a new day clears the selection.
  useEffect(() => selectDate(undefined), [today]);
  useEffect(() => {
    selectDate(params?.date);
    selectView('day');
  }, [params]);

  const defaultDate = searchDate > today ? searchDate : today;
  const week = getCalendarRange(selectedDate ?? defaultDate, 'isoWeek');
  const slots = useWeekSlots({ ...week, ...filters, memberId: ownMemberId });
  const weekSlots = slots.items;

  const isSearching = shouldSkipPastDays && selectedDate === undefined;
  const nextSlot = isSearching
    ? weekSlots?.find(slot => getSlotPhase(slot, now) === 'upcoming')
    : undefined;
  const date = selectedDate ?? nextSlot?.localDate ?? defaultDate;
  const isWeekExhausted =
    isSearching && weekSlots !== undefined && !slots.hasMore && !nextSlot;
  // Looks one week further, then settles on today.
  useEffect(() => {
    if (!isWeekExhausted) {
      return;
    }
    if (defaultDate === today) {
      setSearchDate(addDays(week.to, 1));
    } else {
      setSearchDate(today);
      selectDate(today);
    }
  }, [defaultDate, isWeekExhausted, today, week.to]);

  const isDayIncomplete =
    view === 'day' &&
    slots.hasMore &&
    (weekSlots?.at(-1)?.localDate ?? '') <= date;
  const { loadMore, error } = slots;
  useEffect(() => {
    if (isDayIncomplete && !error) {
      loadMore();
    }
  }, [isDayIncomplete, error, loadMore]);

  const daySlots = isDayIncomplete
    ? undefined
    : weekSlots?.filter(slot => slot.localDate === date);
  const listedWeekSlots =
    shouldSkipPastDays && today <= week.to
      ? weekSlots?.filter(slot => slot.localDate >= today)
      : weekSlots;
  return {
    now,
    date,
    week,
    nextDate: weekSlots?.find(slot => slot.localDate > date)?.localDate,
    view,
    filters,
    list: { ...slots, items: view === 'day' ? daySlots : listedWeekSlots },
    selectDate,
    selectView,
    changeFilters: changes =>
      setFilters(current => ({ ...current, ...changes })),
  };
}

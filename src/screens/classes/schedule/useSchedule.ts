import { useEffect, useState } from 'react';
import { usePagedList } from '../../../api';
import type { Slot } from '../../../api';
import type { ListState } from '../../../components';
import { addDays, getCalendarRange, useFormatters } from '../../../utils';
import type { CalendarDate } from '../../../utils';
import { getSlotPhase } from '../slotStatus';
import { useNow } from '../useNow';

const PAGE_LIMIT = 200;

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
  /** Each new object moves the schedule to its date. */
  params?: { date?: CalendarDate };
  /** Opens on the first day with a class yet to start, and lists this week from today. */
  shouldSkipPastDays?: boolean;
}

export interface Schedule {
  now: number;
  date: CalendarDate;
  week: { from: CalendarDate; to: CalendarDate };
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
  const [filters, setFilters] = useState<ScheduleFilters>({
    branchId: defaultBranchId,
  });

  useEffect(() => {
    setFilters(current => ({ ...current, branchId: defaultBranchId }));
  }, [defaultBranchId]);
  useEffect(() => {
    if (params?.date) {
      selectDate(params.date);
    }
  }, [params]);

  const week = getCalendarRange(selectedDate ?? today, 'isoWeek');
  const slots = usePagedList('listSlots', {
    ...week,
    ...filters,
    memberId: ownMemberId,
    limit: PAGE_LIMIT,
  });
  // While another week loads, `slots.items` still holds the previous one.
  const firstDate = slots.items?.[0]?.localDate;
  const hasWeek = firstDate
    ? firstDate >= week.from && firstDate <= week.to
    : !slots.isFetching;
  const weekSlots = hasWeek ? slots.items : undefined;

  const nextSlot = shouldSkipPastDays
    ? weekSlots?.find(slot => getSlotPhase(slot, now) === 'upcoming')
    : undefined;
  const date = selectedDate ?? nextSlot?.localDate ?? today;
  // On a Sunday with no class left, the next one is in another week.
  const isWeekOver =
    shouldSkipPastDays &&
    !selectedDate &&
    today === week.to &&
    weekSlots !== undefined &&
    !slots.hasMore &&
    !nextSlot;
  useEffect(() => {
    if (isWeekOver) {
      selectDate(addDays(today, 1));
    }
  }, [isWeekOver, today]);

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
    view,
    filters,
    list: { ...slots, items: view === 'day' ? daySlots : listedWeekSlots },
    selectDate,
    selectView,
    changeFilters: changes =>
      setFilters(current => ({ ...current, ...changes })),
  };
}

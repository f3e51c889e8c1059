import type { MemberSummary } from '../../api';
import type { PillProps } from '../../components';
import {
  addDays,
  countDaysBetween,
  formatCount,
  formatShortDate,
} from '../../utils';
import type { CalendarDate } from '../../utils';

/** Returns the status of `member` in the user's words, with the special cases of a plan. */
export function describeMemberStatus(
  { status, planPhase, startDate, endDate }: MemberSummary,
  today: CalendarDate,
): PillProps {
  if (status === 'frozen') {
    return { label: 'Frozen', tone: 'info' };
  }
  if (planPhase === 'none') {
    return { label: 'No plan', tone: 'neutral' };
  }
  if (planPhase === 'upcoming' && startDate !== null) {
    return {
      label: `Starts ${formatShortDate(startDate, today)}`,
      tone: 'violet',
    };
  }
  if (planPhase === 'used_up') {
    return { label: 'Used up', tone: 'danger' };
  }
  // A cached summary can predate `today`, so the end date is checked as well as the status.
  if (status === 'expired' || endDate === null || endDate < today) {
    return { label: 'Expired', tone: 'danger' };
  }
  if (status === 'expiring') {
    const daysLeft = countDaysBetween(today, endDate);
    return {
      label:
        daysLeft === 0 ? 'Ends today' : `${formatCount(daysLeft, 'day')} left`,
      tone: 'warning',
    };
  }
  return { label: 'Active', tone: 'accent' };
}

/** Returns what matters most about the plan: `back 1 Feb`, `6 left`, `ends 3 Oct` or `ended 28 Dec`. */
export function describePlanProgress(
  { planPhase, endDate, frozenUntil, sessionsLeft }: MemberSummary,
  today: CalendarDate,
): string | null {
  if (frozenUntil !== null) {
    return `back ${formatShortDate(addDays(frozenUntil, 1), today)}`;
  }
  if (sessionsLeft !== null && planPhase !== 'ended') {
    return `${sessionsLeft} left`;
  }
  if (endDate === null) {
    return null;
  }
  return `${endDate < today ? 'ended' : 'ends'} ${formatShortDate(endDate, today)}`;
}

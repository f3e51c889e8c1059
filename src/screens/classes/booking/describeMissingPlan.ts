import type { MemberSummary } from '../../../api';
import { formatShortDate } from '../../../utils';
import type { CalendarDate } from '../../../utils';

export interface MissingPlanText {
  message: string;
  detail: string;
}

/** Tells a member why no plan of theirs covers `date`, and what to do about it. */
export function describeMissingPlan(
  { planPhase, startDate, endDate, frozenUntil }: MemberSummary,
  date: CalendarDate,
  today: CalendarDate,
): MissingPlanText {
  const renewalHint = 'Renew at the front desk to book.';
  if (planPhase === 'used_up') {
    return { message: 'No sessions left', detail: renewalHint };
  }
  if (startDate === null || endDate === null) {
    return {
      message: 'No active plan',
      detail: 'Choose a plan at the front desk to book.',
    };
  }
  if (frozenUntil !== null && date <= frozenUntil) {
    return {
      message: `Plan frozen until ${formatShortDate(frozenUntil, today)}`,
      detail: 'Book a later class, or ask the front desk to unfreeze it.',
    };
  }
  if (date < startDate) {
    return {
      message: `Plan starts on ${formatShortDate(startDate, today)}`,
      detail: 'Classes from that day can be booked.',
    };
  }
  if (endDate < date) {
    const verb = endDate < today ? 'ended' : 'ends';
    return {
      message: `Plan ${verb} on ${formatShortDate(endDate, today)}`,
      detail: renewalHint,
    };
  }
  // A freeze that has not started, or a gap between two memberships.
  return {
    message: 'No active plan on this day',
    detail: 'Pick another day, or ask the front desk.',
  };
}

import type { Member } from '../../api';
import type { Tone } from '../../theme';
import {
  addDays,
  countDaysBetween,
  formatShortDate,
  isPositiveMoney,
  joinDetails,
} from '../../utils';
import type { CalendarDate } from '../../utils';
import { describeMemberStatus } from '../members/memberStatus';

export interface Countdown {
  count: number;
  unit: string;
  /** The share of the plan's days that is left. Absent when `count` is of sessions. */
  fraction?: number;
}

export interface PlanOverview {
  statusLabel: string;
  tone: Tone;
  detail: string;
  countdown?: Countdown;
}

const RENEWAL_HINT = 'Renew at the front desk';

/** Describes a member's plan to that member. It stays right when `member` was stored days ago. */
export function buildPlanOverview(
  member: Member,
  today: CalendarDate,
): PlanOverview {
  const { planPhase, startDate, endDate, frozenUntil } = member;
  const { label, tone = 'accent' } = describeMemberStatus(member, today);
  const status = { statusLabel: label, tone };

  if (planPhase === 'used_up') {
    return { ...status, detail: `No sessions left. ${RENEWAL_HINT}.` };
  }
  if (startDate === null || endDate === null) {
    return { ...status, detail: 'Choose a plan at the front desk.' };
  }
  const lastDay = formatShortDate(endDate, today);
  if (endDate < today) {
    return { ...status, detail: `Ended ${lastDay}. ${RENEWAL_HINT}.` };
  }
  if (frozenUntil !== null) {
    const returnDate = formatShortDate(addDays(frozenUntil, 1), today);
    return { ...status, detail: `Back ${returnDate} · ends ${lastDay}` };
  }
  if (planPhase === 'upcoming') {
    return { ...status, detail: `Runs until ${lastDay}` };
  }

  const dayCount = countDaysBetween(today, endDate);
  const fraction = (dayCount + 1) / (countDaysBetween(startDate, endDate) + 1);
  const isExpiring = member.status === 'expiring';
  const count = member.sessionsLeft ?? dayCount;
  const noun = member.sessionsLeft === null ? 'day' : 'session';
  return {
    statusLabel: isExpiring && dayCount > 0 ? 'Ending soon' : label,
    tone,
    detail: isExpiring
      ? `Ends ${lastDay}\n${RENEWAL_HINT}`
      : joinDetails(
          `Ends ${lastDay}`,
          !isPositiveMoney(member.balance) && 'nothing due',
        ),
    countdown: {
      count,
      unit: count === 1 ? `${noun} left` : `${noun}s left`,
      fraction: member.sessionsLeft === null ? fraction : undefined,
    },
  };
}

import type { Formatters } from '../../utils';
import { isVisitor } from './checkInCandidate';
import type { CheckInCandidate } from './checkInCandidate';

export interface Refusal {
  message: string;
  /** Absent for a visitor, whose records the user cannot open. */
  nextStep?: { label: string; route: 'SellPlan' | 'Membership' };
}

const RENEW_STEP = { label: 'Renew plan', route: 'SellPlan' } as const;
const SELL_STEP = { label: 'Sell a plan', route: 'SellPlan' } as const;
const VIEW_STEP = { label: 'View plan', route: 'Membership' } as const;

/** Explains why `candidate` has no active plan. */
export function describeRefusal(
  candidate: CheckInCandidate,
  { formatShortDate }: Formatters,
): Refusal {
  if (isVisitor(candidate)) {
    return {
      message: `${candidate.name} belongs to another branch, and can sort out a plan there.`,
    };
  }
  const { name, planName, planPhase, startDate, endDate, frozenUntil } =
    candidate;
  const subject = `${name}’s ${planName} plan`;
  if (frozenUntil) {
    return {
      message: `${subject} is frozen until ${formatShortDate(frozenUntil)}.`,
      nextStep: VIEW_STEP,
    };
  }
  if (planPhase === 'upcoming' && startDate) {
    return {
      message: `${subject} starts on ${formatShortDate(startDate)}.`,
      nextStep: VIEW_STEP,
    };
  }
  if (planPhase === 'used_up') {
    return {
      message: `${name} has used every session of ${planName}.`,
      nextStep: RENEW_STEP,
    };
  }
  if (planPhase === 'ended' && endDate) {
    return {
      message: `${subject} ended on ${formatShortDate(endDate)}.`,
      nextStep: RENEW_STEP,
    };
  }
  return {
    message: `${name} has no plan that covers today.`,
    nextStep: SELL_STEP,
  };
}

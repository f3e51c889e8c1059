import type { Member, MemberStatus, MemberSummary } from '../../api';
import { addDays, isPositiveMoney, subtractMoney } from '../../utils';
import type { CalendarDate, Money } from '../../utils';
import { filterByKind } from './queuedMutation';
import type { QueuedMutation } from './queuedMutation';

// Estimates for display without a connection. The server judges every queued item again.

const EXPIRING_DAY_COUNT = 6;

/** Returns the function that brings a summary from an earlier day up to `today`. */
export function createSummaryAdvancer(
  today: CalendarDate,
): <Summary extends MemberSummary>(summary: Summary) => Summary {
  const lastExpiringDate = addDays(today, EXPIRING_DAY_COUNT);

  return summary => {
    const { startDate, endDate, frozenUntil, planPhase } = summary;
    const isRunning = planPhase === 'current' || planPhase === 'upcoming';
    const isFrozen = frozenUntil !== null && frozenUntil >= today;
    if (!isRunning || isFrozen || startDate === null || endDate === null) {
      return summary;
    }
    const hasEnded = endDate < today;
    const runningStatus: MemberStatus =
      endDate <= lastExpiringDate ? 'expiring' : 'active';
    const runningPhase = startDate <= today ? 'current' : planPhase;
    return {
      ...summary,
      frozenUntil: null,
      status: hasEnded ? 'expired' : runningStatus,
      planPhase: hasEnded ? 'ended' : runningPhase,
    };
  };
}

/** A payment that a member's balance does not include yet. */
export interface UncountedPayment {
  id: string;
  memberId: string;
  amount: Money;
}

/** Lists the payments that will lower a balance: a transfer that has not arrived does not. */
export function listQueuedPayments(
  mutations: readonly QueuedMutation[],
): UncountedPayment[] {
  return filterByKind(mutations, 'payment')
    .filter(({ request }) => !request.isPending)
    .map(({ request: { id, memberId, amount } }) => ({ id, memberId, amount }));
}

function applyPayment(member: Member, amount: Money): Member {
  const balance = subtractMoney(member.balance, amount);
  const dueSince = isPositiveMoney(balance) ? member.dueSince : null;
  return { ...member, balance, dueSince };
}

function applyCheckIn(member: Member): Member {
  if (!member.sessionsLeft) {
    return member;
  }
  const sessionsLeft = member.sessionsLeft - 1;
  return sessionsLeft > 0
    ? { ...member, sessionsLeft }
    : { ...member, sessionsLeft, planPhase: 'used_up', status: 'expired' };
}

/** Returns the function that applies `mutations` and `savedPayments` to a member. */
export function createMemberUpdater(
  mutations: readonly QueuedMutation[],
  savedPayments: readonly UncountedPayment[] = [],
): (member: Member) => Member {
  const updates = new Map<string, ((member: Member) => Member)[]>();
  function addUpdate(id: string, update: (member: Member) => Member): void {
    updates.set(id, [...(updates.get(id) ?? []), update]);
  }

  // A payment is in both lists for a moment.
  const payments = [...savedPayments, ...listQueuedPayments(mutations)];
  new Map(payments.map(payment => [payment.id, payment])).forEach(
    ({ memberId, amount }) =>
      addUpdate(memberId, member => applyPayment(member, amount)),
  );
  filterByKind(mutations, 'check_in')
    .filter(({ request }) => !request.overrideReason)
    .forEach(({ request }) => addUpdate(request.memberId, applyCheckIn));

  return member =>
    updates
      .get(member.id)
      ?.reduce((result, update) => update(result), member) ?? member;
}

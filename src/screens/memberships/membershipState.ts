import type { Freeze, MembershipDetails, MembershipState } from '../../api';
import type { PillProps } from '../../components';
import type { CalendarDate } from '../../utils';

export const MEMBERSHIP_STATE_PILLS: Record<MembershipState, PillProps> = {
  upcoming: { label: 'Upcoming', tone: 'violet' },
  active: { label: 'Current', tone: 'accent' },
  expired: { label: 'Ended', tone: 'neutral' },
  cancelled: { label: 'Cancelled', tone: 'danger' },
};

export function isUnfinished({ state }: MembershipDetails): boolean {
  return state === 'active' || state === 'upcoming';
}

/** Lists the current and future freezes, earliest first. */
export function listOpenFreezes(
  membership: MembershipDetails,
  today: CalendarDate,
): Freeze[] {
  return isUnfinished(membership)
    ? membership.freezes.filter(freeze => freeze.endDate >= today)
    : [];
}

export function findCurrentFreeze(
  membership: MembershipDetails,
  today: CalendarDate,
): Freeze | undefined {
  return listOpenFreezes(membership, today).find(
    freeze => freeze.startDate <= today,
  );
}

/** Finds the membership in force, time-based first, otherwise the next. `history` is newest first. */
export function findMainMembership(
  history: readonly MembershipDetails[],
): MembershipDetails | undefined {
  const unfinished = history.filter(isUnfinished).reverse();
  const active = unfinished.filter(({ state }) => state === 'active');
  return (
    active.find(({ planType }) => planType !== 'sessions') ??
    active.at(0) ??
    unfinished.at(0)
  );
}

export function getCreditUnit({
  planType,
}: MembershipDetails): 'days' | 'sessions' {
  return planType === 'sessions' ? 'sessions' : 'days';
}

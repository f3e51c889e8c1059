import type { Member, MemberTotals, Plan } from '../api';
import { buildId, TEST_BRANCH } from './sessionFixtures';

/** 9:41 on Monday 11 January 2027 in the test gym's time zone. The fixtures' dates assume it. */
export const TEST_NOW = new Date('2027-01-11T14:41:00Z');

export function buildPage<Item>(
  items: Item[],
  nextCursor: string | null = null,
): { items: Item[]; nextCursor: string | null } {
  return { items, nextCursor };
}

export function buildMember(overrides: Partial<Member> = {}): Member {
  return {
    id: buildId(1001),
    branchId: TEST_BRANCH.id,
    name: 'Ben Okafor',
    phone: '+14155550132',
    email: null,
    gender: null,
    birthDate: null,
    emergencyContact: null,
    biometricId: null,
    photoId: null,
    joinedOn: '2025-03-04',
    deletedAt: null,
    status: 'active',
    planPhase: 'current',
    planName: 'Monthly',
    startDate: '2027-01-03',
    endDate: '2027-02-02',
    sessionsLeft: null,
    frozenUntil: null,
    balance: '0.00',
    dueSince: null,
    ...overrides,
  };
}

export function buildMemberTotals(
  overrides: Partial<MemberTotals> = {},
): MemberTotals {
  return {
    totalCount: 486,
    activeCount: 401,
    expiringCount: 11,
    expiredCount: 68,
    frozenCount: 6,
    debtorCount: 18,
    dueAmount: '2310.00',
    ...overrides,
  };
}

export function buildPlan(overrides: Partial<Plan> = {}): Plan {
  return {
    id: buildId(2001),
    name: 'Monthly',
    type: 'calendar_month',
    durationValue: 1,
    price: '60.00',
    maxBookingsPerWeek: null,
    active: true,
    ...overrides,
  };
}

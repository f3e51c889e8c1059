import type {
  CancellationPreview,
  MembershipDetails,
  PaymentDetails,
} from '../api';
import { buildPayment } from './deskFixtures';
import { buildMember } from './memberFixtures';
import { buildId, TEST_BRANCH } from './sessionFixtures';

export function buildMembership(
  overrides: Partial<MembershipDetails> = {},
): MembershipDetails {
  return {
    id: buildId(5001),
    memberId: buildMember().id,
    planId: buildId(5002),
    planName: 'Monthly',
    planType: 'calendar_month',
    durationValue: 1,
    maxBookingsPerWeek: null,
    startDate: '2027-01-03',
    endDate: '2027-02-02',
    sessionsLeft: null,
    price: '60.00',
    discount: '0.00',
    createdAt: '2027-01-03T12:00:00Z',
    cancelledAt: null,
    state: 'active',
    freezes: [],
    events: [],
    ...overrides,
  };
}

export function buildPaymentDetails(
  overrides: Partial<PaymentDetails> = {},
): PaymentDetails {
  return {
    payment: buildPayment(),
    collectorName: 'Nadia Silva',
    branchName: TEST_BRANCH.name,
    planName: 'Monthly',
    refunds: [],
    correctedPaymentId: null,
    isCorrectable: true,
    ...overrides,
  };
}

export function buildCancellationPreview(): CancellationPreview {
  return {
    movedRenewals: [],
    removedFreezes: [],
    credit: {
      defaultAmount: '44.52',
      maxAmount: '60.00',
      writtenOffAmount: '0.00',
      hasAttendance: true,
      unusedCount: 23,
      totalCount: 31,
    },
    creditAmount: '44.52',
    previousBalance: '60.00',
    balance: '15.48',
  };
}

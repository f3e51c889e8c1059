import type { Attendance, Payment, Receipt } from '../api';
import { buildMember, TEST_NOW } from './memberFixtures';
import { buildId, buildUser, TEST_BRANCH } from './sessionFixtures';

export function buildPayment(overrides: Partial<Payment> = {}): Payment {
  const member = buildMember();
  return {
    id: buildId(3001),
    memberId: member.id,
    memberName: member.name,
    branchId: TEST_BRANCH.id,
    membershipId: null,
    amount: '60.00',
    refundedAmount: '0.00',
    taxRate: null,
    method: 'cash',
    status: 'paid',
    externalRef: null,
    note: null,
    collectedBy: buildUser().id,
    paidAt: TEST_NOW.toISOString(),
    receiptNo: 'IRON-001044',
    ...overrides,
  };
}

export function buildReceipt(overrides: Partial<Receipt> = {}): Receipt {
  return {
    receiptNo: 'IRON-001044',
    gymName: 'Ironworks Gym',
    gymAddress: null,
    gymTaxId: null,
    branchName: TEST_BRANCH.name,
    memberName: buildMember().name,
    collectorName: 'Nadia Silva',
    planName: 'Monthly',
    startDate: '2027-01-03',
    endDate: '2027-02-02',
    balance: '0.00',
    taxAmount: null,
    payment: buildPayment(),
    ...overrides,
  };
}

export function buildAttendance(
  overrides: Partial<Attendance> = {},
): Attendance {
  const member = buildMember();
  return {
    id: buildId(4001),
    memberId: member.id,
    memberName: member.name,
    photoId: null,
    memberBranchId: TEST_BRANCH.id,
    branchId: TEST_BRANCH.id,
    source: 'manual',
    checkIn: '2027-01-11T14:10:00Z',
    checkOut: null,
    autoCloseAt: '2027-01-11T18:10:00Z',
    isFlagged: false,
    overrideReason: null,
    undoneAt: null,
    ...overrides,
  };
}

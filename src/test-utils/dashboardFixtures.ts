import type { Dashboard } from '../api';
import { buildMemberTotals } from './memberFixtures';

export function buildDashboard(overrides: Partial<Dashboard> = {}): Dashboard {
  return {
    date: '2027-01-11',
    openAttendanceCount: 23,
    checkInCount: 87,
    checkInsByHour: Array(24).fill(0),
    revenue: '1240.00',
    paymentCount: 14,
    revenueByDay: ['900.00', '1240.00'],
    joinsByDay: [2, 3],
    overdueCount: 18,
    overdueAmount: '2310.00',
    endingTodayCount: 3,
    members: buildMemberTotals(),
    ...overrides,
  };
}

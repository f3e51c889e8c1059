import type { ComponentType } from 'react';
import { BatchFormScreen } from '../screens/classes/batches/BatchFormScreen';
import { RosterScreen } from '../screens/classes/roster/RosterScreen';
import { MemberClassesScreen } from '../screens/classes/schedule/MemberClassesScreen';
import { StaffScheduleScreen } from '../screens/classes/schedule/StaffScheduleScreen';
import { TrainerTodayScreen } from '../screens/classes/trainer/TrainerTodayScreen';
import { DashboardScreen } from '../screens/dashboard/DashboardScreen';
import { MemberHomeScreen } from '../screens/memberHome/MemberHomeScreen';
import { MemberPaymentsScreen } from '../screens/memberHome/MemberPaymentsScreen';
import { MemberFormScreen } from '../screens/members/form/MemberFormScreen';
import { MembershipScreen } from '../screens/memberships/MembershipScreen';
import { NotificationsScreen } from '../screens/notifications/NotificationsScreen';
import { ReportsScreen } from '../screens/reports/ReportsScreen';
import {
  advanceTime,
  buildAttendance,
  buildMember,
  buildPage,
  buildPayment,
  buildUser,
  createFakeApi,
  renderScreen,
  TEST_BRANCH,
  TEST_NOW,
} from '../test-utils';
import {
  buildBatch,
  buildBookingWeek,
  buildRoster,
  buildRosterEntry,
  buildSlot,
  TEST_TRAINER,
} from '../test-utils/classFixtures';
import { buildMembership } from '../test-utils/correctionFixtures';
import { buildDashboard } from '../test-utils/dashboardFixtures';
import { buildNotification } from '../test-utils/notificationFixtures';
import { REVENUE_REPORT, SLOT_TOTALS } from '../test-utils/reportFixtures';

const LATENCY_MS = 1000;
const member = buildMember();
const slot = buildSlot();
const admin = buildUser();
const trainer = buildUser({ role: 'trainer' });
const memberUser = buildUser({ role: 'member', members: [member] });

function createSlowApi() {
  const api = createFakeApi({
    getBatch: buildBatch(),
    getBookingWeek: buildBookingWeek(),
    getDashboard: buildDashboard(),
    getMember: member,
    getRevenueReport: REVENUE_REPORT,
    getRoster: buildRoster(slot, [buildRosterEntry(1)]),
    getScheduleOptions: { branches: [TEST_BRANCH], trainers: [TEST_TRAINER] },
    getTeachingSummary: {
      week: SLOT_TOTALS,
      month: SLOT_TOTALS,
      year: SLOT_TOTALS,
    },
    listAttendance: buildPage([buildAttendance()]),
    listMemberships: buildPage([buildMembership()]),
    listNotifications: buildPage([buildNotification()]),
    listPayments: buildPage([buildPayment()]),
    listSlots: buildPage([slot]),
    listTrainers: buildPage([
      { ...TEST_TRAINER, role: 'trainer', branchIds: [TEST_BRANCH.id] },
    ]),
  });
  api.setLatency(LATENCY_MS);
  return api;
}

beforeEach(() => jest.setSystemTime(TEST_NOW));

// The desk's tabs and the member profile are in requestCounts.test.tsx.
it.each<[string, ComponentType<any>, typeof admin, object?]>([
  ['the dashboard', DashboardScreen, admin, undefined],
  ['the desk’s schedule', StaffScheduleScreen, admin, undefined],
  ['a roster', RosterScreen, admin, { slotId: slot.id }],
  ['a batch’s form', BatchFormScreen, admin, { batchId: buildBatch().id }],
  ['a member’s form', MemberFormScreen, admin, { memberId: member.id }],
  ['a membership', MembershipScreen, admin, { memberId: member.id }],
  ['the reports', ReportsScreen, admin, undefined],
  ['the notifications', NotificationsScreen, admin, undefined],
  ['a trainer’s day', TrainerTodayScreen, trainer, undefined],
  ['a member’s home', MemberHomeScreen, memberUser, undefined],
  ['a member’s schedule', MemberClassesScreen, memberUser, undefined],
  ['a member’s payments', MemberPaymentsScreen, memberUser, undefined],
])(
  'sends every request of %s before the first response',
  async (_name, Screen, user, params) => {
    const api = createSlowApi();
    await renderScreen(Screen, { api, user, params: params as never });
    await advanceTime(LATENCY_MS / 2);
    const firstRound = api.listRequestNames();

    await advanceTime(5 * LATENCY_MS);

    expect(firstRound).not.toEqual([]);
    expect(api.listRequestNames()).toEqual(firstRound);
  },
);

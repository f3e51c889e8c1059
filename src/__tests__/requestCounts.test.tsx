import { fireEvent, screen } from '@testing-library/react-native';
import { enqueueMutation } from '../store/offline';
import {
  advanceTime,
  buildAttendance,
  buildMember,
  buildMemberTotals,
  buildPage,
  buildPayment,
  buildUser,
  createFakeApi,
  pressButton,
  TEST_NOW,
} from '../test-utils';
import { buildDashboard } from '../test-utils/dashboardFixtures';
import { PREFERENCES } from '../test-utils/notificationFixtures';
import {
  buildCheckInDraft,
  buildPaymentDraft,
} from '../test-utils/offlineFixtures';
import { renderApp } from '../test-utils/renderApp';

const member = buildMember({ balance: '40.00', dueSince: '2027-01-03' });
const due = {
  member,
  memberId: member.id,
  balance: member.balance,
  daysOverdue: 8,
  lastReminder: null,
};

/** One round trip takes this long, so content that needs two rounds is missing after one. */
const LATENCY_MS = 1000;
const ONE_ROUND_MS = LATENCY_MS * 1.5;

async function renderDesk() {
  const api = createFakeApi({
    getAttendanceCounts: { openCount: 1, todayCount: 1 },
    getDashboard: buildDashboard(),
    getMe: buildUser(),
    getMember: member,
    getMemberTotals: buildMemberTotals(),
    getNotificationPreferences: PREFERENCES,
    listDues: { ...buildPage([due]), totalCount: 1, totalAmount: due.balance },
    listMembers: buildPage([member]),
    listOpenAttendance: buildPage([buildAttendance()]),
    listPayments: buildPage([buildPayment()]),
    listPlans: buildPage([]),
    recordCheckIn: buildAttendance(),
    recordPayment: buildPayment(),
  });
  api.setLatency(LATENCY_MS);
  const context = await renderApp({ api });
  await advanceTime(ONE_ROUND_MS);
  return context;
}

async function openTab(name: string) {
  fireEvent.press(screen.getByLabelText(name));
  await advanceTime(ONE_ROUND_MS);
}

async function openProfile() {
  fireEvent.press(screen.getByText(member.name));
  await advanceTime(0);
}

beforeEach(() => jest.setSystemTime(TEST_NOW));

it('shows Home after one round of requests', async () => {
  await renderDesk();

  expect(screen.getByText('87 check-ins today')).toBeOnTheScreen();
});

it.each(['Members', 'Check-in', 'Dues'])(
  'shows %s after one round of requests',
  async tabName => {
    await renderDesk();

    await openTab(tabName);

    expect(screen.getByText(member.name)).toBeOnTheScreen();
  },
);

it('shows a profile and its payments after one round of requests', async () => {
  await renderDesk();
  await openTab('Members');

  await openProfile();
  await advanceTime(ONE_ROUND_MS);

  expect(screen.getByText('$60.00 · Cash')).toBeOnTheScreen();
});

it('shows a profile seen before without waiting for a response', async () => {
  await renderDesk();
  await openTab('Members');
  await openProfile();
  await advanceTime(ONE_ROUND_MS);
  await pressButton('Back');
  await advanceTime(30_000);

  await openProfile();

  expect(screen.getByText('$60.00 · Cash')).toBeOnTheScreen();
});

async function reopenInvalidatedProfile() {
  const { api, store } = await renderDesk();
  await openTab('Members');
  await openProfile();
  await advanceTime(ONE_ROUND_MS);
  await pressButton('Back');
  api.setHandlers({ getMember: { ...member, balance: '15.00' } });
  store.dispatch(enqueueMutation(buildPaymentDraft(1, '25.00')));
  await advanceTime(5 * LATENCY_MS);
  await openProfile();
}

it('shows a profile seen before a write without waiting for a response', async () => {
  await reopenInvalidatedProfile();

  expect(screen.getByText('$60.00 · Cash')).toBeOnTheScreen();
});

it('prefills a payment with the current balance, not the cached one', async () => {
  await reopenInvalidatedProfile();

  await pressButton(/^Collect/);
  await advanceTime(ONE_ROUND_MS);

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('15');
});

it('refetches only what a check-in can change', async () => {
  const { api, store } = await renderDesk();
  await openTab('Members');
  await openTab('Check-in');
  const earlierCount = api.listRequestNames().length;

  store.dispatch(enqueueMutation(buildCheckInDraft(1)));
  await advanceTime(5 * LATENCY_MS);

  expect(api.listRequestNames().slice(earlierCount).sort()).toEqual([
    'getAttendanceCounts',
    'getDashboard',
    'getMemberTotals',
    'listDirectoryChanges',
    'listMembers',
    'listOpenAttendance',
    'listSlots',
    'recordCheckIn',
  ]);
});

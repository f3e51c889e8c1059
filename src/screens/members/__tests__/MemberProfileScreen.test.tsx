import { fireEvent, screen } from '@testing-library/react-native';
import type { Member } from '../../../api';
import {
  buildId,
  buildMember,
  buildPage,
  createErrorReply,
  createFakeApi,
  renderScreen,
  TEST_NOW,
} from '../../../test-utils';
import type { FakeHandlers } from '../../../test-utils';
import { MemberProfileScreen } from '../profile/MemberProfileScreen';

const memberId = buildMember().id;

function renderProfile(
  overrides: Partial<Member> = {},
  handlers: FakeHandlers = {},
) {
  const api = createFakeApi({
    getMember: buildMember(overrides),
    listPayments: buildPage([]),
    ...handlers,
  });
  return renderScreen(MemberProfileScreen, { api, params: { memberId } });
}

beforeEach(() => jest.setSystemTime(TEST_NOW));

it('shows the amount due and the days overdue', async () => {
  await renderProfile({ balance: '40.00', dueSince: '2026-12-15' });

  expect(await screen.findByText('$40.00 due')).toBeOnTheScreen();
  expect(screen.getByText('27 days overdue')).toBeOnTheScreen();
});

it('shows a negative balance as credit', async () => {
  await renderProfile({ balance: '-15.00' });

  expect(await screen.findByText('$15.00 in credit')).toBeOnTheScreen();
});

it('offers Sell plan to a member without a plan', async () => {
  const { onNavigate } = await renderProfile({
    status: 'expired',
    planPhase: 'none',
    planName: null,
    startDate: null,
    endDate: null,
  });

  fireEvent.press(await screen.findByRole('button', { name: 'Sell plan' }));

  expect(onNavigate.mock.lastCall[0].payload).toMatchObject({
    name: 'SellPlan',
    params: { memberId },
  });
});

it("dials the member's number", async () => {
  const { services } = await renderProfile();

  fireEvent.press(await screen.findByRole('button', { name: 'Call' }));

  expect(services.externalApps.openDialer).toHaveBeenCalledWith('+14155550132');
});

it('shows an error when no app can dial', async () => {
  const { services } = await renderProfile();
  jest
    .mocked(services.externalApps.openDialer)
    .mockRejectedValue(new Error('No handler'));

  fireEvent.press(await screen.findByRole('button', { name: 'Call' }));

  expect(
    await screen.findByText(/^Couldn’t open the dialler/),
  ).toBeOnTheScreen();
});

it('requests only the history of the selected tab', async () => {
  const { api } = await renderProfile();

  await screen.findByText('No payments yet');

  expect(api.getRequests('listAttendance')).toEqual([]);
  expect(api.getRequests('listMemberships')).toEqual([]);
});

it('lists a past plan at its price after discount', async () => {
  const membership = {
    id: buildId(1),
    memberId,
    planId: buildId(2),
    planName: 'Quarterly',
    planType: 'calendar_month' as const,
    durationValue: 3,
    maxBookingsPerWeek: null,
    startDate: '2026-10-01',
    endDate: '2026-12-31',
    sessionsLeft: null,
    price: '160.00',
    discount: '10.00',
    createdAt: '2026-10-01T12:00:00Z',
    cancelledAt: null,
    state: 'expired' as const,
    freezes: [],
    events: [],
  };
  await renderProfile({}, { listMemberships: buildPage([membership]) });

  fireEvent.press(await screen.findByRole('tab', { name: 'Plan history' }));

  expect(await screen.findByText('Quarterly · $150')).toBeOnTheScreen();
});

it('says so when the member is not found', async () => {
  await renderProfile({}, { getMember: createErrorReply(404, 'not_found') });

  expect(await screen.findByText('Not available')).toBeOnTheScreen();
});

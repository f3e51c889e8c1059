import { fireEvent, screen } from '@testing-library/react-native';
import type { Member } from '../../../api';
import {
  buildAttendance,
  buildId,
  buildMember,
  buildPage,
  buildPayment,
  buildUser,
  createFakeApi,
  createFakeServices,
  pressButton,
  renderScreen,
  TEST_NOW,
} from '../../../test-utils';
import { MemberHomeScreen } from '../MemberHomeScreen';
import { MemberPaymentsScreen } from '../MemberPaymentsScreen';

const PARENT = buildMember();
const CHILD = buildMember({
  id: buildId(2),
  name: 'Ada Okafor',
  planName: 'Junior',
  balance: '40.00',
  dueSince: '2027-01-03',
});
const RECEIPT_NO = /IRON-000007/;

function createOptions(members: Member[] = [PARENT]) {
  const payment = buildPayment({ receiptNo: 'IRON-000007' });
  return {
    user: buildUser({ role: 'member', members }),
    services: createFakeServices(),
    api: createFakeApi({
      listBookings: buildPage([]),
      listPayments: ({ params }) =>
        buildPage(params.memberId === PARENT.id ? [payment] : []),
      listAttendance: buildPage([
        buildAttendance({ checkIn: '2027-01-05T15:00:00Z' }),
        buildAttendance({ checkIn: '2027-01-05T04:00:00Z' }),
      ]),
    }),
  };
}

beforeEach(() => jest.setSystemTime(TEST_NOW));

it('counts the visits of the last 7 days in the gym’s time zone', async () => {
  await renderScreen(MemberHomeScreen, createOptions());

  expect(await screen.findByText('1 visit in 7 days')).toBeOnTheScreen();
});

it('shows only the selected profile after switching', async () => {
  await renderScreen(MemberHomeScreen, createOptions([PARENT, CHILD]));
  await screen.findByText(RECEIPT_NO);

  fireEvent.press(screen.getByRole('radio', { name: 'Ada' }));

  expect(await screen.findByText('$40.00 due')).toBeOnTheScreen();
  expect(screen.queryByText(RECEIPT_NO)).toBeNull();
});

it('shows full names when two profiles share a first name', async () => {
  const son = buildMember({ id: buildId(2), name: 'Ben Okafor Jr' });

  await renderScreen(MemberHomeScreen, createOptions([PARENT, son]));

  expect(
    await screen.findByRole('radio', { name: 'Ben Okafor Jr' }),
  ).toBeOnTheScreen();
});

it('lists the stored payments after a restart without a connection', async () => {
  const options = createOptions();
  await renderScreen(MemberHomeScreen, options);
  await screen.findByText(RECEIPT_NO);
  screen.unmount();
  options.api.setReachable(false);

  await renderScreen(MemberPaymentsScreen, options);

  expect(await screen.findByText(RECEIPT_NO)).toBeOnTheScreen();
});

it('asks for notification permission only after the member agrees', async () => {
  const options = createOptions();
  const { hasPermission, requestPermission } =
    options.services.localNotifications;
  jest.mocked(hasPermission).mockResolvedValue(false);
  await renderScreen(MemberHomeScreen, options);
  await screen.findByText('Never miss a class');
  expect(requestPermission).not.toHaveBeenCalled();

  await pressButton('Turn on reminders');

  expect(requestPermission).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Never miss a class')).toBeNull();
});

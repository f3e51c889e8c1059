import { act, screen, waitFor } from '@testing-library/react-native';
import { api as appApi } from '../../../api';
import type { Notification } from '../../../api';
import { signOut } from '../../../store';
import {
  buildId,
  buildMember,
  buildPage,
  buildUser,
  createFakeApi,
  createFakeServices,
  renderWithProviders,
  TEST_NOW,
} from '../../../test-utils';
import {
  buildNotification,
  PREFERENCES,
} from '../../../test-utils/notificationFixtures';
import { NotificationHost } from '../NotificationHost';
import { usePushRegistration } from '../usePushRegistration';

function Registration() {
  usePushRegistration();
  return null;
}

async function renderHost(undelivered: Notification[], hasPermission = true) {
  const services = createFakeServices();
  const localNotifications = jest.mocked(services.localNotifications);
  localNotifications.hasPermission.mockResolvedValue(hasPermission);
  const context = await renderWithProviders(
    <>
      <Registration />
      <NotificationHost />
    </>,
    {
      services,
      user: buildUser({ role: 'member', members: [buildMember()] }),
      api: createFakeApi({
        getNotificationSummary: { unreadCount: 1, undelivered },
        getNotificationPreferences: PREFERENCES,
        getCheckInToken: { token: 'frontrack:abc' },
        listBookings: buildPage([]),
        acknowledgeNotifications: undefined,
        markNotificationsRead: undefined,
      }),
    },
  );
  const waitForAcknowledgement = (ids: string[]) =>
    waitFor(() =>
      expect(
        context.api.getRequests('acknowledgeNotifications').map(r => r.body),
      ).toEqual([{ ids }]),
    );
  return { ...context, localNotifications, waitForAcknowledgement };
}

beforeEach(() => jest.setSystemTime(TEST_NOW));

it('displays an undelivered notification once across refetches', async () => {
  const notification = buildNotification();
  const host = await renderHost([notification]);

  await host.waitForAcknowledgement([notification.id]);
  await act(async () => {
    host.store.dispatch(appApi.util.invalidateTags(['notifications']));
  });

  expect(host.localNotifications.display.mock.calls).toEqual([
    [expect.objectContaining({ title: '$40.00 is due' })],
  ]);
});

it('merges several undelivered notifications into one message', async () => {
  const ids = [buildId(1), buildId(2)];
  const host = await renderHost(ids.map(id => buildNotification({ id })));

  await host.waitForAcknowledgement(ids);

  expect(host.localNotifications.display.mock.calls).toEqual([
    [expect.objectContaining({ title: '2 new notifications' })],
  ]);
});

it('shows the message in the app when permission is denied', async () => {
  const notification = buildNotification();
  const host = await renderHost([notification], false);

  await host.waitForAcknowledgement([notification.id]);

  expect(screen.getByText('$40.00 is due')).toBeOnTheScreen();
  expect(host.localNotifications.display).not.toHaveBeenCalled();
});

it('opens Payments when a dues notification is tapped', async () => {
  const notification = buildNotification();
  const host = await renderHost([notification]);
  await host.waitForAcknowledgement([notification.id]);
  const { display, onOpen } = host.localNotifications;

  await act(async () =>
    onOpen.mock.lastCall![0](display.mock.lastCall![0].data),
  );

  expect(host.onNavigate.mock.lastCall[0].payload.params.screen).toBe(
    'MemberPayments',
  );
});

it('schedules the expiry alerts', async () => {
  const { localNotifications } = await renderHost([]);

  await waitFor(() =>
    expect(localNotifications.replaceScheduled.mock.lastCall?.[0]).toHaveLength(
      2,
    ),
  );
});

it('keeps scheduled notifications when the app is closed', async () => {
  const { localNotifications } = await renderHost([]);

  screen.unmount();

  expect(localNotifications.cancelAll).not.toHaveBeenCalled();
});

it('removes all notifications at sign-out', async () => {
  const { services, store } = await renderWithProviders(<Registration />, {
    api: createFakeApi({ signOut: undefined }),
  });

  await act(() => store.dispatch(signOut()));

  expect(services.localNotifications.cancelAll).toHaveBeenCalledTimes(1);
});

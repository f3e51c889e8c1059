import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  buildId,
  buildMember,
  buildPage,
  buildUser,
  createErrorReply,
  createFakeApi,
  pressButton,
  renderScreen,
  TEST_NOW,
} from '../../../test-utils';
import {
  buildNotification,
  PREFERENCES,
} from '../../../test-utils/notificationFixtures';
import { NotificationBell } from '../NotificationBell';
import { NotificationSettingsScreen } from '../NotificationSettingsScreen';
import { NotificationsScreen } from '../NotificationsScreen';

const FLAGGED_CHECK_IN = buildNotification({
  kind: 'check_in_flagged',
  title: 'Came in with no active plan',
});

function createListApi(notification = FLAGGED_CHECK_IN) {
  return createFakeApi({
    listNotifications: buildPage([notification]),
    getNotificationSummary: { unreadCount: 1, undelivered: [] },
    markNotificationsRead: undefined,
  });
}

async function switchOffClassEmails() {
  const toggle = await screen.findByLabelText('Class changes');
  await act(async () => {
    fireEvent(toggle, 'valueChange', false);
  });
}

beforeEach(() => jest.setSystemTime(TEST_NOW));

it('names the unread count on the bell', async () => {
  await renderScreen(NotificationBell, { api: createListApi() });

  expect(
    await screen.findByRole('button', { name: 'Notifications, 1 unread' }),
  ).toBeOnTheScreen();
});

it('marks a tapped notification read', async () => {
  const { api } = await renderScreen(NotificationsScreen, {
    api: createListApi(),
  });

  await pressButton(/Ben Okafor: Came in with no active plan/);

  expect(api.getRequests('markNotificationsRead')[0].body).toEqual({
    ids: [FLAGGED_CHECK_IN.id],
  });
});

it('opens Check-in from a flagged check-in', async () => {
  const { onNavigate } = await renderScreen(NotificationsScreen, {
    api: createListApi(),
  });

  await pressButton(/Came in with no active plan/);

  expect(onNavigate.mock.lastCall[0].payload.params.screen).toBe('Attendance');
});

it('opens the schedule of a trainer’s own member profile from a booking notification', async () => {
  const profile = buildMember();
  const target = { memberId: profile.id, slotId: buildId(1) };
  const { onNavigate } = await renderScreen(NotificationsScreen, {
    user: buildUser({ role: 'trainer', members: [profile] }),
    api: createListApi(
      buildNotification({
        ...target,
        kind: 'waitlist_promoted',
        title: 'Spin is booked',
      }),
    ),
  });

  await pressButton(/Spin is booked/);

  expect(onNavigate.mock.lastCall[0].payload).toMatchObject({
    name: 'BookClass',
    params: target,
  });
});

it('saves a changed preference and keeps the others', async () => {
  const api = createFakeApi({
    getNotificationPreferences: PREFERENCES,
    updateNotificationPreferences: PREFERENCES,
  });
  await renderScreen(NotificationSettingsScreen, { api });

  await switchOffClassEmails();

  expect(api.getRequests('updateNotificationPreferences')[0].body).toEqual({
    ...PREFERENCES,
    classEmails: false,
  });
});

it('restores the switch and reports the error when saving fails', async () => {
  const api = createFakeApi({
    getNotificationPreferences: PREFERENCES,
    updateNotificationPreferences: createErrorReply(500, 'internal'),
  });
  await renderScreen(NotificationSettingsScreen, { api });

  await switchOffClassEmails();

  expect(await screen.findByText(/went wrong on our side/)).toBeOnTheScreen();
  await waitFor(() =>
    expect(screen.getByLabelText('Class changes')).toHaveProp('value', true),
  );
});

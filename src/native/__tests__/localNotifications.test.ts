import notifee, { EventType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { createLocalNotifications } from '../localNotifications';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const MESSAGE = { title: 'Spin <b>', body: 'R&B', data: { target: '{}' } };
const mockedNotifee = jest.mocked(notifee);

afterEach(() => {
  jest.clearAllMocks();
  jest.restoreAllMocks();
});

it('skips a scheduled notification whose time has passed', async () => {
  const futureMs = Date.now() + 60_000;

  await createLocalNotifications().replaceScheduled([
    { ...MESSAGE, timeMs: Date.now() },
    { ...MESSAGE, timeMs: futureMs },
  ]);

  expect(mockedNotifee.createTriggerNotification.mock.calls).toEqual([
    [expect.anything(), { type: 0, timestamp: futureMs }],
  ]);
});

it('cancels only after a replacement in progress has finished', async () => {
  const notifications = createLocalNotifications();

  await Promise.all([
    notifications.replaceScheduled([
      { ...MESSAGE, timeMs: Date.now() + 60_000 },
    ]),
    notifications.cancelAll(),
  ]);

  const { cancelAllNotifications, createTriggerNotification } = mockedNotifee;
  expect(cancelAllNotifications.mock.invocationCallOrder[0]).toBeGreaterThan(
    createTriggerNotification.mock.invocationCallOrder[0],
  );
});

it('escapes markup on Android', async () => {
  const notifications = createLocalNotifications();
  jest.replaceProperty(Platform, 'OS', 'android');

  await notifications.display(MESSAGE);

  expect(mockedNotifee.displayNotification).toHaveBeenCalledWith(
    expect.objectContaining({ title: 'Spin &lt;b>', body: 'R&amp;B' }),
  );
});

it('passes a tap that precedes the listener to it once', () => {
  const notifications = createLocalNotifications();
  const handleEvent = mockedNotifee.onForegroundEvent.mock.lastCall![0];
  handleEvent({ type: EventType.PRESS, detail: { notification: MESSAGE } });
  const listener = jest.fn();

  notifications.onOpen(listener)();
  notifications.onOpen(listener);

  expect(listener.mock.calls).toEqual([[MESSAGE.data]]);
});

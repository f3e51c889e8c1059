import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import type {
  Event,
  Notification,
  NotificationSettings,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { reportError } from '../services';
import type {
  LocalNotification,
  LocalNotifications,
  NotificationData,
} from '../services';
import { colors } from '../theme';

const CHANNEL = {
  id: 'reminders',
  name: 'Reminders and class updates',
  importance: AndroidImportance.HIGH,
};
// Notifee throws for a trigger that is not in the future when it validates it.
const MIN_TRIGGER_DELAY_MS = 5000;

function isAuthorized({ authorizationStatus }: NotificationSettings): boolean {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

function buildNotification({
  title,
  body,
  data,
}: LocalNotification): Notification {
  // Android renders the title and body as HTML.
  const escapeText = (text: string): string =>
    Platform.OS === 'android'
      ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;')
      : text;
  return {
    title: escapeText(title),
    body: escapeText(body),
    data,
    android: {
      channelId: CHANNEL.id,
      smallIcon: 'ic_notification',
      color: colors.accent,
      // Without a press action, a tap does not open the app.
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  };
}

/** Call it once, before the app renders: Notifee needs its background handler by then. */
export function createLocalNotifications(): LocalNotifications {
  let openListener: ((data: NotificationData) => void) | null = null;
  let unhandledData: NotificationData | null = null;
  let lastWrite: Promise<unknown> = Promise.resolve();

  function handleOpen(notification: Notification | undefined): void {
    const data = (notification?.data ?? {}) as NotificationData;
    unhandledData = openListener ? null : data;
    openListener?.(data);
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      handleOpen(detail.notification);
    }
  }

  // Interleaved replacements would each keep their triggers, also after a sign-out.
  function enqueueWrite(write: () => Promise<void>): Promise<void> {
    const result = lastWrite.then(write, write);
    lastWrite = result;
    return result;
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  // iOS reports the notification that started the app as a foreground event.
  if (Platform.OS === 'android') {
    notifee.getInitialNotification().then(
      initial => initial && handleOpen(initial.notification),
      error => reportError('getInitialNotification failed', error),
    );
  }

  return {
    hasPermission: () => notifee.getNotificationSettings().then(isAuthorized),
    requestPermission: () => notifee.requestPermission().then(isAuthorized),
    async display(notification) {
      await notifee.createChannel(CHANNEL);
      await notifee.displayNotification(buildNotification(notification));
    },
    replaceScheduled: notifications =>
      enqueueWrite(async () => {
        await notifee.createChannel(CHANNEL);
        await notifee.cancelTriggerNotifications();
        for (const notification of notifications) {
          if (notification.timeMs > Date.now() + MIN_TRIGGER_DELAY_MS) {
            // Without `alarmManager`, Android uses WorkManager and needs no exact-alarm permission.
            await notifee.createTriggerNotification(
              buildNotification(notification),
              { type: TriggerType.TIMESTAMP, timestamp: notification.timeMs },
            );
          }
        }
      }),
    cancelAll: () => enqueueWrite(() => notifee.cancelAllNotifications()),
    onOpen(listener) {
      openListener = listener;
      if (unhandledData) {
        listener(unhandledData);
        unhandledData = null;
      }
      return () => {
        openListener = null;
      };
    },
  };
}

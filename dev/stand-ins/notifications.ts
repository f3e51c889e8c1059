import { createPushGateway } from '../../src/services';
import type {
  LocalNotifications,
  NotificationData,
  PushGateway,
} from '../../src/services';
import { isPermissionGranted } from './permissions';
import { recordCall } from './recordedCalls';

const PROMPTED_KEY = 'frontrack.permission.notifications.prompted';

declare global {
  interface Window {
    /** Set it to true to make every `PushGateway.send` reject. */
    isPushFailing?: boolean;
    /** Does what a tap on a notification with `data` does. */
    openNotification?: (data: NotificationData) => void;
  }
}

/** As on a phone, permission is missing until the app has asked for it. */
export const localNotifications: LocalNotifications = {
  hasPermission: async () =>
    localStorage.getItem(PROMPTED_KEY) !== null &&
    isPermissionGranted('notifications'),
  async requestPermission() {
    localStorage.setItem(PROMPTED_KEY, 'true');
    return isPermissionGranted('notifications');
  },
  display: async notification =>
    recordCall('displayNotification', notification),
  replaceScheduled: async notifications =>
    recordCall('scheduleNotifications', notifications),
  cancelAll: async () => recordCall('cancelNotifications'),
  onOpen(listener) {
    window.openNotification = listener;
    return () => delete window.openNotification;
  },
};

const gateway = createPushGateway(localNotifications);

/** Records each send in `window.recordedCalls`. */
export const pushGateway: PushGateway = {
  ...gateway,
  async send(...args) {
    recordCall('sendPush', ...args);
    if (window.isPushFailing) {
      throw new Error('Simulated push failure');
    }
    await gateway.send(...args);
  },
};

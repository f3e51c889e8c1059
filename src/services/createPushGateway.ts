import type { LocalNotifications } from './LocalNotifications';
import type { PushGateway, PushMessage } from './PushGateway';

/** Returns the gateway that shows messages as local notifications. */
export function createPushGateway(
  localNotifications: LocalNotifications,
): PushGateway {
  const handlers = new Set<(message: PushMessage) => void>();
  let registeredUserId: string | null = null;

  return {
    async register(token) {
      registeredUserId = token;
      if (token === null) {
        await localNotifications.cancelAll();
      }
    },
    async send(userId, title, body, data = {}) {
      if (!(await localNotifications.hasPermission())) {
        throw new Error('Notification permission is not granted');
      }
      if (userId !== registeredUserId) {
        throw new Error(`userId ${userId} is not registered on this device`);
      }
      await localNotifications.display({ title, body, data });
      handlers.forEach(handler => handler({ userId, title, body, data }));
    },
    onReceive(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
  };
}

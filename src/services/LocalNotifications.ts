export type NotificationData = Record<string, string>;

export interface LocalNotification {
  title: string;
  body: string;
  /** Passed to the `onOpen` listener. */
  data: NotificationData;
}

export interface ScheduledNotification extends LocalNotification {
  /** Epoch milliseconds. Delivery is inexact and may be later. */
  timeMs: number;
}

/** The system's notifications. */
export interface LocalNotifications {
  hasPermission(): Promise<boolean>;
  /** Prompts the user if the system still allows it, and resolves to whether access is granted. */
  requestPermission(): Promise<boolean>;
  display(notification: LocalNotification): Promise<void>;
  /** Replaces everything that is scheduled. Entries whose time has passed are skipped. */
  replaceScheduled(notifications: ScheduledNotification[]): Promise<void>;
  /** Removes displayed and scheduled notifications. */
  cancelAll(): Promise<void>;
  /**
   * Calls `listener` when the user taps a notification, including the one that started the app.
   * Returns the function that unsubscribes.
   */
  onOpen(listener: (data: NotificationData) => void): () => void;
}

import type { NotificationData } from './LocalNotifications';

export interface PushMessage {
  userId: string;
  title: string;
  body: string;
  data: NotificationData;
}

/**
 * The phone's end of push. There is no vendor: the server signals over the WebSocket, and the app
 * fetches the message and sends it through this gateway.
 */
export interface PushGateway {
  /**
   * Makes this phone the receiver for `token`, which is the signed-in user's id. With null, the
   * phone stops receiving and the notifications of the previous user are removed.
   */
  register(token: string | null): Promise<void>;
  /** Rejects when the message cannot be shown, such as without permission or for another user. */
  send(
    userId: string,
    title: string,
    body: string,
    data?: NotificationData,
  ): Promise<void>;
  /** Calls `handler` for each message that the phone has shown. Returns the function that unsubscribes. */
  onReceive(handler: (message: PushMessage) => void): () => void;
}

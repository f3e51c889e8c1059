import type { z } from 'zod/v3';
import { zLiveServerMessage } from '../../api/generated/zod.gen';
import type {
  zLiveClientMessage,
  zLiveTopic,
} from '../../api/generated/zod.gen';

export type LiveTopic = z.infer<typeof zLiveTopic>;
type ClientMessage = z.infer<typeof zLiveClientMessage>;

const CONNECT_TIMEOUT_MS = 15_000;
const PING_INTERVAL_MS = 25_000;
const PONG_TIMEOUT_MS = 10_000;
const MIN_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 30_000;
const UNAUTHENTICATED_CLOSE_CODE = 4401;

export interface LiveConnectionOptions {
  serverUrl: string;
  /** Resolves to the current access token, or to a new one when `shouldRefresh` is true. */
  getAccessToken: (shouldRefresh: boolean) => Promise<string>;
  /** Called after each connection. Any data may have changed unreported before it. */
  onReady: () => void;
  onChange: (topics: readonly LiveTopic[]) => void;
  onUnknownMessage: () => void;
}

/** Keeps one WebSocket to `/live` open from `start` until `stop`. Not restartable. */
export class LiveConnection {
  private readonly options: LiveConnectionOptions;
  private socket: WebSocket | null = null;
  /** The one pending step: a timeout, the next ping or the next attempt. */
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  private isTokenRefused = false;
  private isStopped = false;

  constructor(options: LiveConnectionOptions) {
    this.options = options;
  }

  start(): void {
    this.options.getAccessToken(this.isTokenRefused).then(
      accessToken => this.openSocket(accessToken),
      // A refused refresh ends the session, which stops this connection.
      () => this.scheduleReconnect(),
    );
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.timer);
    this.closeSocket();
  }

  private openSocket(accessToken: string): void {
    if (this.isStopped) {
      return;
    }
    this.isTokenRefused = false;
    const socket = new WebSocket(
      `${this.options.serverUrl.replace(/^http/, 'ws')}/live`,
    );
    socket.onopen = () =>
      this.sendMessage({ type: 'authenticate', accessToken });
    socket.onmessage = event => this.handleMessage(event.data);
    // `close` also follows every `error`.
    socket.onclose = event => {
      this.isTokenRefused = event.code === UNAUTHENTICATED_CLOSE_CODE;
      this.scheduleReconnect();
    };
    this.socket = socket;
    this.setTimer(() => this.scheduleReconnect(), CONNECT_TIMEOUT_MS);
  }

  private handleMessage(text: string): void {
    this.setTimer(() => this.sendPing(), PING_INTERVAL_MS);
    const { data: message } = zLiveServerMessage.safeParse(JSON.parse(text));
    switch (message?.type) {
      case 'ready':
        this.failureCount = 0;
        this.options.onReady();
        break;
      case 'changed':
        this.options.onChange(message.topics);
        break;
      case 'pong':
        break;
      case undefined:
        // A newer server may send a topic that this version does not know.
        this.options.onUnknownMessage();
    }
  }

  /** JavaScript cannot see protocol pings, and a dropped network does not close a socket. */
  private sendPing(): void {
    this.sendMessage({ type: 'ping' });
    this.setTimer(() => this.scheduleReconnect(), PONG_TIMEOUT_MS);
  }

  private scheduleReconnect(): void {
    this.closeSocket();
    if (this.isStopped) {
      return;
    }
    const delayMs = Math.min(
      MIN_RECONNECT_DELAY_MS * 2 ** this.failureCount,
      MAX_RECONNECT_DELAY_MS,
    );
    this.failureCount += 1;
    // The jitter spreads the clients of a restarted server over time.
    this.setTimer(() => this.start(), delayMs * (0.5 + Math.random()));
  }

  private closeSocket(): void {
    if (this.socket) {
      this.socket.onopen = null;
      this.socket.onmessage = null;
      this.socket.onclose = null;
      this.socket.close();
      this.socket = null;
    }
  }

  private sendMessage(message: ClientMessage): void {
    this.socket?.send(JSON.stringify(message));
  }

  private setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }
}

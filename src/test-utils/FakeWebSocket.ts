/** Replaces the global `WebSocket` in tests. It does nothing until a test plays the server. */
export class FakeWebSocket {
  /** Oldest first. */
  static instances: FakeWebSocket[] = [];

  readonly sentMessages: unknown[] = [];
  isClosed = false;
  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;

  constructor(readonly url: string) {
    FakeWebSocket.instances.push(this);
  }

  send(text: string): void {
    this.sentMessages.push(JSON.parse(text));
  }

  close(): void {
    this.isClosed = true;
  }

  emitOpen(): void {
    this.onopen?.();
  }

  emitMessage(message: object): void {
    this.onmessage?.({ data: JSON.stringify(message) });
  }

  emitClose(code: number): void {
    this.onclose?.({ code });
  }
}

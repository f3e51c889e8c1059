import type { ApiError } from './apiError';

const MIN_PROBE_INTERVAL_MS = 2_000;
const MAX_PROBE_INTERVAL_MS = 15_000;

type Listener = (isOffline: boolean) => void;

/**
 * Decides whether the app is offline. The network's state or a timeout starts
 * an offline period, and only a successful probe ends it.
 */
export class ConnectionMonitor {
  isOffline = false;
  private readonly checkHealth: () => Promise<boolean>;
  private readonly listeners = new Set<Listener>();
  private pendingProbe: Promise<void> | null = null;
  private probeTimer: ReturnType<typeof setTimeout> | undefined;
  private probeIntervalMs = MIN_PROBE_INTERVAL_MS;

  /** `checkHealth` resolves to whether the API answers, and never rejects. */
  constructor(checkHealth: () => Promise<boolean>) {
    this.checkHealth = checkHealth;
  }

  /** Calls `listener` on every change. Returns the function that unsubscribes. */
  subscribe(listener: Listener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  reportNetworkState(hasNetwork: boolean): void {
    if (!hasNetwork) {
      this.setOffline(true);
    } else if (this.isOffline) {
      this.probeIntervalMs = MIN_PROBE_INTERVAL_MS;
      this.probe();
    }
  }

  /** One dropped request is no outage, so any failure but a timeout is confirmed by a probe. */
  reportFailure({ code, status }: ApiError): void {
    if (code === 'request_timeout') {
      this.setOffline(true);
    } else if (status === null || status === 503) {
      this.probe();
    }
  }

  /** Resolves to `isOffline` once a probe that may start an offline period has finished. */
  async confirmOffline(): Promise<boolean> {
    if (!this.isOffline) {
      await this.pendingProbe;
    }
    return this.isOffline;
  }

  /** Concurrent calls share one request. */
  probe(): Promise<void> {
    this.pendingProbe ??= this.checkHealth().then(isHealthy => {
      this.pendingProbe = null;
      this.setOffline(!isHealthy);
    });
    return this.pendingProbe;
  }

  private setOffline(isOffline: boolean): void {
    clearTimeout(this.probeTimer);
    if (isOffline) {
      this.probeTimer = setTimeout(() => {
        this.probeIntervalMs = Math.min(
          this.probeIntervalMs * 2,
          MAX_PROBE_INTERVAL_MS,
        );
        this.probe();
      }, this.probeIntervalMs);
    } else {
      this.probeIntervalMs = MIN_PROBE_INTERVAL_MS;
    }
    if (isOffline !== this.isOffline) {
      this.isOffline = isOffline;
      this.listeners.forEach(listener => listener(isOffline));
    }
  }
}

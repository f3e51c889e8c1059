import axios, { AxiosError, isCancel } from 'axios';
import type { AxiosAdapter, AxiosInstance, AxiosRequestConfig } from 'axios';
import type { AuthTokens, TokenStorage } from '../services';
import { convertToApiError } from './apiError';
import { ConnectionMonitor } from './ConnectionMonitor';
import { operations } from './generated/operations';

const REQUEST_TIMEOUT_MS = 10_000;
const PROBE_TIMEOUT_MS = 5_000;
/** The live event of a write follows its response by a few milliseconds. */
const LIVE_EVENT_DELAY_MS = 50;

interface HttpClientOptions {
  serverUrl: string;
  tokenStorage: TokenStorage;
  /** Called when the API rejects the refresh token. */
  onSessionExpired: () => void;
  adapter?: AxiosAdapter;
}

interface Session {
  tokens: AuthTokens;
  pendingRefresh?: Promise<void>;
}

function isUnauthorized(error: unknown): boolean {
  return convertToApiError(error).status === 401;
}

function createOfflineError(): AxiosError {
  return new AxiosError('The app is offline', AxiosError.ERR_NETWORK);
}

/**
 * Sends requests with the bearer token, and refreshes the token after a 401
 * response. While `connection` is offline, every request fails at once.
 */
export class HttpClient {
  readonly connection = new ConnectionMonitor(() => this.checkHealth());
  /** True while the session receives live events. */
  isLive = false;
  private readonly options: HttpClientOptions;
  private readonly transport: AxiosInstance;
  private session: Session | null = null;

  constructor(options: HttpClientOptions) {
    this.options = options;
    this.transport = axios.create({
      baseURL: options.serverUrl,
      adapter: options.adapter,
      timeout: REQUEST_TIMEOUT_MS,
      transitional: { clarifyTimeoutError: true },
    });
  }

  /** Replaces the session. Requests of the previous session are never retried in the new one. */
  setTokens(tokens: AuthTokens | null): void {
    this.session = tokens && { tokens };
    this.isLive = false;
  }

  getTokens(): AuthTokens | null {
    return this.session?.tokens ?? null;
  }

  async sendRequest(config: AxiosRequestConfig): Promise<unknown> {
    const { session } = this;
    const sentTokens = session?.tokens;
    try {
      return await this.sendOnce(config, sentTokens);
    } catch (error) {
      if (!session || session !== this.session || !isUnauthorized(error)) {
        throw error;
      }
      // A concurrent request may have refreshed the tokens already.
      if (session.tokens === sentTokens) {
        await this.refreshTokens();
      }
      if (session !== this.session) {
        throw error;
      }
      return this.sendOnce(config, session.tokens);
    }
  }

  /** Like `sendRequest`, but resolves after the write's live event, so that one refetch serves both. */
  async sendWrite(config: AxiosRequestConfig): Promise<unknown> {
    const data = await this.sendRequest(config);
    if (this.isLive) {
      await new Promise<void>(resolve =>
        setTimeout(resolve, LIVE_EVENT_DELAY_MS),
      );
    }
    return data;
  }

  /** Rotates the tokens. Concurrent calls share one request. */
  async refreshTokens(): Promise<void> {
    const { session } = this;
    if (session) {
      session.pendingRefresh ??= this.rotateTokens(session).finally(() => {
        session.pendingRefresh = undefined;
      });
      await session.pendingRefresh;
    }
  }

  private async rotateTokens(session: Session): Promise<void> {
    const { method, path, responseSchema } = operations.refreshTokens;
    const data = { refreshToken: session.tokens.refreshToken };
    try {
      const tokens = responseSchema.parse(
        await this.sendOnce({ method, url: path, data }),
      );
      if (session === this.session) {
        // Store before use: using the new refresh token revokes the stored one.
        await this.options.tokenStorage.saveTokens(tokens);
        session.tokens = tokens;
      }
    } catch (error) {
      if (session === this.session && isUnauthorized(error)) {
        this.options.onSessionExpired();
      }
      throw error;
    }
  }

  private async sendOnce(
    config: AxiosRequestConfig,
    tokens?: AuthTokens,
  ): Promise<unknown> {
    if (this.connection.isOffline) {
      // The request may be a user's Retry, so look for the server now.
      this.connection.probe();
      throw createOfflineError();
    }
    const authorization = tokens && {
      Authorization: `Bearer ${tokens.accessToken}`,
    };
    const pendingData = this.transport
      .request({ ...config, headers: { ...config.headers, ...authorization } })
      .then(
        response => response.data,
        error => {
          if (config.timeout && error.code === AxiosError.ETIMEDOUT) {
            // A long request may time out on a connection that serves all others.
            this.connection.probe();
          } else if (!isCancel(error)) {
            this.connection.reportFailure(convertToApiError(error));
          }
          throw error;
        },
      );
    // A write in flight may still succeed, so only a read is abandoned.
    const isRead = (config.method ?? 'GET') === 'GET';
    return isRead ? this.rejectWhenOffline(pendingData) : pendingData;
  }

  private rejectWhenOffline(pendingData: Promise<unknown>): Promise<unknown> {
    return new Promise((resolve, reject) => {
      const unsubscribe = this.connection.subscribe(() =>
        reject(createOfflineError()),
      );
      pendingData.then(resolve, reject).finally(unsubscribe);
    });
  }

  private checkHealth(): Promise<boolean> {
    return this.transport
      .get(operations.checkHealth.path, { timeout: PROBE_TIMEOUT_MS })
      .then(
        // The API's response is empty; a captive portal's is a page.
        response => response.data === '',
        () => false,
      );
  }
}

import axios from 'axios';
import type { AxiosAdapter, AxiosInstance, AxiosRequestConfig } from 'axios';
import type { AuthTokens, TokenStorage } from '../services';
import { convertToApiError } from './apiError';
import { operations } from './generated/operations';

const REQUEST_TIMEOUT_MS = 10_000;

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

/** Sends requests with the bearer token, and refreshes the token after a 401 response. */
export class HttpClient {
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
    const authorization = tokens && {
      Authorization: `Bearer ${tokens.accessToken}`,
    };
    const response = await this.transport.request({
      ...config,
      headers: { ...config.headers, ...authorization },
    });
    return response.data;
  }
}

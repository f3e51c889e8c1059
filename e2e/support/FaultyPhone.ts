import axios, { AxiosError } from 'axios';
import type { AxiosAdapter, InternalAxiosRequestConfig } from 'axios';
import { HttpClient } from '../../src/api/HttpClient';
import type { KeyValueStorage } from '../../src/services/KeyValueStorage';
import type { AuthTokens } from '../../src/services/TokenStorage';
import { MutationQueue } from '../../src/store/offline/MutationQueue';
import { parseMutation } from '../../src/store/offline/queuedMutation';
import type {
  MutationDraft,
  QueuedMutation,
} from '../../src/store/offline/queuedMutation';
import { createMemoryStorage } from '../../src/test-utils/createMemoryStorage';
import { SERVER_URL } from './environment';

export type Fault =
  | 'lost_request'
  | 'lost_response'
  | 'error_before_save'
  | 'error_after_save'
  | 'expired_token'
  | 'crash_before_response';

const OWNER = { gymId: 'gym', userId: 'user', userName: 'Nadia Silva' };
const sendToServer = axios.getAdapter('http');

interface AppProcess {
  isAlive: boolean;
  httpClient: HttpClient;
  queue: MutationQueue;
}

function createServerError(config: InternalAxiosRequestConfig): AxiosError {
  const data = { code: 'internal', message: 'Injected fault' };
  const response = { status: 500, statusText: '', headers: {}, config, data };
  return new AxiosError(data.message, undefined, config, undefined, response);
}

/** Runs the app's own queue and HTTP client against the test server, with faults between them. */
export class FaultyPhone {
  /** Chooses the fault of each request, token refreshes included. */
  selectFault: (path: string) => Fault | undefined = () => undefined;
  private readonly storage: KeyValueStorage = createMemoryStorage();
  private tokens: AuthTokens;
  private process: AppProcess;

  constructor(tokens: AuthTokens) {
    this.tokens = tokens;
    this.process = this.startProcess();
  }

  /** Ends the process. Only storage and the keychain survive. */
  restart(): void {
    this.stop();
    this.process = this.startProcess();
  }

  stop(): void {
    this.process.isAlive = false;
  }

  expireAccessToken(): void {
    this.tokens = { ...this.tokens, accessToken: 'expired' };
    this.process.httpClient.setTokens(this.tokens);
  }

  async submitOffline(draft: MutationDraft): Promise<void> {
    this.process.httpClient.connection.reportNetworkState(false);
    await this.process.queue.submit(draft);
  }

  /** Reconnects and sends until the first failure, without waiting for the retry timer. */
  async flush(): Promise<void> {
    const { httpClient, queue } = this.process;
    await httpClient.connection.probe();
    await queue.flush();
  }

  async listStoredMutations(): Promise<QueuedMutation[]> {
    const values = await this.storage.getMany(await this.storage.getAllKeys());
    return Object.values(values).map(json => parseMutation(json!));
  }

  async flushUntilSettled(): Promise<void> {
    while ((await this.listStoredMutations()).some(item => !item.rejection)) {
      await this.flush();
    }
  }

  private startProcess(): AppProcess {
    const httpClient = new HttpClient({
      serverUrl: SERVER_URL,
      tokenStorage: {
        loadTokens: async () => this.tokens,
        saveTokens: async tokens => {
          this.tokens = tokens;
        },
        clearTokens: async () => {},
      },
      onSessionExpired: () => {
        throw new Error('The server rejected the refresh token');
      },
      adapter: config => this.sendRequest(process, config),
    });
    httpClient.setTokens(this.tokens);
    const queue = new MutationQueue({
      storage: this.storage,
      httpClient,
      getOwner: () => (process.isAlive ? OWNER : null),
      onSnapshot: () => {},
      onSaved: async () => {},
      onDataChanged: () => {},
    });
    const process: AppProcess = { isAlive: true, httpClient, queue };
    return process;
  }

  private async sendRequest(
    process: AppProcess,
    config: InternalAxiosRequestConfig,
  ): ReturnType<AxiosAdapter> {
    const lostError = new AxiosError('Injected fault', AxiosError.ERR_NETWORK);
    if (config.url === '/health') {
      return { status: 200, statusText: '', headers: {}, config, data: '' };
    }
    const fault = process.isAlive
      ? this.selectFault(config.url!)
      : 'lost_request';
    if (fault === 'lost_request') {
      throw lostError;
    }
    if (fault === 'error_before_save') {
      throw createServerError(config);
    }
    if (fault === 'expired_token') {
      config.headers.Authorization = 'Bearer expired';
    }
    const pendingResponse = sendToServer(config);
    await Promise.allSettled([pendingResponse]);
    if (process.isAlive && (fault === undefined || fault === 'expired_token')) {
      return pendingResponse;
    }
    if (fault === 'crash_before_response' && process.isAlive) {
      this.restart();
    }
    throw fault === 'error_after_save' ? createServerError(config) : lostError;
  }
}

import { AxiosError } from 'axios';
import type { AxiosAdapter, InternalAxiosRequestConfig } from 'axios';
import type { ApiErrorCode, EndpointName, EndpointResult } from '../api';
import { operations } from '../api/generated/operations';

export interface FakeRequest {
  endpointName: EndpointName;
  url: string;
  params: Record<string, unknown>;
  body: unknown;
  authorization: unknown;
}

/** A response that is not a success. Without `status`, no response arrives. */
class FakeFailure {
  constructor(
    readonly status?: number,
    readonly body?: unknown,
  ) {}
}

type Reply<Name extends EndpointName> = EndpointResult<Name> | FakeFailure;

/** By endpoint name: a reply, or a function of the request that returns one. */
export type FakeHandlers = {
  [Name in EndpointName]?:
    | Reply<Name>
    | ((request: FakeRequest) => Reply<Name> | Promise<Reply<Name>>);
};

export interface FakeApi {
  adapter: AxiosAdapter;
  /** Adds or replaces handlers. */
  setHandlers(handlers: FakeHandlers): void;
  /** While false, no request gets a response. */
  setReachable(isReachable: boolean): void;
  /** Delays every later response by `latencyMs`. */
  setLatency(latencyMs: number): void;
  /** The endpoint of every request, oldest first. */
  listRequestNames(): EndpointName[];
  /** The requests that `endpointName` has received, oldest first. */
  getRequests(endpointName: EndpointName): FakeRequest[];
}

export const NETWORK_FAILURE = new FakeFailure();

/** The requests that the app sends by itself, whatever the screen. */
const DEFAULT_HANDLERS: FakeHandlers = {
  checkHealth: '',
  getBackupStatus: { isScheduled: true, lastSuccessAt: null, isOverdue: false },
  listDirectoryChanges: {
    isReset: true,
    members: [],
    removedIds: [],
    cursor: null,
    hasMore: false,
  },
  getNotificationSummary: { unreadCount: 0, undelivered: [] },
  getUnmatchedCounts: { unmatchedCount: 0, ignoredCount: 0 },
  listBookings: { items: [], nextCursor: null },
  listPayments: { items: [], nextCursor: null },
  listSlots: { items: [], nextCursor: null },
  listDevices: { items: [], nextCursor: null },
};

export function createErrorReply(
  status: number,
  code: ApiErrorCode,
  fields?: Record<string, string>,
): FakeFailure {
  return new FakeFailure(status, { code, message: code, fields });
}

/** A reply that does not come from the API, such as a proxy's error page. */
export function createHtmlReply(status: number): FakeFailure {
  return new FakeFailure(status, '<html></html>');
}

function findEndpointName(config: InternalAxiosRequestConfig): EndpointName {
  const candidates = (Object.keys(operations) as EndpointName[]).filter(
    name => {
      const { method, path } = operations[name];
      const pattern = new RegExp(`^${path.replace(/\{\w+\}/g, '[^/]+')}$`);
      return (
        method === config.method?.toUpperCase() &&
        pattern.test(config.url ?? '')
      );
    },
  );
  // A literal path wins over a path with a parameter.
  return (
    candidates.find(name => operations[name].path === config.url) ??
    candidates[0]
  );
}

/** Replaces the network, so tests run the real client, validation and cache. */
export function createFakeApi(initialHandlers: FakeHandlers = {}): FakeApi {
  const handlers = { ...DEFAULT_HANDLERS, ...initialHandlers };
  const requests: FakeRequest[] = [];

  let isReachable = true;
  let latencyMs = 0;

  const adapter: AxiosAdapter = async config => {
    if (!isReachable) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const endpointName = findEndpointName(config);
    const request: FakeRequest = {
      endpointName,
      url: config.url ?? '',
      params: config.params ?? {},
      body:
        typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      authorization: config.headers.Authorization,
    };
    requests.push(request);

    if (!(endpointName in handlers)) {
      const message = `The fake API has no handler for ${endpointName}`;
      console.error(message);
      throw new Error(message);
    }
    const handler: unknown = handlers[endpointName];
    const reply =
      typeof handler === 'function' ? await handler(request) : handler;
    if (latencyMs > 0) {
      await new Promise<void>(resolve => setTimeout(resolve, latencyMs));
    }
    const response = { statusText: '', headers: {}, config };
    if (!(reply instanceof FakeFailure)) {
      return { ...response, status: 200, data: reply ?? '' };
    }
    throw reply.status === undefined
      ? new AxiosError('Network Error', AxiosError.ERR_NETWORK, config)
      : new AxiosError('Request failed', undefined, config, undefined, {
          ...response,
          status: reply.status,
          data: reply.body,
        });
  };

  return {
    adapter,
    setHandlers: newHandlers => {
      Object.assign(handlers, newHandlers);
    },
    setReachable: value => {
      isReachable = value;
    },
    setLatency: value => {
      latencyMs = value;
    },
    listRequestNames: () => requests.map(request => request.endpointName),
    getRequests: endpointName =>
      requests.filter(request => request.endpointName === endpointName),
  };
}

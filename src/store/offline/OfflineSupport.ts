import { api, getInvalidatedTags } from '../../api';
import type { EndpointName } from '../../api';
import type { QueryRequest, QueryResolver } from '../../api/baseApi';
import { operations } from '../../api/generated/operations';
import type { HttpClient } from '../../api/HttpClient';
import { reportError } from '../../services';
import type { KeyValueStorage } from '../../services';
import { getTodayInZone } from '../../utils';
import type { AppStore } from '../createStore';
import { findSelectedBranch } from '../session';
import { ATTENDANCE_READERS } from './attendanceReaders';
import { MEMBER_READERS } from './memberReaders';
import { listQueuedPayments } from './memberSummary';
import { MutationQueue } from './MutationQueue';
import type { OfflineReader, ReadContext } from './OfflineReader';
import type { MutationOwner, QueuedMutation } from './queuedMutation';
import {
  queueChanged,
  selectIsDeskUser,
  selectPendingMutations,
} from './queueSlice';
import { SessionCache } from './SessionCache';

const READERS = { ...MEMBER_READERS, ...ATTENDANCE_READERS };
const READER_TAGS = Object.keys(READERS).map(
  name => operations[name as EndpointName].tag,
);
const QUEUE_TAGS = [
  ...getInvalidatedTags('attendance'),
  ...getInvalidatedTags('payments'),
];

/** Connects the queue and the stored copies to the store, and answers the desk's queries offline. */
export class OfflineSupport implements QueryResolver {
  readonly queue: MutationQueue;
  cache: SessionCache;
  private readonly storage: KeyValueStorage;
  private readonly httpClient: HttpClient;
  private readonly getStore: () => AppStore;

  constructor(
    storage: KeyValueStorage,
    httpClient: HttpClient,
    getStore: () => AppStore,
  ) {
    this.storage = storage;
    this.httpClient = httpClient;
    this.getStore = getStore;
    this.cache = new SessionCache(storage, httpClient);
    this.queue = new MutationQueue({
      storage,
      httpClient,
      getOwner: () => this.getOwner(),
      onSnapshot: snapshot => getStore().dispatch(queueChanged(snapshot)),
      onSaved: mutation => this.rememberPayment(mutation),
      onDataChanged: () => this.invalidateQueries(),
    });
    httpClient.connection.subscribe(isOffline => {
      if (!isOffline) {
        this.queue.flush();
      }
    });
  }

  /** Removes the stored copies. The queue stays. */
  clearCache(): Promise<void> {
    const { cache } = this;
    this.cache = new SessionCache(this.storage, this.httpClient);
    return cache.storage.close();
  }

  async resolveQuery(
    { endpointName, args }: QueryRequest,
    sendRequest: () => Promise<unknown>,
  ): Promise<unknown> {
    const name = endpointName as EndpointName;
    const reader = READERS[name] as OfflineReader<EndpointName> | undefined;
    const context = reader && this.buildContext();
    if (!reader || !context) {
      return sendRequest();
    }
    const getContext = (): ReadContext => ({
      ...context,
      pendingMutations: selectPendingMutations(this.getStore().getState()),
    });
    const { recentResponses } = context.cache;
    const responseKey = JSON.stringify([name, args]);

    let response: unknown;
    try {
      response = await sendRequest();
      recentResponses.set(responseKey, response);
    } catch (error) {
      if (!(await this.httpClient.connection.confirmOffline())) {
        throw error;
      }
      const stored = await reader.readOffline(args, getContext());
      response = recentResponses.get(responseKey);
      if (stored !== null) {
        return stored;
      }
      if (response === undefined) {
        throw error;
      }
      return reader.applyPending(response, args, getContext());
    }

    const hasPending = getContext().pendingMutations.length > 0;
    if (!hasPending && !reader.saveResponse) {
      return response;
    }
    // RTK Query reports a response that is not valid.
    if (!operations[name].responseSchema?.safeParse(response).success) {
      return response;
    }
    reader
      .saveResponse?.(response, args, context)
      .catch(error => reportError('Cannot store an offline response', error));
    return hasPending
      ? reader.applyPending(response, args, getContext())
      : response;
  }

  private buildContext(): ReadContext | null {
    const state = this.getStore().getState();
    const { user, selectedBranchId } = state.auth;
    if (!user?.gym || user.branches.length === 0 || !selectIsDeskUser(state)) {
      return null;
    }
    return {
      cache: this.cache,
      gym: user.gym,
      selectedBranchId: findSelectedBranch(user.branches, selectedBranchId).id,
      today: getTodayInZone(user.gym.timezone),
      pendingMutations: [],
    };
  }

  private getOwner(): MutationOwner | null {
    const { user } = this.getStore().getState().auth;
    return user?.gym
      ? { gymId: user.gym.id, userId: user.id, userName: user.name }
      : null;
  }

  private async rememberPayment(mutation: QueuedMutation): Promise<void> {
    const payments = listQueuedPayments([mutation]);
    const isOwn = mutation.owner.userId === this.getOwner()?.userId;
    if (isOwn && payments.length > 0) {
      this.cache.recentResponses.clear();
      await this.cache
        .addSavedPayments(mutation.member.branchId, payments)
        .catch(error => reportError('Cannot store a saved payment', error));
    }
  }

  private invalidateQueries(): void {
    // Invalidation evicts the queries that are not mounted, and offline only a reader can refill one.
    const tags = this.httpClient.connection.isOffline
      ? READER_TAGS
      : QUEUE_TAGS;
    this.getStore().dispatch(api.util.invalidateTags(tags));
  }
}

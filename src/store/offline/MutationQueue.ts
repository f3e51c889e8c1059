import type { ApiError } from '../../api/apiError';
import type { HttpClient } from '../../api/HttpClient';
import { reportError } from '../../services';
import type { KeyValueStorage } from '../../services/KeyValueStorage';
import { createCoalescedTask } from './createCoalescedTask';
import { MutationStorage } from './MutationStorage';
import { QUEUE_FORMAT_VERSION } from './queuedMutation';
import type {
  MutationDraft,
  MutationOwner,
  QueuedMutation,
} from './queuedMutation';
import { sendMutation } from './sendMutation';
import type { MutationResult, MutationResults } from './sendMutation';

/** How long a user waits for the server before the item is confirmed as pending. */
const RESULT_TIMEOUT_MS = 4_000;
const MIN_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;
/** After this many faults an item delays only its own member's items. */
const MAX_BLOCKING_FAULT_COUNT = 3;

export interface QueueSnapshot {
  /** The items of every user, without those whose submitter still awaits the result. */
  mutations: QueuedMutation[];
  unreadableCount: number;
}

interface MutationQueueOptions {
  storage: KeyValueStorage;
  httpClient: HttpClient;
  /** Returns the signed-in user, whose items alone are sent. */
  getOwner: () => MutationOwner | null;
  onSnapshot: (snapshot: QueueSnapshot) => void;
  /** Called for a saved item before it leaves the queue, possibly more than once. */
  onSaved: (mutation: QueuedMutation) => Promise<void>;
  /** Called when the screens' data has become outdated. */
  onDataChanged: () => void;
}

interface Waiter {
  resolve: (result: MutationResult | null) => void;
  reject: (error: unknown) => void;
}

/** Stores check-ins, check-outs and payments, and sends them in order until each is saved or refused. */
export class MutationQueue {
  /** Sends what can be sent, and schedules a retry for the rest. Never rejects. */
  readonly flush = createCoalescedTask(() => this.runFlush());
  private readonly options: MutationQueueOptions;
  private readonly storage: MutationStorage;
  private readonly submissions = new Map<
    string,
    Promise<MutationResult | null>
  >();
  private readonly waiters = new Map<string, Waiter>();
  private readonly faultCounts = new Map<string, number>();
  private retryDelayMs = MIN_RETRY_DELAY_MS;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private hasDataChanged = false;

  constructor(options: MutationQueueOptions) {
    this.options = options;
    this.storage = new MutationStorage(options.storage, () =>
      this.publishSnapshot(),
    );
  }

  load(): Promise<void> {
    return this.storage.load();
  }

  /**
   * Stores `draft` as the current user's, then tries to send it. Resolves to the
   * server's result, or to null when the item stays queued. Rejects when it
   * cannot be stored, or with the `ApiError` of a prompt refusal; it is then not queued.
   */
  submit<Draft extends MutationDraft>(
    draft: Draft,
  ): Promise<MutationResults[Draft['kind']] | null> {
    const { id } = draft.request;
    // A repeat shares the first call's result, which may still be a refusal.
    const submission =
      this.submissions.get(id) ??
      this.storeAndSend(draft).finally(() => this.submissions.delete(id));
    this.submissions.set(id, submission);
    return submission as Promise<MutationResults[Draft['kind']] | null>;
  }

  /** Queues an item of "Not saved" again as the current user's. A refusal returns it there. */
  async resubmit(draft: MutationDraft): Promise<void> {
    await this.append(draft, true);
    this.options.onDataChanged();
    this.flush();
  }

  async discard(id: string): Promise<void> {
    await this.storage.update(id, () => null);
    this.options.onDataChanged();
  }

  /** Takes back a queued check-in and its check-out. Resolves to false when `id` is not queued. */
  async undoCheckIn(id: string): Promise<boolean> {
    const checkIn = this.storage.find(id);
    const nextOfMember = this.storage.mutations.find(
      ({ kind, request, sequence }) =>
        kind !== 'payment' &&
        request.memberId === checkIn?.request.memberId &&
        sequence > checkIn.sequence,
    );
    const isQueued = await this.storage.update(id, mutation =>
      mutation.isAttempted && mutation.rejection === null
        ? { ...mutation, isUndone: true }
        : null,
    );
    if (isQueued) {
      if (nextOfMember?.kind === 'check_out') {
        await this.storage.update(nextOfMember.request.id, () => null);
      }
      this.options.onDataChanged();
      this.flush();
    }
    return isQueued;
  }

  private async storeAndSend(
    draft: MutationDraft,
  ): Promise<MutationResult | null> {
    const { id } = draft.request;
    if (this.storage.find(id)) {
      // A repeat must not change the body, which the server may have received.
      return null;
    }
    const result = new Promise<MutationResult | null>((resolve, reject) =>
      this.waiters.set(id, { resolve, reject }),
    );
    const confirmAsPending = (): void => {
      const waiter = this.takeWaiter(id);
      if (waiter) {
        this.publishSnapshot();
        this.options.onDataChanged();
        waiter.resolve(null);
      }
    };
    const { isOffline } = this.options.httpClient.connection;
    await this.append(draft, !isOffline).catch(error => {
      this.takeWaiter(id);
      throw error;
    });
    const timer = setTimeout(
      confirmAsPending,
      isOffline ? 0 : RESULT_TIMEOUT_MS,
    );
    this.flush().then(confirmAsPending);
    return result.finally(() => clearTimeout(timer));
  }

  private async append(
    { kind, request, member }: MutationDraft,
    isAttempted: boolean,
  ): Promise<void> {
    const owner = this.options.getOwner();
    if (owner === null) {
      throw new Error(`Queuing request ${request.id} requires a session`);
    }
    await this.storage.append(
      sequence =>
        ({
          version: QUEUE_FORMAT_VERSION,
          sequence,
          owner,
          kind,
          request,
          member,
          isAttempted,
          isUndone: false,
          rejection: null,
        }) as QueuedMutation,
    );
  }

  private async runFlush(): Promise<void> {
    clearTimeout(this.retryTimer);
    const needsRetry = await this.sendAll().catch(error => {
      reportError('Cannot flush the offline queue', error);
      return true;
    });
    if (this.hasDataChanged) {
      this.hasDataChanged = false;
      this.retryDelayMs = MIN_RETRY_DELAY_MS;
      this.options.onDataChanged();
    }
    if (needsRetry) {
      // Jitter keeps the desks of a gym from retrying at the same moment.
      const delayMs = this.retryDelayMs * (0.5 + Math.random() / 2);
      this.retryTimer = setTimeout(this.flush, delayMs);
      this.retryDelayMs = Math.min(this.retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    }
  }

  /** Resolves to true when an item failed. While offline, the reconnection starts the next flush. */
  private async sendAll(): Promise<boolean> {
    await this.storage.load();
    const blockedMemberIds = new Set<string>();
    while (!this.options.httpClient.connection.isOffline) {
      const userId = this.options.getOwner()?.userId;
      const mutation = this.storage.mutations.find(
        ({ owner, rejection, request }) =>
          owner.userId === userId &&
          rejection === null &&
          !blockedMemberIds.has(request.memberId),
      );
      if (mutation === undefined) {
        return blockedMemberIds.size > 0;
      }
      const { id, memberId } = mutation.request;
      if (!mutation.isAttempted) {
        // The next iteration sends it, unless it was undone or the user changed meanwhile.
        await this.storage.update(id, item => ({ ...item, isAttempted: true }));
        continue;
      }
      const outcome = await sendMutation(this.options.httpClient, mutation);
      if (outcome.type === 'saved') {
        await this.handleSaved(mutation, outcome.result);
      } else if (outcome.type === 'refused') {
        await this.handleRefusal(id, outcome.error);
      } else if (outcome.type === 'faulted' && this.countFault(id)) {
        blockedMemberIds.add(memberId);
      } else {
        return true;
      }
    }
    return false;
  }

  private async handleSaved(
    sent: QueuedMutation,
    result: MutationResult,
  ): Promise<void> {
    const { id } = sent.request;
    await this.options.onSaved(sent);
    // An item that was undone while in flight stays, to be undone on the server.
    await this.storage.update(id, mutation =>
      mutation.isUndone === sent.isUndone ? null : mutation,
    );
    this.hasDataChanged = true;
    this.takeWaiter(id)?.resolve(result);
  }

  private async handleRefusal(id: string, error: ApiError): Promise<void> {
    const fields = Object.keys(error.fields ?? {});
    // The waiter is taken first: its timeout must not confirm an item that is being removed.
    const waiter = this.takeWaiter(id);
    try {
      await this.storage.update(id, mutation =>
        waiter || mutation.isUndone
          ? null
          : { ...mutation, rejection: { code: error.code, fields } },
      );
    } finally {
      this.hasDataChanged = true;
      waiter?.reject(error);
    }
  }

  /** Returns true once the item has faulted too often to delay other members' items. */
  private countFault(id: string): boolean {
    const faultCount = (this.faultCounts.get(id) ?? 0) + 1;
    this.faultCounts.set(id, faultCount);
    return faultCount >= MAX_BLOCKING_FAULT_COUNT;
  }

  private takeWaiter(id: string): Waiter | undefined {
    const waiter = this.waiters.get(id);
    this.waiters.delete(id);
    return waiter;
  }

  private publishSnapshot(): void {
    this.options.onSnapshot({
      mutations: this.storage.mutations.filter(
        ({ request }) => !this.waiters.has(request.id),
      ),
      unreadableCount: this.storage.unreadableCount,
    });
  }
}

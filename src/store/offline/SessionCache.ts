import { z } from 'zod/v3';
import type { HttpClient } from '../../api/HttpClient';
import type { KeyValueStorage } from '../../services';
import { BoundedMap } from '../../utils';
import { CacheStorage } from './CacheStorage';
import { createSerialRunner } from './createSerialRunner';
import { MemberDirectory } from './MemberDirectory';
import type { UncountedPayment } from './memberSummary';

const MAX_RECENT_RESPONSE_COUNT = 30;

const paymentsSchema = z.array(
  z.object({ id: z.string(), memberId: z.string(), amount: z.string() }),
);

/**
 * What the desk reads offline during one session.
 *
 * A payment that has left the queue is remembered until the next sync. If the
 * connection dropped between the two, the directory would show it as due again.
 */
export class SessionCache {
  readonly storage: CacheStorage;
  /** For a query that storage cannot answer, such as the profile of another branch's member. */
  readonly recentResponses = new BoundedMap<string, unknown>(
    MAX_RECENT_RESPONSE_COUNT,
  );
  private readonly httpClient: HttpClient;
  private readonly directories = new Map<string, MemberDirectory>();
  private readonly runSerially = createSerialRunner();

  constructor(storage: KeyValueStorage, httpClient: HttpClient) {
    this.storage = new CacheStorage(storage);
    this.httpClient = httpClient;
  }

  getDirectory(branchId: string): MemberDirectory {
    const directory =
      this.directories.get(branchId) ??
      new MemberDirectory(branchId, this.storage, this.httpClient);
    this.directories.set(branchId, directory);
    return directory;
  }

  async syncDirectory(branchId: string): Promise<void> {
    const earlierPayments = await this.listSavedPayments(branchId);
    await this.getDirectory(branchId).sync();
    if (earlierPayments.length > 0) {
      await this.updateSavedPayments(branchId, payments =>
        payments.filter(
          ({ id }) => !earlierPayments.some(old => old.id === id),
        ),
      );
    }
  }

  /** Lists the payments that the server has saved since the branch's last sync began. */
  async listSavedPayments(branchId: string): Promise<UncountedPayment[]> {
    return (
      (await this.storage.read(`payments.${branchId}`, paymentsSchema)) ?? []
    );
  }

  addSavedPayments(
    branchId: string,
    newPayments: UncountedPayment[],
  ): Promise<void> {
    return this.updateSavedPayments(branchId, payments => [
      ...payments,
      ...newPayments,
    ]);
  }

  private updateSavedPayments(
    branchId: string,
    change: (payments: UncountedPayment[]) => UncountedPayment[],
  ): Promise<void> {
    return this.runSerially(async () => {
      const payments = change(await this.listSavedPayments(branchId));
      await this.storage.write({ [`payments.${branchId}`]: payments });
    });
  }
}

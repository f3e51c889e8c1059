import type { PaymentRequest } from '../api';
import {
  enqueueMutation,
  flushOfflineQueue,
  selectPendingMutations,
  selectRejectedMutations,
} from '../store/offline';
import type { MutationDraft, QueuedMutation } from '../store/offline';
import type { Money } from '../utils';
import { createFakeApi } from './createFakeApi';
import type { FakeApi, FakeHandlers, FakeRequest } from './createFakeApi';
import { createFakeServices } from './createFakeServices';
import { createTestStore } from './createTestStore';
import type { TestContext } from './createTestStore';
import { buildAttendance, buildPayment } from './deskFixtures';
import { setOnline } from './offlineFixtures';
import { buildId, buildUser } from './sessionFixtures';

export function createQueueApi(handlers: FakeHandlers = {}): FakeApi {
  return createFakeApi({
    recordPayment: buildPayment(),
    recordCheckIn: buildAttendance({ id: buildId(1) }),
    recordCheckOut: buildAttendance(),
    undoCheckIn: buildAttendance(),
    signOut: '',
    ...handlers,
  });
}

export async function queueOffline(
  drafts: MutationDraft[],
  handlers?: FakeHandlers,
): Promise<TestContext> {
  const context = await createTestStore({ api: createQueueApi(handlers) });
  await setOnline(context, false);
  for (const draft of drafts) {
    await context.store.dispatch(enqueueMutation(draft));
  }
  return context;
}

export async function restartApp(
  { services }: TestContext,
  user = buildUser(),
): Promise<TestContext> {
  const { keyValueStorage } = services;
  const context = await createTestStore({
    api: createQueueApi(),
    services: createFakeServices({ keyValueStorage }),
    user,
  });
  await context.store.dispatch(flushOfflineQueue());
  return context;
}

export function getPaymentAmount({ body }: FakeRequest): Money {
  return (body as PaymentRequest).amount;
}

export function listSentAmounts({ api }: TestContext): Money[] {
  return api.getRequests('recordPayment').map(getPaymentAmount);
}

export function listPendingMutations({ store }: TestContext): QueuedMutation[] {
  return selectPendingMutations(store.getState());
}

export function listRejectedMutations({
  store,
}: TestContext): QueuedMutation[] {
  return selectRejectedMutations(store.getState());
}

export async function listQueueKeys({
  services,
}: TestContext): Promise<string[]> {
  const keys = await services.keyValueStorage.getAllKeys();
  return keys.filter(key => key.startsWith('queue.'));
}

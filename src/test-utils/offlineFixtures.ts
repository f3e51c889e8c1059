import { act } from '@testing-library/react-native';
import type { DirectoryChanges, Member } from '../api';
import type { MutationDraft } from '../store/offline';
import { enqueueMutation } from '../store/offline';
import type { TestContext } from './createTestStore';
import { buildMember, TEST_NOW } from './memberFixtures';
import { buildId, TEST_BRANCH } from './sessionFixtures';

export function buildPaymentDraft(
  index: number,
  amount: string,
  { id, name, photoId, branchId } = buildMember(),
): MutationDraft {
  return {
    kind: 'payment',
    request: {
      id: buildId(index),
      memberId: id,
      branchId,
      amount,
      method: 'cash',
      paidAt: TEST_NOW.toISOString(),
    },
    member: { name, photoId, branchId },
  };
}

export function buildCheckInDraft(
  index: number,
  { id, name, photoId, branchId } = buildMember(),
): MutationDraft {
  return {
    kind: 'check_in',
    request: {
      id: buildId(index),
      memberId: id,
      branchId,
      checkIn: TEST_NOW.toISOString(),
    },
    member: { name, photoId, branchId },
  };
}

export function buildDirectoryChanges(
  members: Member[],
  overrides: Partial<DirectoryChanges> = {},
): DirectoryChanges {
  return {
    isReset: false,
    members,
    removedIds: [],
    cursor: 'first',
    hasMore: false,
    ...overrides,
  };
}

/** Runs one directory sync, to which the API answers with `changes`. */
export async function syncDirectory(
  { api, store }: TestContext,
  changes: DirectoryChanges,
): Promise<void> {
  api.setHandlers({ listDirectoryChanges: changes });
  await store.dispatch((_dispatch, _getState, { offline }) =>
    offline.cache.syncDirectory(TEST_BRANCH.id),
  );
}

/** Queues `draft` offline and reconnects, so that the API's reply keeps it pending or rejects it. */
export function queueAndReconnect(
  context: TestContext,
  draft: MutationDraft,
): Promise<void> {
  return act(async () => {
    await setOnline(context, false);
    const result = context.store.dispatch(enqueueMutation(draft));
    await jest.advanceTimersByTimeAsync(0);
    await result;
    await setOnline(context, true);
  });
}

/** Switches the network and the API together, and lets the app react. */
export async function setOnline(
  { api, services }: TestContext,
  isOnline: boolean,
): Promise<void> {
  api.setReachable(isOnline);
  services.connectivity.setOnline(isOnline);
  await jest.advanceTimersByTimeAsync(0);
}

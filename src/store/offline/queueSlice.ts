import { createSelector, createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import type { RootState } from '../createStore';
import type { QueueSnapshot } from './MutationQueue';

const initialState: QueueSnapshot = { mutations: [], unreadableCount: 0 };

/** Mirrors the `MutationQueue` for components. Read it through the selectors below. */
export const queueSlice = createSlice({
  name: 'queue',
  initialState,
  reducers: {
    queueChanged: (_state, action: PayloadAction<QueueSnapshot>) =>
      action.payload,
  },
});

export const { queueChanged } = queueSlice.actions;

export function selectIsDeskUser({ auth: { user } }: RootState): boolean {
  return user?.role === 'admin' || user?.role === 'staff';
}

const selectUserId = (state: RootState): string | undefined =>
  state.auth.user?.id;

/** Only the desk users of an item's gym see it. */
const selectVisibleMutations = createSelector(
  [
    (state: RootState) => state.queue.mutations,
    (state: RootState) => state.auth.user?.gym?.id,
    selectIsDeskUser,
  ],
  (mutations, gymId, isDeskUser) =>
    mutations.filter(
      ({ owner, isUndone }) => isDeskUser && owner.gymId === gymId && !isUndone,
    ),
);

/** The current user's items that wait to be sent, in order. */
export const selectPendingMutations = createSelector(
  [selectVisibleMutations, selectUserId],
  (mutations, userId) =>
    mutations.filter(
      ({ owner, rejection }) => owner.userId === userId && rejection === null,
    ),
);

/** "Not saved": the refused items, and those that another user left on this phone. */
export const selectRejectedMutations = createSelector(
  [selectVisibleMutations, selectUserId],
  (mutations, userId) =>
    mutations.filter(
      ({ owner, rejection }) => owner.userId !== userId || rejection !== null,
    ),
);

export function selectUnreadableCount(state: RootState): number {
  return selectIsDeskUser(state) ? state.queue.unreadableCount : 0;
}

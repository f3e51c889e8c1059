import type { AppThunk } from '../createStore';
import type { MutationDraft } from './queuedMutation';
import { selectPendingMutations } from './queueSlice';
import type { MutationResults } from './sendMutation';

// MutationQueue documents the methods that these thunks expose to screens.

export function enqueueMutation<Draft extends MutationDraft>(
  draft: Draft,
): AppThunk<Promise<MutationResults[Draft['kind']] | null>> {
  return (_dispatch, _getState, { offline }) => offline.queue.submit(draft);
}

export function resubmitMutation(
  draft: MutationDraft,
): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { offline }) => offline.queue.resubmit(draft);
}

export function discardMutation(id: string): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { offline }) => offline.queue.discard(id);
}

export function undoQueuedCheckIn(id: string): AppThunk<Promise<boolean>> {
  return (_dispatch, _getState, { offline }) => offline.queue.undoCheckIn(id);
}

/** Looks for the server if the app is offline, then sends the queue. Resolves to true when nothing is left to send. */
export function flushOfflineQueue(): AppThunk<Promise<boolean>> {
  return async (_dispatch, getState, { offline, httpClient }) => {
    if (httpClient.connection.isOffline) {
      await httpClient.connection.probe();
    }
    await offline.queue.flush();
    return (
      !httpClient.connection.isOffline &&
      selectPendingMutations(getState()).length === 0
    );
  };
}

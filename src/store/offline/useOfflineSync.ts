import { api, convertToApiError, isConnectionError } from '../../api';
import { reportError } from '../../services';
import type { ThunkDependencies } from '../createStore';
import { useSelectedBranch } from '../session';

const SYNC_INTERVAL_MS = 5 * 60_000;

// As a query, the sync runs whenever a member list would be refetched: after a
// write or a live event, in the foreground, and on reconnection.
const { useStartDirectorySyncQuery } = api.injectEndpoints({
  endpoints: build => ({
    startDirectorySync: build.query<null, string>({
      providesTags: ['members'],
      queryFn(branchId, { extra }) {
        const { offline, httpClient } = extra as ThunkDependencies;
        const { cache, queue } = offline;
        // Not awaited: RTK Query delays every invalidation while a query is pending.
        // The queue goes first, so that no balance counts a payment that is still queued.
        queue
          .flush()
          .then(() =>
            httpClient.connection.isOffline
              ? undefined
              : cache.syncDirectory(branchId),
          )
          .catch(error => {
            if (!isConnectionError(convertToApiError(error))) {
              reportError('Cannot sync a branch directory', error);
            }
          });
        return { data: null };
      },
    }),
  }),
});

/** Sends the user's stored queue, and keeps the selected branch's directory current. */
export function useOfflineSync(): void {
  useStartDirectorySyncQuery(useSelectedBranch().id, {
    pollingInterval: SYNC_INTERVAL_MS,
    skipPollingIfUnfocused: true,
    refetchOnMountOrArgChange: true,
    selectFromResult: () => ({}),
  });
}

import { api, MUTABLE_TAGS } from '../../api';
import type { CacheTag } from '../../api';
import { fetchAccessToken } from '../authThunks';
import type { AppThunk } from '../createStore';
import { LiveConnection } from './LiveConnection';
import type { LiveTopic } from './LiveConnection';
import { invalidateOutdatedTags, tagsOutdated } from './outdatedTagsSlice';

/** The events of this period cause one refetch. */
const BATCH_WINDOW_MS = 500;

const TAGS_BY_TOPIC: Record<LiveTopic, readonly CacheTag[]> = {
  members: [
    'members',
    'memberships',
    'payments',
    'dues',
    'dashboard',
    'reports',
    'cash_reconciliations',
  ],
  attendance: ['attendance', 'dashboard', 'reports', 'cash_reconciliations'],
  devices: ['devices'],
  schedule: ['schedule', 'reports'],
  notifications: ['notifications'],
  gym: ['me', 'gym', 'plans'],
};

/** Invalidates cached queries as the server reports changes. Returns the function that stops it. */
export function startLiveUpdates(): AppThunk<() => void> {
  return (dispatch, getState, { httpClient, services }) => {
    let timer: ReturnType<typeof setTimeout> | undefined;

    function enqueueTags(tags: readonly CacheTag[]): void {
      dispatch(tagsOutdated(tags));
      timer ??= setTimeout(() => {
        timer = undefined;
        dispatch(invalidateOutdatedTags());
      }, BATCH_WINDOW_MS);
    }

    const connection = new LiveConnection({
      serverUrl: services.serverUrl,
      async getAccessToken(shouldRefresh) {
        const tokens = httpClient.getTokens();
        return tokens && !shouldRefresh
          ? tokens.accessToken
          : dispatch(fetchAccessToken());
      },
      onReady() {
        httpClient.isLive = true;
        dispatch(api.util.invalidateTags([...MUTABLE_TAGS]));
      },
      onChange(topics) {
        enqueueTags(topics.flatMap(topic => TAGS_BY_TOPIC[topic]));
        // GET /me includes the user's own member profiles, and their plans decide what they can book.
        if (
          topics.includes('members') &&
          getState().auth.user?.members.length
        ) {
          enqueueTags(['me', 'schedule']);
        }
      },
      onUnknownMessage: () => enqueueTags(MUTABLE_TAGS),
    });
    connection.start();

    return () => {
      httpClient.isLive = false;
      connection.stop();
      clearTimeout(timer);
    };
  };
}

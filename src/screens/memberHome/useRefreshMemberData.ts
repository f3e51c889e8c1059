import { api } from '../../api';
import { useAppDispatch } from '../../store';

/** Returns the function that reloads a member's screens and resolves when they have settled. */
export function useRefreshMemberData(): () => Promise<unknown> {
  const dispatch = useAppDispatch();
  return () => {
    dispatch(
      api.util.invalidateTags([
        'me',
        'attendance',
        'notifications',
        'payments',
        'schedule',
      ]),
    );
    return Promise.all(dispatch(api.util.getRunningQueriesThunk()));
  };
}

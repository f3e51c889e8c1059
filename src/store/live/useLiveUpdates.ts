import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useIsOffline } from '../connectionSlice';
import { useAppDispatch, useAppSelector } from '../hooks';
import { startLiveUpdates } from './startLiveUpdates';

/** Keeps live updates running while a gym's user is signed in, online and in the foreground. */
export function useLiveUpdates(): void {
  const dispatch = useAppDispatch();
  const userId = useAppSelector(({ auth }) => auth.user?.gym && auth.user.id);
  const isOffline = useIsOffline();
  const [appState, setAppState] = useState(AppState.currentState);
  // iOS is `inactive` under a system dialog, which is too brief to disconnect for.
  const isInBackground = appState === 'background';

  useEffect(() => {
    const subscription = AppState.addEventListener('change', setAppState);
    // iOS launches in `background`, and may have become active since the render.
    setAppState(AppState.currentState);
    return () => subscription.remove();
  }, []);

  useEffect(
    () =>
      userId && !isOffline && !isInBackground
        ? dispatch(startLiveUpdates())
        : undefined,
    [dispatch, userId, isOffline, isInBackground],
  );
}

import { useEffect } from 'react';
import { AppState } from 'react-native';
import { api, MUTABLE_TAGS } from '../api';
import { useAppDispatch } from './hooks';
import { invalidateOutdatedTags, tagsOutdated } from './live/outdatedTagsSlice';

/** The live connection refetches once it is ready. This limits the wait for it. */
const RECONNECT_TIMEOUT_MS = 2_000;

/** Pauses polling outside the foreground, and refetches the mounted queries after the background. */
export function useRefetchTriggers(): void {
  const dispatch = useAppDispatch();

  useEffect(() => {
    const { onFocus, onFocusLost } = api.internalActions;
    let previousState = AppState.currentState;
    let timer: ReturnType<typeof setTimeout> | undefined;

    const subscription = AppState.addEventListener('change', state => {
      dispatch(state === 'active' ? onFocus() : onFocusLost());
      if (previousState === 'background') {
        dispatch(tagsOutdated(MUTABLE_TAGS));
        clearTimeout(timer);
        timer = setTimeout(
          () => dispatch(invalidateOutdatedTags()),
          RECONNECT_TIMEOUT_MS,
        );
      }
      previousState = state;
    });
    return () => {
      subscription.remove();
      clearTimeout(timer);
    };
  }, [dispatch]);
}

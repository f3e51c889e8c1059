import { useEffect } from 'react';
import { AppState } from 'react-native';
import { api } from '../api';
import { useAppDispatch } from './hooks';

/** Refetches the mounted queries when the app returns to the foreground. */
export function useRefetchTriggers(): void {
  const dispatch = useAppDispatch();

  useEffect(() => {
    const { onFocus, onFocusLost } = api.internalActions;
    const subscription = AppState.addEventListener('change', state =>
      dispatch(state === 'active' ? onFocus() : onFocusLost()),
    );
    return () => subscription.remove();
  }, [dispatch]);
}

import { setupListeners } from '@reduxjs/toolkit/query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../services';
import { useAppDispatch } from './hooks';

/** Refetches the mounted queries when the app returns to the foreground or the network returns. */
export function useRefetchTriggers(): void {
  const dispatch = useAppDispatch();
  const { connectivity } = useServices();

  useEffect(
    () =>
      setupListeners(dispatch, (_dispatch, actions) => {
        let wasOnline = true;
        const unsubscribe = connectivity.subscribe(isOnline => {
          if (isOnline !== wasOnline) {
            wasOnline = isOnline;
            dispatch(isOnline ? actions.onOnline() : actions.onOffline());
          }
        });
        const subscription = AppState.addEventListener('change', state =>
          dispatch(
            state === 'active' ? actions.onFocus() : actions.onFocusLost(),
          ),
        );
        return () => {
          unsubscribe();
          subscription.remove();
        };
      }),
    [connectivity, dispatch],
  );
}

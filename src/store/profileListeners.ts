import { createListenerMiddleware } from '@reduxjs/toolkit';
import type { Middleware } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import { api } from '../api';
import type { KeyValueStorage } from '../services';
import { userLoaded } from './authSlice';
import type { RootState } from './createStore';
import { saveProfile } from './profileStorage';

const selectMe = api.endpoints.getMe.select();

/** Copies each `GET /me` response to the auth state, and the auth state to `storage`. */
export function createProfileMiddleware(storage: KeyValueStorage): Middleware {
  const listeners = createListenerMiddleware<RootState>();

  listeners.startListening({
    matcher: api.endpoints.getMe.matchFulfilled,
    effect(_action, { dispatch, getState }) {
      // Read the cache, not the action: it drops a previous session's response.
      const { data } = selectMe(getState());
      if (data) {
        // Unchanged parts keep their identity, so a refetch re-renders nothing.
        const { user } = getState().auth;
        dispatch(userLoaded(copyWithStructuralSharing(user, data)));
      }
    },
  });

  listeners.startListening({
    predicate: (_action, state, previousState) =>
      state.auth.user !== null && state.auth !== previousState.auth,
    effect: (_action, { getState }) => saveProfile(storage, getState().auth),
  });

  return listeners.middleware;
}

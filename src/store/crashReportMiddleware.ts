import { createListenerMiddleware } from '@reduxjs/toolkit';
import type { Middleware } from '@reduxjs/toolkit';
import type { CrashReporter } from '../services';
import type { RootState } from './createStore';

/** Keeps the id and the role of the signed-in user on crash reports. */
export function createCrashReportMiddleware(
  crashReporter: CrashReporter,
): Middleware {
  const listeners = createListenerMiddleware<RootState>();
  listeners.startListening({
    predicate: (_action, state, previousState) =>
      state.auth.user !== previousState.auth.user,
    effect(_action, { getState }) {
      const { user } = getState().auth;
      crashReporter.setUser(user && { id: user.id, role: user.role });
    },
  });
  return listeners.middleware;
}

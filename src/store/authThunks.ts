import { api, convertToApiError } from '../api';
import type { AuthTokens } from '../services';
import { EMPTY_PROFILE, sessionEnded, sessionStarted } from './authSlice';
import type { AppThunk } from './createStore';
import { clearProfile, loadProfile } from './profileStorage';

/** Resumes the stored session, if any, without waiting for the network. */
export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { httpClient, offline, services }) => {
    const [tokens, profile] = await Promise.all([
      services.tokenStorage.loadTokens(),
      loadProfile(services.keyValueStorage),
      offline.queue.load(),
    ]);
    httpClient.setTokens(tokens);
    dispatch(
      tokens ? sessionStarted(profile) : sessionEnded({ hasExpired: false }),
    );
  };
}

/** Signs in with `tokens`, replacing the current session and its cached data. */
export function startSession(tokens: AuthTokens): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { httpClient, offline, services }) => {
    await clearProfile(services.keyValueStorage);
    await offline.clearCache();
    await services.tokenStorage.saveTokens(tokens);
    httpClient.setTokens(tokens);
    dispatch(sessionStarted(EMPTY_PROFILE));
    dispatch(api.util.resetApiState());
  };
}

/** Removes the tokens, the profile and the cached data from this device. The offline queue stays. */
export function endSession(reason: {
  hasExpired: boolean;
}): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { httpClient, offline, services }) => {
    httpClient.setTokens(null);
    dispatch(sessionEnded(reason));
    dispatch(api.util.resetApiState());
    await Promise.all([
      services.tokenStorage.clearTokens(),
      clearProfile(services.keyValueStorage),
      offline.clearCache(),
    ]);
  };
}

/** Signs out at once, also offline, then asks the API to revoke the refresh token. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { httpClient }) => {
    const tokens = httpClient.getTokens();
    await dispatch(endSession({ hasExpired: false }));
    await dispatch(revokeTokens(tokens));
  };
}

/** Replaces the session with one of the account's user in `gymId`. Rejects with an `ApiError`. */
export function switchGym(gymId: string | null): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { httpClient }) => {
    const tokens = await dispatch(
      api.endpoints.switchGym.initiate({ switchGymRequest: { gymId } }),
    ).unwrap();
    const previousTokens = httpClient.getTokens();
    await dispatch(startSession(tokens));
    await dispatch(revokeTokens(previousTokens));
  };
}

function revokeTokens(tokens: AuthTokens | null): AppThunk<Promise<void>> {
  return async dispatch => {
    if (tokens) {
      // If this fails, the token expires unused: no copy of it remains.
      await dispatch(
        api.endpoints.signOut.initiate({
          refreshRequest: { refreshToken: tokens.refreshToken },
        }),
      );
    }
  };
}

/**
 * Resolves to a newly issued access token, for a request that cannot go through
 * `api`, such as a file download or a WebSocket. Rejects with an `ApiError`.
 */
export function fetchAccessToken(): AppThunk<Promise<string>> {
  return async (_dispatch, _getState, { httpClient }) => {
    await httpClient.refreshTokens().catch(error => {
      throw convertToApiError(error);
    });
    const tokens = httpClient.getTokens();
    if (tokens === null) {
      throw new Error('fetchAccessToken requires a session');
    }
    return tokens.accessToken;
  };
}

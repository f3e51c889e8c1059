import { combineSlices, configureStore } from '@reduxjs/toolkit';
import type {
  Store,
  ThunkAction,
  ThunkDispatch,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { AxiosAdapter } from 'axios';
import { api } from '../api';
import { HttpClient } from '../api/HttpClient';
import { installCrashReporter } from '../services';
import type { Services } from '../services';
import { authSlice } from './authSlice';
import { endSession } from './authThunks';
import { connectionChanged, connectionSlice } from './connectionSlice';
import { createCrashReportMiddleware } from './crashReportMiddleware';
import { outdatedTagsSlice } from './live/outdatedTagsSlice';
import { notificationPermissionSlice } from './notificationPermissionSlice';
import { OfflineSupport } from './offline/OfflineSupport';
import { queueSlice } from './offline/queueSlice';
import { createProfileMiddleware } from './profileListeners';
import { selectedMemberSlice } from './selectedMemberSlice';

const rootReducer = combineSlices(
  api,
  authSlice,
  connectionSlice,
  notificationPermissionSlice,
  outdatedTagsSlice,
  queueSlice,
  selectedMemberSlice,
);

export interface ThunkDependencies {
  httpClient: HttpClient;
  offline: OfflineSupport;
  services: Services;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<
  RootState,
  ThunkDependencies,
  UnknownAction
>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkDependencies,
  UnknownAction
>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

/** `adapter` replaces the network in tests. */
export function createStore(
  services: Services,
  adapter?: AxiosAdapter,
): AppStore {
  installCrashReporter(services.crashReporter);
  const httpClient = new HttpClient({
    serverUrl: services.serverUrl,
    tokenStorage: services.tokenStorage,
    onSessionExpired: () => store.dispatch(endSession({ hasExpired: true })),
    adapter,
  });
  const offline = new OfflineSupport(
    services.keyValueStorage,
    httpClient,
    () => store,
  );

  const store: AppStore = configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: { httpClient, offline, services } },
        // Both checks traverse the whole API cache after every action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(createProfileMiddleware(services.keyValueStorage))
        .prepend(createCrashReportMiddleware(services.crashReporter))
        .concat(api.middleware),
  });

  httpClient.connection.subscribe(isOffline => {
    store.dispatch(connectionChanged({ isOffline }));
    // `onOnline` refetches the mounted queries.
    const { onOffline, onOnline } = api.internalActions;
    store.dispatch(isOffline ? onOffline() : onOnline());
  });
  services.connectivity.subscribe(hasNetwork =>
    httpClient.connection.reportNetworkState(hasNetwork),
  );
  return store;
}

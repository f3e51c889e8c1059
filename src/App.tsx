import type { ReactElement } from 'react';
import { StatusBar } from 'react-native';
import { api } from './api';
import { AppProviders } from './AppProviders';
import { RootNavigator } from './navigation/RootNavigator';
import { ErrorBoundary } from './screens/crash/ErrorBoundary';
import type { Services } from './services';
import type { AppStore } from './store';

interface AppProps {
  services: Services;
  store: AppStore;
}

export function App({ services, store }: AppProps): ReactElement {
  return (
    <AppProviders services={services} store={store}>
      <StatusBar barStyle="light-content" />
      <ErrorBoundary onReset={() => store.dispatch(api.util.resetApiState())}>
        <RootNavigator />
      </ErrorBoundary>
    </AppProviders>
  );
}

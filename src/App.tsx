import type { ReactElement } from 'react';
import { StatusBar } from 'react-native';
import { AppProviders } from './AppProviders';
import { RootNavigator } from './navigation/RootNavigator';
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
      <RootNavigator />
    </AppProviders>
  );
}

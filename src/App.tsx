import { useState } from 'react';
import type { ReactElement } from 'react';
import { StatusBar } from 'react-native';
import { AppProviders } from './AppProviders';
import { RootNavigator } from './navigation/RootNavigator';
import type { Services } from './services';
import { createStore } from './store';

interface AppProps {
  services: Services;
}

export function App({ services }: AppProps): ReactElement {
  const [store] = useState(() => createStore(services));
  return (
    <AppProviders services={services} store={store}>
      <StatusBar barStyle="light-content" />
      <RootNavigator />
    </AppProviders>
  );
}

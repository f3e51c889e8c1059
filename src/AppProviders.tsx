import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { getErrorMessage, hasErrorCode, isConnectionError } from './api';
import { ErrorDescriberContext, OverlayProvider } from './components';
import type { ErrorDescription } from './components';
import { ServicesProvider } from './services';
import type { Services } from './services';
import type { AppStore } from './store';
import { colors } from './theme';

function describeError(error: unknown): ErrorDescription {
  const message = getErrorMessage(error);
  if (isConnectionError(error)) {
    return { kind: 'offline', message };
  }
  const isUnavailable =
    hasErrorCode(error, 'forbidden') || hasErrorCode(error, 'not_found');
  return { kind: isUnavailable ? 'unavailable' : 'failed', message };
}

interface AppProvidersProps {
  services: Services;
  store: AppStore;
  children: ReactNode;
}

export function AppProviders({
  services,
  store,
  children,
}: AppProvidersProps): ReactElement {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <ServicesProvider services={services}>
          <Provider store={store}>
            <ErrorDescriberContext value={describeError}>
              <OverlayProvider>{children}</OverlayProvider>
            </ErrorDescriberContext>
          </Provider>
        </ServicesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});

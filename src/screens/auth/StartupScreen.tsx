import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useCallback, useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { EmptyState, Screen } from '../../components';
import { reportError } from '../../services';
import { endSession, restoreSession, useAppDispatch } from '../../store';
import { SplashScreen } from './SplashScreen';

/** Restores the stored session. The keychain can refuse, for example while the phone is locked. */
export function StartupScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const [hasFailed, setHasFailed] = useState(false);

  const restore = useCallback(() => {
    setHasFailed(false);
    dispatch(restoreSession()).catch(error => {
      reportError('restoreSession failed', error);
      setHasFailed(true);
    });
  }, [dispatch]);
  useEffect(restore, [restore]);

  if (!hasFailed) {
    return <SplashScreen />;
  }
  return (
    <Screen>
      <EmptyState
        icon={TriangleAlert}
        tone="danger"
        title="Couldn’t start"
        message="We couldn’t read your sign-in on this phone."
        action={{ label: 'Retry', onPress: restore }}
        secondaryAction={{
          label: 'Sign in again',
          onPress: () => dispatch(endSession({ hasExpired: false })),
        }}
      />
    </Screen>
  );
}

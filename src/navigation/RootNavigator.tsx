import { NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useGetMeQuery } from '../api';
import { NoAccessScreen } from '../screens/auth/NoAccessScreen';
import { ProfileLoadingScreen } from '../screens/auth/ProfileLoadingScreen';
import { StartupScreen } from '../screens/auth/StartupScreen';
import { NotificationHost } from '../screens/notifications/NotificationHost';
import { usePushRegistration } from '../screens/notifications/usePushRegistration';
import { OfflineProvider } from '../screens/offline/OfflineProvider';
import { GymSetupScreen } from '../screens/setup/GymSetupScreen';
import { hasGym, SessionProvider, useAppSelector } from '../store';
import { useLiveUpdates } from '../store/live/useLiveUpdates';
import { useRefetchTriggers } from '../store/useRefetchTriggers';
import { AuthNavigator } from './AuthNavigator';
import { DrawerNavigator } from './DrawerNavigator';
import { navigationTheme } from './navigationTheme';
import { DESK_ROLES } from './roles';
import { StackNavigator } from './StackNavigator';
import { TABS_BY_ROLE } from './tabs';

function SignedInNavigator(): ReactElement {
  const user = useAppSelector(state => state.auth.user);
  // This subscription keeps `state.auth.user` current.
  useGetMeQuery(undefined, { selectFromResult: () => ({}) });

  if (user === null) {
    return <ProfileLoadingScreen />;
  }
  if (!hasGym(user)) {
    return <GymSetupScreen />;
  }
  if (user.branches.length === 0 || TABS_BY_ROLE[user.role].length === 0) {
    return <NoAccessScreen />;
  }
  return (
    <SessionProvider user={user}>
      <OfflineProvider>
        {DESK_ROLES.includes(user.role) ? (
          <DrawerNavigator />
        ) : (
          <StackNavigator />
        )}
      </OfflineProvider>
      <NotificationHost />
    </SessionProvider>
  );
}

export function RootNavigator(): ReactElement {
  const status = useAppSelector(state => state.auth.status);
  const userId = useAppSelector(state => state.auth.user?.id);
  useRefetchTriggers();
  useLiveUpdates();
  usePushRegistration();

  if (status === 'restoring') {
    return <StartupScreen />;
  }
  return (
    // The key discards one user's navigation state before the next signs in.
    <NavigationContainer key={userId ?? status} theme={navigationTheme}>
      {status === 'signedIn' ? <SignedInNavigator /> : <AuthNavigator />}
    </NavigationContainer>
  );
}

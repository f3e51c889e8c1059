import type { ReactElement } from 'react';
import { useGetMeQuery } from '../../api';
import { ErrorState, Screen } from '../../components';
import { SignOutButton } from './SignOutButton';
import { SplashScreen } from './SplashScreen';

/** Shown between sign-in and the first `GET /me` response. */
export function ProfileLoadingScreen(): ReactElement {
  const { error, isFetching, refetch } = useGetMeQuery();
  if (!error || isFetching) {
    return <SplashScreen />;
  }
  return (
    <Screen footer={<SignOutButton />}>
      <ErrorState error={error} onRetry={refetch} />
    </Screen>
  );
}

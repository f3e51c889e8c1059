import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useGetMeQuery } from '../../api';
import { EmptyState, Screen, ScreenHeader } from '../../components';
import { SwitchGymButton } from '../gyms/SwitchGymButton';
import { SignOutButton } from './SignOutButton';

export function NoAccessScreen(): ReactElement {
  const { isFetching, refetch } = useGetMeQuery();
  return (
    <Screen
      header={<ScreenHeader leading="none" actions={<SwitchGymButton />} />}
      footer={<SignOutButton />}
    >
      <EmptyState
        icon={Lock}
        tone="neutral"
        title="No access yet"
        message="Ask your gym to add you to a branch."
        action={{
          label: 'Check again',
          isLoading: isFetching,
          onPress: refetch,
        }}
      />
    </Screen>
  );
}

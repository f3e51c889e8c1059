import { useNavigation } from '@react-navigation/native';
import Tags from 'lucide-react-native/icons/tags';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components';
import { useCurrentUser } from '../../store';

/** Replaces a form that needs a plan on sale. */
export function NoPlansState(): ReactElement {
  const navigation = useNavigation();
  const isAdmin = useCurrentUser().role === 'admin';
  const createAction = {
    label: 'Create a plan',
    onPress: () => navigation.navigate('PlanForm'),
  };
  return (
    <EmptyState
      icon={Tags}
      title="No plans on sale yet"
      message={
        isAdmin
          ? 'Create a plan, then sell it here.'
          : 'Ask the gym’s owner to create a plan.'
      }
      action={isAdmin ? createAction : undefined}
      secondaryAction={{ label: 'Not now', onPress: navigation.goBack }}
    />
  );
}

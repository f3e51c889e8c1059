import { useNavigation } from '@react-navigation/native';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { EmptyState, NoResultsState } from '../../components';
import { useCurrentUser } from '../../store';
import { convertSearchToPrefill } from './form/memberPrefill';
import type { MemberFilter } from './memberFilters';

interface MembersEmptyStateProps {
  search: string;
  filter: MemberFilter;
  onClearFilter: () => void;
}

export function MembersEmptyState({
  search,
  filter,
  onClearFilter,
}: MembersEmptyStateProps): ReactElement {
  const navigation = useNavigation();
  const isAdmin = useCurrentUser().role === 'admin';
  const importAction = {
    label: 'Import a spreadsheet',
    onPress: () => navigation.navigate('MemberImport'),
  };
  const addAction = {
    label: 'Add member',
    onPress: () =>
      navigation.navigate('MemberForm', convertSearchToPrefill(search)),
  };
  const clearAction = {
    label: 'Show all members',
    variant: 'secondary',
    onPress: onClearFilter,
  } as const;

  if (search !== '') {
    return (
      <NoResultsState
        search={search}
        action={filter === 'all' ? addAction : clearAction}
      />
    );
  }
  if (filter !== 'all') {
    return (
      <EmptyState
        isCompact
        icon={Users}
        tone="neutral"
        title={`No ${filter} members`}
        action={clearAction}
      />
    );
  }
  return (
    <EmptyState
      icon={UserPlus}
      title="Add your first member"
      message={
        isAdmin
          ? 'Start with one person, or bring your whole list from a spreadsheet.'
          : 'All you need is a name and a phone number. The rest can wait until later.'
      }
      action={addAction}
      secondaryAction={isAdmin ? importAction : undefined}
    />
  );
}

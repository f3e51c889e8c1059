import UserPlus from 'lucide-react-native/icons/user-plus';
import { useCallback } from 'react';
import type { ReactElement } from 'react';
import { useListUsersQuery } from '../../api';
import type { Branch, User } from '../../api';
import {
  Avatar,
  convertQueryToList,
  EmptyState,
  Fab,
  ListRow,
  Pill,
  QueryList,
  Screen,
  ScreenHeader,
  SectionLabel,
} from '../../components';
import type { RootScreenProps } from '../../navigation/types';
import { useCurrentUser } from '../../store';
import { ROLE_LABELS } from '../../navigation/roles';
import { joinDetails } from '../../utils';

const SECTION_TITLES = {
  admin: 'Owners',
  staff: 'Front desk',
  trainer: 'Trainers',
  member: 'Members',
  inactive: 'Deactivated',
};
const SECTION_ORDER = Object.keys(SECTION_TITLES);

function getSection(user: User): keyof typeof SECTION_TITLES {
  return user.active ? user.role : 'inactive';
}

function groupBySection(users: readonly User[]): User[] {
  return SECTION_ORDER.flatMap(section =>
    users.filter(user => getSection(user) === section),
  );
}

/** Returns what the section title does not say: a deactivated user's role, or the branches. */
function describeAssignment(user: User, branches: readonly Branch[]): string {
  if (!user.active) {
    return ROLE_LABELS[user.role];
  }
  if (branches.length === 1) {
    return '';
  }
  if (user.branchIds.length === branches.length) {
    return 'All branches';
  }
  return branches
    .filter(branch => user.branchIds.includes(branch.id))
    .map(branch => branch.name)
    .join(', ');
}

export function StaffScreen({
  navigation,
}: RootScreenProps<'Staff'>): ReactElement {
  const { id: currentUserId, branches } = useCurrentUser();
  const users = convertQueryToList(useListUsersQuery(), page =>
    groupBySection(page.items),
  );
  const inviteUser = (): void => navigation.navigate('UserForm');
  const isOnlyUser = users.items?.length === 1;
  const invitationPrompt = (
    <EmptyState
      icon={UserPlus}
      title="Bring your team in"
      message="Everyone gets their own sign-in, and sees only what their role and branches need."
      action={{ label: 'Invite someone', onPress: inviteUser }}
    />
  );

  const renderUser = useCallback(
    (user: User) => (
      <ListRow
        title={user.name}
        titleColor={user.active ? 'text' : 'textMuted'}
        subtitle={joinDetails(describeAssignment(user, branches), user.email)}
        subtitleLineCount={1}
        leading={<Avatar name={user.name} />}
        trailing={
          user.id === currentUserId && <Pill label="You" tone="accent" />
        }
        hasChevron
        onPress={() => navigation.navigate('UserForm', { userId: user.id })}
      />
    ),
    [branches, currentUserId, navigation],
  );

  return (
    <Screen header={<ScreenHeader title="Staff and trainers" />}>
      <QueryList
        list={users}
        hasFab
        getKey={user => user.id}
        getSectionKey={getSection}
        renderSectionHeader={user => (
          <SectionLabel title={SECTION_TITLES[getSection(user)]} />
        )}
        renderItem={renderUser}
        empty={invitationPrompt}
        footer={isOnlyUser ? invitationPrompt : undefined}
      />
      {users.items && !isOnlyUser && (
        <Fab label="Invite someone" onPress={inviteUser} />
      )}
    </Screen>
  );
}

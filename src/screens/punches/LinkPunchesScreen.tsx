import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useCallback, useState } from 'react';
import type { ReactElement } from 'react';
import {
  getErrorMessage,
  hasErrorCode,
  useLinkBiometricIdMutation,
  usePagedList,
} from '../../api';
import type { Member } from '../../api';
import {
  Banner,
  ConfirmSheet,
  DebouncedSearchField,
  EmptyState,
  IconButton,
  NoResultsState,
  QueryList,
  Screen,
  ScreenHeader,
  useToast,
} from '../../components';
import type { RootScreenProps } from '../../navigation/types';
import { useStableCallback } from '../../utils';
import { MemberAvatar } from '../members/MemberAvatar';
import { MemberRow } from '../members/MemberRow';

function describeLinkError(error: unknown): string {
  return hasErrorCode(error, 'invalid_field')
    ? 'This ID was just linked to someone else, or the member has changed branch.'
    : getErrorMessage(error);
}

export function LinkPunchesScreen({
  navigation,
  route,
}: RootScreenProps<'LinkPunches'>): ReactElement {
  const { branchId, biometricId } = route.params;
  const toast = useToast();
  const [search, setSearch] = useState('');
  const members = usePagedList('listMembers', {
    branchId,
    search: search || undefined,
  });
  const [member, setMember] = useState<Member | null>(null);
  const [link, { isLoading, error, reset }] = useLinkBiometricIdMutation();

  const addAction = {
    label: 'Add member',
    onPress: () => navigation.replace('MemberForm', { biometricId }),
  };

  const selectMember = useStableCallback((selected: Member) => {
    reset();
    setMember(selected);
  });

  async function linkMember({ id, name }: Member): Promise<void> {
    const result = await link({
      linkPunchesRequest: { branchId, biometricId, memberId: id },
    });
    if (!result.error) {
      setMember(null);
      toast.showSuccess(`ID ${biometricId} linked to ${name}`);
      navigation.goBack();
    }
  }

  const renderMember = useCallback(
    (item: Member) => (
      <MemberRow member={item} onPress={() => selectMember(item)} />
    ),
    [selectMember],
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title={`Who is ID ${biometricId}?`}
          leading="close"
          actions={
            <IconButton
              icon={UserPlus}
              label="New member"
              onPress={addAction.onPress}
            />
          }
        />
      }
      toolbar={
        <DebouncedSearchField
          placeholder="Search name or phone"
          onSearch={setSearch}
        />
      }
    >
      <QueryList
        list={members}
        scrollResetKey={search}
        getKey={({ id }) => id}
        renderItem={renderMember}
        empty={
          search ? (
            <NoResultsState search={search} action={addAction} />
          ) : (
            <EmptyState
              icon={Users}
              title="No members at this branch"
              message="Add the member, and these punches become their visits."
              action={addAction}
            />
          )
        }
      />
      <ConfirmSheet
        isVisible={member !== null}
        illustration={member && <MemberAvatar member={member} size={72} />}
        title={member?.name ?? ''}
        message={`The punches of ID ${biometricId}, earlier ones too, become their visits.`}
        confirmLabel={`Link ID ${biometricId}`}
        isLoading={isLoading}
        errorMessage={error && describeLinkError(error)}
        onConfirm={() => member && linkMember(member)}
        onClose={() => setMember(null)}
      >
        {member?.biometricId && (
          <Banner
            message={`This replaces their current ID, ${member.biometricId}`}
          />
        )}
      </ConfirmSheet>
    </Screen>
  );
}

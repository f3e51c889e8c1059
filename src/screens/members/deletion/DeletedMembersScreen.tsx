import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Trash from 'lucide-react-native/icons/trash';
import { useCallback, useState } from 'react';
import type { ReactElement } from 'react';
import { usePagedList } from '../../../api';
import type { Member } from '../../../api';
import {
  EmptyState,
  IconButton,
  QueryList,
  Row,
  Screen,
  ScreenHeader,
} from '../../../components';
import type { RootScreenProps } from '../../../navigation/types';
import { isPositiveMoney, useFormatters } from '../../../utils';
import { MemberRow } from '../MemberRow';
import { EraseMemberSheet } from './EraseMemberSheet';
import { RestoreButton } from './RestoreButton';

export function DeletedMembersScreen({
  navigation,
}: RootScreenProps<'DeletedMembers'>): ReactElement {
  const { formatShortDate, formatShortMoney, getLocalDate } = useFormatters();
  const members = usePagedList('listDeletedMembers', {});
  const [selectedMember, setSelectedMember] = useState<Member | null>(null);
  const [isConfirming, setIsConfirming] = useState(false);

  const renderMember = useCallback(
    (member: Member) => (
      <MemberRow
        member={member}
        subtitle={[
          member.deletedAt &&
            `Deleted ${formatShortDate(getLocalDate(member.deletedAt))}`,
          isPositiveMoney(member.balance) &&
            `${formatShortMoney(member.balance)}\u00a0due`,
        ]
          .filter(Boolean)
          .join('\n')}
        action={
          <Row gap="xs">
            <RestoreButton member={member} />
            <IconButton
              icon={Trash}
              label={`Erase ${member.name}`}
              onPress={() => {
                setSelectedMember(member);
                setIsConfirming(true);
              }}
            />
          </Row>
        }
        onPress={() =>
          navigation.navigate('MemberProfile', { memberId: member.id })
        }
      />
    ),
    [formatShortDate, formatShortMoney, getLocalDate, navigation],
  );

  return (
    <Screen header={<ScreenHeader title="Deleted members" />}>
      <QueryList
        list={members}
        getKey={member => member.id}
        renderItem={renderMember}
        empty={
          <EmptyState
            icon={ArchiveRestore}
            tone="neutral"
            title="No deleted members"
            message="A member you delete waits here, and can be restored with their whole history."
          />
        }
      />
      {selectedMember && (
        <EraseMemberSheet
          member={selectedMember}
          isVisible={isConfirming}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}

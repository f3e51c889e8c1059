import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactElement } from 'react';
import { usePagedList } from '../../../api';
import {
  EmptyState,
  QueryList,
  Screen,
  ScreenHeader,
} from '../../../components';
import type { RootScreenProps } from '../../../navigation/types';
import { isPositiveMoney, joinDetails, useFormatters } from '../../../utils';
import { MemberRow } from '../MemberRow';
import { RestoreButton } from './RestoreButton';

export function DeletedMembersScreen({
  navigation,
}: RootScreenProps<'DeletedMembers'>): ReactElement {
  const { formatShortDate, formatShortMoney, getLocalDate } = useFormatters();
  const members = usePagedList('listDeletedMembers', {});
  return (
    <Screen header={<ScreenHeader title="Deleted members" />}>
      <QueryList
        list={members}
        getKey={member => member.id}
        renderItem={member => (
          <MemberRow
            member={member}
            subtitle={joinDetails(
              member.deletedAt &&
                `Deleted ${formatShortDate(getLocalDate(member.deletedAt))}`,
              isPositiveMoney(member.balance) &&
                `${formatShortMoney(member.balance)} due`,
            )}
            action={<RestoreButton member={member} />}
            onPress={() =>
              navigation.navigate('MemberProfile', { memberId: member.id })
            }
          />
        )}
        empty={
          <EmptyState
            icon={ArchiveRestore}
            tone="neutral"
            title="No deleted members"
            message="A member you delete waits here, and can be restored with their whole history."
          />
        }
      />
    </Screen>
  );
}

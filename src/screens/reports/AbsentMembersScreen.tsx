import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactElement } from 'react';
import { usePagedList } from '../../api';
import type { AbsentMember } from '../../api';
import { EmptyState, QueryList, Screen, ScreenHeader } from '../../components';
import type { RootScreenProps } from '../../navigation/types';
import {
  ABSENCE_TITLE,
  AbsentMemberRow,
  NO_ABSENCE_MESSAGE,
} from './AbsentMemberRow';
import { useBranchLabel } from './reportFilter';

function renderMember(item: AbsentMember): ReactElement {
  return <AbsentMemberRow item={item} />;
}

export function AbsentMembersScreen({
  route,
}: RootScreenProps<'AbsentMembers'>): ReactElement {
  const { branchId } = route.params;
  const branchLabel = useBranchLabel(branchId);
  const list = usePagedList('listAbsentMembers', { branchId });
  return (
    <Screen
      header={<ScreenHeader title={ABSENCE_TITLE} subtitle={branchLabel} />}
    >
      <QueryList
        list={list}
        getKey={item => item.member.id}
        renderItem={renderMember}
        empty={
          <EmptyState
            icon={BadgeCheck}
            title="Nobody is missing"
            message={NO_ABSENCE_MESSAGE}
          />
        }
      />
    </Screen>
  );
}

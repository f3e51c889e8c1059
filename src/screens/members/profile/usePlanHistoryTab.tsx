import { skipToken } from '@reduxjs/toolkit/query';
import Tags from 'lucide-react-native/icons/tags';
import type { ReactElement } from 'react';
import { useListMembershipsQuery } from '../../../api';
import type { MembershipDetails } from '../../../api';
import { convertQueryToList, EmptyState } from '../../../components';
import { MembershipRow } from './MembershipRow';
import { mapToProfileRows } from './ProfileTab';
import type { ProfileTab } from './ProfileTab';

function renderMembership(membership: MembershipDetails): ReactElement {
  return <MembershipRow membership={membership} />;
}

export function usePlanHistoryTab(
  memberId: string,
  isActive: boolean,
): ProfileTab {
  const query = useListMembershipsQuery(
    isActive ? { id: memberId } : skipToken,
  );
  return {
    label: 'Plan history',
    list: mapToProfileRows(
      convertQueryToList(query, page => page.items),
      renderMembership,
    ),
    empty: (
      <EmptyState
        isCompact
        icon={Tags}
        tone="neutral"
        title="No plans yet"
        message="Every plan sold to this member appears here."
      />
    ),
  };
}

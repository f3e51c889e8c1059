import { skipToken } from '@reduxjs/toolkit/query';
import Tags from 'lucide-react-native/icons/tags';
import { useListMembershipsQuery } from '../../../api';
import { convertQueryToList, EmptyState } from '../../../components';
import { MembershipRow } from './MembershipRow';
import { mapToProfileRows } from './ProfileTab';
import type { ProfileTab } from './ProfileTab';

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
      membership => <MembershipRow membership={membership} />,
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

import type { MemberStatus, MemberTotals } from '../../api';
import type { Option } from '../../components';

export type MemberFilter = MemberStatus | 'all';

export function buildFilterOptions(
  totals: MemberTotals | undefined,
): Option<MemberFilter>[] {
  return [
    { value: 'all', label: 'All', count: totals?.totalCount },
    { value: 'active', label: 'Active', count: totals?.activeCount },
    { value: 'expiring', label: 'Expiring', count: totals?.expiringCount },
    { value: 'expired', label: 'Expired', count: totals?.expiredCount },
    { value: 'frozen', label: 'Frozen', count: totals?.frozenCount },
  ];
}

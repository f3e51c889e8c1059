import type { ReactElement } from 'react';
import { useGetMemberTotalsQuery } from '../../api';
import { Pill } from '../../components';
import { useSelectedBranch } from '../../store/session';

/** The number of members with a balance, for the drawer. */
export function DuesBadge(): ReactElement | null {
  const branch = useSelectedBranch();
  const debtorCount = useGetMemberTotalsQuery({ branchId: branch.id })
    .currentData?.debtorCount;
  return debtorCount ? (
    <Pill tone="danger" label={String(debtorCount)} />
  ) : null;
}

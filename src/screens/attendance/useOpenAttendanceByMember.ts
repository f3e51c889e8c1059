import { useEffect, useMemo } from 'react';
import { usePagedList } from '../../api';
import type { Attendance } from '../../api';
import { useSelectedBranch } from '../../store';

/** Loads every page of the selected branch's open attendance, and indexes it by member id. */
export function useOpenAttendanceByMember(): ReadonlyMap<string, Attendance> {
  const branch = useSelectedBranch();
  const { items, error, loadMore } = usePagedList('listOpenAttendance', {
    branchId: branch.id,
  });

  // `loadMore` changes after each page, and does nothing after the last.
  useEffect(() => {
    if (!error) {
      loadMore();
    }
  }, [error, loadMore]);

  return useMemo(
    () => new Map(items?.map(attendance => [attendance.memberId, attendance])),
    [items],
  );
}

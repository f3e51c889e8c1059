import { useState } from 'react';
import type { ReportPeriod } from '../../api';
import { useBranches } from '../../store';
import { useFormatters } from '../../utils';
import { createPeriod } from './period';

export const ALL_BRANCHES_LABEL = 'All branches';

/** The arguments of every report query. Without `branchId`, a report covers the whole gym. */
export interface ReportFilter extends ReportPeriod {
  branchId?: string;
}

export interface ReportFilterProps {
  filter: ReportFilter;
  onChange: (changes: Partial<ReportFilter>) => void;
}

/** Defaults to the current month of all branches. */
export function useReportFilter(
  initialFilter?: ReportFilter,
): ReportFilterProps {
  const { getToday } = useFormatters();
  const [filter, setFilter] = useState<ReportFilter>(
    () => initialFilter ?? createPeriod('month', getToday()),
  );
  return {
    filter,
    onChange: changes => setFilter(current => ({ ...current, ...changes })),
  };
}

/** Returns undefined in a gym with one branch, where naming it adds nothing. */
export function useBranchLabel(
  branchId: string | undefined,
): string | undefined {
  const branches = useBranches();
  return branches.length > 1
    ? (branches.find(branch => branch.id === branchId)?.name ??
        ALL_BRANCHES_LABEL)
    : undefined;
}

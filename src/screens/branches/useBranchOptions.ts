import type { Option } from '../../components';
import { useBranches } from '../../store';

/** The user's branches, by id, for a picker. */
export function useBranchOptions(): Option<string>[] {
  return useBranches().map(({ id, name }) => ({ value: id, label: name }));
}

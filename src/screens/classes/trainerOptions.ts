import type { Trainer } from '../../api';
import type { Option } from '../../components';
import { ROLE_LABELS } from '../../navigation/roles';
import { joinDetails } from '../../utils';

/** Lists the branch's trainers first, then its other employees, then those of other branches. */
export function buildTrainerOptions(
  trainers: readonly Trainer[],
  branchId: string,
): Option<string>[] {
  const isAtBranch = ({ role, branchIds }: Trainer): boolean =>
    role === 'admin' || branchIds.includes(branchId);
  const getRank = (trainer: Trainer): number =>
    (isAtBranch(trainer) ? 0 : 2) + (trainer.role === 'trainer' ? 0 : 1);
  return [...trainers]
    .sort(
      (left, right) =>
        getRank(left) - getRank(right) || left.name.localeCompare(right.name),
    )
    .map(trainer => ({
      value: trainer.id,
      label: trainer.name,
      description: joinDetails(
        ROLE_LABELS[trainer.role],
        !isAtBranch(trainer) && 'Another branch',
      ),
    }));
}

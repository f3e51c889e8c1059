import DoorOpen from 'lucide-react-native/icons/door-open';
import type { ReactElement } from 'react';
import { getErrorMessage, useReopenClosureMutation } from '../../../api';
import type { Closure } from '../../../api';
import { ConfirmSheet, IconHalo, useToast } from '../../../components';
import { useFormatters } from '../../../utils';
import { findClash } from '../clashes';

interface ReopenBranchSheetProps {
  /** The sheet is open while this is set. */
  closure: Closure | undefined;
  onClose: () => void;
}

function describeError(error: unknown): string {
  const clash = findClash(error);
  return clash
    ? `A class that would return clashes with ${clash.slotName}. Move one of them first.`
    : getErrorMessage(error);
}

export function ReopenBranchSheet({
  closure,
  onClose,
}: ReopenBranchSheetProps): ReactElement {
  const toast = useToast();
  const { formatDateRange, getToday } = useFormatters();
  const [reopenClosure, { error, isLoading, reset }] =
    useReopenClosureMutation();

  function describeEffects({
    startDate,
    endDate,
    extendsPlans,
  }: Closure): string {
    const firstDate = startDate > getToday() ? startDate : getToday();
    return [
      `Classes return for ${formatDateRange(firstDate, endDate)}, and members who had booked are asked to book again.`,
      extendsPlans && 'Plans lose the extension for those days.',
    ]
      .filter(Boolean)
      .join(' ');
  }

  async function reopenBranch({ id }: Closure): Promise<void> {
    const { data } = await reopenClosure({ id });
    if (data) {
      onClose();
      toast.showSuccess('The classes are back on the schedule');
    }
  }

  return (
    <ConfirmSheet
      isVisible={closure !== undefined}
      onClose={onClose}
      onHidden={reset}
      illustration={<IconHalo icon={DoorOpen} size={56} />}
      title="Reopen the branch?"
      message={closure && describeEffects(closure)}
      confirmLabel="Reopen branch"
      cancelLabel="Keep it closed"
      isLoading={isLoading}
      errorMessage={error && describeError(error)}
      onConfirm={() => closure && reopenBranch(closure)}
    />
  );
}

import { useState } from 'react';
import type { ReactElement } from 'react';
import { getErrorMessage, hasErrorCode } from '../../api';
import { useToast } from '../../components';
import { useServices } from '../../services';
import { useAppDispatch, useGym, useSelectedBranch } from '../../store';
import { useFormatters } from '../../utils';
import type { CheckInCandidate } from './checkInCandidate';
import { NoActivePlanSheet } from './NoActivePlanSheet';
import { submitCheckIn } from './submitCheckIn';
import { useUndoCheckIn } from './useUndoCheckIn';

interface CheckInFlow {
  /** Reports the outcome in a toast, or opens `refusalSheet`. */
  checkIn: (candidate: CheckInCandidate) => Promise<void>;
  pendingMemberId: string | undefined;
  /** Render this anywhere in the screen. */
  refusalSheet: ReactElement | null;
}

/** Checks members in at the selected branch. `onCheckedIn` is called after an override too. */
export function useCheckIn(
  onCheckedIn?: () => void,
  onUndone?: () => void,
): CheckInFlow {
  const dispatch = useAppDispatch();
  const gym = useGym();
  const branch = useSelectedBranch();
  const { haptics } = useServices();
  const { formatTime } = useFormatters();
  const toast = useToast();
  const undoCheckIn = useUndoCheckIn(onUndone);
  const [pendingMemberId, setPendingMemberId] = useState<string>();
  const [refusedCandidate, setRefusedCandidate] =
    useState<CheckInCandidate | null>(null);

  async function recordCheckIn(
    candidate: CheckInCandidate,
    overrideReason?: string,
  ): Promise<void> {
    const { name } = candidate;
    setPendingMemberId(candidate.id);
    const result = await dispatch(
      submitCheckIn({ gym, branchId: branch.id, candidate, overrideReason }),
    ).finally(() => setPendingMemberId(undefined));
    if (result.isDuplicate) {
      toast.showInfo(
        `${name} already checked in at ${formatTime(result.checkIn)}`,
      );
    } else {
      toast.showSuccess(`${name} checked in`, {
        label: 'Undo',
        onPress: () => undoCheckIn({ id: result.id, memberName: name }),
      });
    }
    onCheckedIn?.();
  }

  async function checkIn(candidate: CheckInCandidate): Promise<void> {
    try {
      await recordCheckIn(candidate);
    } catch (error) {
      if (hasErrorCode(error, 'no_active_plan')) {
        haptics.trigger('warning');
        setRefusedCandidate(candidate);
      } else {
        toast.showError(getErrorMessage(error));
      }
    }
  }

  return {
    checkIn,
    pendingMemberId,
    refusalSheet: refusedCandidate && (
      <NoActivePlanSheet
        key={refusedCandidate.id}
        candidate={refusedCandidate}
        onOverride={reason => recordCheckIn(refusedCandidate, reason)}
        onHidden={() => setRefusedCandidate(null)}
      />
    ),
  };
}

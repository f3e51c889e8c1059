import { useState } from 'react';
import type { ReactElement } from 'react';
import {
  getErrorMessage,
  hasErrorCode,
  useRecordCheckInMutation,
} from '../../api';
import { useToast } from '../../components';
import { useServices } from '../../services';
import { useSelectedBranch } from '../../store/session';
import { createUuid, useFormatters } from '../../utils';
import { isVisitor } from './checkInCandidate';
import type { CheckInCandidate } from './checkInCandidate';
import { NoActivePlanSheet } from './NoActivePlanSheet';
import { useUndoCheckIn } from './useUndoCheckIn';

interface CheckInFlow {
  /** Reports the outcome in a toast, or opens `refusalSheet`. */
  checkIn: (candidate: CheckInCandidate) => Promise<void>;
  pendingMemberId: string | undefined;
  /** Render this anywhere in the screen. */
  refusalSheet: ReactElement | null;
}

/** Checks members in at the selected branch. `onCheckedIn` is called after an override too. */
export function useCheckIn(onCheckedIn?: () => void): CheckInFlow {
  const branch = useSelectedBranch();
  const { haptics } = useServices();
  const { formatTime } = useFormatters();
  const toast = useToast();
  const undoCheckIn = useUndoCheckIn();
  const [recordCheckIn, { isLoading, originalArgs }] =
    useRecordCheckInMutation();
  const [refusedCandidate, setRefusedCandidate] =
    useState<CheckInCandidate | null>(null);

  async function submitCheckIn(
    candidate: CheckInCandidate,
    overrideReason?: string,
  ): Promise<void> {
    // A retry may use a new id: the server answers a repeated check-in with the existing attendance.
    const id = createUuid();
    const attendance = await recordCheckIn({
      checkInRequest: {
        id,
        memberId: candidate.id,
        branchId: branch.id,
        overrideReason,
        checkInToken: candidate.checkInToken,
        visitorPhone: isVisitor(candidate) ? candidate.visitorPhone : undefined,
      },
    }).unwrap();
    if (attendance.id === id) {
      toast.showSuccess(`${candidate.name} checked in`, {
        label: 'Undo',
        onPress: () => undoCheckIn(attendance),
      });
    } else {
      toast.showInfo(
        `${candidate.name} already checked in at ${formatTime(attendance.checkIn)}`,
      );
    }
    onCheckedIn?.();
  }

  async function checkIn(candidate: CheckInCandidate): Promise<void> {
    try {
      await submitCheckIn(candidate);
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
    pendingMemberId: isLoading
      ? originalArgs?.checkInRequest.memberId
      : undefined,
    refusalSheet: refusedCandidate && (
      <NoActivePlanSheet
        key={refusedCandidate.id}
        candidate={refusedCandidate}
        onOverride={reason => submitCheckIn(refusedCandidate, reason)}
        onHidden={() => setRefusedCandidate(null)}
      />
    ),
  };
}

import type { ApiError } from '../../api';
import { selectIsOffline } from '../../store';
import type { AppThunk, CurrentGym } from '../../store';
import {
  applyPendingAttendance,
  enqueueMutation,
  findDuplicateAttendance,
  selectPendingMutations,
  undoQueuedCheckIn,
} from '../../store/offline';
import { createUuid } from '../../utils';
import { hasActivePlan, isVisitor } from './checkInCandidate';
import type { CheckInCandidate } from './checkInCandidate';

/** Stands for a visitor's own branch, which the user may not know. */
const UNKNOWN_BRANCH_ID = '00000000-0000-0000-0000-000000000000';

const NO_ACTIVE_PLAN: ApiError = {
  code: 'no_active_plan',
  status: null,
  message: 'The stored plan does not cover today',
};

interface CheckInInput {
  gym: CurrentGym;
  branchId: string;
  candidate: CheckInCandidate;
  overrideReason?: string;
}

/** A duplicate has the `id` and `checkIn` of the earlier attendance. */
export interface CheckInResult {
  id: string;
  checkIn: string;
  isDuplicate: boolean;
}

/**
 * Queues a check-in. Rejects with the API's refusal; when the server does not
 * answer, `candidate`'s own plan decides whether that is `no_active_plan`.
 */
export function submitCheckIn({
  gym,
  branchId,
  candidate,
  overrideReason,
}: CheckInInput): AppThunk<Promise<CheckInResult>> {
  return async (dispatch, getState) => {
    const id = createUuid();
    const checkIn = new Date().toISOString();
    const pendingRows = applyPendingAttendance(
      [],
      selectPendingMutations(getState()),
      gym,
      branchId,
    );
    const duplicate = findDuplicateAttendance(
      pendingRows,
      candidate.id,
      checkIn,
    );
    if (duplicate) {
      return {
        id: duplicate.id,
        checkIn: duplicate.checkIn,
        isDuplicate: true,
      };
    }
    const needsServer = !overrideReason && !hasActivePlan(candidate);
    if (needsServer && selectIsOffline(getState())) {
      throw NO_ACTIVE_PLAN;
    }

    const attendance = await dispatch(
      enqueueMutation({
        kind: 'check_in',
        request: {
          id,
          memberId: candidate.id,
          branchId,
          checkIn,
          overrideReason,
          checkInToken: candidate.checkInToken,
          visitorPhone: isVisitor(candidate)
            ? candidate.visitorPhone
            : undefined,
        },
        member: {
          name: candidate.name,
          photoId: candidate.photoId,
          branchId: isVisitor(candidate)
            ? UNKNOWN_BRANCH_ID
            : candidate.branchId,
        },
      }),
    );
    if (attendance) {
      const isDuplicate = attendance.id !== id;
      return { id: attendance.id, checkIn: attendance.checkIn, isDuplicate };
    }
    if (needsServer) {
      await dispatch(undoQueuedCheckIn(id));
      throw NO_ACTIVE_PLAN;
    }
    return { id, checkIn, isDuplicate: false };
  };
}

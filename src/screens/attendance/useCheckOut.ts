import { useState } from 'react';
import { getErrorMessage } from '../../api';
import type { Attendance } from '../../api';
import { useToast } from '../../components';
import { useAppDispatch } from '../../store';
import { enqueueMutation } from '../../store/offline';
import { createUuid } from '../../utils';

interface CheckOutFlow {
  /** Reports the outcome in a toast. */
  checkOut: (attendance: Attendance) => Promise<void>;
  pendingMemberId: string | undefined;
}

export function useCheckOut(onCheckedOut?: () => void): CheckOutFlow {
  const dispatch = useAppDispatch();
  const toast = useToast();
  const [pendingMemberId, setPendingMemberId] = useState<string>();

  return {
    async checkOut({ memberId, memberName, memberBranchId, photoId }) {
      setPendingMemberId(memberId);
      try {
        const checkOut = new Date().toISOString();
        await dispatch(
          enqueueMutation({
            kind: 'check_out',
            request: { id: createUuid(), memberId, checkOut },
            member: { name: memberName, photoId, branchId: memberBranchId },
          }),
        );
        toast.showSuccess(`${memberName} checked out`);
        onCheckedOut?.();
      } catch (error) {
        toast.showError(getErrorMessage(error));
      } finally {
        setPendingMemberId(undefined);
      }
    },
    pendingMemberId,
  };
}

import { getErrorMessage, useRecordCheckOutMutation } from '../../api';
import type { Attendance } from '../../api';
import { useToast } from '../../components';
import { createUuid } from '../../utils';

interface CheckOutFlow {
  /** Reports the outcome in a toast. */
  checkOut: (
    attendance: Pick<Attendance, 'memberId' | 'memberName'>,
  ) => Promise<void>;
  pendingMemberId: string | undefined;
}

export function useCheckOut(): CheckOutFlow {
  const toast = useToast();
  const [recordCheckOut, { isLoading, originalArgs }] =
    useRecordCheckOutMutation();

  return {
    async checkOut({ memberId, memberName }) {
      try {
        await recordCheckOut({
          checkOutRequest: { id: createUuid(), memberId },
        }).unwrap();
        toast.showSuccess(`${memberName} checked out`);
      } catch (error) {
        toast.showError(getErrorMessage(error));
      }
    },
    pendingMemberId: isLoading
      ? originalArgs?.checkOutRequest.memberId
      : undefined,
  };
}

import { getErrorMessage, useUndoCheckInMutation } from '../../api';
import type { Attendance } from '../../api';
import { useToast } from '../../components';

/** Returns the function that undoes a check-in and reports the outcome in a toast. */
export function useUndoCheckIn(): (attendance: Attendance) => Promise<void> {
  const toast = useToast();
  const [undoCheckIn] = useUndoCheckInMutation();

  return async ({ id, memberName }) => {
    try {
      await undoCheckIn({ id }).unwrap();
      toast.showInfo(`Check-in undone for ${memberName}`);
    } catch (error) {
      toast.showError(getErrorMessage(error));
    }
  };
}

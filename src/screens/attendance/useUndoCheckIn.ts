import { getErrorMessage, useUndoCheckInMutation } from '../../api';
import type { Attendance } from '../../api';
import { useToast } from '../../components';
import { useAppDispatch } from '../../store';
import { undoQueuedCheckIn } from '../../store/offline';

/**
 * Returns the function that undoes a check-in and reports the outcome in a
 * toast. Only a check-in that is still queued can be undone offline.
 */
export function useUndoCheckIn(
  onUndone?: () => void,
): (attendance: Pick<Attendance, 'id' | 'memberName'>) => Promise<void> {
  const dispatch = useAppDispatch();
  const toast = useToast();
  const [undoCheckIn] = useUndoCheckInMutation();

  return async ({ id, memberName }) => {
    try {
      if (!(await dispatch(undoQueuedCheckIn(id)))) {
        await undoCheckIn({ id }).unwrap();
      }
      toast.showInfo(`Check-in undone for ${memberName}`);
      onUndone?.();
    } catch (error) {
      toast.showError(getErrorMessage(error));
    }
  };
}

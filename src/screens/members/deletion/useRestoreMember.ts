import { api, getErrorMessage } from '../../../api';
import type { Member } from '../../../api';
import { useToast } from '../../../components';
import { useAppDispatch } from '../../../store';

/** Returns a function that works after the calling screen has closed, as the Undo of a toast must. */
export function useRestoreMember(): (member: Member) => Promise<void> {
  const dispatch = useAppDispatch();
  const toast = useToast();
  return async ({ id, name }) => {
    const { error } = await dispatch(
      api.endpoints.restoreMember.initiate({ id }),
    );
    if (error) {
      toast.showError(`${name} was not restored. ${getErrorMessage(error)}`);
    } else {
      toast.showSuccess(`${name} restored`);
    }
  };
}

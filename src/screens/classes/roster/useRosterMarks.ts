import { useRef, useState } from 'react';
import { api, getErrorMessage, useMarkRosterMutation } from '../../../api';
import type { BookingState, Mark, RosterEntry } from '../../../api';
import { useToast } from '../../../components';
import { useServices } from '../../../services';
import { useAppDispatch } from '../../../store';
import { useStableCallback } from '../../../utils';

interface MarkChange {
  bookingIds: string[];
  state: Mark;
}

interface RosterMarks {
  /** The state of `entry`, including marks that are still being saved. */
  getState: (entry: RosterEntry) => BookingState;
  markEntries: (entries: readonly RosterEntry[], state: Mark) => void;
}

/** Shows a mark at once and saves marks in order. One that fails is taken back, with a message. */
export function useRosterMarks(slotId: string): RosterMarks {
  const toast = useToast();
  const { haptics } = useServices();
  const dispatch = useAppDispatch();
  const [markRoster] = useMarkRosterMutation();
  const [unsavedChanges, setUnsavedChanges] = useState<MarkChange[]>([]);
  const lastSave = useRef(Promise.resolve());

  async function saveChange(change: MarkChange): Promise<void> {
    const { data, error } = await markRoster({
      id: slotId,
      markRequest: change,
    });
    if (data) {
      dispatch(
        api.util.updateQueryData('getRoster', { id: slotId }, () => data),
      );
    } else {
      toast.showError(`Not marked. ${getErrorMessage(error)}`);
    }
    setUnsavedChanges(changes => changes.filter(other => other !== change));
  }

  return {
    getState: ({ bookingId, state }) =>
      unsavedChanges
        .filter(change => change.bookingIds.includes(bookingId))
        .at(-1)?.state ?? state,
    markEntries: useStableCallback((entries, state) => {
      const change = {
        bookingIds: entries.map(entry => entry.bookingId),
        state,
      };
      haptics.trigger('selection');
      setUnsavedChanges(changes => [...changes, change]);
      lastSave.current = lastSave.current.then(() => saveChange(change));
    }),
  };
}

import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useReducer,
} from 'react';
import type { Dispatch } from 'react';

// iOS drops a modal that is presented while a sibling modal is still on screen.
// The queue mounts one sheet at a time: the most recently requested one.

/** UIKit finishes dismissing a modal some frames after React has unmounted it. */
export const NATIVE_DISMISS_DELAY_MS = 100;

interface SheetQueueState {
  requestedIds: readonly string[];
  /** The sheet whose modal is mounted, including during its exit animation. */
  mountedId: string | undefined;
  /** True for `NATIVE_DISMISS_DELAY_MS` after a modal has unmounted. */
  isDismissing: boolean;
}

type SheetQueueAction =
  | { type: 'requested' | 'released' | 'unmounted'; id: string }
  | { type: 'dismissed' };

const INITIAL_STATE: SheetQueueState = {
  requestedIds: [],
  mountedId: undefined,
  isDismissing: false,
};

function reduceSheetQueue(
  state: SheetQueueState,
  action: SheetQueueAction,
): SheetQueueState {
  const { requestedIds, mountedId, isDismissing } = state;
  switch (action.type) {
    case 'requested':
      return {
        ...state,
        requestedIds: [...requestedIds, action.id],
        mountedId: isDismissing ? undefined : (mountedId ?? action.id),
      };
    case 'released':
      return {
        ...state,
        requestedIds: requestedIds.filter(id => id !== action.id),
      };
    case 'unmounted':
      return mountedId === action.id
        ? { requestedIds, mountedId: undefined, isDismissing: true }
        : state;
    case 'dismissed':
      return {
        requestedIds,
        mountedId: requestedIds.at(-1),
        isDismissing: false,
      };
  }
}

interface SheetQueue extends SheetQueueState {
  /** True while the enclosing sheet is leaving. Its sheets then withdraw their requests. */
  isSuspended: boolean;
  dispatch: Dispatch<SheetQueueAction>;
}

export const SheetQueueContext = createContext<SheetQueue | null>(null);

/** Returns the value for a `SheetQueueContext`. The app has one queue, and so has each open sheet. */
export function useSheetQueueState(isSuspended = false): SheetQueue {
  const [state, dispatch] = useReducer(reduceSheetQueue, INITIAL_STATE);

  useEffect(() => {
    if (!state.isDismissing) {
      return undefined;
    }
    const timer = setTimeout(
      () => dispatch({ type: 'dismissed' }),
      NATIVE_DISMISS_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [state.isDismissing]);

  return useMemo(
    () => ({ ...state, isSuspended, dispatch }),
    [state, isSuspended],
  );
}

export function useSheetQueue(): SheetQueue {
  const queue = useContext(SheetQueueContext);
  if (!queue) {
    throw new Error('A sheet must be rendered inside an OverlayProvider');
  }
  return queue;
}

import { createContext, useContext, useEffect, useReducer } from 'react';
import type { Dispatch, PropsWithChildren, ReactElement } from 'react';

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

type SheetQueue = [SheetQueueState, Dispatch<SheetQueueAction>];

const SheetQueueContext = createContext<SheetQueue | null>(null);

export function SheetQueueProvider({
  children,
}: PropsWithChildren): ReactElement {
  const queue = useReducer(reduceSheetQueue, INITIAL_STATE);
  const [{ isDismissing }, dispatch] = queue;

  useEffect(() => {
    if (!isDismissing) {
      return undefined;
    }
    const timer = setTimeout(
      () => dispatch({ type: 'dismissed' }),
      NATIVE_DISMISS_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [dispatch, isDismissing]);

  return <SheetQueueContext value={queue}>{children}</SheetQueueContext>;
}

export function useSheetQueue(): SheetQueue {
  const queue = useContext(SheetQueueContext);
  if (!queue) {
    throw new Error('A sheet must be rendered inside an OverlayProvider');
  }
  return queue;
}

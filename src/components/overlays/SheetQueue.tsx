import { createContext, useContext, useReducer } from 'react';
import type { Dispatch, PropsWithChildren, ReactElement } from 'react';

// iOS drops a modal that is presented while a sibling modal is still on screen.
// The queue mounts one sheet at a time: the most recently requested one.

interface SheetQueueState {
  requestedIds: readonly string[];
  /** The sheet whose modal is mounted, including during its exit animation. */
  mountedId: string | undefined;
}

interface SheetQueueAction {
  type: 'requested' | 'released' | 'unmounted';
  id: string;
}

const INITIAL_STATE: SheetQueueState = {
  requestedIds: [],
  mountedId: undefined,
};

function reduceSheetQueue(
  state: SheetQueueState,
  { type, id }: SheetQueueAction,
): SheetQueueState {
  const { requestedIds, mountedId } = state;
  switch (type) {
    case 'requested':
      return {
        requestedIds: [...requestedIds, id],
        mountedId: mountedId ?? id,
      };
    case 'released':
      return {
        requestedIds: requestedIds.filter(requestedId => requestedId !== id),
        mountedId,
      };
    case 'unmounted':
      return mountedId === id
        ? { requestedIds, mountedId: requestedIds.at(-1) }
        : state;
  }
}

type SheetQueue = [SheetQueueState, Dispatch<SheetQueueAction>];

const SheetQueueContext = createContext<SheetQueue | null>(null);

export function SheetQueueProvider({
  children,
}: PropsWithChildren): ReactElement {
  const queue = useReducer(reduceSheetQueue, INITIAL_STATE);
  return <SheetQueueContext value={queue}>{children}</SheetQueueContext>;
}

export function useSheetQueue(): SheetQueue {
  const queue = useContext(SheetQueueContext);
  if (!queue) {
    throw new Error('A sheet must be rendered inside an OverlayProvider');
  }
  return queue;
}

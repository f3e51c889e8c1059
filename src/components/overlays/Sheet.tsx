import { useIsFocused } from '@react-navigation/native';
import { useEffect, useId, useLayoutEffect, useRef } from 'react';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { SheetModal } from './SheetModal';
import type { SheetPanelProps } from './SheetPanel';
import { useSheetQueue } from './sheetQueue';

export interface SheetVisibilityProps {
  isVisible: boolean;
  /** Called for the close button, the backdrop, a downward swipe and Android's back button. */
  onClose: () => void;
}

export interface SheetProps extends SheetPanelProps, SheetVisibilityProps {
  /** Called when the sheet has left the screen, before the screen can receive a touch. */
  onHidden?: () => void;
}

/**
 * A bottom sheet. Opening one replaces a sibling sheet; one rendered inside
 * `children` opens above its parent. Content is mounted only while on screen.
 */
export function Sheet({
  isVisible,
  onHidden,
  ...panelProps
}: SheetProps): ReactElement | null {
  const id = useId();
  const { requestedIds, mountedId, isSuspended, dispatch } = useSheetQueue();
  // A native modal does not leave with its screen, as when a tapped notification opens another.
  const isRequested = useIsFocused() && isVisible && !isSuspended;

  // The exit animation shows the last visible content, so the caller may clear its state on close.
  const lastPanelProps = useRef(panelProps);
  useEffect(() => {
    if (isVisible) {
      lastPanelProps.current = panelProps;
    }
  });

  useEffect(() => {
    if (!isRequested) {
      return undefined;
    }
    Keyboard.dismiss();
    dispatch({ type: 'requested', id });
    return () => dispatch({ type: 'released', id });
  }, [dispatch, id, isRequested]);

  useEffect(() => () => dispatch({ type: 'unmounted', id }), [dispatch, id]);

  // A sheet can also close while it waits in the queue, without an exit animation.
  const isPresent = isVisible || mountedId === id;
  const wasPresent = useRef(false);
  useLayoutEffect(() => {
    if (wasPresent.current && !isPresent) {
      onHidden?.();
    }
    wasPresent.current = isPresent;
  });

  if (mountedId !== id) {
    return null;
  }
  return (
    <SheetModal
      {...(isVisible ? panelProps : lastPanelProps.current)}
      isVisible={requestedIds.at(-1) === id}
      onHidden={() => dispatch({ type: 'unmounted', id })}
    />
  );
}

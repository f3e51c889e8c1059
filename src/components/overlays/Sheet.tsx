import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useId, useRef } from 'react';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { SheetModal } from './SheetModal';
import type { SheetPanelProps } from './SheetPanel';
import { useSheetQueue } from './SheetQueue';

export interface SheetVisibilityProps {
  isVisible: boolean;
  /** Called for the close button, the backdrop, a downward swipe, Android's back button or a new screen. */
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
  const navigation = useContext(NavigationContext);
  const [{ requestedIds, mountedId }, dispatch] = useSheetQueue();

  // The exit animation shows the last visible content, so the caller may clear its state on close.
  const lastPanelProps = useRef(panelProps);
  useEffect(() => {
    if (isVisible) {
      lastPanelProps.current = panelProps;
    }
  });

  useEffect(() => {
    if (!isVisible) {
      return undefined;
    }
    Keyboard.dismiss();
    dispatch({ type: 'requested', id });
    return () => dispatch({ type: 'released', id });
  }, [dispatch, id, isVisible]);

  useEffect(() => () => dispatch({ type: 'unmounted', id }), [dispatch, id]);

  // A tapped notification opens a screen. iOS would keep the sheet over it; Android would hide it.
  const { onClose } = panelProps;
  useEffect(
    () =>
      isVisible ? navigation?.addListener('blur', () => onClose()) : undefined,
    [isVisible, navigation, onClose],
  );

  if (mountedId !== id) {
    return null;
  }
  return (
    <SheetModal
      {...(isVisible ? panelProps : lastPanelProps.current)}
      isVisible={requestedIds.at(-1) === id}
      onHidden={() => {
        dispatch({ type: 'unmounted', id });
        if (!isVisible) {
          onHidden?.();
        }
      }}
    />
  );
}

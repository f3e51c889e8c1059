import { useEffect, useId, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  StyleSheet,
  useWindowDimensions,
} from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../../theme';
import { SheetPanel } from './SheetPanel';
import type { SheetPanelProps } from './SheetPanel';
import { SheetQueueProvider, useSheetQueue } from './SheetQueue';
import { IsInSheetContext } from './useControlBackground';

export interface SheetVisibilityProps {
  isVisible: boolean;
  /** Called for the close button, the backdrop, a downward swipe and Android's back button. */
  onClose: () => void;
}

export interface SheetProps extends SheetPanelProps, SheetVisibilityProps {
  /** Called once the sheet has left the screen. Present a camera or share sheet from here. */
  onHidden?: () => void;
}

const ENTER_DURATION_MS = 260;
const EXIT_DURATION_MS = 180;
// UIKit finishes dismissing the view controller after `onModalHide` has been called.
const NATIVE_DISMISS_DELAY_MS = 60;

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

function SheetModal({
  isVisible,
  onHidden,
  ...panelProps
}: SheetProps & { onHidden: () => void }): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const [hasExited, setHasExited] = useState(false);

  const onHiddenRef = useRef(onHidden);
  useEffect(() => {
    onHiddenRef.current = onHidden;
  });
  useEffect(() => {
    if (!hasExited) {
      return undefined;
    }
    const timer = setTimeout(() => {
      setHasExited(false);
      onHiddenRef.current();
    }, NATIVE_DISMISS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [hasExited]);

  return (
    <Modal
      isVisible={isVisible && !hasExited}
      aria-label={panelProps.title}
      animationIn={isMotionReduced ? 'fadeIn' : 'slideInUp'}
      animationOut={isMotionReduced ? 'fadeOut' : 'slideOutDown'}
      animationInTiming={ENTER_DURATION_MS}
      animationOutTiming={EXIT_DURATION_MS}
      backdropTransitionInTiming={ENTER_DURATION_MS}
      backdropTransitionOutTiming={EXIT_DURATION_MS}
      backdropColor={colors.backdrop}
      backdropOpacity={0.7}
      deviceHeight={height + top + bottom}
      onBackdropPress={panelProps.onClose}
      onBackButtonPress={panelProps.onClose}
      onModalHide={() => setHasExited(true)}
      statusBarTranslucent
      useNativeDriver
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, { paddingTop: top + spacing.md }]}
      >
        <SheetQueueProvider>
          <IsInSheetContext value>
            <SheetPanel {...panelProps} isOpen={isVisible} />
          </IsInSheetContext>
        </SheetQueueProvider>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
});

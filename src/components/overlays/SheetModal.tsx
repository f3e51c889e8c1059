import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  useWindowDimensions,
} from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../../theme';
import { CanAutoFocusContext } from '../forms/useInputRef';
import { SheetPanel } from './SheetPanel';
import type { SheetPanelProps } from './SheetPanel';
import { SheetQueueContext, useSheetQueueState } from './sheetQueue';
import { IsInSheetContext } from './useControlBackground';

interface SheetModalProps extends SheetPanelProps {
  isVisible: boolean;
  onHidden: () => void;
}

const ENTER_DURATION_MS = 260;
const EXIT_DURATION_MS = 180;

/** The native modal of a `Sheet`, with its backdrop and its animations. */
export function SheetModal({
  isVisible,
  onHidden,
  ...panelProps
}: SheetModalProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const [hasEntered, setHasEntered] = useState(false);
  const childQueue = useSheetQueueState(!isVisible);
  // Asked to dismiss a modal that presents another, iOS dismisses only the upper one.
  const hasChildModal =
    childQueue.mountedId !== undefined || childQueue.isDismissing;

  // react-native-modal calls `onModalHide` only for a modal that it has shown. Of two sheets that
  // open in one render, the first is mounted already replaced.
  const [isMountedHidden] = useState(!isVisible);
  useEffect(() => {
    if (isMountedHidden) {
      onHidden();
    }
  }, [isMountedHidden, onHidden]);

  // A tap beside the keyboard must not discard what was typed.
  function handleBackdropPress(): void {
    if (Keyboard.isVisible()) {
      Keyboard.dismiss();
    } else {
      panelProps.onClose();
    }
  }

  return (
    <Modal
      isVisible={isVisible || hasChildModal}
      aria-label={panelProps.title}
      animationIn={isMotionReduced ? 'fadeIn' : 'slideInUp'}
      animationOut={isMotionReduced ? 'fadeOut' : 'slideOutDown'}
      animationInTiming={ENTER_DURATION_MS}
      animationOutTiming={EXIT_DURATION_MS}
      backdropTransitionInTiming={ENTER_DURATION_MS}
      backdropTransitionOutTiming={EXIT_DURATION_MS}
      backdropOpacity={0.7}
      // The default backdrop is an unlabelled control, which a screen reader focuses first.
      customBackdrop={
        <Pressable
          accessible={false}
          focusable={false}
          onPress={handleBackdropPress}
          style={styles.backdrop}
          testID="sheet-backdrop"
        />
      }
      deviceWidth={width}
      deviceHeight={height + top + bottom}
      onBackButtonPress={panelProps.onClose}
      onModalShow={() => setHasEntered(true)}
      onModalHide={onHidden}
      statusBarTranslucent
      useNativeDriver
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, { paddingTop: top + spacing.md }]}
      >
        <SheetQueueContext value={childQueue}>
          <IsInSheetContext value>
            <CanAutoFocusContext value={hasEntered}>
              <SheetPanel {...panelProps} isOpen={isVisible} />
            </CanAutoFocusContext>
          </IsInSheetContext>
        </SheetQueueContext>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
});

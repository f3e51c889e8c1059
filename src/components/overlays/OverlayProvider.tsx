import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import {
  SheetQueueContext,
  useSheetQueueState,
  useSheetQueue,
} from './sheetQueue';
import { ToastProvider } from './Toast';
import { ToastOutlet } from './ToastOutlet';

/** Hosts toasts and sheets. Mount it once, inside the safe-area and services providers. */
export function OverlayProvider({ children }: PropsWithChildren): ReactElement {
  const queue = useSheetQueueState();
  return (
    <ToastProvider>
      <SheetQueueContext value={queue}>
        {children}
        <RootToastOutlet />
      </SheetQueueContext>
    </ToastProvider>
  );
}

function RootToastOutlet(): ReactElement {
  const { requestedIds } = useSheetQueue();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[StyleSheet.absoluteFill, styles.layer]}
    >
      <View style={styles.layer}>
        {requestedIds.length === 0 && <ToastOutlet placement="bottom" />}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, pointerEvents: 'box-none' },
});

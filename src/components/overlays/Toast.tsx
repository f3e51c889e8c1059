import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import type { PropsWithChildren, ReactElement } from 'react';
import { AccessibilityInfo, Animated, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../../services';
import { applyOpacity, colors, radii, sizes, spacing } from '../../theme';
import { Text } from '../base/Text';
import { Button } from '../controls/Button';

export interface ToastAction {
  label: string;
  onPress: () => void;
}

type ShowToast = (message: string, action?: ToastAction) => void;

export interface Toaster {
  showSuccess: ShowToast;
  showError: ShowToast;
  showInfo: ShowToast;
}

const TOAST_KINDS = {
  success: {
    icon: CircleCheck,
    color: colors.accent,
    haptic: 'success',
    durationMs: 3000,
  },
  error: {
    icon: CircleAlert,
    color: colors.danger,
    haptic: 'error',
    durationMs: 6000,
  },
  info: {
    icon: Info,
    color: colors.info,
    haptic: 'selection',
    durationMs: 4000,
  },
} as const;
const ACTION_DURATION_MS = 7000;
// Clears a tab bar or a footer button.
const BOTTOM_OFFSET = 84;

interface ToastState {
  kind: keyof typeof TOAST_KINDS;
  message: string;
  action?: ToastAction;
}

const ToasterContext = createContext<Toaster | null>(null);
const CurrentToastContext = createContext<ToastState | null>(null);

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const { haptics } = useServices();
  const [toast, setToast] = useState<ToastState | null>(null);

  const toaster = useMemo<Toaster>(() => {
    const createShowToast =
      (kind: ToastState['kind']): ShowToast =>
      (message, action) => {
        haptics.trigger(TOAST_KINDS[kind].haptic);
        AccessibilityInfo.announceForAccessibility(message);
        setToast({
          kind,
          message,
          action: action && {
            label: action.label,
            onPress: () => {
              setToast(null);
              action.onPress();
            },
          },
        });
      };
    return {
      showSuccess: createShowToast('success'),
      showError: createShowToast('error'),
      showInfo: createShowToast('info'),
    };
  }, [haptics]);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const durationMs = toast.action
      ? ACTION_DURATION_MS
      : TOAST_KINDS[toast.kind].durationMs;
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToasterContext value={toaster}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </ToasterContext>
  );
}

/** Each method shows one message with a haptic tick, replacing the previous message. */
export function useToast(): Toaster {
  const toaster = useContext(ToasterContext);
  if (!toaster) {
    throw new Error('useToast must be called inside an OverlayProvider');
  }
  return toaster;
}

/** Draws the current toast. A sheet has its own outlet, because a modal covers the root one. */
export function ToastOutlet({
  placement,
}: {
  placement: 'top' | 'bottom';
}): ReactElement | null {
  const toast = useContext(CurrentToastContext);
  const { top, bottom } = useSafeAreaInsets();
  const position =
    placement === 'top'
      ? { top: top + spacing.sm }
      : { bottom: bottom + BOTTOM_OFFSET };
  return (
    toast && (
      <View style={[styles.outlet, position]}>
        <ToastCard key={toast.message} {...toast} />
      </View>
    )
  );
}

function ToastCard({ kind, message, action }: ToastState): ReactElement {
  const { icon: Icon, color } = TOAST_KINDS[kind];
  const [opacity] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const animation = Animated.timing(opacity, {
      toValue: 1,
      duration: 160,
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [opacity]);

  return (
    <Animated.View role="status" style={[styles.toast, { opacity }]}>
      <View style={styles.content}>
        <Icon size={sizes.icon} color={color} />
        <Text variant="bodyStrong" style={styles.message}>
          {message}
        </Text>
      </View>
      {action && <Button variant="text" size="small" {...action} />}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  outlet: {
    position: 'absolute',
    left: sizes.screenMargin,
    right: sizes.screenMargin,
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.selected,
    boxShadow: `0 8px 24px ${applyOpacity(colors.backdrop, 0.5)}`,
    pointerEvents: 'box-none',
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 14,
    pointerEvents: 'none',
  },
  message: { flex: 1 },
});

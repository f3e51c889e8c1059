import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import type { PropsWithChildren, ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useServices } from '../../services';

interface ToastAction {
  label: string;
  onPress: () => void;
}

type ShowToast = (message: string, action?: ToastAction) => void;

interface Toaster {
  showSuccess: ShowToast;
  showError: ShowToast;
  showInfo: ShowToast;
}

const TOAST_KINDS = {
  success: { haptic: 'success', durationMs: 3000 },
  error: { haptic: 'error', durationMs: 6000 },
  info: { haptic: 'selection', durationMs: 4000 },
} as const;
const ACTION_DURATION_MS = 7000;

export interface ToastState {
  kind: keyof typeof TOAST_KINDS;
  message: string;
  action?: ToastAction;
}

const ToasterContext = createContext<Toaster | null>(null);
export const CurrentToastContext = createContext<ToastState | null>(null);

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

export type HapticFeedback = 'selection' | 'success' | 'warning' | 'error';

export interface Haptics {
  trigger(feedback: HapticFeedback): void;
}

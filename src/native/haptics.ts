import { HapticFeedbackTypes, trigger } from 'react-native-haptic-feedback';
import type { HapticFeedback, Haptics } from '../services';

const FEEDBACK_TYPES: Record<HapticFeedback, HapticFeedbackTypes> = {
  selection: HapticFeedbackTypes.selection,
  success: HapticFeedbackTypes.notificationSuccess,
  warning: HapticFeedbackTypes.notificationWarning,
  error: HapticFeedbackTypes.notificationError,
};

export const haptics: Haptics = {
  trigger: feedback => trigger(FEEDBACK_TYPES[feedback]),
};

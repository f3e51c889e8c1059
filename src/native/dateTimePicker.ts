import { Platform } from 'react-native';
import type { DateTimePicker } from '../services';
import { AndroidDateTimeDialog } from './AndroidDateTimeDialog';
import { IosDateTimeDialog } from './IosDateTimeDialog';

export const dateTimePicker: DateTimePicker = {
  Dialog: Platform.OS === 'ios' ? IosDateTimeDialog : AndroidDateTimeDialog,
};

import NativePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import type { ReactElement } from 'react';
import type { DateTimeDialogProps } from '../services';
import {
  formatPickerValue,
  parseDateBounds,
  parsePickerValue,
} from './pickerValues';

export function AndroidDateTimeDialog(
  props: DateTimeDialogProps,
): ReactElement {
  // The library resets the open dialog whenever a callback changes identity, so the element is
  // created once per mount.
  const [picker] = useState(() => (
    <NativePicker
      mode={props.mode}
      value={parsePickerValue(props.mode, props.initialValue)}
      {...parseDateBounds(props)}
      onValueChange={(_event, date) =>
        props.onConfirm(formatPickerValue(props.mode, date))
      }
      onDismiss={props.onCancel}
    />
  ));
  return picker;
}

import NativePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { Button, Sheet, Stack } from '../components';
import type { DateTimeDialogProps } from '../services';
import { colors } from '../theme';
import {
  formatPickerValue,
  parseDateBounds,
  parsePickerValue,
} from './pickerValues';

/** The iOS picker is an inline view, so a sheet supplies its title and buttons. */
export function IosDateTimeDialog(props: DateTimeDialogProps): ReactElement {
  const {
    mode,
    title,
    initialValue,
    minimumDate,
    maximumDate,
    onConfirm,
    onCancel,
  } = props;
  const [value, setValue] = useState(initialValue);
  const [status, setStatus] = useState<'open' | 'confirmed' | 'cancelled'>(
    'open',
  );

  // UIDatePicker displays an out-of-range value as the nearest bound without reporting a change.
  let clampedValue = value;
  if (minimumDate && value < minimumDate) {
    clampedValue = minimumDate;
  } else if (maximumDate && value > maximumDate) {
    clampedValue = maximumDate;
  }

  return (
    <Sheet
      isVisible={status === 'open'}
      title={title}
      onClose={() => setStatus('cancelled')}
      onHidden={() =>
        status === 'confirmed' ? onConfirm(clampedValue) : onCancel()
      }
      footer={<Button label="Done" onPress={() => setStatus('confirmed')} />}
    >
      <Stack align="center">
        <NativePicker
          mode={mode}
          display={mode === 'date' ? 'inline' : 'spinner'}
          themeVariant="dark"
          accentColor={colors.accent}
          value={parsePickerValue(mode, clampedValue)}
          {...parseDateBounds(props)}
          onValueChange={(_event, date) =>
            setValue(formatPickerValue(mode, date))
          }
        />
      </Stack>
    </Sheet>
  );
}

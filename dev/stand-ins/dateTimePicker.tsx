import { useState } from 'react';
import type { CSSProperties, ReactElement } from 'react';
import type { DateTimeDialogProps, DateTimePicker } from '../../src/services';
import { StandInDialog } from './StandInDialog';

function Dialog(props: DateTimeDialogProps): ReactElement {
  const [value, setValue] = useState(props.initialValue);
  return (
    <StandInDialog
      title={props.title}
      confirmLabel="OK"
      onConfirm={() => props.onConfirm(value)}
      onCancel={props.onCancel}
    >
      <input
        required
        aria-label={props.title}
        data-testid="date-time-input"
        type={props.mode}
        min={props.minimumDate}
        max={props.maximumDate}
        value={value}
        onChange={event => setValue(event.target.value)}
        style={inputStyle}
      />
    </StandInDialog>
  );
}

const inputStyle: CSSProperties = { padding: 12, font: 'inherit' };

export const dateTimePicker: DateTimePicker = { Dialog };

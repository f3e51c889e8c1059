import type { ReactElement } from 'react';
import type { Control, FieldValues, Path } from 'react-hook-form';
import { TextField } from '../../components';
import { createTextInputSchema, MAX_NOTE_LENGTH } from '../../utils';

export const reasonSchema = createTextInputSchema(
  MAX_NOTE_LENGTH,
  'Say why, for the record.',
);

interface ReasonFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  placeholder: string;
  label?: string;
}

export function ReasonField<Values extends { reason: string }, Output>({
  label = 'Reason',
  ...fieldProps
}: ReasonFieldProps<Values, Output>): ReactElement {
  return (
    <TextField
      {...fieldProps}
      name={'reason' as Path<Values>}
      label={label}
      maxLength={MAX_NOTE_LENGTH}
    />
  );
}

import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type { FieldValues } from 'react-hook-form';
import { SwitchRow } from '../controls/SwitchRow';
import type { FormFieldProps } from './Field';

/** A row with a switch; the form value is a boolean. Place it in a `ListGroup`. */
export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: FormFieldProps<Values, Output>): ReactElement {
  const { field } = useController({ control, name });
  return (
    <SwitchRow
      label={label}
      description={hint}
      value={field.value}
      onChange={field.onChange}
    />
  );
}

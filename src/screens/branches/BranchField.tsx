import type { ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { SelectField } from '../../components';
import { useBranchOptions } from './useBranchOptions';

interface BranchFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** Picks one of the user's branches. Renders nothing when they have only one. */
export function BranchField<Values extends FieldValues, Output>(
  props: BranchFieldProps<Values, Output>,
): ReactElement | null {
  const options = useBranchOptions();
  return options.length > 1 ? (
    <SelectField {...props} label="Branch" options={options} />
  ) : null;
}

import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type { FieldValues } from 'react-hook-form';
import { ChoiceGroup } from '../controls/ChoiceGroup';
import type { Option } from '../controls/Option';
import { Field } from './Field';
import type { FormFieldProps } from './Field';

interface ChoiceFieldProps<
  Values extends FieldValues,
  Output,
  Value,
> extends FormFieldProps<Values, Output> {
  options: readonly Option<Value>[];
  /**
   * `single`: the form value is one option value.
   * `optional`: as `single`, and pressing the selected option sets null.
   * `multiple`: the form value is an array.
   */
  mode?: 'single' | 'optional' | 'multiple';
}

export function ChoiceField<Values extends FieldValues, Output, Value>({
  control,
  name,
  options,
  mode = 'single',
  ...layoutProps
}: ChoiceFieldProps<Values, Output, Value>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const selectedValues: readonly Value[] =
    mode === 'multiple' ? field.value : [field.value];

  function toggleValue(value: Value): void {
    const isSelected = selectedValues.includes(value);
    if (mode === 'multiple') {
      field.onChange(
        isSelected
          ? selectedValues.filter(selected => selected !== value)
          : [...selectedValues, value],
      );
    } else {
      field.onChange(mode === 'optional' && isSelected ? null : value);
    }
  }

  return (
    <Field
      {...layoutProps}
      ref={field.ref}
      errorMessage={fieldState.error?.message}
    >
      <ChoiceGroup
        label={layoutProps.label}
        options={options}
        selectedValues={selectedValues}
        isMultiple={mode === 'multiple'}
        onPress={toggleValue}
      />
    </Field>
  );
}

import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type { FieldValues } from 'react-hook-form';
import type { Option } from '../controls/Option';
import { OptionPickerSheet } from '../overlays/OptionPickerSheet';
import { Field } from './Field';
import type { FormFieldProps } from './Field';
import { PickerBox } from './PickerBox';

interface SelectFieldProps<
  Values extends FieldValues,
  Output,
  Value,
> extends FormFieldProps<Values, Output> {
  options: readonly Option<Value>[];
  placeholder?: string;
  isDisabled?: boolean;
  /** Called after the form value has changed. */
  onSelect?: (value: Value) => void;
}

/** Picks one of `options` in a sheet. */
export function SelectField<Values extends FieldValues, Output, Value>({
  control,
  name,
  options,
  placeholder,
  isDisabled,
  onSelect,
  ...layoutProps
}: SelectFieldProps<Values, Output, Value>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find(option => option.value === field.value);
  return (
    <Field
      {...layoutProps}
      ref={field.ref}
      errorMessage={fieldState.error?.message}
    >
      <PickerBox
        label={layoutProps.label}
        text={selectedOption?.label}
        placeholder={placeholder}
        icon={ChevronDown}
        isInvalid={fieldState.invalid}
        isDisabled={isDisabled}
        onPress={() => setIsOpen(true)}
      />
      <OptionPickerSheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        title={layoutProps.label}
        options={options}
        value={selectedOption?.value}
        onSelect={value => {
          field.onChange(value);
          onSelect?.(value);
        }}
      />
    </Field>
  );
}

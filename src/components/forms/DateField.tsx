import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type { FieldValues } from 'react-hook-form';
import { useServices } from '../../services';
import { formatDate, formatTimeOfDay, useFormatters } from '../../utils';
import type { CalendarDate } from '../../utils';
import { Field } from './Field';
import type { FormFieldProps } from './Field';
import { PickerBox } from './PickerBox';

interface DateFieldProps<
  Values extends FieldValues,
  Output,
> extends FormFieldProps<Values, Output> {
  placeholder?: string;
  /** Where the picker opens while the field is empty. */
  initialValue?: string;
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
  /** Clearing sets the form value to an empty string. */
  isClearable?: boolean;
  isDisabled?: boolean;
  /** An error that the form's schema cannot detect. */
  externalError?: string;
}

const MODES = {
  date: { icon: Calendar, formatValue: formatDate },
  time: { icon: Clock, formatValue: formatTimeOfDay },
};

/** The form value is `YYYY-MM-DD`, or an empty string. */
export function DateField<Values extends FieldValues, Output>(
  props: DateFieldProps<Values, Output>,
): ReactElement {
  const { getToday } = useFormatters();
  return (
    <DateTimeField
      {...props}
      mode="date"
      initialValue={props.initialValue ?? getToday()}
    />
  );
}

/** The form value is `HH:mm`, or an empty string. */
export function TimeField<Values extends FieldValues, Output>(
  props: DateFieldProps<Values, Output>,
): ReactElement {
  return (
    <DateTimeField
      {...props}
      mode="time"
      initialValue={props.initialValue ?? '09:00'}
    />
  );
}

function DateTimeField<Values extends FieldValues, Output>({
  control,
  name,
  mode,
  placeholder,
  initialValue,
  minimumDate,
  maximumDate,
  isClearable,
  isDisabled,
  externalError,
  ...layoutProps
}: DateFieldProps<Values, Output> & {
  mode: keyof typeof MODES;
  initialValue: string;
}): ReactElement {
  const { Dialog } = useServices().dateTimePicker;
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const { icon, formatValue } = MODES[mode];
  return (
    <Field
      {...layoutProps}
      ref={field.ref}
      errorMessage={fieldState.error?.message ?? externalError}
    >
      <PickerBox
        label={layoutProps.label}
        text={field.value ? formatValue(field.value) : undefined}
        placeholder={placeholder}
        icon={icon}
        isInvalid={fieldState.invalid || externalError !== undefined}
        isDisabled={isDisabled}
        onPress={() => setIsOpen(true)}
        onClear={isClearable ? () => field.onChange('') : undefined}
      />
      {isOpen && (
        <Dialog
          mode={mode}
          title={layoutProps.label}
          initialValue={field.value || initialValue}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onCancel={() => setIsOpen(false)}
          onConfirm={value => {
            setIsOpen(false);
            field.onChange(value);
          }}
        />
      )}
    </Field>
  );
}

import { useState } from 'react';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type { FieldValues } from 'react-hook-form';
import { useFormatters } from '../../utils';
import { Text } from '../base/Text';
import { Field } from './Field';
import type { FormFieldProps } from './Field';
import { TextBox } from './TextBox';
import type { TextBoxProps } from './TextBox';

export interface TextFieldProps<Values extends FieldValues, Output>
  extends
    FormFieldProps<Values, Output>,
    Omit<TextBoxProps, 'value' | 'ref' | 'isInvalid'> {
  /** Labels the return key "Next". Usually `() => form.setFocus('nextField')`. */
  onNext?: () => void;
  /** An error that the form's schema cannot detect. */
  externalError?: string;
}

/** A labelled text input whose form value is a string. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  isLabelHidden,
  hint,
  onNext,
  externalError,
  onChangeText,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const errorMessage = fieldState.error?.message ?? externalError;
  return (
    <Field
      label={label}
      isLabelHidden={isLabelHidden}
      hint={hint}
      errorMessage={errorMessage}
      isFocused={isFocused}
    >
      <TextBox
        aria-label={label}
        accessibilityHint={errorMessage ?? hint}
        returnKeyType={inputProps.multiline ? 'default' : 'done'}
        {...(onNext && {
          returnKeyType: 'next',
          submitBehavior: 'submit',
          onSubmitEditing: onNext,
        })}
        {...inputProps}
        ref={field.ref}
        value={field.value}
        isInvalid={fieldState.invalid || externalError !== undefined}
        onChangeText={text => {
          field.onChange(text);
          onChangeText?.(text);
        }}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          field.onBlur();
          onBlur?.(event);
        }}
      />
    </Field>
  );
}

/** The form value is the typed text; parse it with `moneyInputSchema`. */
export function MoneyField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
): ReactElement {
  const { currencySymbol } = useFormatters();
  return (
    <TextField
      keyboardType="decimal-pad"
      maxLength={16}
      placeholder="0"
      selectTextOnFocus
      leading={
        <Text aria-hidden color="textSoft">
          {currencySymbol}
        </Text>
      }
      {...props}
    />
  );
}

/** The form value is the typed text; parse it with `createIntegerInputSchema`. */
export function NumberField<Values extends FieldValues, Output>({
  unit,
  ...props
}: TextFieldProps<Values, Output> & { unit?: string }): ReactElement {
  return (
    <TextField
      keyboardType="number-pad"
      maxLength={9}
      selectTextOnFocus
      trailing={unit ? <Text color="textMuted">{unit}</Text> : null}
      {...props}
    />
  );
}

export function EmailField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
): ReactElement {
  return (
    <TextField
      keyboardType="email-address"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      maxLength={254}
      {...props}
    />
  );
}

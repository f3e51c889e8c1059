import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, spacing, typography } from '../../theme';
import { useFormatters } from '../../utils';
import { Stack } from '../base/Stack';
import { Text } from '../base/Text';
import { FieldError } from './Field';
import type { FormFieldProps } from './Field';
import { boxStyles, INPUT_THEME_PROPS } from './TextBox';
import { useInputRef } from './useInputRef';

const MAX_DISPLAY_LENGTH = 9;

/** A large, centered amount: the main input of a sheet. The form value is the typed text. */
export function AmountField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  autoFocus,
}: FormFieldProps<Values, Output> & { autoFocus?: boolean }): ReactElement {
  const { currencySymbol } = useFormatters();
  const { field, fieldState } = useController({ control, name });
  const inputRef = useInputRef(field.ref, autoFocus);
  const text: string = field.value;
  const variant =
    currencySymbol.length + text.length > MAX_DISPLAY_LENGTH
      ? 'figure'
      : 'display';
  const { fontSize, fontWeight, letterSpacing } = typography[variant];
  const errorMessage = fieldState.error?.message;

  return (
    <Stack align="center" gap="xxs" style={styles.field}>
      <View style={styles.amount}>
        <Text aria-hidden variant={variant} allowFontScaling={false}>
          {currencySymbol}
        </Text>
        <View style={styles.inputFrame}>
          {/* An input has no intrinsic width, so this invisible copy of its text sizes it. */}
          <Text
            aria-hidden
            variant={variant}
            allowFontScaling={false}
            numberOfLines={1}
            style={styles.sizer}
          >
            {text || '0'}
          </Text>
          <TextInput
            {...INPUT_THEME_PROPS}
            ref={inputRef}
            aria-label={label}
            accessibilityHint={errorMessage ?? hint}
            value={text}
            onChangeText={field.onChange}
            onBlur={field.onBlur}
            allowFontScaling={false}
            keyboardType="decimal-pad"
            maxLength={13}
            placeholder="0"
            returnKeyType="done"
            selectTextOnFocus
            style={[
              styles.input,
              boxStyles.noOutline,
              { fontSize, fontWeight, letterSpacing },
            ]}
          />
        </View>
      </View>
      {errorMessage ? <FieldError message={errorMessage} /> : null}
      {hint && !errorMessage ? (
        <Text variant="caption" color="textMuted" align="center">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}

// Leaves room for the next digit, so the text does not scroll before the frame is measured again.
const CARET_SPACE = 32;

const styles = StyleSheet.create({
  field: { paddingVertical: spacing.sm },
  amount: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: CARET_SPACE,
  },
  inputFrame: { minHeight: 56, justifyContent: 'center' },
  sizer: { opacity: 0, paddingRight: CARET_SPACE },
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    padding: 0,
    color: colors.text,
    fontVariant: ['tabular-nums'],
  },
});

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useContext, useEffect, useImperativeHandle, useRef } from 'react';
import type { ReactElement, ReactNode, Ref } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../../theme';
import { Text } from '../base/Text';
import { ScrollIntoViewContext } from './FieldScrollView';

export interface FieldLayoutProps {
  label: string;
  /** Keeps `label` as the accessible name only. */
  isLabelHidden?: boolean;
  /** Shown under the control while there is no error. */
  hint?: string;
}

/** The props that bind a field to react-hook-form. */
export interface FormFieldProps<
  Values extends FieldValues,
  Output,
> extends FieldLayoutProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

interface FieldProps extends FieldLayoutProps {
  errorMessage?: string;
  /** Keeps the field and its message above the keyboard. */
  isFocused?: boolean;
  /** `field.ref` of a control without a text input. A failed submit then scrolls to the field. */
  ref?: Ref<{ focus: () => void }>;
  children: ReactNode;
}

/** A label above a control, and its hint or error below. The control carries the accessible name. */
export function Field({
  label,
  isLabelHidden,
  hint,
  errorMessage,
  isFocused,
  ref,
  children,
}: FieldProps): ReactElement {
  const viewRef = useRef<View>(null);
  const scrollIntoView = useContext(ScrollIntoViewContext);

  useImperativeHandle(ref, () => ({
    focus() {
      // A text field that kept its focus would scroll itself back into view.
      Keyboard.dismiss();
      scrollIntoView(viewRef);
    },
  }));
  useEffect(() => {
    if (isFocused) {
      scrollIntoView(viewRef);
    }
  }, [errorMessage, isFocused, scrollIntoView]);

  return (
    <View ref={viewRef} style={styles.field}>
      {!isLabelHidden && (
        <Text aria-hidden variant="caption" color="textMuted">
          {label}
        </Text>
      )}
      {children}
      {errorMessage ? <FieldError message={errorMessage} /> : null}
      {hint && !errorMessage ? (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export function FieldError({ message }: { message: string }): ReactElement {
  return (
    <View accessible role="alert" aria-live="polite" style={styles.error}>
      <View style={styles.errorIcon}>
        <CircleAlert size={sizes.iconSmall} color={colors.danger} />
      </View>
      <Text variant="caption" color="danger" style={styles.errorText}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  error: { flexDirection: 'row', gap: 6 },
  errorIcon: { paddingTop: spacing.xxs / 2 },
  errorText: { flexShrink: 1 },
});

import { useState } from 'react';
import type { ReactElement, ReactNode, Ref } from 'react';
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import type { TextInputProps } from 'react-native';
import {
  applyOpacity,
  colors,
  radii,
  sizes,
  spacing,
  typography,
} from '../../theme';
import { useControlBackground } from '../overlays/useControlBackground';
import { useInputRef } from './useInputRef';

export interface TextBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
  /** Decoration before the text, such as an icon or a currency symbol. */
  leading?: ReactNode;
  /** Decoration after the text, such as a unit. */
  trailing?: ReactNode;
  /** An `IconButton` at the end. */
  action?: ReactNode;
  isInvalid?: boolean;
}

export const INPUT_THEME_PROPS = {
  keyboardAppearance: 'dark',
  placeholderTextColor: colors.textMuted,
  // iOS derives a translucent highlight from this color; Android paints it as given.
  selectionColor:
    Platform.OS === 'ios' ? colors.accent : applyOpacity(colors.accent, 0.4),
  selectionHandleColor: colors.accent,
  cursorColor: colors.accent,
  underlineColorAndroid: colors.transparent,
} as const satisfies TextInputProps;

/** The bordered text input, without a label or a form binding. */
export function TextBox({
  ref,
  autoFocus,
  leading,
  trailing,
  action,
  isInvalid,
  onFocus,
  onBlur,
  style,
  ...props
}: TextBoxProps): ReactElement {
  const background = useControlBackground();
  const inputRef = useInputRef(ref, autoFocus);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        boxStyles.box,
        background,
        isFocused && boxStyles.focused,
        isInvalid && boxStyles.invalid,
        Boolean(action) && styles.withAction,
      ]}
    >
      {leading}
      <TextInput
        {...INPUT_THEME_PROPS}
        maxFontSizeMultiplier={2}
        {...props}
        ref={inputRef}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          props.editable === false && styles.readOnly,
          style,
        ]}
      />
      {trailing}
      {action}
    </View>
  );
}

export const boxStyles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.field,
    paddingHorizontal: 14,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  // The border of the box is the focus indicator.
  noOutline: { outlineWidth: 0, outlineStyle: 'solid' },
});

const styles = StyleSheet.create({
  withAction: { paddingRight: spacing.xxs },
  input: {
    ...boxStyles.noOutline,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.field - 2,
    padding: 0,
    color: colors.text,
    fontSize: typography.body.fontSize,
  },
  multiline: {
    minHeight: 88,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    textAlignVertical: 'top',
  },
  readOnly: { color: colors.textMuted },
});

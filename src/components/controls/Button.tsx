import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { colors, getTintColor, radii, sizes, spacing } from '../../theme';
import type { ColorName } from '../../theme';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';

export type ButtonVariant =
  'primary' | 'secondary' | 'tinted' | 'danger' | 'text';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** `large` is a full-width action; `small` is a pill inside a card, row or header. */
  size?: 'large' | 'small';
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Shares the width of a `Row` equally with its siblings. */
  fill?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export const BUTTON_FOREGROUNDS: Record<ButtonVariant, ColorName> = {
  primary: 'onAccent',
  secondary: 'text',
  tinted: 'accent',
  danger: 'danger',
  text: 'accent',
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon: Icon,
  isLoading = false,
  isDisabled = false,
  fill,
  accessibilityLabel,
  style,
  testID,
}: ButtonProps): ReactElement {
  const foreground = BUTTON_FOREGROUNDS[variant];
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      aria-label={accessibilityLabel}
      testID={testID}
      style={[
        styles.button,
        styles[size],
        buttonBackgrounds[variant],
        fill && styles.fill,
        isLoading && styles.loading,
        style,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator
          aria-hidden
          size="small"
          color={colors[foreground]}
        />
      ) : (
        Icon && <Icon size={18} color={colors[foreground]} />
      )}
      <Text
        variant="bodyStrong"
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

export const buttonBackgrounds = StyleSheet.create({
  primary: { backgroundColor: colors.accent },
  secondary: {
    backgroundColor: colors.raised,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
  tinted: { backgroundColor: getTintColor('accent') },
  danger: { backgroundColor: getTintColor('danger') },
  text: { backgroundColor: colors.transparent },
});

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.base,
    paddingVertical: spacing.xs,
  },
  large: { minHeight: sizes.button, borderRadius: radii.button },
  small: { minHeight: sizes.touchTarget, borderRadius: radii.pill },
  fill: { flex: 1, paddingHorizontal: spacing.sm },
  loading: { opacity: 0.8 },
  label: { flexShrink: 1 },
});

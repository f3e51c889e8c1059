import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '../../theme';
import { Touchable } from '../base/Touchable';
import { BUTTON_FOREGROUNDS, buttonBackgrounds } from './Button';
import type { ButtonVariant } from './Button';

interface IconButtonProps {
  icon: LucideIcon;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** `square` matches the height and corners of an adjacent field. */
  shape?: 'circle' | 'square';
  hasBadge?: boolean;
  isDisabled?: boolean;
  /** Makes the button a checkbox for assistive technology. */
  isChecked?: boolean;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  variant = 'secondary',
  shape = 'circle',
  hasBadge,
  isDisabled,
  isChecked,
}: IconButtonProps): ReactElement {
  const isNeutral = variant === 'secondary' || variant === 'text';
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[shape],
        variant === 'secondary' ? styles.neutral : buttonBackgrounds[variant],
      ]}
    >
      <Icon
        size={sizes.icon}
        color={
          isNeutral ? colors.textSoft : colors[BUTTON_FOREGROUNDS[variant]]
        }
      />
      {hasBadge && <View style={styles.badge} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  circle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
  },
  square: {
    width: sizes.field,
    height: sizes.field,
    borderRadius: radii.field,
  },
  neutral: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
  },
  badge: {
    position: 'absolute',
    top: 8,
    right: 9,
    width: 11,
    height: 11,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.accent,
  },
});

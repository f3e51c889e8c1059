import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../../theme';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';
import { IconButton } from '../controls/IconButton';
import { useControlBackground } from '../overlays/useControlBackground';
import { boxStyles } from './TextBox';

interface PickerBoxProps {
  label: string;
  /** The formatted value; undefined shows `placeholder`. */
  text: string | undefined;
  placeholder?: string;
  icon: LucideIcon;
  onPress: () => void;
  /** Replaces the icon with a clear button while there is a value. */
  onClear?: () => void;
  isInvalid?: boolean;
  isDisabled?: boolean;
}

/** A control that looks like a text input and opens a picker. */
export function PickerBox({
  label,
  text,
  placeholder = 'Choose',
  icon: Icon,
  onPress,
  onClear,
  isInvalid,
  isDisabled,
}: PickerBoxProps): ReactElement {
  const background = useControlBackground();
  const isClearable =
    onClear !== undefined && text !== undefined && !isDisabled;
  return (
    <View
      style={[
        boxStyles.box,
        styles.box,
        background,
        isInvalid && boxStyles.invalid,
      ]}
    >
      <Touchable
        aria-label={`${label}: ${text ?? placeholder}`}
        disabled={isDisabled}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={[styles.target, isClearable && styles.clearable]}
      >
        <Text
          color={text === undefined ? 'textMuted' : 'text'}
          numberOfLines={2}
          style={styles.text}
        >
          {text ?? placeholder}
        </Text>
        {!isClearable && <Icon size={18} color={colors.textMuted} />}
      </Touchable>
      {isClearable && (
        <IconButton
          icon={X}
          label={`Clear ${label}`}
          variant="text"
          onPress={onClear}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { gap: 0, paddingHorizontal: 0 },
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.field - 2,
    paddingHorizontal: 14,
  },
  clearable: { paddingRight: 0 },
  text: { flex: 1 },
});

import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../theme';
import { Row } from '../base/Stack';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';
import { useControlBackground } from '../overlays/useControlBackground';
import { formatOptionLabel } from './Option';
import type { SelectionProps } from './Option';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  isSelected?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
}

export function Chip({
  label,
  onPress,
  icon: Icon,
  isSelected = false,
  role = 'button',
}: ChipProps): ReactElement {
  const background = useControlBackground();
  const foreground = isSelected ? 'onAccent' : 'textSoft';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, background, isSelected && styles.selected]}>
        {Icon && <Icon size={sizes.iconSmall} color={colors[foreground]} />}
        <Text
          variant="captionStrong"
          color={foreground}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** Single-choice filter chips that scroll to the screen edges. Place it inside the screen margin. */
export function ChipRow<Value>({
  label,
  options,
  value,
  onChange,
  trailing,
}: SelectionProps<Value> & { trailing?: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.content}
    >
      <Row role="radiogroup" aria-label={label} gap="sm">
        {options.map(option => (
          <Chip
            key={String(option.value)}
            role="radio"
            label={formatOptionLabel(option)}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
      {trailing}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 36,
    minWidth: sizes.touchTarget,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
  },
  label: { flexShrink: 1 },
  selected: { backgroundColor: colors.accent, borderColor: colors.accent },
  scroll: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -sizes.screenMargin,
    marginVertical: -spacing.xs,
  },
  content: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: sizes.screenMargin,
  },
});

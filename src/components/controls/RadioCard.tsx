import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { applyOpacity, colors, radii, sizes, spacing } from '../../theme';
import { SplitRow } from '../base/SplitRow';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';
import { useControlBackground } from '../overlays/useControlBackground';

interface RadioCardProps {
  title: string;
  subtitle?: string;
  value?: string;
  isSelected: boolean;
  onPress: () => void;
}

/** One option with details, such as a plan. Group several in a `Stack` with `role="radiogroup"`. */
export function RadioCard({
  title,
  subtitle,
  value,
  isSelected,
  onPress,
}: RadioCardProps): ReactElement {
  const background = useControlBackground();
  const Icon = isSelected ? CircleCheck : Circle;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.card, background, isSelected && styles.selected]}
    >
      <Icon
        size={sizes.iconLarge}
        color={isSelected ? colors.accent : colors.textMuted}
      />
      <SplitRow
        trailing={value ? <Text variant="bodyStrong">{value}</Text> : null}
      >
        <Text variant="bodyStrong">{title}</Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
      </SplitRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 60,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selected: {
    borderColor: colors.accent,
    backgroundColor: applyOpacity(colors.accent, 0.08),
  },
});

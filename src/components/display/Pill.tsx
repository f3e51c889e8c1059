import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getTintColor, radii, spacing, toneColors } from '../../theme';
import type { Tone } from '../../theme';
import { Text } from '../base/Text';

export interface PillProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

/** A status, always as a word and never as a color alone. */
export function Pill({
  label,
  tone = 'accent',
  icon: Icon,
}: PillProps): ReactElement {
  const color = toneColors[tone];
  return (
    <View style={[styles.pill, { backgroundColor: getTintColor(tone) }]}>
      {Icon && <Icon size={14} color={color} />}
      <Text
        variant="label"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={{ color }}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
});

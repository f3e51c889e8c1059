import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { colors, spacing, typography } from '../../theme';
import { Stack } from '../base/Stack';
import { Text } from '../base/Text';
import { Card } from './Card';
import { Figure } from './Figure';

export interface Stat {
  label: string;
  value: string;
}

/** Two to four secondary figures side by side. */
export function StatsStrip({
  stats,
}: {
  stats: readonly Stat[];
}): ReactElement {
  // A long value steps down in size. The shared height keeps the labels aligned.
  const minHeight =
    typography.heading.lineHeight * useWindowDimensions().fontScale;
  return (
    <Card style={styles.strip}>
      {stats.map(({ label, value }, index) => (
        <Stack
          key={label}
          accessible
          fill
          gap="xxs"
          align="center"
          style={[styles.stat, index > 0 && styles.divided]}
        >
          <Stack justify="center" style={[styles.value, { minHeight }]}>
            <Figure variant="heading" fitLength={8} align="center">
              {value}
            </Figure>
          </Stack>
          <Text
            variant="overline"
            color="textMuted"
            align="center"
            maxFontSizeMultiplier={1.1}
          >
            {label}
          </Text>
        </Stack>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    gap: 0,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
  },
  stat: { paddingHorizontal: spacing.xs },
  value: { alignSelf: 'stretch' },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.border },
});

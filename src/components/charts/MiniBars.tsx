import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { applyOpacity, colors, toneColors } from '../../theme';
import type { Tone } from '../../theme';

interface MiniBarsProps {
  values: readonly number[];
  /** The accessible description of the chart. */
  label: string;
  /** Dims every other bar. Without it, each non-zero bar has the full color. */
  highlightedIndex?: number;
  tone?: Tone;
  height?: number;
}

const MIN_BAR_HEIGHT = 3;

/** A small bar chart without axes that fills the width of its parent. */
export function MiniBars({
  values,
  label,
  highlightedIndex,
  tone = 'accent',
  height = 40,
}: MiniBarsProps): ReactElement {
  const max = Math.max(1, ...values);

  function getBarColor(value: number, index: number): string {
    if (index === highlightedIndex) {
      return toneColors[tone];
    }
    if (value === 0) {
      return colors.track;
    }
    return applyOpacity(
      toneColors[tone],
      highlightedIndex === undefined ? 1 : 0.38,
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.chart, { height }]}
    >
      {values.map((value, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            {
              height:
                MIN_BAR_HEIGHT + (value / max) * (height - MIN_BAR_HEIGHT),
              backgroundColor: getBarColor(value, index),
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end', gap: 3 },
  bar: { flex: 1, borderRadius: 3 },
});

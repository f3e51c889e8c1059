import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StyleProp, ViewProps, ViewStyle } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { colors, radii, toneColors } from '../../theme';
import type { Tone } from '../../theme';

interface ProgressProps {
  /** From 0 to 1; other values are clamped and NaN is 0. */
  fraction: number;
  /** The accessible name. Omit it when adjacent text states the same value. */
  label?: string;
  tone?: Tone;
}

const RING_WIDTH = 7;

function clampFraction(fraction: number): number {
  return Math.min(1, Math.max(0, fraction || 0));
}

function getAccessibilityProps(fraction: number, label?: string): ViewProps {
  return label === undefined
    ? {}
    : {
        accessible: true,
        role: 'progressbar',
        'aria-label': label,
        'aria-valuemin': 0,
        'aria-valuemax': 100,
        'aria-valuenow': Math.round(clampFraction(fraction) * 100),
      };
}

export function ProgressBar({
  fraction,
  label,
  tone = 'accent',
  style,
}: ProgressProps & { style?: StyleProp<ViewStyle> }): ReactElement {
  return (
    <View
      {...getAccessibilityProps(fraction, label)}
      style={[styles.track, style]}
    >
      <View
        style={[
          styles.fill,
          {
            width: `${clampFraction(fraction) * 100}%`,
            backgroundColor: toneColors[tone],
          },
        ]}
      />
    </View>
  );
}

/** `children` are centered inside the ring. */
export function ProgressRing({
  fraction,
  label,
  tone = 'accent',
  size = 92,
  children,
}: PropsWithChildren<ProgressProps & { size?: number }>): ReactElement {
  const center = size / 2;
  const radius = center - RING_WIDTH / 2;
  const circumference = 2 * Math.PI * radius;
  const arcLength = circumference * clampFraction(fraction);
  const circle = {
    cx: center,
    cy: center,
    r: radius,
    strokeWidth: RING_WIDTH,
    fill: 'none',
  };
  return (
    <View
      {...getAccessibilityProps(fraction, label)}
      style={[styles.ring, { width: size, height: size }]}
    >
      <View aria-hidden style={styles.arcs}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.track} />
          {arcLength > 0 && (
            <Circle
              {...circle}
              stroke={toneColors[tone]}
              strokeLinecap="round"
              strokeDasharray={[arcLength, circumference]}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.track,
    overflow: 'hidden',
  },
  fill: { height: '100%', borderRadius: radii.pill },
  ring: { alignItems: 'center', justifyContent: 'center' },
  arcs: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});

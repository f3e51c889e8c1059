import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { colors } from '../../theme';
import { useSvgId } from './useSvgId';

interface GlowProps {
  color?: string;
  opacity?: number;
  /** Center and radii, as percentages of the parent's size. */
  x?: number;
  y?: number;
  radiusX?: number;
  radiusY?: number;
}

/** A radial glow that fills its parent, behind the siblings that follow it. */
export function Glow({
  color = colors.accent,
  opacity = 0.26,
  x = 0,
  y = 0,
  radiusX = 80,
  radiusY = radiusX,
}: GlowProps): ReactElement {
  const id = useSvgId();
  // A unit circle and a transform draw an ellipse; `rx` and `ry` are not standard SVG.
  const transform = `matrix(${radiusX / 100} 0 0 ${radiusY / 100} ${x} ${y})`;
  return (
    <View aria-hidden style={styles.layer}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none"
      >
        <Defs>
          <RadialGradient
            id={id}
            cx={0}
            cy={0}
            r={100}
            gradientUnits="userSpaceOnUse"
            gradientTransform={transform}
          >
            <Stop offset={0} stopColor={color} stopOpacity={opacity} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    pointerEvents: 'none',
  },
});

import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  Path,
  Stop,
} from 'react-native-svg';
import { toneColors } from '../../theme';
import type { Tone } from '../../theme';
import { useSvgId } from '../base/useSvgId';

interface SparklineProps {
  values: readonly number[];
  tone?: Tone;
  height?: number;
}

const DOT_RADIUS = 3;
const BASELINE_OFFSET = 10;

/** A decorative trend line that fills the width of its parent. */
export function Sparkline({
  values,
  tone = 'accent',
  height = 32,
}: SparklineProps): ReactElement {
  const id = useSvgId();
  const [width, setWidth] = useState(0);
  const color = toneColors[tone];
  const min = Math.min(...values);
  const range = Math.max(...values) - min || 1;
  const baseline = height - BASELINE_OFFSET;
  const points = values.map((value, index) => ({
    x: 1 + (index / (values.length - 1)) * (width - DOT_RADIUS - 1),
    y: baseline - ((value - min) / range) * (baseline - DOT_RADIUS),
  }));
  const lastPoint = points.at(-1);
  const line = `M${points.map(({ x, y }) => `${x} ${y}`).join('L')}`;

  return (
    <View
      aria-hidden
      style={{ height }}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && points.length > 1 && lastPoint && (
        <Svg width={width} height={height}>
          <Defs>
            <LinearGradient id={id} x1={0} y1={0} x2={0} y2={1}>
              <Stop offset={0} stopColor={color} stopOpacity={0.28} />
              <Stop offset={1} stopColor={color} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <Path d={`${line}V${height}H1Z`} fill={`url(#${id})`} />
          <Path
            d={line}
            fill="none"
            stroke={color}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          <Circle
            cx={lastPoint.x}
            cy={lastPoint.y}
            r={DOT_RADIUS}
            fill={color}
          />
        </Svg>
      )}
    </View>
  );
}

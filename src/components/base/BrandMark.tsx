import type { ReactElement } from 'react';
import Svg, { G, Rect } from 'react-native-svg';
import { colors } from '../../theme';

/** The app icon: an F whose top stroke is a barbell. */
export function BrandMark({ size = 64 }: { size?: number }): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={16} fill={colors.accent} />
      <G fill={colors.onAccent}>
        <Rect x={17} y={14} width={8} height={36} rx={3} />
        <Rect x={11} y={19} width={42} height={6} rx={3} />
        <Rect x={41} y={14} width={7} height={16} rx={3} />
        <Rect x={17} y={33} width={21} height={6} rx={3} />
      </G>
    </Svg>
  );
}

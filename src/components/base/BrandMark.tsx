import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { colors } from '../../theme';

/** The app icon: an F whose top stroke is a barbell. */
export function BrandMark({ size = 64 }: { size?: number }): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={16} fill={colors.accent} />
      <Path
        d="M21 18v30"
        stroke={colors.onAccent}
        strokeWidth={8}
        strokeLinecap="round"
      />
      <Path
        d="M14 22h36M21 36h14"
        stroke={colors.onAccent}
        strokeWidth={6}
        strokeLinecap="round"
      />
      <Path
        d="M44 17v10"
        stroke={colors.onAccent}
        strokeWidth={7}
        strokeLinecap="round"
      />
    </Svg>
  );
}

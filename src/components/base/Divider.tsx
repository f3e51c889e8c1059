import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { colors } from '../../theme';

export function Divider({ inset = 0 }: { inset?: number }): ReactElement {
  return <View style={[styles.line, { marginHorizontal: inset }]} />;
}

/** The perforation of a paper receipt. Drawn in SVG because iOS cannot dash a single border. */
export function DashedDivider(): ReactElement {
  return (
    <Svg aria-hidden width="100%" height={2}>
      <Line
        x1={0}
        y1={1}
        x2="100%"
        y2={1}
        stroke={colors.paperBorder}
        strokeDasharray="3 3"
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  line: { height: 1, backgroundColor: colors.border },
});

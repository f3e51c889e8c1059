import { create } from 'qrcode';
import type { BitMatrix } from 'qrcode';
import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors } from '../../theme';

// The blank margin that the QR standard requires, in modules.
const QUIET_ZONE = 4;

function buildPath({ size, data }: BitMatrix): string {
  return Array.from(data, (isDark, index) =>
    isDark ? `M${index % size} ${Math.floor(index / size)}h1v1h-1z` : '',
  ).join('');
}

/** A square as wide as its parent, whose background must be light. */
export function QrCode({
  text,
  label,
}: {
  text: string;
  label: string;
}): ReactElement {
  const { modules } = useMemo(() => create(text), [text]);
  const side = modules.size + 2 * QUIET_ZONE;
  return (
    <View accessible role="img" aria-label={label} style={styles.square}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`${-QUIET_ZONE} ${-QUIET_ZONE} ${side} ${side}`}
      >
        <Path d={buildPath(modules)} fill={colors.paperText} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  // Yoga derives the height before it applies `maxWidth`, so both sides have the limit.
  square: {
    width: '100%',
    maxWidth: 320,
    maxHeight: 320,
    aspectRatio: 1,
    alignSelf: 'center',
  },
});

import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  applyOpacity,
  getTintColor,
  radii,
  sizes,
  toneColors,
} from '../../theme';
import type { Tone } from '../../theme';
import { Glow } from '../base/Glow';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
}

/** The tinted square that leads a list row. */
export function IconTile({
  icon: Icon,
  tone = 'accent',
}: IconTileProps): ReactElement {
  return (
    <View
      aria-hidden
      style={[
        styles.centered,
        styles.tile,
        { backgroundColor: getTintColor(tone) },
      ]}
    >
      <Icon size={sizes.icon} color={toneColors[tone]} />
    </View>
  );
}

/** The glowing circle above the title of an empty state, a result or a confirmation. */
export function IconHalo({
  icon: Icon,
  tone = 'accent',
  size = 104,
}: IconTileProps & { size?: number }): ReactElement {
  const color = toneColors[tone];
  return (
    <View
      aria-hidden
      style={[
        styles.centered,
        styles.halo,
        { width: size, height: size, borderColor: applyOpacity(color, 0.2) },
      ]}
    >
      <Glow color={color} opacity={0.22} x={50} y={50} radiusX={70} />
      <View>
        <Icon size={Math.round(size * 0.42)} color={color} strokeWidth={1.75} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  tile: { width: 40, height: 40, borderRadius: radii.field },
  halo: { borderRadius: radii.pill, borderWidth: 1, overflow: 'hidden' },
});

import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { getCategoryTone, getTintColor, radii, toneColors } from '../../theme';
import { getInitials } from '../../utils';
import { Text } from '../base/Text';

export interface AvatarProps {
  name: string;
  /** Drawn over the initials, which stay visible while it loads or if it fails. */
  imageUri?: string | null;
  size?: number;
}

/** Decorative: the name always appears as text beside it. */
export function Avatar({
  name,
  imageUri,
  size = 40,
}: AvatarProps): ReactElement {
  const tone = getCategoryTone(name);
  const fontSize = Math.max(11, Math.round(size * 0.35));
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, backgroundColor: getTintColor(tone) },
      ]}
    >
      <Text
        allowFontScaling={false}
        style={[
          styles.initials,
          { color: toneColors[tone], fontSize, lineHeight: fontSize * 1.3 },
        ]}
      >
        {getInitials(name)}
      </Text>
      {imageUri ? (
        <Image
          key={imageUri}
          source={{ uri: imageUri }}
          accessibilityIgnoresInvertColors
          style={StyleSheet.absoluteFill}
          testID="avatar-image"
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  initials: { fontWeight: '700' },
});

import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getTintColor, radii, sizes, spacing, toneColors } from '../../theme';
import type { Tone } from '../../theme';
import { Stack } from '../base/Stack';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';

interface BannerProps {
  message: string;
  detail?: string;
  tone?: Tone;
  icon?: LucideIcon;
  onPress?: () => void;
  /** Replaces the chevron of a pressable banner. */
  actionLabel?: string;
}

/** A persistent inline message. For a transient one, use `useToast`. */
export function Banner({
  message,
  detail,
  tone = 'warning',
  icon: Icon = CircleAlert,
  onPress,
  actionLabel,
}: BannerProps): ReactElement {
  const color = toneColors[tone];
  const style = [styles.banner, { backgroundColor: getTintColor(tone) }];
  const content = (
    <>
      <Icon size={18} color={color} />
      <Stack fill gap="xxs" aria-live="polite">
        <Text variant="captionStrong" style={{ color }}>
          {message}
        </Text>
        {detail ? (
          <Text variant="caption" color="textSoft">
            {detail}
          </Text>
        ) : null}
      </Stack>
    </>
  );
  if (!onPress) {
    return (
      <View accessible role="alert" style={style}>
        {content}
      </View>
    );
  }
  return (
    <Touchable onPress={() => onPress()} style={style}>
      {content}
      {actionLabel ? (
        <Text variant="captionStrong">{actionLabel}</Text>
      ) : (
        <ChevronRight size={18} color={color} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
  },
});

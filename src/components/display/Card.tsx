import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { applyOpacity, colors, radii, spacing, toneColors } from '../../theme';
import type { Tone } from '../../theme';
import { Glow } from '../base/Glow';
import { Touchable } from '../base/Touchable';
import { useControlBackground } from '../overlays/useControlBackground';

export interface CardProps {
  children: ReactNode;
  /** Makes the whole card a button; it must then contain no other control. */
  onPress?: () => void;
  accessibilityLabel?: string;
  /** Colors the border. */
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export const CARD_PADDING = 14;

export function Card({
  children,
  onPress,
  accessibilityLabel,
  tone,
  style,
  testID,
}: CardProps): ReactElement {
  const background = useControlBackground();
  const cardStyle = [
    styles.card,
    background,
    tone && { borderColor: applyOpacity(toneColors[tone], 0.3) },
    style,
  ];
  return onPress ? (
    <Touchable
      onPress={() => onPress()}
      aria-label={accessibilityLabel}
      style={cardStyle}
      testID={testID}
    >
      {children}
    </Touchable>
  ) : (
    <View style={cardStyle} testID={testID}>
      {children}
    </View>
  );
}

/** The one mint card of a screen, for its most important fact. */
export function HeroCard({
  children,
  style,
  ...props
}: CardProps): ReactElement {
  return (
    <Card tone="accent" {...props} style={[styles.hero, style]}>
      <Glow
        color={colors.accentDeep}
        opacity={1}
        x={100}
        y={100}
        radiusX={150}
        radiusY={220}
      />
      <Glow radiusX={75} radiusY={115} />
      {children}
    </Card>
  );
}

/** A slate card for figures and charts. */
export function DataCard({
  children,
  style,
  ...props
}: CardProps): ReactElement {
  return (
    <Card {...props} style={[styles.data, style]}>
      <Glow
        color={colors.slate}
        opacity={0.2}
        x={100}
        radiusX={85}
        radiusY={100}
      />
      {children}
    </Card>
  );
}

/** The light card on which a receipt is drawn; its text uses the `paperText` colors. */
export function PaperCard({ style, ...props }: CardProps): ReactElement {
  return <Card {...props} style={[styles.paper, style]} />;
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    padding: CARD_PADDING,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  hero: { gap: spacing.md, padding: spacing.base, borderRadius: radii.hero },
  data: { borderColor: applyOpacity(colors.slate, 0.16) },
  paper: { padding: 18, backgroundColor: colors.paper },
});

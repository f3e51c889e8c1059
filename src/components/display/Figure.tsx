import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../base/Text';
import type { TextProps } from '../base/Text';

const VARIANTS = [
  'display',
  'figure',
  'title',
  'subtitle',
  'heading',
  'bodyStrong',
  'captionStrong',
] as const;
const CHARACTERS_PER_STEP = 2;

interface FigureProps extends Omit<TextProps, 'variant' | 'children'> {
  children: string;
  variant?: (typeof VARIANTS)[number];
  /** The longest text that fits at the size of `variant`. */
  fitLength?: number;
}

/** A number on one line. Text longer than `fitLength` steps down the type scale instead of being cut. */
export function Figure({
  children,
  variant = 'figure',
  fitLength = 9,
  style,
  ...props
}: FigureProps): ReactElement {
  const stepCount = Math.ceil(
    Math.max(0, children.length - fitLength) / CHARACTERS_PER_STEP,
  );
  const index = Math.min(
    VARIANTS.indexOf(variant) + stepCount,
    VARIANTS.length - 1,
  );
  return (
    <Text
      variant={VARIANTS[index]}
      numberOfLines={1}
      adjustsFontSizeToFit
      {...props}
      style={[styles.figure, style]}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  // iOS does not shrink a set line height. If layout rounds the frame below it, no font size fits.
  figure: { lineHeight: undefined },
});

import { createContext, useContext } from 'react';
import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';
import type { TextProps as NativeTextProps } from 'react-native';
import { colors, typography } from '../../theme';
import type { ColorName, TextVariant } from '../../theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

const LARGE_FONT_SIZE = 24;
const IsNestedContext = createContext(false);

/** Themed text. A nested `Text` inherits the `variant`, `color` and scaling limit that it does not set. */
export function Text({
  variant,
  color,
  align,
  style,
  ...props
}: TextProps): ReactElement {
  const isNested = useContext(IsNestedContext);
  const isLarge = variant && typography[variant].fontSize >= LARGE_FONT_SIZE;
  const maxFontScale = isLarge ? 1.4 : 2;
  return (
    <IsNestedContext value>
      <NativeText
        maxFontSizeMultiplier={isNested ? undefined : maxFontScale}
        {...props}
        style={[
          !isNested && styles.root,
          variant && typography[variant],
          color && { color: colors[color] },
          align && { textAlign: align },
          style,
        ]}
      />
    </IsNestedContext>
  );
}

const styles = StyleSheet.create({
  root: {
    ...typography.body,
    color: colors.text,
    fontVariant: ['tabular-nums'],
  },
});

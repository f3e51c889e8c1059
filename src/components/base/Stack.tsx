import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FlexStyle, ViewProps } from 'react-native';
import { spacing } from '../../theme';
import type { SpacingName } from '../../theme';

interface StackProps extends ViewProps {
  gap?: SpacingName;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the remaining space of the parent. */
  fill?: boolean;
}

/** Lays out children vertically. */
export function Stack({
  gap = 'md',
  align,
  justify,
  fill,
  style,
  ...props
}: StackProps): ReactElement {
  return (
    <View
      {...props}
      style={[
        { gap: spacing[gap], alignItems: align, justifyContent: justify },
        fill && styles.fill,
        style,
      ]}
    />
  );
}

/** Lays out children horizontally. */
export function Row({
  align = 'center',
  wrap,
  style,
  ...props
}: StackProps & { wrap?: boolean }): ReactElement {
  return (
    <Stack
      {...props}
      align={align}
      style={[styles.row, wrap && styles.wrap, style]}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});

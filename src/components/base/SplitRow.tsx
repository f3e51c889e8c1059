import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../theme';
import { Stack } from './Stack';

const MIN_TEXT_WIDTH = 104;

/** Lines of text with `trailing` beside them, or below them when it would leave them too narrow. */
export function SplitRow({
  trailing,
  children,
}: PropsWithChildren<{ trailing: ReactNode }>): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      <Stack
        gap="xxs"
        style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}
      >
        {children}
      </Stack>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    minWidth: 0,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  text: { flexGrow: 1, flexShrink: 1 },
});

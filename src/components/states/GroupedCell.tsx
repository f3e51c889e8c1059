import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme';
import { Divider } from '../base/Divider';
import { CARD_PADDING } from '../display/Card';

/** One row's part of a card that a virtualized list draws row by row. */
export function GroupedCell({
  isFirst,
  isLast,
  children,
}: PropsWithChildren<{ isFirst: boolean; isLast: boolean }>): ReactElement {
  return (
    <View
      style={[
        styles.cell,
        isFirst && styles.firstCell,
        isLast && styles.lastCell,
      ]}
    >
      {!isFirst && <Divider inset={CARD_PADDING} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstCell: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastCell: {
    // FlashList ignores a 1-point height change in a recycled cell, which would leave a gap.
    marginBottom: -1,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});

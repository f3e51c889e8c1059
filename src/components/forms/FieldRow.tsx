import { Children } from 'react';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Row } from '../base/Stack';

const MIN_FIELD_WIDTH = 130;

/** Short fields side by side, or one above the other when large text leaves them too narrow. */
export function FieldRow({ children }: PropsWithChildren): ReactElement {
  const flexBasis = MIN_FIELD_WIDTH * useWindowDimensions().fontScale;
  return (
    <Row wrap align="flex-start">
      {Children.map(children, child => (
        <View style={[styles.cell, { flexBasis }]}>{child}</View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, flexShrink: 1 },
});

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../../theme';
import { Row } from '../base/Stack';
import { Text } from '../base/Text';

interface KeyValueRowProps {
  label: string;
  value: string;
  valueColor?: ColorName;
  /** Larger text, for a total. */
  isEmphasized?: boolean;
  /** Dark text, for a `PaperCard`. */
  isOnPaper?: boolean;
}

export function KeyValueRow({
  label,
  value,
  valueColor,
  isEmphasized,
  isOnPaper,
}: KeyValueRowProps): ReactElement {
  return (
    <Row accessible align="flex-start" justify="space-between">
      <Text
        variant={isEmphasized ? 'bodyLarge' : 'body'}
        color={isOnPaper ? 'paperTextMuted' : 'textMuted'}
        style={styles.label}
      >
        {label}
      </Text>
      <Text
        variant={isEmphasized ? 'heading' : 'bodyStrong'}
        color={valueColor ?? (isOnPaper ? 'paperText' : 'text')}
        align="right"
        style={styles.value}
      >
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { maxWidth: '50%' },
  value: { flex: 1 },
});

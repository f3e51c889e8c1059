import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../theme';
import { spacing } from '../../theme';
import { Stack } from '../base/Stack';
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
    <View accessible style={styles.row}>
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
    </View>
  );
}

interface KeyValueListProps {
  /** By label. An empty value has no row. */
  values: Record<string, string | null | undefined | false>;
  isOnPaper?: boolean;
}

export function KeyValueList({
  values,
  isOnPaper,
}: KeyValueListProps): ReactElement {
  return (
    <Stack gap="sm">
      {Object.entries(values).map(([label, value]) =>
        value ? (
          <KeyValueRow
            key={label}
            label={label}
            value={value}
            isOnPaper={isOnPaper}
          />
        ) : null,
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
  },
  // A value that needs more than the rest of the line moves below its label.
  label: { flexGrow: 1, flexShrink: 1 },
  value: { flexShrink: 1 },
});

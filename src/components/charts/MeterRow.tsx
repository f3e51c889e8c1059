import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '../../theme';
import { Row, Stack } from '../base/Stack';
import { Text } from '../base/Text';
import { ProgressBar } from './Progress';

interface MeterRowProps {
  label: string;
  value: string;
  fraction: number;
  tone?: Tone;
}

/** One line of a breakdown: a label, its value and its share of the total. */
export function MeterRow({
  label,
  value,
  fraction,
  tone,
}: MeterRowProps): ReactElement {
  return (
    <Stack accessible gap="xs">
      <Row>
        <Text numberOfLines={2} style={styles.label}>
          {label}
        </Text>
        <Text variant="bodyStrong">{value}</Text>
      </Row>
      <ProgressBar fraction={fraction} tone={tone} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
});

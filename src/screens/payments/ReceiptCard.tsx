import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Receipt } from '../../api';
import {
  DashedDivider,
  KeyValueRow,
  PaperCard,
  Row,
  Stack,
  Text,
} from '../../components';
import { spacing } from '../../theme';
import { useFormatters } from '../../utils';
import { buildReceiptLines } from './receiptLines';
import type { ReceiptLine } from './receiptLines';

export function ReceiptCard({ receipt }: { receipt: Receipt }): ReactElement {
  const { issuerLines, detailLines, totalLines } = buildReceiptLines(
    receipt,
    useFormatters(),
  );
  return (
    <PaperCard style={styles.card}>
      <Stack gap="xxs">
        <Row gap="xs" justify="space-between" wrap>
          <Text variant="heading" color="paperText" style={styles.gymName}>
            {receipt.gymName}
          </Text>
          <Text variant="bodyStrong" color="paperText" selectable>
            {receipt.receiptNo}
          </Text>
        </Row>
        <Text variant="caption" color="paperTextMuted">
          {issuerLines.join('\n')}
        </Text>
      </Stack>
      <LineGroup lines={detailLines} />
      <LineGroup lines={totalLines} />
    </PaperCard>
  );
}

function LineGroup({ lines }: { lines: ReceiptLine[] }): ReactElement {
  return (
    <>
      <DashedDivider />
      <Stack gap="sm">
        {lines.map(line => (
          <KeyValueRow key={line.label} {...line} isOnPaper />
        ))}
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  gymName: { flexShrink: 1 },
});

import type { ReactElement } from 'react';
import type { CashReconciliation } from '../../api';
import {
  Card,
  Divider,
  KeyValueRow,
  Pill,
  Row,
  Stack,
  Text,
} from '../../components';
import { useFormatters } from '../../utils';
import { describeDifference } from './describeDifference';

export function CountCard({
  count,
}: {
  count: CashReconciliation;
}): ReactElement {
  const formatters = useFormatters();
  const { formatMoney, formatDateTime } = formatters;
  return (
    <Card>
      <Stack gap="xxs">
        <Text variant="bodyStrong">{`Counted by ${count.userName}`}</Text>
        <Text variant="caption" color="textMuted">
          {formatDateTime(count.countedAt)}
        </Text>
      </Stack>
      <Divider />
      <KeyValueRow
        label="Opening cash"
        value={formatMoney(count.openingCash)}
      />
      <KeyValueRow label="Expected" value={formatMoney(count.expectedCash)} />
      <KeyValueRow label="Counted" value={formatMoney(count.countedCash)} />
      <Row accessible wrap gap="xs" justify="space-between">
        <Text color="textMuted">Difference</Text>
        <Pill {...describeDifference(count, formatters)} />
      </Row>
      {count.note !== null && <Text color="textSoft">{`“${count.note}”`}</Text>}
    </Card>
  );
}

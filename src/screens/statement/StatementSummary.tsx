import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Statement } from '../../api';
import {
  DataCard,
  Divider,
  Figure,
  KeyValueRow,
  Stack,
  Text,
} from '../../components';
import {
  isNegativeMoney,
  isPositiveMoney,
  negateMoney,
  useFormatters,
} from '../../utils';
import { formatBalance } from '../payments/formatBalance';
import { PendingPaymentList } from '../payments/PendingPaymentList';

export function StatementSummary({
  statement,
}: {
  statement: Statement;
}): ReactElement {
  const navigation = useNavigation();
  const formatters = useFormatters();
  const { formatMoney } = formatters;
  const { balance, chargedAmount, paidAmount, pendingPayments } = statement;
  const isInCredit = isNegativeMoney(balance);
  const dueLabel = isPositiveMoney(balance) ? 'Balance due' : 'Nothing due';
  return (
    <>
      <DataCard>
        <Stack accessible gap="xxs">
          <Text
            variant="overline"
            color={isPositiveMoney(balance) ? 'danger' : 'accent'}
          >
            {isInCredit ? 'In credit' : dueLabel}
          </Text>
          <Figure variant="display" fitLength={12}>
            {formatMoney(isInCredit ? negateMoney(balance) : balance)}
          </Figure>
        </Stack>
        <Divider />
        <KeyValueRow
          label="Total charged"
          value={formatBalance(chargedAmount, formatters)}
        />
        <KeyValueRow label="Total paid" value={formatMoney(paidAmount)} />
      </DataCard>
      <PendingPaymentList
        payments={pendingPayments}
        onPress={paymentId =>
          navigation.navigate('PaymentDetails', { paymentId })
        }
      />
    </>
  );
}

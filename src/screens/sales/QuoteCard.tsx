import type { ReactElement } from 'react';
import type { Quote } from '../../api';
import { DataCard, KeyValueRow } from '../../components';
import {
  convertToCents,
  isPositiveMoney,
  subtractMoney,
  useFormatters,
} from '../../utils';
import type { Money } from '../../utils';
import { BalanceRow } from '../payments/BalanceRow';
import { formatBalance } from '../payments/formatBalance';

interface QuoteCardProps {
  quote: Quote;
  paidAmount: Money;
}

export function QuoteCard({ quote, paidAmount }: QuoteCardProps): ReactElement {
  const formatters = useFormatters();
  const balance = subtractMoney(quote.balance, paidAmount);
  return (
    <DataCard testID="quote">
      <KeyValueRow label="Ends" value={formatters.formatDate(quote.endDate)} />
      <KeyValueRow
        label={
          isPositiveMoney(quote.discount) ? 'Plan after discount' : 'Plan price'
        }
        value={formatters.formatMoney(quote.netPrice)}
      />
      {convertToCents(quote.previousBalance) !== 0 && (
        <KeyValueRow
          label="Earlier balance"
          value={formatBalance(quote.previousBalance, formatters)}
        />
      )}
      <BalanceRow label="Balance after payment" balance={balance} />
    </DataCard>
  );
}

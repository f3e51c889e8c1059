import type { ReactElement } from 'react';
import type { Quote } from '../../api';
import { DataCard, KeyValueRow } from '../../components';
import { isPositiveMoney, subtractMoney, useFormatters } from '../../utils';
import type { Money } from '../../utils';
import { BalanceRow } from '../payments/BalanceRow';
import { EarlierBalanceRow } from '../payments/EarlierBalanceRow';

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
      <EarlierBalanceRow balance={quote.previousBalance} />
      <BalanceRow label="Balance after payment" balance={balance} />
    </DataCard>
  );
}

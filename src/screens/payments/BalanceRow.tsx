import type { ReactElement } from 'react';
import { KeyValueRow } from '../../components';
import { isPositiveMoney, useFormatters } from '../../utils';
import type { Money } from '../../utils';
import { formatBalance } from './formatBalance';

export function BalanceRow({
  label,
  balance,
}: {
  label: string;
  balance: Money;
}): ReactElement {
  return (
    <KeyValueRow
      label={label}
      value={formatBalance(balance, useFormatters())}
      valueColor={isPositiveMoney(balance) ? 'danger' : 'accent'}
    />
  );
}

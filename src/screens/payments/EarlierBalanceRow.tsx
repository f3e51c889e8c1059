import type { ReactElement } from 'react';
import { KeyValueRow } from '../../components';
import { convertToCents, useFormatters } from '../../utils';
import type { Money } from '../../utils';
import { formatBalance } from './formatBalance';

/** Renders nothing for a `balance` of 0. */
export function EarlierBalanceRow({
  balance,
}: {
  balance: Money;
}): ReactElement | null {
  const formatters = useFormatters();
  return convertToCents(balance) === 0 ? null : (
    <KeyValueRow
      label="Earlier balance"
      value={formatBalance(balance, formatters)}
    />
  );
}

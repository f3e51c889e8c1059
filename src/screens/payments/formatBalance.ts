import { isNegativeMoney, negateMoney } from '../../utils';
import type { Formatters, Money } from '../../utils';

/** Returns `$40.00`, or `$40.00 credit` for a negative `balance`. */
export function formatBalance(
  balance: Money,
  { formatMoney }: Formatters,
): string {
  return isNegativeMoney(balance)
    ? `${formatMoney(negateMoney(balance))} credit`
    : formatMoney(balance);
}

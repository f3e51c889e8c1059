import type { Tone } from '../../theme';
import {
  isNegativeMoney,
  isPositiveMoney,
  negateMoney,
  subtractMoney,
} from '../../utils';
import type { Formatters, Money } from '../../utils';

/** Compares the cash in the drawer with what should be there. */
export function describeDifference(
  { countedCash, expectedCash }: { countedCash: Money; expectedCash: Money },
  { formatMoney }: Formatters,
): { label: string; tone: Tone } {
  const difference = subtractMoney(countedCash, expectedCash);
  if (isNegativeMoney(difference)) {
    return {
      label: `${formatMoney(negateMoney(difference))} short`,
      tone: 'danger',
    };
  }
  return isPositiveMoney(difference)
    ? { label: `${formatMoney(difference)} over`, tone: 'warning' }
    : { label: 'Balanced', tone: 'accent' };
}

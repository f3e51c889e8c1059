import { useState } from 'react';
import { addMoney, compareMoney } from '../../utils';
import type { Money } from '../../utils';
import { usePendingAmount, useRejectedAmount } from '../offline/unsentAmounts';

/**
 * Returns the sum of the member's payments that the response received at `responseTime` does not
 * count. A payment that has left the queue since then stays in the sum until the next response.
 */
export function useUncountedAmount(
  memberId: string,
  responseTime: number | undefined,
): Money {
  const amount = addMoney(
    usePendingAmount(memberId),
    useRejectedAmount(memberId),
  );
  const [peak, setPeak] = useState({ responseTime, amount });
  if (
    peak.responseTime !== responseTime ||
    compareMoney(amount, peak.amount) > 0
  ) {
    setPeak({ responseTime, amount });
    return amount;
  }
  return peak.amount;
}

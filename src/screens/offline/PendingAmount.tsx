import type { ReactElement } from 'react';
import { Text } from '../../components';
import { isPositiveMoney, useFormatters } from '../../utils';
import { usePendingAmount } from './unsentAmounts';

/** Inline text for a row's subtitle: ` · $40 pending`. */
export function PendingAmount({
  memberId,
}: {
  memberId: string;
}): ReactElement | null {
  const { formatShortMoney } = useFormatters();
  const amount = usePendingAmount(memberId);
  return isPositiveMoney(amount) ? (
    <>
      {' · '}
      <Text color="warning">{`${formatShortMoney(amount)}\u00a0pending`}</Text>
    </>
  ) : null;
}

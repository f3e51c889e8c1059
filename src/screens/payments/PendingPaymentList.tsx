import type { ReactElement } from 'react';
import { useListPaymentsQuery } from '../../api';
import { PendingPaymentBanner } from './PendingPaymentBanner';

interface PendingPaymentListProps {
  memberId: string;
  excludedPaymentId?: string;
  onPress: (paymentId: string) => void;
}

/** A banner for each pending payment of the member. Offline it shows none. */
export function PendingPaymentList({
  memberId,
  excludedPaymentId,
  onPress,
}: PendingPaymentListProps): ReactElement {
  const { currentData } = useListPaymentsQuery({ memberId, status: 'pending' });
  return (
    <>
      {currentData?.items
        .filter(({ id }) => id !== excludedPaymentId)
        .map(({ id, amount }) => (
          <PendingPaymentBanner
            key={id}
            amount={amount}
            onPress={() => onPress(id)}
          />
        ))}
    </>
  );
}

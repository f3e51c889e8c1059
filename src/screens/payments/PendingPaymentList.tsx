import type { ReactElement } from 'react';
import type { Payment } from '../../api';
import { PendingPaymentBanner } from './PendingPaymentBanner';

interface PendingPaymentListProps {
  payments: Pick<Payment, 'id' | 'amount'>[];
  onPress: (paymentId: string) => void;
}

export function PendingPaymentList({
  payments,
  onPress,
}: PendingPaymentListProps): ReactElement {
  return (
    <>
      {payments.map(({ id, amount }) => (
        <PendingPaymentBanner
          key={id}
          amount={amount}
          onPress={() => onPress(id)}
        />
      ))}
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Payment } from '../../../api';
import { IconTile, ListRow, Pill } from '../../../components';
import type { PillProps } from '../../../components';
import { isPositiveMoney, joinDetails, useFormatters } from '../../../utils';
import {
  PAYMENT_METHOD_ICONS,
  PAYMENT_METHOD_LABELS,
  PAYMENT_METHOD_TONES,
} from '../../payments/paymentMethods';

function describePaymentStatus({
  status,
  refundedAmount,
}: Payment): PillProps | null {
  switch (status) {
    case 'pending':
      return { label: 'Pending', tone: 'warning' };
    case 'failed':
      return { label: 'Failed', tone: 'danger' };
    case 'refunded':
      return { label: 'Refunded', tone: 'neutral' };
    case 'paid':
      return isPositiveMoney(refundedAmount)
        ? { label: 'Part refunded', tone: 'neutral' }
        : null;
  }
}

export function MemberPaymentRow({
  payment,
}: {
  payment: Payment;
}): ReactElement {
  const navigation = useNavigation();
  const { formatMoney, formatShortDate, getLocalDate } = useFormatters();
  const { method } = payment;
  const status = describePaymentStatus(payment);
  return (
    <ListRow
      title={joinDetails(
        formatMoney(payment.amount),
        PAYMENT_METHOD_LABELS[method],
      )}
      subtitle={joinDetails(
        formatShortDate(getLocalDate(payment.paidAt)),
        payment.receiptNo,
      )}
      leading={
        <IconTile
          icon={PAYMENT_METHOD_ICONS[method]}
          tone={PAYMENT_METHOD_TONES[method]}
        />
      }
      trailing={status && <Pill {...status} />}
      onPress={
        payment.receiptNo === null
          ? undefined
          : () => navigation.navigate('Receipt', { paymentId: payment.id })
      }
    />
  );
}

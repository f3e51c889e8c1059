import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Payment } from '../../../api';
import { ListRow, Pill } from '../../../components';
import { joinDetails, useFormatters } from '../../../utils';
import { PAYMENT_METHOD_LABELS } from '../../payments/paymentMethods';
import { PaymentMethodTile } from '../../payments/PaymentMethodTile';
import { describePaymentStatus } from '../../payments/paymentStatus';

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
      leading={<PaymentMethodTile method={method} />}
      trailing={status && <Pill {...status} />}
      onPress={() =>
        navigation.navigate(status ? 'PaymentDetails' : 'Receipt', {
          paymentId: payment.id,
        })
      }
    />
  );
}

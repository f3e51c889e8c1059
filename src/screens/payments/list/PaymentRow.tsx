import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Payment } from '../../../api';
import { ListRow, Pill, Stack, Text } from '../../../components';
import { joinDetails, useFormatters } from '../../../utils';
import { formatInlineReceiptNo } from '../formatInlineReceiptNo';
import { PAYMENT_METHOD_LABELS } from '../paymentMethods';
import { PaymentMethodTile } from '../PaymentMethodTile';
import { describePaymentStatus } from '../paymentStatus';

export function PaymentRow({ payment }: { payment: Payment }): ReactElement {
  const navigation = useNavigation();
  const { formatMoney, formatTime } = useFormatters();
  const status = describePaymentStatus(payment);
  return (
    <ListRow
      title={payment.memberName}
      subtitle={joinDetails(
        formatTime(payment.paidAt),
        PAYMENT_METHOD_LABELS[payment.method],
        formatInlineReceiptNo(payment.receiptNo),
      )}
      leading={<PaymentMethodTile method={payment.method} />}
      trailing={
        <Stack gap="xs" align="flex-end">
          <Text
            variant="bodyStrong"
            color={payment.status === 'paid' ? 'text' : 'textMuted'}
          >
            {formatMoney(payment.amount)}
          </Text>
          {status && <Pill {...status} />}
        </Stack>
      }
      onPress={() =>
        navigation.navigate('PaymentDetails', { paymentId: payment.id })
      }
    />
  );
}

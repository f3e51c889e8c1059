import CircleX from 'lucide-react-native/icons/circle-x';
import { useState } from 'react';
import type { ReactElement } from 'react';
import {
  getErrorMessage,
  useConfirmPaymentMutation,
  useFailPaymentMutation,
} from '../../../api';
import type { Payment } from '../../../api';
import {
  Button,
  ConfirmSheet,
  IconHalo,
  Row,
  useToast,
} from '../../../components';
import { useFormatters } from '../../../utils';

export function PendingPaymentButtons({
  payment: { id, amount },
}: {
  payment: Payment;
}): ReactElement {
  const toast = useToast();
  const { formatMoney } = useFormatters();
  const [confirmPayment, confirmation] = useConfirmPaymentMutation();
  const [failPayment, failure] = useFailPaymentMutation();
  const [isAsking, setIsAsking] = useState(false);

  async function markReceived(): Promise<void> {
    const { data, error } = await confirmPayment({ id });
    if (data) {
      toast.showSuccess(`Receipt ${data.receiptNo} issued`);
    } else {
      toast.showError(getErrorMessage(error));
    }
  }

  async function markFailed(): Promise<void> {
    const { data } = await failPayment({ id });
    if (data) {
      setIsAsking(false);
      toast.showSuccess('Marked as failed');
    }
  }

  return (
    <Row>
      <Button
        fill
        variant="secondary"
        label="It failed"
        isDisabled={confirmation.isLoading}
        onPress={() => setIsAsking(true)}
      />
      <Button
        fill
        label="It arrived"
        isLoading={confirmation.isLoading}
        onPress={markReceived}
      />
      <ConfirmSheet
        isDestructive
        isVisible={isAsking}
        illustration={<IconHalo icon={CircleX} tone="danger" size={72} />}
        title="Mark as failed?"
        message={`The ${formatMoney(amount)} will not count toward the balance. If it arrives later, record a new payment.`}
        confirmLabel="Mark as failed"
        cancelLabel="Keep waiting"
        isLoading={failure.isLoading}
        errorMessage={failure.error && getErrorMessage(failure.error)}
        onConfirm={markFailed}
        onClose={() => setIsAsking(false)}
        onHidden={failure.reset}
      />
    </Row>
  );
}

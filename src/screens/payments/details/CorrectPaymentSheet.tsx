import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import type { z } from 'zod/v3';
import { useCorrectPaymentMutation } from '../../../api';
import type { Payment } from '../../../api';
import {
  AmountField,
  Button,
  FormSheet,
  ListGroup,
  ListRow,
} from '../../../components';
import {
  createUuid,
  formatMoneyInput,
  parseMoneyInput,
  positiveMoneyInputSchema,
  subtractMoney,
  useFormatters,
} from '../../../utils';
import { MemberPickerSheet } from '../../members/MemberPickerSheet';
import {
  buildPaymentMethodRequest,
  PaymentMethodFields,
  paymentMethodSchema,
} from '../PaymentMethodFields';
import { PaymentMethodTile } from '../PaymentMethodTile';
import { ReasonField, reasonSchema } from '../ReasonField';
import { useSaveOnce } from '../useSaveOnce';

const correctionSchema = paymentMethodSchema.extend({
  amount: positiveMoneyInputSchema,
  reason: reasonSchema,
});

/** Replaces `payment`, and then the current screen with the new receipt. */
export function CorrectPaymentSheet({
  payment,
  onClose,
}: {
  payment: Payment;
  onClose: () => void;
}): ReactElement {
  const navigation = useNavigation();
  const { formatMoney } = useFormatters();
  const [correctPayment] = useCorrectPaymentMutation();
  const [payer, setPayer] = useState({
    id: payment.memberId,
    name: payment.memberName,
  });
  const [isPickingPayer, setIsPickingPayer] = useState(false);
  const [newPaymentId] = useState(createUuid);
  const isSaved = useRef(false);
  const form = useForm({
    resolver: zodResolver(correctionSchema),
    defaultValues: {
      amount: formatMoneyInput(
        subtractMoney(payment.amount, payment.refundedAmount),
      ),
      method: payment.method,
      externalRef: payment.externalRef ?? '',
      reason: '',
    },
  });
  const { control } = form;
  const saveOnce = useSaveOnce(form);
  const typedAmount = parseMoneyInput(useWatch({ control, name: 'amount' }));

  async function saveCorrection(
    values: z.output<typeof correctionSchema>,
  ): Promise<boolean> {
    isSaved.current = await saveOnce(
      () =>
        correctPayment({
          id: payment.id,
          paymentCorrectionRequest: {
            ...buildPaymentMethodRequest(values),
            id: newPaymentId,
            memberId: payer.id,
            amount: values.amount,
            note: payment.note,
            reason: values.reason,
          },
        }),
      'Payment corrected',
    );
    return isSaved.current;
  }

  function closeSheet(): void {
    onClose();
    if (isSaved.current) {
      navigation.dispatch(
        StackActions.replace('Receipt', { paymentId: newPaymentId }),
      );
    }
  }

  return (
    <FormSheet
      title="Correct payment"
      subtitle={`A new receipt replaces ${payment.receiptNo}`}
      leading={<PaymentMethodTile method={payment.method} />}
      form={form}
      submitLabel={
        typedAmount ? `Replace with ${formatMoney(typedAmount)}` : 'Replace'
      }
      onSubmit={saveCorrection}
      onClose={closeSheet}
    >
      <AmountField
        control={control}
        name="amount"
        label="Amount"
        hint={`Recorded as ${formatMoney(payment.amount)}`}
      />
      <FormProvider {...form}>
        <PaymentMethodFields />
      </FormProvider>
      <ListGroup>
        <ListRow
          title={`Paid by ${payer.name}`}
          action={
            <Button
              size="small"
              variant="tinted"
              label="Change"
              accessibilityLabel="Change who paid"
              onPress={() => setIsPickingPayer(true)}
            />
          }
        />
      </ListGroup>
      <ReasonField
        control={control}
        placeholder="Wrong amount, wrong method…"
      />
      <MemberPickerSheet
        title="Who paid?"
        isVisible={isPickingPayer}
        onSelect={setPayer}
        onClose={() => setIsPickingPayer(false)}
      />
    </FormSheet>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod/v3';
import { useRefundPaymentMutation } from '../../../api';
import type { Payment } from '../../../api';
import { AmountField, Banner, FormSheet } from '../../../components';
import {
  formatMoneyInput,
  getFirstName,
  joinDetails,
  parseMoneyInput,
  positiveMoneyInputSchema,
  subtractMoney,
  useFormatters,
} from '../../../utils';
import { limitMoneyInput } from '../limitMoneyInput';
import { PaymentMethodTile } from '../PaymentMethodTile';
import { ReasonField, reasonSchema } from '../ReasonField';
import { useSaveOnce } from '../useSaveOnce';

export function RefundSheet({
  payment,
  onClose,
}: {
  payment: Payment;
  onClose: () => void;
}): ReactElement {
  const { formatMoney } = useFormatters();
  const [refundPayment] = useRefundPaymentMutation();
  // Fixed while the sheet is open: after a lost response, the retry must still be valid.
  const [maxAmount] = useState(
    subtractMoney(payment.amount, payment.refundedAmount),
  );
  const limitText = `Up to ${formatMoney(maxAmount)} can be refunded`;
  const form = useForm({
    resolver: zodResolver(
      z.object({
        amount: limitMoneyInput(
          positiveMoneyInputSchema,
          maxAmount,
          `${limitText}.`,
        ),
        reason: reasonSchema,
      }),
    ),
    defaultValues: { amount: formatMoneyInput(maxAmount), reason: '' },
  });
  const { control } = form;
  const saveOnce = useSaveOnce(form);
  const typedAmount = parseMoneyInput(useWatch({ control, name: 'amount' }));

  return (
    <FormSheet
      isDestructive
      title="Refund payment"
      subtitle={joinDetails(payment.memberName, payment.receiptNo)}
      leading={<PaymentMethodTile method={payment.method} />}
      form={form}
      submitLabel={
        typedAmount ? `Refund ${formatMoney(typedAmount)}` : 'Refund'
      }
      onSubmit={values =>
        saveOnce(
          id =>
            refundPayment({ id: payment.id, refundRequest: { id, ...values } }),
          `Refunded ${formatMoney(values.amount)}`,
        )
      }
      onClose={onClose}
    >
      <AmountField
        control={control}
        name="amount"
        label="Amount"
        hint={limitText}
      />
      <ReasonField control={control} placeholder="Charged twice, moved away…" />
      <Banner
        tone="info"
        message="Hand the money back yourself"
        detail={`This records the refund and adds it to ${getFirstName(payment.memberName)}’s balance. If they are leaving, cancel their plan too.`}
      />
    </FormSheet>
  );
}

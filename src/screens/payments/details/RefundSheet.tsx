import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod/v3';
import { useRefundPaymentMutation } from '../../../api';
import type { Payment } from '../../../api';
import { AmountField, Banner, FormSheet } from '../../../components';
import {
  compareMoney,
  formatMoneyInput,
  getFirstName,
  isNegativeMoney,
  isPositiveMoney,
  joinDetails,
  negateMoney,
  parseMoneyInput,
  positiveMoneyInputSchema,
  subtractMoney,
  useFormatters,
  ZERO_MONEY,
} from '../../../utils';
import type { Money } from '../../../utils';
import { formatInlineReceiptNo } from '../formatInlineReceiptNo';
import { limitMoneyInput } from '../limitMoneyInput';
import { PaymentMethodTile } from '../PaymentMethodTile';
import { ReasonField, reasonSchema } from '../ReasonField';
import { useSaveOnce } from '../useSaveOnce';

interface RefundSheetProps {
  payment: Payment;
  /** The payer's balance; undefined if it could not be loaded. */
  balance: Money | undefined;
  onClose: () => void;
}

/** A member who is in credit, as after a cancellation, gets that credit back by default. */
function selectDefaultAmount(maxAmount: Money, balance: Money): Money {
  const credit = negateMoney(balance);
  return isPositiveMoney(credit) && compareMoney(credit, maxAmount) < 0
    ? credit
    : maxAmount;
}

export function RefundSheet({
  payment,
  balance = ZERO_MONEY,
  onClose,
}: RefundSheetProps): ReactElement {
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
    defaultValues: {
      amount: formatMoneyInput(selectDefaultAmount(maxAmount, balance)),
      reason: '',
    },
  });
  const { control } = form;
  const saveOnce = useSaveOnce(form);
  const typedAmount = parseMoneyInput(useWatch({ control, name: 'amount' }));
  const firstName = getFirstName(payment.memberName);

  function describeBalanceChange(): string {
    if (!isNegativeMoney(balance)) {
      return `${firstName} will owe this amount again. If they are leaving, cancel their plan too.`;
    }
    const credit = negateMoney(balance);
    const excess = subtractMoney(typedAmount ?? ZERO_MONEY, credit);
    return isPositiveMoney(excess)
      ? `${firstName} has ${formatMoney(credit)} of credit, and will owe the other ${formatMoney(excess)}.`
      : `The refund comes out of ${firstName}’s credit of ${formatMoney(credit)}.`;
  }

  return (
    <FormSheet
      isDestructive
      title="Refund payment"
      subtitle={joinDetails(
        payment.memberName,
        formatInlineReceiptNo(payment.receiptNo),
      )}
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
        detail={describeBalanceChange()}
      />
    </FormSheet>
  );
}

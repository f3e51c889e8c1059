import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { z } from 'zod/v3';
import { applySaveError, hasErrorCode } from '../../api';
import {
  AmountField,
  Button,
  Sheet,
  TextField,
  useToast,
} from '../../components';
import { useServices } from '../../services';
import {
  createUuid,
  formatMoneyInput,
  isNegativeMoney,
  isPositiveMoney,
  MAX_NOTE_LENGTH,
  parseMoneyInput,
  positiveMoneyInputSchema,
  subtractMoney,
  useFormatters,
} from '../../utils';
import type { Formatters, Money } from '../../utils';
import { MemberAvatar } from '../members/MemberAvatar';
import { useRejectedAmount } from '../offline/unsentAmounts';
import { UnsentPaymentsBanner } from '../offline/UnsentPaymentsBanner';
import { formatBalance } from './formatBalance';
import {
  buildPaymentMethodRequest,
  DEFAULT_PAYMENT_METHOD_VALUES,
  PaymentMethodFields,
  paymentMethodSchema,
} from './PaymentMethodFields';
import { PendingPaymentList } from './PendingPaymentList';
import { isPendingPayment, PendingPaymentSwitch } from './PendingPaymentSwitch';
import { useOverpaymentPrompt } from './useOverpaymentPrompt';
import { usePendingPayments } from './usePendingPayments';
import { useRecordPayment } from './useRecordPayment';
import type { Payer } from './useRecordPayment';

const paymentSchema = paymentMethodSchema.extend({
  amount: positiveMoneyInputSchema,
  note: z.string().trim(),
  isPending: z.boolean(),
});

interface CollectPaymentSheetProps {
  /** The sheet is open while this is set. */
  member: Payer | null;
  onClose: () => void;
}

/** Records a payment and opens its receipt. */
export function CollectPaymentSheet({
  member,
  onClose,
}: CollectPaymentSheetProps): ReactElement | null {
  return (
    member && (
      <PaymentForm key={member.id} initialMember={member} onClose={onClose} />
    )
  );
}

function PaymentForm({
  initialMember,
  onClose,
}: {
  initialMember: Payer;
  onClose: () => void;
}): ReactElement {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const toast = useToast();
  const formatters = useFormatters();
  const recordPayment = useRecordPayment();
  const overpayment = useOverpaymentPrompt();
  // Both are fixed while the sheet is open: the balance changes as soon as the payment is
  // queued, and a second press must not record a second payment.
  const [member] = useState(initialMember);
  const [paymentId] = useState(createUuid);
  const [isVisible, setIsVisible] = useState(true);
  // Money in "Not saved" has been collected, although no balance counts it.
  const balance = subtractMoney(member.balance, useRejectedAmount(member.id));
  const hasDues = isPositiveMoney(balance);
  const pending = usePendingPayments(member.id, paymentId);
  const form = useForm({
    resolver: zodResolver(paymentSchema),
    defaultValues: {
      ...DEFAULT_PAYMENT_METHOD_VALUES,
      amount: formatSuggestedAmount(balance),
      note: '',
      isPending: false,
    },
  });
  const { control, formState, getFieldState, resetField } = form;
  const hasSubmitted = formState.isSubmitting || formState.isSubmitted;
  // The suggestion does not rise again when a transfer is confirmed, because `balance` is fixed.
  useEffect(() => {
    const isEdited = hasSubmitted || getFieldState('amount').isDirty;
    if (isPositiveMoney(pending.total) && !isEdited) {
      const amount = subtractMoney(balance, pending.total);
      resetField('amount', { defaultValue: formatSuggestedAmount(amount) });
    }
  }, [balance, getFieldState, hasSubmitted, pending.total, resetField]);
  const typedAmount = parseMoneyInput(useWatch({ control, name: 'amount' }));
  const isPending = isPendingPayment({
    method: useWatch({ control, name: 'method' }),
    isPending: useWatch({ control, name: 'isPending' }),
  });

  function openPayment(route: 'PaymentDetails' | 'Receipt', id: string): void {
    setIsVisible(false);
    navigation.navigate(route, { paymentId: id });
  }

  function showReceipt(): void {
    openPayment(isPending ? 'PaymentDetails' : 'Receipt', paymentId);
  }

  const submitPayment = form.handleSubmit(async values => {
    if (!(await overpayment.confirmAmount(values.amount, balance))) {
      return;
    }
    try {
      const payment = await recordPayment(member, {
        ...buildPaymentMethodRequest(values),
        id: paymentId,
        amount: values.amount,
        note: values.note || null,
        isPending: isPending || undefined,
      });
      if (payment === null && isPending) {
        // It has no receipt, and its details are not on the server yet.
        toast.showSuccess('Kept on this phone until it syncs');
        setIsVisible(false);
      } else {
        haptics.trigger('success');
        showReceipt();
      }
    } catch (error) {
      if (hasErrorCode(error, 'idempotency_conflict')) {
        toast.showInfo('Your first attempt was saved. This is its receipt.');
        showReceipt();
      } else {
        applySaveError(error, form);
      }
    }
  });

  const remainderHint = typedAmount
    ? describeRemainder(subtractMoney(balance, typedAmount), formatters)
    : 'Enter the amount received';
  const collectLabel = typedAmount
    ? `Collect ${formatters.formatMoney(typedAmount)}`
    : 'Collect';

  return (
    <Sheet
      isVisible={isVisible}
      title={member.name}
      subtitle={
        hasDues ? `${formatters.formatMoney(balance)} due` : 'Nothing due'
      }
      leading={<MemberAvatar member={member} />}
      errorMessage={formState.errors.root?.message}
      onClose={() => {
        if (!formState.isSubmitting) {
          setIsVisible(false);
        }
      }}
      onHidden={onClose}
      footer={
        <Button
          label={isPending ? 'Save as pending' : collectLabel}
          isLoading={formState.isSubmitting}
          onPress={submitPayment}
        />
      }
    >
      <UnsentPaymentsBanner
        memberId={member.id}
        excludedPaymentId={paymentId}
      />
      <PendingPaymentList
        payments={pending.payments}
        onPress={id => openPayment('PaymentDetails', id)}
      />
      <FormProvider {...form}>
        <AmountField
          control={control}
          name="amount"
          label="Amount"
          hint={
            isPending ? 'The balance stays as it is for now' : remainderHint
          }
        />
        <PaymentMethodFields />
        <PendingPaymentSwitch />
        <TextField
          control={control}
          name="note"
          label="Note"
          isLabelHidden
          placeholder="Add a note"
          maxLength={MAX_NOTE_LENGTH}
        />
      </FormProvider>
      {overpayment.sheet}
    </Sheet>
  );
}

function formatSuggestedAmount(amount: Money): string {
  return isPositiveMoney(amount) ? formatMoneyInput(amount) : '';
}

function describeRemainder(balance: Money, formatters: Formatters): string {
  if (isPositiveMoney(balance)) {
    return `${formatters.formatMoney(balance)} will remain due`;
  }
  return isNegativeMoney(balance)
    ? `Leaves ${formatBalance(balance, formatters)}`
    : 'Clears the balance';
}

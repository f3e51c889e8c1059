import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import {
  FormProvider,
  useController,
  useForm,
  useWatch,
} from 'react-hook-form';
import type { Member, Plan } from '../../api';
import {
  Button,
  CardsSkeleton,
  DateField,
  FieldRow,
  FormScreen,
  MoneyField,
  useDiscardGuard,
} from '../../components';
import {
  isPositiveMoney,
  parseMoneyInput,
  useFormatters,
  ZERO_MONEY,
} from '../../utils';
import { UnsentPaymentsBanner } from '../offline/UnsentPaymentsBanner';
import {
  DEFAULT_PAYMENT_METHOD_VALUES,
  PaymentMethodFields,
} from '../payments/PaymentMethodFields';
import { PendingPaymentList } from '../payments/PendingPaymentList';
import {
  isPendingPayment,
  PendingPaymentSwitch,
} from '../payments/PendingPaymentSwitch';
import { useOverpaymentPrompt } from '../payments/useOverpaymentPrompt';
import { usePendingPayments } from '../payments/usePendingPayments';
import { PlanRadioGroup } from '../plans/PlanRadioGroup';
import { QuoteCard } from './QuoteCard';
import { SaleErrorState } from './SaleErrorState';
import { SaleHeader } from './SaleHeader';
import { saleSchema } from './saleSchema';
import { useSaleQuote } from './useSaleQuote';
import { useSubmitSale } from './useSubmitSale';

interface SaleFormProps {
  member: Member;
  /** The active plans; at least one. */
  plans: Plan[];
  /** Records a payment without the sale. */
  onCollect: () => void;
}

export function SaleForm({
  member,
  plans,
  onCollect,
}: SaleFormProps): ReactElement {
  const navigation = useNavigation();
  const { formatMoney } = useFormatters();
  const form = useForm({
    resolver: zodResolver(saleSchema),
    defaultValues: {
      ...DEFAULT_PAYMENT_METHOD_VALUES,
      planId: (plans.find(({ name }) => name === member.planName) ?? plans[0])
        .id,
      startDate: '',
      discount: '',
      amount: '',
      isPending: false,
    },
  });
  const { control, formState } = form;
  const { field: planField } = useController({ control, name: 'planId' });
  const selectedPlan = plans.find(({ id }) => id === planField.value);
  const paidAmount =
    parseMoneyInput(useWatch({ control, name: 'amount' })) ?? ZERO_MONEY;
  const isPending = isPendingPayment({
    method: useWatch({ control, name: 'method' }),
    isPending: useWatch({ control, name: 'isPending' }),
  });
  const pending = usePendingPayments(member.id);
  const { quote, displayedQuote, query, discountError, startDateError } =
    useSaleQuote(form, member.id, selectedPlan, pending.total);
  const guard = useDiscardGuard(formState.isDirty);
  const overpayment = useOverpaymentPrompt();
  const submitSale = useSubmitSale(form, member.id, guard.allowLeave);

  const confirmSale = form.handleSubmit(async values => {
    if (
      quote &&
      (await overpayment.confirmAmount(values.amount, quote.balance))
    ) {
      await submitSale(values);
    }
  });

  function renderQuote(): ReactElement | null {
    if (displayedQuote) {
      return (
        <QuoteCard
          quote={displayedQuote}
          paidAmount={isPending ? ZERO_MONEY : paidAmount}
        />
      );
    }
    if (query.isFetching) {
      return <CardsSkeleton heights={[108]} />;
    }
    return query.error && !startDateError ? (
      <SaleErrorState
        isCompact
        error={query.error}
        onRetry={query.refetch}
        onCollect={onCollect}
      />
    ) : null;
  }

  const hasPayment = isPositiveMoney(paidAmount);

  function getSubmitLabel(): string {
    const verb = member.planPhase === 'none' ? 'Sell' : 'Renew';
    if (!hasPayment) {
      return displayedQuote ? `${verb} without payment` : verb;
    }
    return isPending
      ? `${verb} with ${formatMoney(paidAmount)} pending`
      : `${verb} and collect ${formatMoney(paidAmount)}`;
  }

  return (
    <FormScreen
      header={<SaleHeader member={member} />}
      errorMessage={formState.errors.root?.message}
      footer={
        <Button
          label={getSubmitLabel()}
          isDisabled={!quote}
          isLoading={formState.isSubmitting}
          onPress={confirmSale}
        />
      }
    >
      <UnsentPaymentsBanner memberId={member.id} />
      <PendingPaymentList
        payments={pending.payments}
        onPress={paymentId =>
          navigation.navigate('PaymentDetails', { paymentId })
        }
      />
      <PlanRadioGroup
        plans={plans}
        value={planField.value}
        onChange={planField.onChange}
      />
      <FieldRow>
        <DateField
          control={control}
          name="startDate"
          label="Starts"
          externalError={startDateError}
        />
        <MoneyField
          control={control}
          name="discount"
          label="Discount"
          externalError={discountError}
          onNext={() => form.setFocus('amount')}
        />
      </FieldRow>
      <MoneyField control={control} name="amount" label="Paid now" />
      {hasPayment && (
        <FormProvider {...form}>
          <PaymentMethodFields />
          <PendingPaymentSwitch />
        </FormProvider>
      )}
      {renderQuote()}
      {guard.sheet}
      {overpayment.sheet}
    </FormScreen>
  );
}

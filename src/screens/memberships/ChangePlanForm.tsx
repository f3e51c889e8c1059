import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement, ReactNode } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { z } from 'zod/v3';
import { useChangePlanMutation, usePreviewPlanChangeQuery } from '../../api';
import type {
  Credit,
  MembershipDetails,
  Plan,
  PlanChangePreview,
} from '../../api';
import {
  Button,
  FieldRow,
  FormScreen,
  KeyValueRow,
  MoneyField,
  useDiscardGuard,
} from '../../components';
import { useSelectedBranch } from '../../store';
import {
  compareMoney,
  optionalMoneyInputSchema,
  useDebouncedValue,
  useFormatters,
} from '../../utils';
import { BalanceRow } from '../payments/BalanceRow';
import { EarlierBalanceRow } from '../payments/EarlierBalanceRow';
import { useSaveOnce } from '../payments/useSaveOnce';
import { PlanRadioGroup } from '../plans/PlanRadioGroup';
import { getCreditUnit } from './membershipState';
import { PreviewCard } from './PreviewCard';
import { SideEffectRows } from './SideEffectRows';
import { useCreditInput } from './useCreditInput';

interface ChangePlanFormProps {
  header: ReactNode;
  membership: MembershipDetails;
  /** The active plans; at least one. */
  plans: Plan[];
  credit: Credit;
}

export function ChangePlanForm({
  header,
  membership,
  plans,
  credit,
}: ChangePlanFormProps): ReactElement {
  const navigation = useNavigation();
  const branch = useSelectedBranch();
  const [changePlan] = useChangePlanMutation();
  const creditInput = useCreditInput(credit, getCreditUnit(membership));
  const findPlan = (planId: string): Plan =>
    plans.find(({ id }) => id === planId) ?? plans[0];
  const schema = z
    .object({
      planId: z.string(),
      creditAmount: creditInput.schema,
      discount: optionalMoneyInputSchema,
    })
    .refine(
      ({ planId, discount }) =>
        compareMoney(discount, findPlan(planId).price) <= 0,
      { path: ['discount'], message: 'This is more than the price.' },
    );
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      planId: (plans.find(({ id }) => id !== membership.planId) ?? plans[0]).id,
      creditAmount: creditInput.defaultText,
      discount: '',
    },
  });
  const { control, formState } = form;
  const { field: planField } = useController({ control, name: 'planId' });
  const planName = findPlan(planField.value).name;
  const saveOnce = useSaveOnce(form);
  const guard = useDiscardGuard(formState.isDirty);

  const input = useWatch({ control });
  const previewInput = useDebouncedValue(input);
  const planChangePreviewRequest = schema.safeParse(previewInput).data;
  const query = usePreviewPlanChangeQuery(
    planChangePreviewRequest
      ? { id: membership.id, planChangePreviewRequest }
      : skipToken,
  );
  const isPreviewCurrent =
    input === previewInput && query.currentData !== undefined;

  const submitChange = form.handleSubmit(async values => {
    const isSaved = await saveOnce(
      id =>
        changePlan({
          id: membership.id,
          planChangeRequest: { id, branchId: branch.id, ...values },
        }),
      `Changed to ${planName}`,
    );
    if (isSaved) {
      guard.allowLeave();
      navigation.dispatch(
        StackActions.popTo('MemberProfile', { memberId: membership.memberId }),
      );
    }
  });

  return (
    <FormScreen
      header={header}
      errorMessage={formState.errors.root?.message}
      footer={
        <Button
          label={`Change to ${planName}`}
          isDisabled={schema.safeParse(input).success && !isPreviewCurrent}
          isLoading={formState.isSubmitting}
          onPress={submitChange}
        />
      }
    >
      <PlanRadioGroup
        plans={plans}
        value={planField.value}
        onChange={planField.onChange}
      />
      <FieldRow>
        <MoneyField
          control={control}
          name="creditAmount"
          label="Credit"
          hint={creditInput.hint}
          onNext={() => form.setFocus('discount')}
        />
        <MoneyField control={control} name="discount" label="Discount" />
      </FieldRow>
      <PreviewCard query={query}>
        {preview => <PlanChangeRows preview={preview} />}
      </PreviewCard>
      {guard.sheet}
    </FormScreen>
  );
}

function PlanChangeRows({
  preview: { cancellation, quote },
}: {
  preview: PlanChangePreview;
}): ReactElement {
  const { formatMoney, formatDateRange } = useFormatters();
  return (
    <>
      <KeyValueRow
        label="New plan runs"
        value={formatDateRange(quote.startDate, quote.endDate)}
      />
      <SideEffectRows {...cancellation} />
      <KeyValueRow label="New plan costs" value={formatMoney(quote.netPrice)} />
      <KeyValueRow
        label="Old plan’s credit"
        value={`−${formatMoney(cancellation.creditAmount)}`}
      />
      <EarlierBalanceRow balance={cancellation.previousBalance} />
      <BalanceRow label="Balance after" balance={quote.balance} />
    </>
  );
}

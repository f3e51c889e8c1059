import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import {
  applySaveError,
  omitPlaceholder,
  saveRecord,
  useCreatePlanMutation,
  useListPlansQuery,
  useUpdatePlanMutation,
} from '../../api';
import type { Plan, PlanType } from '../../api';
import {
  Button,
  ChoiceField,
  FieldRow,
  FormScreen,
  ListGroup,
  MoneyField,
  NumberField,
  QueryScreen,
  ScreenHeader,
  SwitchField,
  TextField,
  useDiscardGuard,
  useToast,
} from '../../components';
import type { RootScreenProps } from '../../navigation/types';
import { createUuid } from '../../utils';
import { buildPlanFormInput, planFormSchema } from './planFormSchema';
import type { PlanFormOutput } from './planFormSchema';
import { PLAN_TYPES } from './planTypes';

const TYPE_OPTIONS = Object.entries(PLAN_TYPES).map(([type, { label }]) => ({
  value: type as PlanType,
  label,
}));

export function PlanFormScreen({
  route,
}: RootScreenProps<'PlanForm'>): ReactElement {
  const planId = route.params?.planId;
  return planId === undefined ? <PlanForm /> : <EditPlanForm planId={planId} />;
}

function EditPlanForm({ planId }: { planId: string }): ReactElement {
  const query = omitPlaceholder(useListPlansQuery());
  const plan = query.currentData?.items.find(({ id }) => id === planId);
  return (
    <QueryScreen
      query={{ ...query, currentData: plan }}
      header={<ScreenHeader title="Edit plan" leading="close" />}
    >
      {loadedPlan => <PlanForm plan={loadedPlan} />}
    </QueryScreen>
  );
}

function PlanForm({ plan }: { plan?: Plan }): ReactElement {
  const navigation = useNavigation();
  const toast = useToast();
  const [id] = useState(() => plan?.id ?? createUuid());
  const [createPlan] = useCreatePlanMutation();
  const [updatePlan] = useUpdatePlanMutation();
  const form = useForm({
    resolver: zodResolver(planFormSchema),
    defaultValues: buildPlanFormInput(plan),
  });
  const { control, formState } = form;
  const guard = useDiscardGuard(formState.isDirty);
  const [type, duration] = useWatch({
    control,
    name: ['type', 'durationValue'],
  });
  const { unit, explanation } = PLAN_TYPES[type];

  async function savePlan(values: PlanFormOutput): Promise<void> {
    const planRequest = { ...values, id };
    const { error } = await saveRecord({
      isNew: plan === undefined,
      create: () => createPlan({ planRequest }),
      update: () => updatePlan({ id, planRequest }),
    });
    if (error) {
      applySaveError(error, form);
      return;
    }
    toast.showSuccess(plan ? 'Plan saved' : 'Plan added');
    guard.allowLeave();
    navigation.goBack();
  }

  return (
    <FormScreen
      header={
        <ScreenHeader title={plan ? 'Edit plan' : 'New plan'} leading="close" />
      }
      errorMessage={formState.errors.root?.message}
      footer={
        <Button
          label={plan ? 'Save changes' : 'Save plan'}
          isLoading={formState.isSubmitting}
          onPress={form.handleSubmit(savePlan)}
        />
      }
    >
      <TextField
        control={control}
        name="name"
        label="Name"
        placeholder="Monthly"
        autoCapitalize="words"
        autoComplete="off"
        maxLength={100}
        onNext={() => form.setFocus('durationValue')}
      />
      <ChoiceField
        control={control}
        name="type"
        label="Measured in"
        options={TYPE_OPTIONS}
        hint={explanation}
      />
      <FieldRow>
        <NumberField
          control={control}
          name="durationValue"
          label="Duration"
          unit={duration === '1' ? unit : `${unit}s`}
          onNext={() => form.setFocus('price')}
        />
        <MoneyField
          control={control}
          name="price"
          label="Price"
          onNext={() => form.setFocus('maxBookingsPerWeek')}
        />
      </FieldRow>
      <NumberField
        control={control}
        name="maxBookingsPerWeek"
        label="Class bookings per week"
        placeholder="Unlimited"
        hint="Leave empty for no limit, or enter 0 for no classes."
      />
      <ListGroup>
        <SwitchField
          control={control}
          name="active"
          label="On sale"
          hint="The desk can sell this plan. Changes never affect plans already sold."
        />
      </ListGroup>
      {guard.sheet}
    </FormScreen>
  );
}

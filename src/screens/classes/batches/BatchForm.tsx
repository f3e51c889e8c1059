import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import {
  applySaveError,
  hasErrorCode,
  saveRecord,
  useCreateBatchMutation,
  useUpdateBatchMutation,
} from '../../../api';
import type { Batch, Trainer } from '../../../api';
import {
  Button,
  ChoiceField,
  FieldRow,
  FormScreen,
  NumberField,
  SelectField,
  Text,
  TextField,
  TimeField,
  useDiscardGuard,
  useToast,
} from '../../../components';
import { useSelectedBranch } from '../../../store';
import { createUuid, MAX_NAME_LENGTH } from '../../../utils';
import { BranchField } from '../../branches/BranchField';
import { findClash } from '../clashes';
import { buildTrainerOptions } from '../trainerOptions';
import { batchFormSchema, buildBatchFormInput } from './batchFormSchema';
import type { BatchFormOutput } from './batchFormSchema';
import { EndBatchButton } from './EndBatchButton';
import { RemoveWeekdaysSheet } from './RemoveWeekdaysSheet';
import { WEEKDAY_OPTIONS } from './weekdays';

interface BatchFormProps {
  batch: Batch | undefined;
  trainers: readonly Trainer[];
  header: ReactElement;
}

export function BatchForm({
  batch,
  trainers,
  header,
}: BatchFormProps): ReactElement {
  const navigation = useNavigation();
  const toast = useToast();
  const [id] = useState(() => batch?.id ?? createUuid());
  const [createBatch] = useCreateBatchMutation();
  const [updateBatch] = useUpdateBatchMutation();
  const form = useForm({
    resolver: zodResolver(batchFormSchema),
    defaultValues: buildBatchFormInput(batch, {
      branchId: useSelectedBranch().id,
      trainerId: trainers.length === 1 ? trainers[0].id : '',
    }),
  });
  const { control, formState } = form;
  const guard = useDiscardGuard(formState.isDirty);
  const [branchId, weekdays] = useWatch({
    control,
    name: ['branchId', 'weekdays'],
  });
  const removedWeekdays =
    batch?.weekdays.filter(weekday => !weekdays.includes(weekday)) ?? [];
  const [isConfirming, setIsConfirming] = useState(false);

  function closeForm(): void {
    guard.allowLeave();
    navigation.goBack();
  }

  function showError(error: unknown): void {
    const clash = findClash(error);
    if (clash) {
      form.setError(
        clash.field,
        { message: clash.message },
        { shouldFocus: true },
      );
    } else if (hasErrorCode(error, 'capacity_below_booked')) {
      form.setError(
        'capacity',
        {
          message: 'An upcoming class has more bookings than this.',
        },
        { shouldFocus: true },
      );
    } else {
      applySaveError(error, form);
    }
  }

  async function saveBatch(values: BatchFormOutput): Promise<void> {
    const batchRequest = { ...values, id };
    const { error } = await saveRecord({
      isNew: batch === undefined,
      create: () => createBatch({ batchRequest }),
      update: () => updateBatch({ id, batchRequest }),
    });
    if (error) {
      showError(error);
      return;
    }
    toast.showSuccess(batch ? 'Batch saved' : 'Batch added to the schedule');
    closeForm();
  }

  return (
    <FormScreen
      header={header}
      errorMessage={formState.errors.root?.message}
      footer={
        <Button
          label={batch ? 'Save changes' : 'Save batch'}
          isLoading={formState.isSubmitting}
          onPress={form.handleSubmit(
            removedWeekdays.length > 0
              ? () => setIsConfirming(true)
              : saveBatch,
          )}
        />
      }
    >
      <TextField
        control={control}
        name="name"
        label="Name"
        placeholder="Sunrise Yoga"
        autoCapitalize="words"
        autoComplete="off"
        maxLength={MAX_NAME_LENGTH}
      />
      {batch === undefined && <BranchField control={control} name="branchId" />}
      <SelectField
        control={control}
        name="trainerId"
        label="Trainer"
        placeholder="Choose a trainer"
        options={buildTrainerOptions(trainers, branchId)}
        hint={
          trainers.length === 1
            ? 'Invite others under Staff and trainers.'
            : undefined
        }
      />
      <ChoiceField
        control={control}
        name="weekdays"
        label="Days"
        mode="multiple"
        options={WEEKDAY_OPTIONS}
      />
      <FieldRow>
        <TimeField
          control={control}
          name="startTime"
          label="Starts at"
          placeholder="Choose"
        />
        <NumberField
          control={control}
          name="durationMin"
          label="Duration"
          unit="min"
          onNext={() => form.setFocus('capacity')}
        />
      </FieldRow>
      <FieldRow>
        <NumberField
          control={control}
          name="capacity"
          label="Capacity"
          unit="spots"
          onNext={() => form.setFocus('room')}
        />
        <TextField
          control={control}
          name="room"
          label="Room"
          placeholder="Optional"
          autoCapitalize="words"
          autoComplete="off"
          maxLength={MAX_NAME_LENGTH}
        />
      </FieldRow>
      <Text variant="caption" color="textMuted">
        {batch
          ? 'Changes apply to future classes. Bookings are kept and those members are told.'
          : 'Classes appear on the schedule four weeks ahead.'}
      </Text>
      {batch && <EndBatchButton batch={batch} onEnded={closeForm} />}
      <RemoveWeekdaysSheet
        weekdays={removedWeekdays}
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        onConfirm={form.handleSubmit(saveBatch)}
      />
      {guard.sheet}
    </FormScreen>
  );
}

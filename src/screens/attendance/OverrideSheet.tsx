import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod/v3';
import { applySaveError } from '../../api';
import { Button, ChoiceGroup, Sheet, TextField } from '../../components';
import type { SheetVisibilityProps } from '../../components';
import { createTextInputSchema, MAX_NOTE_LENGTH } from '../../utils';
import { MemberAvatar } from '../members/MemberAvatar';
import type { CheckInCandidate } from './checkInCandidate';

const COMMON_REASONS = ['Will renew', 'Trial visit', 'Guest'];

const overrideSchema = z.object({
  overrideReason: createTextInputSchema(
    MAX_NOTE_LENGTH,
    'Choose a reason or type one.',
  ),
});

interface OverrideSheetProps extends SheetVisibilityProps {
  candidate: Pick<CheckInCandidate, 'name' | 'photoId'>;
  onOverride: (reason: string) => Promise<void>;
  onHidden?: () => void;
}

export function OverrideSheet({
  candidate,
  onOverride,
  ...sheetProps
}: OverrideSheetProps): ReactElement {
  const form = useForm({
    resolver: zodResolver(overrideSchema),
    defaultValues: { overrideReason: '' },
  });
  const { control, formState } = form;
  const typedReason = useWatch({ control, name: 'overrideReason' });

  const submitOverride = form.handleSubmit(async ({ overrideReason }) => {
    try {
      await onOverride(overrideReason);
      sheetProps.onClose();
    } catch (error) {
      applySaveError(error, form);
    }
  });

  return (
    <Sheet
      {...sheetProps}
      title={candidate.name}
      subtitle="Check in without a plan"
      leading={<MemberAvatar member={candidate} />}
      errorMessage={formState.errors.root?.message}
      footer={
        <Button
          label="Record check-in"
          isLoading={formState.isSubmitting}
          onPress={submitOverride}
        />
      }
    >
      <TextField
        control={control}
        name="overrideReason"
        label="Reason"
        placeholder="Why are you letting them in?"
        maxLength={MAX_NOTE_LENGTH}
      />
      <ChoiceGroup
        label="Common reasons"
        options={COMMON_REASONS.map(reason => ({
          value: reason,
          label: reason,
        }))}
        selectedValues={[typedReason]}
        onPress={reason =>
          form.setValue('overrideReason', reason, { shouldValidate: true })
        }
      />
    </Sheet>
  );
}

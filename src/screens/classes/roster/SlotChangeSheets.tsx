import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod/v3';
import {
  applySaveError,
  useCancelSlotMutation,
  useListTrainersQuery,
  useUpdateSlotMutation,
} from '../../../api';
import type { Slot } from '../../../api';
import {
  CardsSkeleton,
  FormSheet,
  NumberField,
  QueryView,
  SelectField,
  TextField,
  useToast,
} from '../../../components';
import {
  createIntegerInputSchema,
  createTextInputSchema,
  formatCount,
  joinDetails,
  MAX_NOTE_LENGTH,
  useFormatters,
} from '../../../utils';
import { useSaveOnce } from '../../payments/useSaveOnce';
import { MAX_CAPACITY } from '../batches/batchFormSchema';
import { findClash } from '../clashes';
import { formatSlotTime } from '../slotStatus';
import { buildTrainerOptions } from '../trainerOptions';

const cancellationSchema = z.object({
  reason: createTextInputSchema(MAX_NOTE_LENGTH, 'Enter a reason.'),
});

/** Each sheet opens when it is mounted. */
interface SlotSheetProps {
  slot: Slot;
  onClose: () => void;
}

function useSubtitle(slot: Slot): string {
  return joinDetails(slot.name, formatSlotTime(slot, useFormatters()));
}

export function CapacitySheet({ slot, onClose }: SlotSheetProps): ReactElement {
  const [updateSlot] = useUpdateSlotMutation();
  const minCapacity = Math.max(1, slot.bookedCount);
  const form = useForm({
    resolver: zodResolver(
      z.object({
        capacity: createIntegerInputSchema(minCapacity, MAX_CAPACITY),
      }),
    ),
    defaultValues: { capacity: String(slot.capacity) },
  });
  const saveOnce = useSaveOnce(form);
  const waitlistHint =
    slot.waitlistCount > 0
      ? ' New spots go to the waitlist first, except close to the start.'
      : '';

  return (
    <FormSheet
      form={form}
      title="Change capacity"
      subtitle={useSubtitle(slot)}
      submitLabel="Save capacity"
      onSubmit={slotChangeRequest =>
        saveOnce(
          () => updateSlot({ id: slot.id, slotChangeRequest }),
          'Capacity changed',
        )
      }
      onClose={onClose}
    >
      <NumberField
        control={form.control}
        name="capacity"
        label="Capacity"
        unit="spots"
        hint={`${slot.bookedCount} booked so far.${waitlistHint}`}
      />
    </FormSheet>
  );
}

export function SubstituteSheet({
  slot,
  onClose,
}: SlotSheetProps): ReactElement {
  const toast = useToast();
  const trainersQuery = useListTrainersQuery();
  const [updateSlot] = useUpdateSlotMutation();
  const form = useForm({ defaultValues: { trainerId: slot.trainerId } });

  async function saveTrainer(slotChangeRequest: {
    trainerId: string;
  }): Promise<boolean> {
    const { data, error } = await updateSlot({
      id: slot.id,
      slotChangeRequest,
    });
    const clash = findClash(error);
    if (data) {
      toast.showSuccess(`${data.trainerName} teaches this class`);
    } else if (clash) {
      form.setError('trainerId', { message: clash.message });
    } else {
      applySaveError(error, form);
    }
    return data !== undefined;
  }

  return (
    <FormSheet
      form={form}
      title="Name a substitute"
      subtitle={useSubtitle(slot)}
      submitLabel="Save trainer"
      onSubmit={saveTrainer}
      onClose={onClose}
    >
      <QueryView
        query={trainersQuery}
        isCompact
        skeleton={<CardsSkeleton heights={[96]} />}
      >
        {({ items }) => (
          <SelectField
            control={form.control}
            name="trainerId"
            label="Trainer"
            placeholder="Choose a trainer"
            options={buildTrainerOptions(items, slot.branchId)}
            hint="They get the roster and the credit. Everyone booked is told."
          />
        )}
      </QueryView>
    </FormSheet>
  );
}

export function CancelSlotSheet({
  slot,
  onClose,
}: SlotSheetProps): ReactElement {
  const [cancelSlot] = useCancelSlotMutation();
  const form = useForm({
    resolver: zodResolver(cancellationSchema),
    defaultValues: { reason: '' },
  });
  const saveOnce = useSaveOnce(form);
  const memberCount = slot.bookedCount + slot.waitlistCount;

  return (
    <FormSheet
      form={form}
      title="Cancel this class?"
      subtitle={useSubtitle(slot)}
      submitLabel={
        memberCount > 0
          ? `Cancel and tell ${formatCount(memberCount, 'member')}`
          : 'Cancel class'
      }
      isDestructive
      onSubmit={slotCancellationRequest =>
        saveOnce(
          () => cancelSlot({ id: slot.id, slotCancellationRequest }),
          'Class cancelled',
        )
      }
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="reason"
        label="Reason"
        placeholder="The trainer is unwell"
        maxLength={MAX_NOTE_LENGTH}
        hint="Members see this on the schedule. A cancelled class can’t be brought back."
      />
    </FormSheet>
  );
}

import { useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { applySaveError, useEndBatchMutation } from '../../../api';
import type { Batch } from '../../../api';
import { Button, ConfirmSheet, DateField, useToast } from '../../../components';
import { useFormatters } from '../../../utils';

interface EndBatchButtonProps {
  batch: Batch;
  /** Called once the sheet has closed. */
  onEnded: () => void;
}

export function EndBatchButton({
  batch,
  onEnded,
}: EndBatchButtonProps): ReactElement {
  const toast = useToast();
  const { formatShortDate, getToday } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const isEnded = useRef(false);
  const [endBatch] = useEndBatchMutation();
  const form = useForm({ defaultValues: { endDate: '' } });
  const endDate = useWatch({ control: form.control, name: 'endDate' });

  const sendEnding = form.handleSubmit(async () => {
    const { error } = await endBatch({
      id: batch.id,
      batchEndingRequest: { endDate: endDate || null },
    });
    if (error) {
      applySaveError(error, form);
      return;
    }
    isEnded.current = true;
    setIsOpen(false);
    toast.showSuccess(
      endDate
        ? `${batch.name} ends on ${formatShortDate(endDate)}`
        : `${batch.name} has ended`,
    );
  });

  return (
    <>
      <Button
        label="End batch"
        variant="danger"
        onPress={() => setIsOpen(true)}
      />
      <ConfirmSheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        onHidden={() => isEnded.current && onEnded()}
        title={`End ${batch.name}?`}
        message="Later classes leave the schedule, and members who booked them are told. Past rosters are kept. This can’t be undone."
        confirmLabel={
          endDate ? `End after ${formatShortDate(endDate)}` : 'End now'
        }
        cancelLabel="Keep it"
        isDestructive
        isLoading={form.formState.isSubmitting}
        errorMessage={form.formState.errors.root?.message}
        onConfirm={sendEnding}
      >
        <DateField
          control={form.control}
          name="endDate"
          label="Last day"
          placeholder="End now"
          minimumDate={getToday()}
          maximumDate={batch.endDate ?? undefined}
          isClearable
        />
      </ConfirmSheet>
    </>
  );
}

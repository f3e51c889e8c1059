import { z } from 'zod/v3';
import type { Batch } from '../../../api';
import {
  allowBlankInput,
  createIntegerInputSchema,
  createTextInputSchema,
  MAX_NAME_LENGTH,
} from '../../../utils';

export const MAX_CAPACITY = 500;

export const batchFormSchema = z.object({
  name: createTextInputSchema(MAX_NAME_LENGTH, 'Enter a name for the class.'),
  branchId: z.string(),
  trainerId: z.string().min(1, 'Choose a trainer.'),
  weekdays: z.array(z.number()).min(1, 'Choose at least one day.'),
  startTime: z.string().min(1, 'Choose a time.'),
  durationMin: createIntegerInputSchema(5, 720),
  capacity: createIntegerInputSchema(1, MAX_CAPACITY),
  room: allowBlankInput(
    createTextInputSchema(MAX_NAME_LENGTH, 'Enter a room.'),
  ),
});

export type BatchFormInput = z.input<typeof batchFormSchema>;
export type BatchFormOutput = z.output<typeof batchFormSchema>;

export function buildBatchFormInput(
  batch: Batch | undefined,
  defaults: Pick<BatchFormInput, 'branchId' | 'trainerId'>,
): BatchFormInput {
  return {
    name: batch?.name ?? '',
    branchId: batch?.branchId ?? defaults.branchId,
    trainerId: batch?.isTrainerActive ? batch.trainerId : defaults.trainerId,
    weekdays: batch?.weekdays ?? [],
    startTime: batch?.startTime ?? '',
    durationMin: String(batch?.durationMin ?? 60),
    capacity: String(batch?.capacity ?? ''),
    room: batch?.room ?? '',
  };
}

import { z } from 'zod/v3';
import {
  countDaysBetween,
  createTextInputSchema,
  MAX_NOTE_LENGTH,
} from '../../../utils';
import type { CalendarDate } from '../../../utils';

const MAX_CLOSURE_DAYS = 90;

/** Counts both ends. Returns 0 unless the dates form a period that can be closed. */
export function countClosedDays(
  startDate: CalendarDate,
  endDate: CalendarDate,
): number {
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  return dayCount >= 1 && dayCount <= MAX_CLOSURE_DAYS ? dayCount : 0;
}

export const closureFormSchema = z
  .object({
    branchId: z.string(),
    startDate: z.string().min(1, 'Choose a day.'),
    /** Empty for a closure of one day. */
    endDate: z.string(),
    reason: createTextInputSchema(MAX_NOTE_LENGTH, 'Enter a reason.'),
    extendsPlans: z.boolean(),
  })
  .transform(values => ({
    ...values,
    endDate: values.endDate || values.startDate,
  }))
  .refine(
    ({ startDate, endDate }) =>
      startDate === '' || countClosedDays(startDate, endDate) > 0,
    {
      path: ['endDate'],
      message: `Choose a day within ${MAX_CLOSURE_DAYS} days from the first.`,
    },
  );

export type ClosureFormOutput = z.output<typeof closureFormSchema>;

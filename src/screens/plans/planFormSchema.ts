import { z } from 'zod/v3';
import type { Plan } from '../../api';
import {
  allowBlankInput,
  createIntegerInputSchema,
  createTextInputSchema,
  formatCount,
  formatMoneyInput,
  MAX_NAME_LENGTH,
  moneyInputSchema,
} from '../../utils';
import { PLAN_TYPES } from './planTypes';

export const planFormSchema = z
  .object({
    name: createTextInputSchema(MAX_NAME_LENGTH, 'Enter a name for the plan.'),
    type: z.enum(['calendar_month', 'days', 'sessions']),
    durationValue: createIntegerInputSchema(1, PLAN_TYPES.days.maxDuration),
    price: moneyInputSchema,
    maxBookingsPerWeek: allowBlankInput(createIntegerInputSchema(0, 100)),
    active: z.boolean(),
  })
  .superRefine(({ type, durationValue }, context) => {
    const { maxDuration, unit } = PLAN_TYPES[type];
    if (durationValue > maxDuration) {
      context.addIssue({
        code: 'custom',
        path: ['durationValue'],
        message: `Enter at most ${formatCount(maxDuration, unit)}.`,
      });
    }
  });

export type PlanFormInput = z.input<typeof planFormSchema>;
export type PlanFormOutput = z.output<typeof planFormSchema>;

export function buildPlanFormInput(plan: Plan | undefined): PlanFormInput {
  return {
    name: plan?.name ?? '',
    type: plan?.type ?? 'calendar_month',
    durationValue: String(plan?.durationValue ?? 1),
    price: plan ? formatMoneyInput(plan.price) : '',
    maxBookingsPerWeek: String(plan?.maxBookingsPerWeek ?? ''),
    active: plan?.active ?? true,
  };
}

import type { z } from 'zod';
import { compareMoney } from '../../utils';
import type { Money } from '../../utils';

/** Makes `schema` refuse an amount above `maxAmount`. */
export function limitMoneyInput(
  schema: z.ZodType<Money, string>,
  maxAmount: Money,
  message: string,
): z.ZodType<Money, string> {
  return schema.refine(amount => compareMoney(amount, maxAmount) <= 0, message);
}

import { compareMoney } from '../../utils';
import type { InputSchema, Money } from '../../utils';

/** Makes `schema` refuse an amount above `maxAmount`. */
export function limitMoneyInput(
  schema: InputSchema<Money>,
  maxAmount: Money,
  message: string,
): InputSchema<Money> {
  return schema.refine(amount => compareMoney(amount, maxAmount) <= 0, message);
}

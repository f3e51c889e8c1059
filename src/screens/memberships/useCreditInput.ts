import type { Credit } from '../../api';
import { useCurrentUser } from '../../store';
import {
  formatMoneyInput,
  optionalMoneyInputSchema,
  useFormatters,
} from '../../utils';
import type { InputSchema, Money } from '../../utils';
import { limitMoneyInput } from '../payments/limitMoneyInput';

interface CreditInput {
  schema: InputSchema<Money>;
  defaultText: string;
  /** Explains the default amount. */
  hint: string | undefined;
}

/** Returns the rules of the credit field. `credit` is undefined while it loads. */
export function useCreditInput(
  credit: Credit | undefined,
  unit: 'days' | 'sessions',
): CreditInput {
  const { formatMoney } = useFormatters();
  const isAdmin = useCurrentUser().role === 'admin';
  if (!credit) {
    return {
      schema: optionalMoneyInputSchema,
      defaultText: '',
      hint: undefined,
    };
  }
  const { defaultAmount, maxAmount, hasAttendance, unusedCount, totalCount } =
    credit;
  return {
    schema: isAdmin
      ? limitMoneyInput(
          optionalMoneyInputSchema,
          maxAmount,
          `The plan cost ${formatMoney(maxAmount)}. Credit at most that.`,
        )
      : limitMoneyInput(
          optionalMoneyInputSchema,
          defaultAmount,
          `Only the owner can credit more than ${formatMoney(defaultAmount)}.`,
        ),
    defaultText: formatMoneyInput(defaultAmount),
    hint: hasAttendance
      ? `${unusedCount} of ${totalCount} ${unit} unused`
      : 'No visit on this plan',
  };
}

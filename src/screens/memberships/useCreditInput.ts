import type { Credit } from '../../api';
import { useCurrentUser } from '../../store';
import {
  formatMoneyInput,
  isPositiveMoney,
  joinDetails,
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
          `Credit at most ${formatMoney(maxAmount)}.`,
        )
      : limitMoneyInput(
          optionalMoneyInputSchema,
          defaultAmount,
          `Only the owner can credit more than ${formatMoney(defaultAmount)}.`,
        ),
    defaultText: formatMoneyInput(defaultAmount),
    hint: joinDetails(
      hasAttendance
        ? `${unusedCount} of ${totalCount} ${unit} unused`
        : 'No visit on this plan',
      isPositiveMoney(credit.writtenOffAmount) &&
        `${formatMoney(credit.writtenOffAmount)} was written off`,
    ),
  };
}

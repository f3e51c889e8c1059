import { skipToken } from '@reduxjs/toolkit/query';
import { useWatch } from 'react-hook-form';
import {
  getErrorMessage,
  hasErrorCode,
  useQuoteMembershipQuery,
} from '../../api';
import type { Plan, Quote } from '../../api';
import type { QueryState } from '../../components';
import {
  compareMoney,
  optionalMoneyInputSchema,
  subtractMoney,
  useDebouncedValue,
  useFormatters,
} from '../../utils';
import type { Money } from '../../utils';
import type { SaleFormHandle } from './saleSchema';
import { useQuoteDefaults } from './useQuoteDefaults';
import { useUncountedAmount } from './useUncountedAmount';

interface SaleQuote {
  /** The quote for exactly the current inputs, less the payments that are only on this phone. */
  quote: Quote | undefined;
  /** `quote`, or the previous one while it loads. */
  displayedQuote: Quote | undefined;
  query: QueryState<Quote>;
  /** Why the current inputs cannot be quoted. */
  discountError: string | undefined;
  startDateError: string | undefined;
}

function deductFromBalances(
  quote: Quote | undefined,
  amount: Money,
): Quote | undefined {
  return (
    quote && {
      ...quote,
      previousBalance: subtractMoney(quote.previousBalance, amount),
      balance: subtractMoney(quote.balance, amount),
    }
  );
}

/**
 * Requests the server's quote for `form`, and fills in the start date and amount from it. The amount
 * leaves out `pendingAmount`, the member's transfers that have not arrived.
 */
export function useSaleQuote(
  form: SaleFormHandle,
  memberId: string,
  plan: Plan | undefined,
  pendingAmount: Money,
): SaleQuote {
  const { control, formState } = form;
  const { formatMoney } = useFormatters();
  const [startDate, discountText] = useWatch({
    control,
    name: ['startDate', 'discount'],
  });
  const debouncedDiscountText = useDebouncedValue(discountText);
  const parsedDiscount = optionalMoneyInputSchema.safeParse(
    debouncedDiscountText,
  );
  let discountError = parsedDiscount.error?.issues[0]?.message;
  if (
    plan &&
    parsedDiscount.success &&
    compareMoney(parsedDiscount.data, plan.price) > 0
  ) {
    discountError = `The discount can be at most ${formatMoney(plan.price)}.`;
  }

  const quoteRequest =
    plan && !discountError
      ? {
          memberId,
          planId: plan.id,
          startDate: formState.dirtyFields.startDate ? startDate : null,
          discount: parsedDiscount.data,
        }
      : undefined;
  const query = useQuoteMembershipQuery(
    quoteRequest ? { quoteRequest } : skipToken,
  );
  const { error, isFetching } = query;
  const uncountedAmount = useUncountedAmount(
    memberId,
    query.fulfilledTimeStamp,
  );
  const currentQuote = deductFromBalances(query.currentData, uncountedAmount);
  useQuoteDefaults(
    form,
    deductFromBalances(currentQuote, pendingAmount),
    JSON.stringify(quoteRequest),
  );

  return {
    quote: discountText === debouncedDiscountText ? currentQuote : undefined,
    displayedQuote: isFetching
      ? deductFromBalances(query.data, uncountedAmount)
      : currentQuote,
    query,
    discountError,
    startDateError:
      !currentQuote && hasErrorCode(error, 'membership_overlap')
        ? getErrorMessage(error)
        : undefined,
  };
}

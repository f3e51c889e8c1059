import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import {
  getErrorMessage,
  hasErrorCode,
  useQuoteMembershipQuery,
} from '../../api';
import type { Plan, Quote } from '../../api';
import type { QueryState } from '../../components';
import {
  clampMoneyToZero,
  compareMoney,
  formatMoneyInput,
  optionalMoneyInputSchema,
  useDebouncedValue,
  useFormatters,
} from '../../utils';
import type { SaleFormHandle } from './saleSchema';

interface SaleQuote {
  /** The quote for exactly the current inputs. */
  quote: Quote | undefined;
  /** `quote`, or the previous one while it loads. */
  displayedQuote: Quote | undefined;
  query: QueryState<Quote>;
  /** Why the current inputs cannot be quoted. */
  discountError: string | undefined;
  startDateError: string | undefined;
}

/** Requests the server's quote for `form`, and fills in the start date and amount from it. */
export function useSaleQuote(
  form: SaleFormHandle,
  memberId: string,
  plan: Plan | undefined,
): SaleQuote {
  const { control, formState, getFieldState, resetField } = form;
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
  const { currentData, data, error, isFetching } = query;

  // Each request fills the form once. A refetch after a lost response already counts the sale, and
  // must not change the values that the retry sends.
  const requestKey = JSON.stringify(quoteRequest);
  const appliedRequestKey = useRef<string>(undefined);
  useEffect(() => {
    if (!currentData || appliedRequestKey.current === requestKey) {
      return;
    }
    appliedRequestKey.current = requestKey;
    if (!getFieldState('startDate').isDirty) {
      resetField('startDate', { defaultValue: currentData.startDate });
    }
    if (!getFieldState('amount').isDirty) {
      resetField('amount', {
        defaultValue: formatMoneyInput(clampMoneyToZero(currentData.balance)),
      });
    }
  }, [currentData, getFieldState, requestKey, resetField]);

  return {
    quote: discountText === debouncedDiscountText ? currentData : undefined,
    displayedQuote: isFetching ? data : currentData,
    query,
    discountError,
    startDateError:
      !currentData && hasErrorCode(error, 'membership_overlap')
        ? getErrorMessage(error)
        : undefined,
  };
}

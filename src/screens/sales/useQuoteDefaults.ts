import { useEffect, useRef } from 'react';
import type { Quote } from '../../api';
import { clampMoneyToZero, formatMoneyInput } from '../../utils';
import type { SaleFormHandle } from './saleSchema';

/**
 * Copies the start date and the balance of `quote` into the fields that the user has not edited.
 * `requestKey` identifies the inputs that were quoted.
 */
export function useQuoteDefaults(
  { formState, getFieldState, resetField }: SaleFormHandle,
  quote: Quote | undefined,
  requestKey: string,
): void {
  const startDate = quote?.startDate;
  const balance = quote?.balance;
  // A refetch after a lost response already counts the sale, and must not change the values that
  // the retry sends. So after a submission only new inputs fill the form again.
  const hasSubmitted = formState.isSubmitting || formState.isSubmitted;
  const appliedRequestKey = useRef<string>(undefined);

  useEffect(() => {
    const isRefetch = appliedRequestKey.current === requestKey;
    if (!startDate || !balance || (hasSubmitted && isRefetch)) {
      return;
    }
    appliedRequestKey.current = requestKey;
    if (!getFieldState('startDate').isDirty) {
      resetField('startDate', { defaultValue: startDate });
    }
    if (!getFieldState('amount').isDirty) {
      resetField('amount', {
        defaultValue: formatMoneyInput(clampMoneyToZero(balance)),
      });
    }
  }, [balance, getFieldState, hasSubmitted, requestKey, resetField, startDate]);
}

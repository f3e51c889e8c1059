import { omitPlaceholder, useListPaymentsQuery } from '../../api';
import type { Payment } from '../../api';
import { addMoney } from '../../utils';
import type { Money } from '../../utils';

interface PendingPayments {
  payments: Payment[];
  total: Money;
}

/** Returns the member's transfers that have not arrived, which no balance counts. Empty offline. */
export function usePendingPayments(
  memberId: string,
  excludedPaymentId?: string,
): PendingPayments {
  const { currentData } = omitPlaceholder(
    useListPaymentsQuery({ memberId, status: 'pending' }),
  );
  const payments =
    currentData?.items.filter(({ id }) => id !== excludedPaymentId) ?? [];
  return { payments, total: addMoney(...payments.map(({ amount }) => amount)) };
}

import { useAppSelector } from '../../store';
import {
  listQueuedPayments,
  selectPendingMutations,
  selectRejectedMutations,
} from '../../store/offline';
import type { QueuedMutation } from '../../store/offline';
import { addMoney } from '../../utils';
import type { Money } from '../../utils';

function sumPayments(
  mutations: readonly QueuedMutation[],
  memberId: string,
): Money {
  return addMoney(
    ...listQueuedPayments(mutations)
      .filter(payment => payment.memberId === memberId)
      .map(payment => payment.amount),
  );
}

/** Returns the sum of the member's payments that wait to be sent, without `excludedPaymentId`. */
export function usePendingAmount(
  memberId: string,
  excludedPaymentId?: string,
): Money {
  return useAppSelector(state =>
    sumPayments(
      selectPendingMutations(state).filter(
        ({ request }) => request.id !== excludedPaymentId,
      ),
      memberId,
    ),
  );
}

/** Returns the sum of the member's payments in "Not saved". No balance counts them. */
export function useRejectedAmount(memberId: string): Money {
  return useAppSelector(state =>
    sumPayments(
      // After a conflict, the server has a payment with that id.
      selectRejectedMutations(state).filter(
        ({ rejection }) => rejection?.code !== 'idempotency_conflict',
      ),
      memberId,
    ),
  );
}

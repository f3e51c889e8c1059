import { useAppSelector } from '../../store';
import {
  filterByKind,
  selectPendingMutations,
  selectRejectedMutations,
} from '../../store/offline';
import type { QueuedMutationOf } from '../../store/offline';

/** Returns the payment while it is on this phone only. */
export function useQueuedPayment(
  paymentId: string,
): QueuedMutationOf<'payment'> | undefined {
  return useAppSelector(state =>
    filterByKind(
      [...selectPendingMutations(state), ...selectRejectedMutations(state)],
      'payment',
    ).find(({ request }) => request.id === paymentId),
  );
}

import type { Member, Payment } from '../../api';
import { useAppDispatch, useSelectedBranch } from '../../store';
import { enqueueMutation } from '../../store/offline';
import type { QueuedMutationOf } from '../../store/offline';

export type Payer = Pick<
  Member,
  'id' | 'name' | 'photoId' | 'branchId' | 'balance'
>;

type PaymentDetails = Pick<
  QueuedMutationOf<'payment'>['request'],
  'id' | 'amount' | 'method' | 'externalRef' | 'note' | 'isPending'
>;

/**
 * Returns the function that queues a payment at the selected branch. It resolves
 * to null while the payment waits on this phone, and rejects if it is refused.
 */
export function useRecordPayment(): (
  payer: Payer,
  details: PaymentDetails,
) => Promise<Payment | null> {
  const dispatch = useAppDispatch();
  const branch = useSelectedBranch();
  return ({ id, name, photoId, branchId }, details) =>
    dispatch(
      enqueueMutation({
        kind: 'payment',
        request: {
          ...details,
          memberId: id,
          branchId: branch.id,
          paidAt: new Date().toISOString(),
        },
        member: { name, photoId, branchId },
      }),
    );
}

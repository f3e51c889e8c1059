import { useRecordPaymentMutation } from '../../api';
import type { Payment, PaymentRequest } from '../../api';
import { useSelectedBranch } from '../../store/session';

type RecordPayment = (
  request: Omit<PaymentRequest, 'branchId'>,
) => Promise<Payment>;

/** Returns the function that saves a payment at the selected branch. A retry must reuse `id`. */
export function useRecordPayment(): RecordPayment {
  const branch = useSelectedBranch();
  const [recordPayment] = useRecordPaymentMutation();
  return request =>
    recordPayment({
      paymentRequest: { ...request, branchId: branch.id },
    }).unwrap();
}

import type { Payment } from '../../api';
import type { PillProps } from '../../components';
import { isPositiveMoney } from '../../utils';

/** Returns null for a payment that is paid and has no refund. */
export function describePaymentStatus({
  status,
  refundedAmount,
}: Payment): PillProps | null {
  switch (status) {
    case 'pending':
      return { label: 'Pending', tone: 'warning' };
    case 'failed':
      return { label: 'Failed', tone: 'danger' };
    case 'refunded':
      return { label: 'Refunded', tone: 'neutral' };
    case 'paid':
      return isPositiveMoney(refundedAmount)
        ? { label: 'Part refunded', tone: 'neutral' }
        : null;
  }
}

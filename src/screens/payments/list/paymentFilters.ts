import type {
  ListPaymentsApiArg,
  PaymentMethod,
  PaymentStatus,
} from '../../../api';
import type { Option } from '../../../components';
import { formatOpenDateRange, joinDetails } from '../../../utils';
import type { CalendarDate } from '../../../utils';
import { PAYMENT_METHOD_LABELS } from '../paymentMethods';

/** An empty date leaves that end of the range open. */
export interface PaymentFilters {
  method: PaymentMethod | null;
  from: CalendarDate | '';
  to: CalendarDate | '';
}

export type StatusFilter = PaymentStatus | 'all';

export const NO_FILTERS: PaymentFilters = { method: null, from: '', to: '' };

export const STATUS_OPTIONS: readonly Option<StatusFilter>[] = [
  { value: 'all', label: 'All' },
  { value: 'paid', label: 'Paid' },
  { value: 'pending', label: 'Pending' },
  { value: 'refunded', label: 'Refunded' },
  { value: 'failed', label: 'Failed' },
];

export function buildListArguments(
  status: StatusFilter,
  { method, from, to }: PaymentFilters,
): ListPaymentsApiArg {
  return {
    status: status === 'all' ? undefined : status,
    method: method ?? undefined,
    from: from || undefined,
    to: to || undefined,
  };
}

/** Returns an empty string for `NO_FILTERS`. */
export function describeFilters({ method, from, to }: PaymentFilters): string {
  return joinDetails(
    method && PAYMENT_METHOD_LABELS[method],
    formatOpenDateRange(from, to),
  );
}

import { skipToken } from '@reduxjs/toolkit/query';
import Receipt from 'lucide-react-native/icons/receipt-text';
import { usePagedList } from '../../../api';
import { EmptyState } from '../../../components';
import { MemberPaymentRow } from './MemberPaymentRow';
import { mapToProfileRows } from './ProfileTab';
import type { ProfileTab } from './ProfileTab';

export function usePaymentsTab(
  memberId: string,
  isActive: boolean,
): ProfileTab {
  const payments = usePagedList(
    'listPayments',
    isActive ? { memberId } : skipToken,
  );
  return {
    label: 'Payments',
    list: mapToProfileRows(payments, payment => (
      <MemberPaymentRow payment={payment} />
    )),
    empty: (
      <EmptyState
        isCompact
        icon={Receipt}
        tone="neutral"
        title="No payments yet"
        message="Each payment appears here with its receipt."
      />
    ),
  };
}

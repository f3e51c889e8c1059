import { skipToken } from '@reduxjs/toolkit/query';
import Receipt from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { usePagedList } from '../../../api';
import type { Payment } from '../../../api';
import { EmptyState } from '../../../components';
import { MemberPaymentRow } from './MemberPaymentRow';
import { mapToProfileRows } from './ProfileTab';
import type { ProfileTab } from './ProfileTab';

function renderPayment(payment: Payment): ReactElement {
  return <MemberPaymentRow payment={payment} />;
}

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
    list: mapToProfileRows(payments, renderPayment),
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

import { skipToken } from '@reduxjs/toolkit/query';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import type { ReactElement } from 'react';
import type { PaymentDetails } from '../../../api';
import { omitPlaceholder, useGetMemberQuery } from '../../../api';
import type { MenuAction } from '../../../components';
import { useCurrentUser } from '../../../store';
import { CorrectPaymentSheet } from './CorrectPaymentSheet';
import { RefundSheet } from './RefundSheet';

interface PaymentActions {
  /** What the current user may do to the payment. */
  actions: MenuAction[];
  sheet: ReactElement | null;
}

export function usePaymentActions(
  details: PaymentDetails | undefined,
): PaymentActions {
  const isAdmin = useCurrentUser().role === 'admin';
  const [openSheet, setOpenSheet] = useState<'correct' | 'refund' | null>(null);
  const isRefundable = isAdmin && details?.payment.status === 'paid';
  const payerQuery = omitPlaceholder(
    useGetMemberQuery(
      isRefundable ? { id: details.payment.memberId } : skipToken,
    ),
  );
  const payer = payerQuery.currentData;
  if (!details) {
    return { actions: [], sheet: null };
  }

  const actions: MenuAction[] = [];
  if (details.isCorrectable) {
    actions.push({
      label: 'Correct payment',
      description: 'Wrong amount, method or member',
      icon: PencilLine,
      onPress: () => setOpenSheet('correct'),
    });
  }
  if (isRefundable) {
    actions.push({
      label: 'Refund payment',
      description: 'All of it, or a part',
      icon: Undo2,
      isDestructive: true,
      onPress: () => setOpenSheet('refund'),
    });
  }
  const sheetProps = {
    payment: details.payment,
    onClose: () => setOpenSheet(null),
  };
  const sheets = {
    correct: <CorrectPaymentSheet {...sheetProps} />,
    // The default amount depends on the balance, so the sheet waits for its request to settle.
    refund:
      payer || payerQuery.error ? (
        <RefundSheet {...sheetProps} balance={payer?.balance} />
      ) : null,
  };
  return { actions, sheet: openSheet && sheets[openSheet] };
}

import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { omitPlaceholder, useGetPaymentDetailsQuery } from '../../../api';
import { ActionMenuSheet, IconButton } from '../../../components';
import { usePaymentActions } from './usePaymentActions';

export function ReceiptMenu({
  paymentId,
}: {
  paymentId: string;
}): ReactElement {
  const navigation = useNavigation();
  const details = omitPlaceholder(
    useGetPaymentDetailsQuery({ id: paymentId }),
  ).currentData;
  const { actions, sheet } = usePaymentActions(details);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={Ellipsis}
        label="Receipt actions"
        onPress={() => setIsMenuOpen(true)}
      />
      <ActionMenuSheet
        title={details?.payment.receiptNo ?? 'Receipt'}
        subtitle={details?.payment.memberName}
        isVisible={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        actions={[
          {
            label: 'Payment details',
            description: 'Status, refunds and corrections',
            icon: Info,
            onPress: () => navigation.navigate('PaymentDetails', { paymentId }),
          },
          ...actions,
        ]}
      />
      {sheet}
    </>
  );
}

import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import {
  applySaveError,
  hasErrorCode,
  useSellMembershipMutation,
} from '../../api';
import { useToast } from '../../components';
import { useServices } from '../../services';
import { useSelectedBranch } from '../../store/session';
import { createUuid, isPositiveMoney, useFormatters } from '../../utils';
import { buildPaymentMethodRequest } from '../payments/PaymentMethodFields';
import { isPendingPayment } from '../payments/PendingPaymentSwitch';
import type { SaleFormHandle, SaleValues } from './saleSchema';

/** Returns the function that saves the sale and leaves the screen, or shows the failure in `form`. */
export function useSubmitSale(
  form: SaleFormHandle,
  memberId: string,
  allowLeave: () => void,
): (values: SaleValues) => Promise<void> {
  const navigation = useNavigation();
  const branch = useSelectedBranch();
  const { haptics } = useServices();
  const { formatDate } = useFormatters();
  const toast = useToast();
  const [sellMembership] = useSellMembershipMutation();
  // Every attempt from this screen uses the same ids, so the server saves the sale once.
  const [membershipId] = useState(createUuid);
  const [paymentId] = useState(createUuid);

  return async values => {
    const { planId, startDate, discount, amount } = values;
    const isPending = isPendingPayment(values);
    const payment = isPositiveMoney(amount)
      ? {
          id: paymentId,
          amount,
          isPending,
          ...buildPaymentMethodRequest(values),
        }
      : null;
    try {
      const sale = await sellMembership({
        saleRequest: {
          id: membershipId,
          memberId,
          branchId: branch.id,
          planId,
          startDate,
          discount,
          payment,
        },
      }).unwrap();
      allowLeave();
      if (sale.payment) {
        haptics.trigger('success');
        navigation.dispatch(
          StackActions.replace(isPending ? 'PaymentDetails' : 'Receipt', {
            paymentId,
          }),
        );
      } else {
        toast.showSuccess(
          `${sale.planName} runs until ${formatDate(sale.endDate)}`,
        );
        navigation.goBack();
      }
    } catch (error) {
      if (hasErrorCode(error, 'idempotency_conflict')) {
        allowLeave();
        toast.showInfo(
          'Your first attempt was saved, without the later changes.',
        );
        navigation.goBack();
      } else {
        applySaveError(error, form);
      }
    }
  };
}

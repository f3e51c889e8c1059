import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { Banner } from '../../components';
import { isPositiveMoney, useFormatters } from '../../utils';
import { usePendingAmount, useRejectedAmount } from './unsentAmounts';

interface UnsentPaymentsBannerProps {
  memberId: string;
  excludedPaymentId?: string;
  /** True when the screen shows the server's balance, without the queued payments. */
  isServerBalance?: boolean;
}

/** Tells of money that was collected on this phone but is not on the server. */
export function UnsentPaymentsBanner({
  memberId,
  excludedPaymentId,
  isServerBalance = false,
}: UnsentPaymentsBannerProps): ReactElement {
  const { formatMoney } = useFormatters();
  const pendingAmount = usePendingAmount(memberId, excludedPaymentId);
  const rejectedAmount = useRejectedAmount(memberId);
  return (
    <>
      {isPositiveMoney(pendingAmount) && (
        <Banner
          icon={CloudUpload}
          message={`${formatMoney(pendingAmount)} collected, waiting to sync`}
          detail={
            isServerBalance
              ? 'It appears here once it has synced.'
              : 'The balance already counts it.'
          }
        />
      )}
      {isPositiveMoney(rejectedAmount) && (
        <Banner
          tone="danger"
          message={`${formatMoney(rejectedAmount)} collected but not saved`}
          detail="Record it from “Not saved” instead of collecting it again."
        />
      )}
    </>
  );
}

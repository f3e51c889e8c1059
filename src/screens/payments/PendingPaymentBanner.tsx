import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { Banner } from '../../components';
import { useFormatters } from '../../utils';
import type { Money } from '../../utils';

interface PendingPaymentBannerProps {
  amount: Money;
  onPress: () => void;
}

/** A bank or online payment that was saved as pending. */
export function PendingPaymentBanner({
  amount,
  onPress,
}: PendingPaymentBannerProps): ReactElement {
  const { formatMoney } = useFormatters();
  return (
    <Banner
      icon={Hourglass}
      message={`${formatMoney(amount)} is pending`}
      detail="It counts once it has arrived."
      onPress={onPress}
    />
  );
}

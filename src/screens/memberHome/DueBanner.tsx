import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import type { Member } from '../../api';
import { Banner } from '../../components';
import { useNavigateToTab } from '../../navigation/useNavigateToTab';
import { isPositiveMoney, useFormatters } from '../../utils';

/** Empty when nothing is due. */
export function DueBanner({ member }: { member: Member }): ReactElement | null {
  const navigateToTab = useNavigateToTab();
  const { formatMoney } = useFormatters();
  return isPositiveMoney(member.balance) ? (
    <Banner
      tone="danger"
      icon={Wallet}
      message={`${formatMoney(member.balance)} due`}
      detail="Pay at the front desk."
      onPress={() => navigateToTab('MemberPayments')}
    />
  ) : null;
}

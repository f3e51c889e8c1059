import { useNavigation } from '@react-navigation/native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import type { Dashboard } from '../../api';
import { IconTile, ListGroup, ListRow, SectionLabel } from '../../components';
import { useNavigateToTab } from '../../navigation/useNavigateToTab';
import { formatCount, useFormatters } from '../../utils';

export function AttentionSection({
  dashboard,
}: {
  dashboard: Dashboard;
}): ReactElement {
  const navigation = useNavigation();
  const navigateToTab = useNavigateToTab();
  const { formatNumber, formatShortMoney } = useFormatters();
  const { overdueCount, overdueAmount, endingTodayCount } = dashboard;
  const { expiringCount } = dashboard.members;

  return (
    <>
      <SectionLabel title="Needs attention" />
      <ListGroup>
        <ListRow
          title={`${formatNumber(overdueCount)} overdue`}
          subtitle={
            overdueCount === 0
              ? 'Nobody is behind'
              : `${formatShortMoney(overdueAmount)} past due`
          }
          leading={
            <IconTile
              icon={Wallet}
              tone={overdueCount === 0 ? 'neutral' : 'danger'}
            />
          }
          onPress={() => navigateToTab('Dues')}
        />
        <ListRow
          title={`${formatNumber(expiringCount)} expiring in 7 days`}
          subtitle={
            endingTodayCount === 0
              ? 'None end today'
              : `${formatCount(endingTodayCount, 'ends', 'end')} today`
          }
          leading={
            <IconTile
              icon={Hourglass}
              tone={expiringCount === 0 ? 'neutral' : 'warning'}
            />
          }
          onPress={() => navigation.navigate('Expiring')}
        />
      </ListGroup>
    </>
  );
}

import History from 'lucide-react-native/icons/history';
import { useCallback } from 'react';
import type { ReactElement } from 'react';
import { usePagedList } from '../../api';
import type { CashReconciliation } from '../../api';
import {
  EmptyState,
  ListRow,
  Pill,
  QueryList,
  Screen,
  ScreenHeader,
} from '../../components';
import type { RootScreenProps } from '../../navigation/types';
import { useSelectedBranch } from '../../store';
import { joinDetails, useFormatters } from '../../utils';
import { describeDifference } from './describeDifference';

export function ReconciliationHistoryScreen({
  navigation,
}: RootScreenProps<'ReconciliationHistory'>): ReactElement {
  const branch = useSelectedBranch();
  const formatters = useFormatters();
  const list = usePagedList('listCashReconciliations', { branchId: branch.id });
  const renderCount = useCallback(
    (count: CashReconciliation) => (
      <ListRow
        title={formatters.formatRelativeDate(count.date)}
        subtitle={joinDetails(
          `${formatters.formatShortMoney(count.revenue)} revenue`,
          count.userName,
        )}
        trailing={<Pill {...describeDifference(count, formatters)} />}
        onPress={() =>
          navigation.push('CashReconciliation', { date: count.date })
        }
      />
    ),
    [formatters, navigation],
  );

  return (
    <Screen
      header={<ScreenHeader title="Past counts" subtitle={branch.name} />}
    >
      <QueryList
        list={list}
        getKey={count => count.id}
        renderItem={renderCount}
        empty={
          <EmptyState
            icon={History}
            title="No counts yet"
            message="Count the cash at the end of a day and it is kept here."
          />
        }
      />
    </Screen>
  );
}

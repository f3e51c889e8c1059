import History from 'lucide-react-native/icons/history';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { hasPlaceholder, useGetDailyRevenueQuery } from '../../api';
import {
  Button,
  CardsSkeleton,
  IconButton,
  QueryView,
  ScreenHeader,
  ScrollScreen,
} from '../../components';
import type { RootScreenProps } from '../../navigation/types';
import { useBranches, useSelectedBranch } from '../../store';
import { useFormatters } from '../../utils';
import { BranchChip } from '../branches/BranchPicker';
import { CountCashSheet } from './CountCashSheet';
import { DailyRevenueView } from './DailyRevenueView';
import { DateStepper } from './DateStepper';

export function CashReconciliationScreen({
  navigation,
  route,
}: RootScreenProps<'CashReconciliation'>): ReactElement {
  const branch = useSelectedBranch();
  const hasManyBranches = useBranches().length > 1;
  const { getToday } = useFormatters();
  const [date, setDate] = useState(route.params?.date ?? getToday);
  const [isCounting, setIsCounting] = useState(false);
  const query = useGetDailyRevenueQuery(
    { branchId: branch.id, date },
    { refetchOnMountOrArgChange: true },
  );
  const day = query.currentData;
  const isClosed = day !== undefined && day.reconciliations.length > 0;

  return (
    <ScrollScreen
      header={
        <ScreenHeader
          title="Day close"
          actions={
            <>
              {hasManyBranches && <BranchChip />}
              <IconButton
                icon={History}
                label="Past counts"
                onPress={() => navigation.navigate('ReconciliationHistory')}
              />
            </>
          }
        />
      }
      toolbar={<DateStepper date={date} onChange={setDate} />}
      footer={
        day && (
          <Button
            label={isClosed ? 'Count again' : 'Count the cash'}
            variant={
              isClosed && day.lateEntries.length === 0 ? 'secondary' : 'primary'
            }
            onPress={() => setIsCounting(true)}
          />
        )
      }
      onRefresh={query.refetch}
    >
      <QueryView
        query={query}
        skeleton={<CardsSkeleton heights={[104, 168, 128]} />}
      >
        {data => <DailyRevenueView day={data} />}
      </QueryView>
      {day && isCounting && !hasPlaceholder(query) && (
        <CountCashSheet day={day} onClose={() => setIsCounting(false)} />
      )}
    </ScrollScreen>
  );
}

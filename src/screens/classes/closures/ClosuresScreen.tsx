import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { ReactElement } from 'react';
import { useListClosuresQuery } from '../../../api';
import {
  convertQueryToList,
  EmptyState,
  Fab,
  IconTile,
  ListRow,
  Pill,
  QueryList,
  Screen,
  ScreenHeader,
} from '../../../components';
import type { RootScreenProps } from '../../../navigation/types';
import { useBranches } from '../../../store';
import { joinDetails, useFormatters } from '../../../utils';

export function ClosuresScreen({
  navigation,
}: RootScreenProps<'Closures'>): ReactElement {
  const { formatDateRange, getToday } = useFormatters();
  const branches = useBranches();
  const closures = convertQueryToList(
    useListClosuresQuery({}),
    page => page.items,
  );
  const addClosure = (): void => navigation.navigate('ClosureForm');

  return (
    <Screen header={<ScreenHeader title="Closures" />}>
      <QueryList
        list={closures}
        hasFab
        getKey={closure => closure.id}
        renderItem={({
          reason,
          startDate,
          endDate,
          branchId,
          extendsPlans,
        }) => (
          <ListRow
            title={reason}
            subtitle={joinDetails(
              formatDateRange(startDate, endDate),
              branches.length > 1 &&
                branches.find(({ id }) => id === branchId)?.name,
              extendsPlans && 'Plans extended',
            )}
            leading={<IconTile icon={CalendarOff} tone="coral" />}
            trailing={
              startDate <= getToday() && (
                <Pill label="Closed now" tone="warning" />
              )
            }
          />
        )}
        empty={
          <EmptyState
            icon={CalendarOff}
            title="No closures ahead"
            message="Closing for a holiday cancels the classes, tells members who booked, and can extend their plans."
            action={{ label: 'Close a branch', onPress: addClosure }}
          />
        }
      />
      {Boolean(closures.items?.length) && (
        <Fab label="Close a branch" onPress={addClosure} />
      )}
    </Screen>
  );
}

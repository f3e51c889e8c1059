import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { useCallback, useState } from 'react';
import type { ReactElement } from 'react';
import { useListClosuresQuery } from '../../../api';
import type { Closure } from '../../../api';
import {
  Button,
  convertQueryToList,
  EmptyState,
  Fab,
  IconTile,
  ListRow,
  QueryList,
  Screen,
  ScreenHeader,
  Text,
} from '../../../components';
import type { RootScreenProps } from '../../../navigation/types';
import { useBranches } from '../../../store';
import { joinDetails, useFormatters } from '../../../utils';
import { ReopenBranchSheet } from './ReopenBranchSheet';

export function ClosuresScreen({
  navigation,
}: RootScreenProps<'Closures'>): ReactElement {
  const [closureToReopen, setClosureToReopen] = useState<Closure>();
  const closures = convertQueryToList(
    useListClosuresQuery({}),
    page => page.items,
  );
  const addClosure = (): void => navigation.navigate('ClosureForm');

  const renderClosure = useCallback(
    (closure: Closure) => (
      <ClosureRow
        closure={closure}
        onReopen={() => setClosureToReopen(closure)}
      />
    ),
    [],
  );

  return (
    <Screen header={<ScreenHeader title="Closures" />}>
      <QueryList
        list={closures}
        hasFab
        getKey={closure => closure.id}
        renderItem={renderClosure}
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
      <ReopenBranchSheet
        closure={closureToReopen}
        onClose={() => setClosureToReopen(undefined)}
      />
    </Screen>
  );
}

function ClosureRow({
  closure: { reason, startDate, endDate, branchId, extendsPlans },
  onReopen,
}: {
  closure: Closure;
  onReopen: () => void;
}): ReactElement {
  const { formatDateRange, getToday } = useFormatters();
  const branches = useBranches();
  const dates = formatDateRange(startDate, endDate);
  const details = joinDetails(
    branches.length > 1 && branches.find(({ id }) => id === branchId)?.name,
    extendsPlans && 'Plans extended',
  );
  return (
    <ListRow
      title={reason}
      subtitle={
        <>
          {startDate <= getToday() && (
            <Text color="warning">{'Closed now\n'}</Text>
          )}
          {details ? `${dates}\n${details}` : dates}
        </>
      }
      subtitleLineCount={0}
      leading={<IconTile icon={CalendarOff} tone="coral" />}
      action={
        <Button
          size="small"
          variant="secondary"
          label="Reopen"
          accessibilityLabel={`Reopen ${dates}`}
          onPress={onReopen}
        />
      }
    />
  );
}

import Repeat from 'lucide-react-native/icons/repeat';
import { useCallback, useState } from 'react';
import type { ReactElement } from 'react';
import { usePagedList } from '../../../api';
import type { Batch } from '../../../api';
import {
  ChipRow,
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
import { useBranches, useSelectedBranch } from '../../../store';
import { getCategoryTone } from '../../../theme';
import {
  formatCount,
  formatTimeOfDay,
  getFirstName,
  joinDetails,
  useFormatters,
} from '../../../utils';
import { BranchChip } from '../../branches/BranchPicker';
import { useIsDesk } from '../useIsDesk';
import { formatWeekdays } from './weekdays';

const STATUS_OPTIONS = [
  { value: false, label: 'Running' },
  { value: true, label: 'Ended' },
];

/** The desk edits its branch's batches; a trainer reads their own. */
export function BatchesScreen({
  navigation,
}: RootScreenProps<'Batches'>): ReactElement {
  const isDesk = useIsDesk();
  const branch = useSelectedBranch();
  const hasBranchChip = useBranches().length > 1 && isDesk;
  const [isEnded, setIsEnded] = useState(false);
  const batches = usePagedList('listBatches', {
    branchId: isDesk ? branch.id : undefined,
    isEnded,
  });
  const addBatch = (): void => navigation.navigate('BatchForm');

  function renderEmptyState(): ReactElement {
    if (isEnded) {
      return (
        <EmptyState
          icon={Repeat}
          tone="neutral"
          title="No ended batches"
          message="A batch moves here after its last class."
        />
      );
    }
    return isDesk ? (
      <EmptyState
        icon={Repeat}
        title="Create your first batch"
        message="A batch is a class that repeats every week. Members can book it four weeks ahead."
        action={{ label: 'Add batch', onPress: addBatch }}
      />
    ) : (
      <EmptyState
        icon={Repeat}
        title="No batches yet"
        message="The front desk assigns classes to you."
      />
    );
  }

  const renderBatch = useCallback(
    (batch: Batch) => (
      <BatchRow
        batch={batch}
        onPress={
          isDesk && !isEnded
            ? () => navigation.navigate('BatchForm', { batchId: batch.id })
            : undefined
        }
      />
    ),
    [isDesk, isEnded, navigation],
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title={isDesk ? 'Batches' : 'Your batches'}
          actions={hasBranchChip && <BranchChip />}
        />
      }
      toolbar={
        <ChipRow
          label="Status"
          options={STATUS_OPTIONS}
          value={isEnded}
          onChange={setIsEnded}
        />
      }
    >
      <QueryList
        list={batches}
        hasFab={isDesk}
        getKey={batch => batch.id}
        renderItem={renderBatch}
        empty={renderEmptyState()}
      />
      {isDesk && Boolean(batches.items?.length) && (
        <Fab label="Add batch" onPress={addBatch} />
      )}
    </Screen>
  );
}

function BatchRow({
  batch,
  onPress,
}: {
  batch: Batch;
  onPress?: () => void;
}): ReactElement {
  const { formatShortDate, getToday } = useFormatters();
  const branches = useBranches();
  const isDesk = useIsDesk();
  const { endDate } = batch;
  const hasEnded = endDate !== null && endDate < getToday();
  const needsTrainer = !batch.isTrainerActive && !hasEnded;
  const lines = [
    joinDetails(
      formatWeekdays(batch.weekdays),
      formatTimeOfDay(batch.startTime),
    ),
    joinDetails(
      // The desk lists one branch, and a trainer lists only their own batches.
      isDesk
        ? getFirstName(batch.trainerName)
        : branches.find(({ id }) => id === batch.branchId)?.name,
      batch.room,
      formatCount(batch.capacity, 'spot').replace(' ', '\u00a0'),
    ),
  ];
  return (
    <ListRow
      title={batch.name}
      subtitle={lines.join('\n')}
      subtitleLineCount={0}
      leading={
        <IconTile
          icon={Repeat}
          tone={hasEnded ? 'neutral' : getCategoryTone(batch.name)}
        />
      }
      trailing={
        needsTrainer ? (
          <Pill label="Needs a trainer" tone="danger" />
        ) : (
          endDate && (
            <Pill
              label={`${hasEnded ? 'Ended' : 'Ends'} ${formatShortDate(endDate)}`}
              tone={hasEnded ? 'neutral' : 'warning'}
            />
          )
        )
      }
      onPress={onPress}
    />
  );
}

import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import FileX from 'lucide-react-native/icons/file-x';
import { useCallback, useState } from 'react';
import type { ReactElement } from 'react';
import { usePagedList } from '../../api';
import type { FlaggedPunch, UnreadablePunch } from '../../api';
import {
  EmptyState,
  IconTile,
  ListRow,
  QueryList,
  Screen,
  ScreenHeader,
  SegmentedControl,
  Text,
} from '../../components';
import type { RootScreenProps } from '../../navigation/types';
import { useFormatters } from '../../utils';

const SEGMENTS = [
  { value: 'flagged', label: 'Wrong time' },
  { value: 'unreadable', label: 'Unreadable' },
] as const;

type Segment = (typeof SEGMENTS)[number]['value'];

export function RejectedPunchesScreen({
  route,
}: RootScreenProps<'RejectedPunches'>): ReactElement {
  const { deviceId, deviceName } = route.params;
  const [segment, setSegment] = useState<Segment>('flagged');
  return (
    <Screen
      header={
        <ScreenHeader title="Punches not counted" subtitle={deviceName} />
      }
      toolbar={
        <SegmentedControl
          label="Reason"
          options={SEGMENTS}
          value={segment}
          onChange={setSegment}
        />
      }
    >
      {segment === 'flagged' ? (
        <FlaggedPunchList deviceId={deviceId} />
      ) : (
        <UnreadablePunchList deviceId={deviceId} />
      )}
    </Screen>
  );
}

function FlaggedPunchList({ deviceId }: { deviceId: string }): ReactElement {
  const { formatDateTime } = useFormatters();
  const renderPunch = useCallback(
    (punch: FlaggedPunch) => (
      <ListRow
        title={`ID ${punch.biometricId}`}
        subtitle={`${formatDateTime(punch.punchedAt)}\n${
          punch.status === 'in_future'
            ? 'The terminal’s clock was ahead'
            : 'Before the terminal was added'
        }`}
        leading={<IconTile icon={ClockAlert} tone="warning" />}
      />
    ),
    [formatDateTime],
  );

  return (
    <QueryList
      list={usePagedList('listFlaggedPunches', { id: deviceId })}
      getKey={punch =>
        [punch.biometricId, punch.punchedAt, punch.receivedAt].join()
      }
      renderItem={renderPunch}
      footer={
        <Text variant="caption" color="textMuted">
          These punches made no visit. A terminal also sends its old punches
          when it first connects, which is harmless.
        </Text>
      }
      empty={
        <EmptyState
          icon={CircleCheck}
          title="No punches with a wrong time"
          message="A punch dated in the future, or before the terminal was added, is kept here."
        />
      }
    />
  );
}

function UnreadablePunchList({ deviceId }: { deviceId: string }): ReactElement {
  const { formatDateTime } = useFormatters();
  const renderPunch = useCallback(
    (punch: UnreadablePunch) => (
      <ListRow
        title={punch.line}
        subtitle={`Received ${formatDateTime(punch.receivedAt)}`}
        leading={<IconTile icon={FileX} tone="neutral" />}
      />
    ),
    [formatDateTime],
  );

  return (
    <QueryList
      list={usePagedList('listUnreadablePunches', { id: deviceId })}
      getKey={punch => punch.line}
      renderItem={renderPunch}
      footer={
        <Text variant="caption" color="textMuted">
          The terminal sent these lines without a valid ID and time. If more
          keep coming, show them to your installer.
        </Text>
      }
      empty={
        <EmptyState
          icon={CircleCheck}
          title="Everything was readable"
          message="A line without a valid ID and time is kept here."
        />
      }
    />
  );
}

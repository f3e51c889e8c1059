import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import type { ReactElement } from 'react';
import { useGetBackupStatusQuery } from '../../api';
import type { BackupStatus } from '../../api';
import {
  CardsSkeleton,
  DataCard,
  EmptyState,
  KeyValueRow,
  QueryView,
  ScreenHeader,
  ScrollScreen,
  Stack,
} from '../../components';
import type { Tone } from '../../theme';
import { useFormatters } from '../../utils';

interface StatusText {
  title: string;
  message: string;
  tone: Tone;
}

const UNSCHEDULED_ADVICE =
  'Ask whoever runs your Frontrack server to turn on nightly backups.';

function describeStatus({
  isOverdue,
  isScheduled,
  lastSuccessAt,
}: BackupStatus): StatusText {
  if (isOverdue) {
    return {
      title: 'No backup in the last 2 days',
      message: isScheduled
        ? 'The nightly backup is failing. Ask whoever runs your Frontrack server to look at its log.'
        : UNSCHEDULED_ADVICE,
      tone: 'danger',
    };
  }
  if (!isScheduled) {
    return {
      title: 'Nightly backups are off',
      message: UNSCHEDULED_ADVICE,
      tone: 'warning',
    };
  }
  if (lastSuccessAt === null) {
    return {
      title: 'No backup yet',
      message: 'The first one will be made within a day.',
      tone: 'warning',
    };
  }
  return {
    title: 'Your data is backed up',
    message:
      'An encrypted copy holds your members, payments, visits, classes and photos.',
    tone: 'accent',
  };
}

export function BackupsScreen(): ReactElement {
  const query = useGetBackupStatusQuery();
  return (
    <ScrollScreen
      onRefresh={query.refetch}
      header={<ScreenHeader title="Backups" />}
    >
      <QueryView query={query} skeleton={<CardsSkeleton heights={[180, 88]} />}>
        {status => <BackupSummary status={status} />}
      </QueryView>
    </ScrollScreen>
  );
}

function BackupSummary({ status }: { status: BackupStatus }): ReactElement {
  const { formatDateTime } = useFormatters();
  return (
    <Stack gap="xs">
      <EmptyState icon={DatabaseBackup} {...describeStatus(status)} />
      <DataCard>
        <Stack>
          <KeyValueRow
            label="Last backup"
            value={
              status.lastSuccessAt === null
                ? 'Never'
                : formatDateTime(status.lastSuccessAt)
            }
          />
          <KeyValueRow
            label="Nightly backups"
            value={status.isScheduled ? 'On' : 'Off'}
          />
        </Stack>
      </DataCard>
    </Stack>
  );
}

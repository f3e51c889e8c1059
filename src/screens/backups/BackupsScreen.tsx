import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import type { ReactElement } from 'react';
import { useGetBackupStatusQuery } from '../../api';
import type { BackupStatus } from '../../api';
import {
  CardsSkeleton,
  DataCard,
  IconHalo,
  KeyValueRow,
  QueryView,
  ScreenHeader,
  ScrollScreen,
  Stack,
  Text,
} from '../../components';
import type { Tone } from '../../theme';
import { useFormatters } from '../../utils';

interface StatusText {
  title: string;
  message: string;
  tone: Tone;
}

function describeStatus(status: BackupStatus): StatusText {
  if (status.isOverdue) {
    return {
      title: 'No backup in the last 2 days',
      message: status.isScheduled
        ? 'The nightly backup is failing. Ask whoever runs your Frontrack server to look at its log.'
        : 'Ask whoever runs your Frontrack server to turn on nightly backups.',
      tone: 'danger',
    };
  }
  if (status.lastSuccessAt === null) {
    return {
      title: 'No backup yet',
      message: status.isScheduled
        ? 'The first one will be made within a day.'
        : 'Ask whoever runs your Frontrack server to turn on nightly backups.',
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
      header={<ScreenHeader title="Backups" leading="back" />}
    >
      <QueryView query={query} skeleton={<CardsSkeleton heights={[180, 88]} />}>
        {status => <BackupSummary status={status} />}
      </QueryView>
    </ScrollScreen>
  );
}

function BackupSummary({ status }: { status: BackupStatus }): ReactElement {
  const { formatDateTime } = useFormatters();
  const { title, message, tone } = describeStatus(status);
  return (
    <Stack gap="xl">
      <Stack align="center">
        <IconHalo icon={DatabaseBackup} tone={tone} />
        <Text variant="subtitle" align="center" role="heading">
          {title}
        </Text>
        <Text color="textMuted" align="center">
          {message}
        </Text>
      </Stack>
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

import { useNavigation } from '@react-navigation/native';
import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import type { ReactElement } from 'react';
import { useGetBackupStatusQuery } from '../../api';
import { Banner } from '../../components';

/** Renders nothing until the status is known to be overdue; the Backups screen shows a failed load. */
export function BackupWarningBanner(): ReactElement | null {
  const navigation = useNavigation();
  const { data } = useGetBackupStatusQuery();
  if (!data?.isOverdue) {
    return null;
  }
  return (
    <Banner
      tone="danger"
      icon={DatabaseBackup}
      message="No backup in the last 2 days"
      onPress={() => navigation.navigate('Backups')}
    />
  );
}

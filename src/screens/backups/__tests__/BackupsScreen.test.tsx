import { screen } from '@testing-library/react-native';
import { createFakeApi, renderScreen } from '../../../test-utils';
import { BackupsScreen } from '../BackupsScreen';
import { BackupWarningBanner } from '../BackupWarningBanner';

const OVERDUE = { isScheduled: false, lastSuccessAt: null, isOverdue: true };

it('shows the date of the last backup', async () => {
  const api = createFakeApi({
    getBackupStatus: {
      isScheduled: true,
      lastSuccessAt: '2027-01-09T12:00:00Z',
      isOverdue: false,
    },
  });
  await renderScreen(BackupsScreen, { api });

  expect(await screen.findByText(/9 Jan 2027/)).toBeOnTheScreen();
});

it('says who can turn backups on when none is scheduled', async () => {
  const api = createFakeApi({ getBackupStatus: OVERDUE });
  await renderScreen(BackupsScreen, { api });

  expect(await screen.findByText(/turn on nightly backups/)).toBeOnTheScreen();
});

it('warns after a recent backup when no next one is scheduled', async () => {
  const api = createFakeApi({
    getBackupStatus: {
      isScheduled: false,
      lastSuccessAt: '2027-01-09T12:00:00Z',
      isOverdue: false,
    },
  });
  await renderScreen(BackupsScreen, { api });

  expect(await screen.findByText('Nightly backups are off')).toBeOnTheScreen();
});

it('shows the warning banner when the backup is overdue', async () => {
  const api = createFakeApi({ getBackupStatus: OVERDUE });
  await renderScreen(BackupWarningBanner, { api });

  expect(
    await screen.findByText('No backup in the last 2 days'),
  ).toBeOnTheScreen();
});

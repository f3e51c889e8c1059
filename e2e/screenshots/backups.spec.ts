import {
  captureNarrowScreen,
  captureRequestStates,
  captureScreen,
  DEMO_OWNER,
  openApp,
  pressButton,
  stubResponse,
  test,
} from '../support';
import { openSettingsItem } from '../support/ownerSteps';

const STATUS_PATH = '/backups/status';

test('backed up', async ({ page }) => {
  await openApp(page, DEMO_OWNER);
  await openSettingsItem(page, 'Backups');
  await page.getByText('Your data is backed up').waitFor();
  await captureScreen(page, 'backed-up');
  await captureNarrowScreen(page, 'backed-up');
});

test('before the first backup', async ({ page, gym }) => {
  await stubResponse(page, STATUS_PATH, {
    isScheduled: true,
    lastSuccessAt: null,
    isOverdue: false,
  });
  await openApp(page, gym.ownerEmail);
  await openSettingsItem(page, 'Backups');
  await page.getByText('No backup yet').waitFor();
  await captureScreen(page, 'empty');
});

test('overdue', async ({ page }) => {
  await stubResponse(page, STATUS_PATH, {
    isScheduled: false,
    lastSuccessAt: null,
    isOverdue: true,
  });
  await openApp(page, DEMO_OWNER);
  await page.getByText('Needs attention').waitFor();
  await captureScreen(page, 'dashboard-warning');

  await pressButton(page, /^No backup/);
  await captureScreen(page, 'overdue');
});

test('request states', async ({ page, gym }) => {
  await captureRequestStates(page, {
    name: 'status',
    requests: STATUS_PATH,
    open: async () => {
      await openApp(page, gym.ownerEmail);
      await openSettingsItem(page, 'Backups');
    },
  });
});

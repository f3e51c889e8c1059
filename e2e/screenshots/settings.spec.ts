import type { Page } from '@playwright/test';
import {
  captureNarrowScreen,
  captureScreen,
  DEMO_OWNER,
  fillField,
  getDemoEmail,
  openApp,
  openDrawer,
  openDrawerItem,
  pressButton,
  test,
} from '../support';

async function openSettings(
  page: Page,
  email: string,
  item?: RegExp,
): Promise<void> {
  await openApp(page, email);
  await openDrawerItem(page, 'Settings');
  if (item) {
    await pressButton(page, item);
  }
}

test('menu', async ({ page }) => {
  await openSettings(page, DEMO_OWNER);
  await captureScreen(page, 'menu');
  await captureNarrowScreen(page, 'menu');
});

test('menu of the front desk', async ({ page }) => {
  await openSettings(page, getDemoEmail('desk'));
  await captureScreen(page, 'menu-staff');
});

test('gym switcher', async ({ page }) => {
  await openApp(page, DEMO_OWNER);
  await openDrawer(page);
  await captureScreen(page, 'drawer');
  await pressButton(page, 'Switch gym');
  await captureScreen(page, 'gym-switcher');
});

test('gym details', async ({ page }) => {
  await openSettings(page, DEMO_OWNER, /^Gym details/);
  await page.getByLabel('Gym name').waitFor();
  await captureScreen(page, 'gym-details');
});

test('receipts and tax', async ({ page }) => {
  await openSettings(page, DEMO_OWNER, /^Receipts and tax/);
  await page.getByText('Next receipt').waitFor();
  await captureScreen(page, 'receipts');
  await captureNarrowScreen(page, 'receipts');
  await fillField(page, 'Next number', '50000');
  await pressButton(page, 'Save changes');
  await captureScreen(page, 'raise-number');
});

test('reminders and time limits', async ({ page }) => {
  await openSettings(page, DEMO_OWNER, /^Reminders and time limits/);
  await captureScreen(page, 'timing');
  await captureNarrowScreen(page, 'timing');
});

test('branches', async ({ page }) => {
  await openSettings(page, DEMO_OWNER, /^Branches/);
  await captureScreen(page, 'branches');
  await pressButton(page, 'Add branch');
  await fillField(page, 'Name', 'Riverside');
  await pressButton(page, 'Save branch');
  await page.getByText('Another branch has this name.').waitFor();
  await captureScreen(page, 'branch-error');
});

test('audit log', async ({ page }) => {
  await openSettings(page, DEMO_OWNER, /^Audit log/);
  await captureScreen(page, 'audit');
  await captureNarrowScreen(page, 'audit');
  await page.getByRole('radio', { name: 'Staff' }).click();
  await page.getByText('Deactivated Alex Moreno').waitFor();
  await captureScreen(page, 'audit-staff');
  await pressButton(page, 'Filter');
  await captureScreen(page, 'audit-filter');
});

test('empty audit log', async ({ page, gym }) => {
  await openSettings(page, gym.ownerEmail, /^Audit log/);
  await page.getByText('Nothing logged yet').waitFor();
  await captureScreen(page, 'audit-empty');
});

test('backups', async ({ page }) => {
  await openSettings(page, DEMO_OWNER, /^Backups/);
  await page.getByText('Your data is backed up').waitFor();
  await captureScreen(page, 'backups');
});

test('overdue backup', async ({ page }) => {
  await page.route('**/backups/status', route =>
    route.fulfill({
      json: { isScheduled: false, lastSuccessAt: null, isOverdue: true },
    }),
  );
  await openApp(page, DEMO_OWNER);
  await page.getByText('Needs attention').waitFor();
  await captureScreen(page, 'backups-dashboard-warning');
  await pressButton(page, /^No backup/);
  await captureScreen(page, 'backups-overdue');
});

import {
  captureNarrowScreen,
  captureRequestStates,
  captureScreen,
  DEMO_OWNER,
  fillField,
  getDemoEmail,
  openApp,
  openDrawer,
  openDrawerItem,
  pressButton,
  setOffline,
  test,
} from '../support';
import { openSettingsItem } from '../support/ownerSteps';

test('menu', async ({ page }) => {
  await openApp(page, DEMO_OWNER);
  await openDrawerItem(page, 'Settings');
  await captureScreen(page, 'menu');
  await captureNarrowScreen(page, 'menu');
});

test('menu of the front desk', async ({ page }) => {
  await openApp(page, getDemoEmail('desk'));
  await openDrawerItem(page, 'Settings');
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
  await openApp(page, DEMO_OWNER);
  await openSettingsItem(page, 'Gym details');
  await page.getByLabel('Gym name').waitFor();
  await captureScreen(page, 'gym-details');
  await captureNarrowScreen(page, 'gym-details');
});

test('receipts and tax', async ({ page }) => {
  await openApp(page, DEMO_OWNER);
  await openSettingsItem(page, 'Receipts and tax');
  await page.getByText('Next receipt').waitFor();
  await captureScreen(page, 'receipts');
  await captureNarrowScreen(page, 'receipts');
  await fillField(page, 'Next number', '50000');
  await pressButton(page, 'Save changes');
  await captureScreen(page, 'raise-number');
});

test('reminders and time limits', async ({ page }) => {
  await openApp(page, DEMO_OWNER);
  await openSettingsItem(page, 'Reminders and time limits');
  await captureScreen(page, 'timing');
  await captureNarrowScreen(page, 'timing');

  await fillField(page, 'Renewal reminder', '45');
  await pressButton(page, 'Save changes');
  await captureScreen(page, 'timing-invalid');

  await fillField(page, 'Renewal reminder', '5');
  await setOffline(page, true);
  await pressButton(page, 'Save changes');
  await captureScreen(page, 'timing-offline');

  await pressButton(page, 'Back');
  await captureScreen(page, 'discard');
});

test('branches', async ({ page }) => {
  await openApp(page, DEMO_OWNER);
  await openSettingsItem(page, 'Branches');
  await captureScreen(page, 'branches');
  await pressButton(page, 'Add branch');
  await fillField(page, 'Name', 'Riverside');
  await pressButton(page, 'Save branch');
  await page.getByText('Another branch has this name.').waitFor();
  await captureScreen(page, 'branch-error');
});

test('a second branch with a long name', async ({ page, gym }) => {
  await openApp(page, gym.ownerEmail);
  await openSettingsItem(page, 'Branches');
  await captureScreen(page, 'branches-one');

  await pressButton(page, 'Add branch');
  await fillField(page, 'Name', 'Indiranagar Hundred Feet Road North Wing');
  await pressButton(page, 'Save branch');
  await page.getByRole('button', { name: /^Indiranagar/ }).waitFor();
  await captureNarrowScreen(page, 'branches');
});

test('request states', async ({ page, gym }) => {
  await openApp(page, gym.ownerEmail);
  await captureRequestStates(page, {
    name: 'gym-details',
    requests: '/gym/settings',
    open: () => openSettingsItem(page, 'Gym details'),
  });
});

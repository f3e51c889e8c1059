import {
  captureNarrowScreen,
  captureRequestStates,
  captureScreen,
  DEMO_OWNER,
  expect,
  openApp,
  openDrawerItem,
  openTab,
  test,
} from '../support';
import { createLargePayment } from '../support/ownerSteps';

test('everyone and trainers', async ({ page }) => {
  await openApp(page, DEMO_OWNER);
  await openDrawerItem(page, 'Staff performance');
  await expect(page.getByText('Fees collected')).toBeVisible();
  await captureScreen(page, 'everyone');

  await openTab(page, 'Classes per trainer');
  await captureScreen(page, 'trainers');
  await captureNarrowScreen(page, 'trainers');
});

test('a large amount and no classes', async ({ page, rupeeGym }) => {
  await createLargePayment(rupeeGym);
  await openApp(page, rupeeGym.ownerEmail);
  await openDrawerItem(page, 'Staff performance');
  await expect(page.getByText('Fees collected')).toBeVisible();
  await captureNarrowScreen(page, 'everyone');

  await openTab(page, 'Classes per trainer');
  await page.getByText('No classes run').waitFor();
  await captureScreen(page, 'trainers-empty');
});

test('request states', async ({ page, gym }) => {
  await openApp(page, gym.ownerEmail);
  await captureRequestStates(page, {
    name: 'report',
    requests: '/reports/staff',
    open: () => openDrawerItem(page, 'Staff performance'),
  });
});

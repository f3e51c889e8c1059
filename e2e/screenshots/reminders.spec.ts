import {
  captureNarrowScreen,
  captureRequestStates,
  captureScreen,
  DEMO_OWNER,
  expect,
  LARGE_AMOUNT,
  LONG_NAME,
  openApp,
  openTab,
  pressButton,
  test,
} from '../support';
import { createMemberWithPlan } from '../support/memberSteps';

test('expiring', async ({ page }) => {
  await openApp(page, DEMO_OWNER);
  await pressButton(page, /expiring in 7 days/);
  await page.getByText('Renew', { exact: true }).first().waitFor();
  await captureScreen(page, 'expiring');
});

test('remind all', async ({ page }) => {
  await openApp(page, DEMO_OWNER);
  await openTab(page, 'Dues');
  await pressButton(page, 'Remind all');
  await captureScreen(page, 'remind-all');
});

test('member whom nothing reaches', async ({ page, rupeeGym }) => {
  await createMemberWithPlan(rupeeGym, {
    name: LONG_NAME,
    email: null,
    dayCount: 3,
    price: LARGE_AMOUNT,
  });
  await openApp(page, rupeeGym.ownerEmail);
  await pressButton(page, /expiring in 7 days/);
  await page.getByText('Send reminder').waitFor();
  await captureNarrowScreen(page, 'expiring-long');
  await pressButton(page, /^Send reminder/);
  await page.getByText('WhatsApp').waitFor();
  await captureScreen(page, 'fallback');
});

test('nobody expiring', async ({ page, gym }) => {
  await createMemberWithPlan(gym);
  await openApp(page, gym.ownerEmail);
  await pressButton(page, /expiring in 7 days/);
  await expect(page.getByText('No plans end this week')).toBeVisible();
  await captureScreen(page, 'expiring-empty');
});

test('expiring states', async ({ page, gym }) => {
  await createMemberWithPlan(gym);
  await openApp(page, gym.ownerEmail);
  await captureRequestStates(page, {
    name: 'expiring',
    requests: '/expiring-members',
    open: () => pressButton(page, /expiring in 7 days/),
  });
});

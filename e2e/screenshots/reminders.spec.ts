import {
  captureNarrowScreen,
  captureScreen,
  createMember,
  DEMO_OWNER,
  expect,
  openApp,
  openTab,
  pressButton,
  test,
} from '../support';
import {
  createMemberWithPlan,
  denyPermission,
  getPassText,
  scanCode,
} from '../support/memberSteps';

test('dues and expiring', async ({ page }) => {
  await openApp(page, DEMO_OWNER);
  await pressButton(page, /expiring in 7 days/);
  await expect(page.getByText('Renew', { exact: true }).first()).toBeVisible();
  await captureScreen(page, 'expiring');
  await pressButton(page, 'Back');

  await openTab(page, 'Dues');
  await expect(page.getByText('To collect', { exact: true })).toBeVisible();
  await captureScreen(page, 'dues');
  await captureNarrowScreen(page, 'dues');
  await pressButton(page, 'Remind all');
  await captureScreen(page, 'remind-all');
});

test('member whom nothing reaches', async ({ page, gym }) => {
  await createMemberWithPlan(gym, { email: null });
  await openApp(page, gym.ownerEmail);
  await openTab(page, 'Dues');
  await pressButton(page, /^Send reminder/);
  await expect(page.getByText('WhatsApp')).toBeVisible();
  await captureScreen(page, 'fallback');
});

test('nobody expiring', async ({ page, gym }) => {
  await createMemberWithPlan(gym);
  await openApp(page, gym.ownerEmail);
  await pressButton(page, /expiring in 7 days/);
  await expect(page.getByText('No plans end this week')).toBeVisible();
  await captureScreen(page, 'expiring-empty');
});

test('scanner', async ({ page, gym }) => {
  const member = await createMemberWithPlan(gym);
  const memberWithoutPlan = await createMember(gym, { name: 'Elena Petrova' });
  await openApp(page, gym.ownerEmail);
  await openTab(page, 'Check-in');
  await captureScreen(page, 'check-in');
  await pressButton(page, 'Scan a pass');
  await captureScreen(page, 'scan');

  await scanCode(page, 'frontrack:unknown');
  await expect(page.getByText('This pass isn’t valid')).toBeVisible();
  await captureScreen(page, 'scan-invalid');

  await scanCode(page, await getPassText(gym, member.id));
  await expect(page.getByText('Checked in', { exact: true })).toBeVisible();
  await captureScreen(page, 'scan-checked-in');
  await captureNarrowScreen(page, 'scan-checked-in');

  await scanCode(page, await getPassText(gym, memberWithoutPlan.id));
  await expect(page.getByText('No active plan')).toBeVisible();
  await captureScreen(page, 'scan-refused');
});

test('camera denied', async ({ page, gym }) => {
  await openApp(page, gym.ownerEmail);
  await denyPermission(page, 'camera');
  await openTab(page, 'Check-in');
  await pressButton(page, 'Scan a pass');
  await expect(page.getByText('Camera access is off')).toBeVisible();
  await captureScreen(page, 'scan-denied');
});

import {
  captureNarrowScreen,
  captureRequestStates,
  captureScreen,
  createMember,
  expect,
  getDemoEmail,
  LONG_NAME,
  openApp,
  openTab,
  pressButton,
  setOffline,
  test,
} from '../support';
import {
  createMemberWithPlan,
  denyPermission,
  getPassText,
  scanCode,
} from '../support/memberSteps';

test('pass', async ({ page }) => {
  await openApp(page, getDemoEmail('member'));
  await pressButton(page, 'Show my pass');
  await page.getByRole('img', { name: /^Pass of/ }).waitFor();
  await captureScreen(page, 'pass');
  await pressButton(page, 'Get a new pass');
  await captureScreen(page, 'replace');
});

test('pass with a long name', async ({ page, gym }) => {
  const { email } = await createMemberWithPlan(gym, { name: LONG_NAME });
  await openApp(page, email);
  await pressButton(page, 'Show my pass');
  await page.getByRole('img', { name: /^Pass of/ }).waitFor();
  await captureNarrowScreen(page, 'pass-long');
});

test('pass states', async ({ page, gym }) => {
  const { email } = await createMemberWithPlan(gym);
  await captureRequestStates(page, {
    name: 'pass',
    requests: /check-in-token$/,
    open: async () => {
      await openApp(page, email);
      await pressButton(page, 'Show my pass');
    },
  });
});

test('scanner', async ({ page, gym }) => {
  const member = await createMemberWithPlan(gym, { name: LONG_NAME });
  const memberWithoutPlan = await createMember(gym, { name: 'Elena Petrova' });
  await openApp(page, gym.ownerEmail);
  await openTab(page, 'Check-in');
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

test('scanner offline', async ({ page, gym }) => {
  const member = await createMemberWithPlan(gym);
  await openApp(page, gym.ownerEmail);
  await openTab(page, 'Check-in');
  await pressButton(page, 'Scan a pass');
  await setOffline(page, true);
  await scanCode(page, await getPassText(gym, member.id));
  await page.getByText(/^Passes need a connection/).waitFor();
  await captureScreen(page, 'scan-offline');
});

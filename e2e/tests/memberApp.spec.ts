import type { Page } from '@playwright/test';
import {
  createApiClientFor,
  expect,
  openApp,
  openTab,
  pressButton,
  setOffline,
  signIn,
  test,
} from '../support';
import type { TestGym } from '../support';
import { SERVER_URL } from '../support/environment';
import {
  createMemberWithPlan,
  getPassText,
  scanCode,
} from '../support/memberSteps';

function listStoredKeys(page: Page): Promise<string> {
  return page.evaluate(() => Object.keys(localStorage).join());
}

test('a member signs in and shares a receipt', async ({ page, gym }) => {
  const { email } = await createMemberWithPlan(gym, { paidAmount: '60.00' });

  await signIn(page, email);
  await pressButton(page, /IRON-000001/);
  const download = page.waitForEvent('download');
  await pressButton(page, 'Share PDF');
  expect((await download).suggestedFilename()).toContain('IRON-000001');
});

test('a member sees only their own tabs and payments', async ({
  page,
  gym,
}) => {
  const { email } = await createMemberWithPlan(gym, { paidAmount: '60.00' });
  await createMemberWithPlan(gym, {
    name: 'Carla Mendes',
    paidAmount: '25.00',
  });

  await openApp(page, email);
  await expect(page.getByRole('tab')).toHaveText([
    /Home/,
    /Classes/,
    /Payments/,
    /Profile/,
  ]);
  await openTab(page, 'Payments');
  await expect(page.getByRole('button', { name: /IRON-/ })).toHaveText([
    /IRON-000001/,
  ]);
});

test('the API refuses a member the data of others', async ({ gym }) => {
  const { email } = await createMemberWithPlan(gym);
  const other = await createMemberWithPlan(gym, { paidAmount: '25.00' });
  const api = await createApiClientFor(email);

  for (const path of [
    `/members/${other.id}`,
    `/members/${other.id}/check-in-token`,
    `/payments/${other.paymentId}/receipt`,
    `/bookings?memberId=${other.id}`,
  ]) {
    await expect(api.get(path)).rejects.toThrow('returned 404');
  }
  for (const path of ['/members', '/dues', '/payments', '/expiring-members']) {
    await expect(api.get(path)).rejects.toThrow('returned 403');
  }
});

/** Opens the app as a member with a receipt, and waits until their pass and payments are stored. */
async function openWithStoredData(page: Page, gym: TestGym): Promise<void> {
  const { email } = await createMemberWithPlan(gym, { paidAmount: '60.00' });
  await openApp(page, email);
  await expect.poll(() => listStoredKeys(page)).toMatch(/getCheckInToken/);
  await expect.poll(() => listStoredKeys(page)).toMatch(/listPayments/);
}

test('home and the pass open offline after a restart', async ({
  page,
  gym,
}) => {
  await openWithStoredData(page, gym);

  // The preview itself still has to load.
  await page.route(`${SERVER_URL}/**`, route => route.abort());
  await page.reload();
  await expect(page.getByText(/IRON-000001/)).toBeVisible();
  await setOffline(page, true);
  await pressButton(page, 'Show my pass');
  await expect(page.getByRole('img', { name: /^Pass of/ })).toBeVisible();
});

test('signing out removes a member’s stored data', async ({ page, gym }) => {
  await openWithStoredData(page, gym);

  await openTab(page, 'Profile');
  await pressButton(page, 'Sign out');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out' })
    .click();
  await expect.poll(() => listStoredKeys(page)).not.toMatch(/cache\./);
});

test('a reminder reaches the open app, and the desk sees that', async ({
  page,
  gym,
}) => {
  const member = await createMemberWithPlan(gym);
  await openApp(page, member.email);
  await pressButton(page, 'Turn on reminders');

  await gym.api.post('/reminders', { memberId: member.id, kind: 'due' });

  await pressButton(page, 'Notifications, 1 unread');
  await pressButton(page, /Unread. \$60.00 is due/);
  await expect(page.getByText('To pay', { exact: true })).toBeVisible();
  expect(await page.evaluate('window.recordedCalls')).toContainEqual({
    method: 'displayNotification',
    args: [expect.objectContaining({ title: '$60.00 is due' })],
  });
  await openApp(page, gym.ownerEmail);
  await openTab(page, 'Dues');
  await expect(page.getByText('Reminded today in the app')).toBeVisible();
});

test('the desk checks a member in by scanning the pass', async ({
  page,
  gym,
}) => {
  const member = await createMemberWithPlan(gym);
  await openApp(page, gym.ownerEmail);
  await openTab(page, 'Check-in');
  await pressButton(page, 'Scan a pass');

  await scanCode(page, await getPassText(gym, member.id));

  await expect(page.getByText('Checked in', { exact: true })).toBeVisible();
  expect(await gym.api.get('/attendance/open')).toMatchObject({
    items: [{ memberId: member.id, source: 'pass' }],
  });
});

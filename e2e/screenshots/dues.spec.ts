import type { Page } from '@playwright/test';
import {
  captureNarrowScreen,
  captureRequestStates,
  captureScreen,
  DEMO_OWNER,
  expect,
  openApp,
  openTab,
  pressButton,
  test,
} from '../support';
import {
  createExtremeMember,
  createSoldMember,
  recordPendingPayment,
} from '../support/profileSteps';

async function openDues(page: Page, email: string): Promise<void> {
  await openApp(page, email);
  await openTab(page, 'Dues');
}

test('list and collection', async ({ page }) => {
  await openDues(page, DEMO_OWNER);
  await expect(page.getByText('To collect', { exact: true })).toBeVisible();
  await captureScreen(page, 'list');

  await page
    .getByRole('button', { name: /^Collect from/ })
    .first()
    .click();
  await page.getByLabel('Amount').fill('20');
  await page.getByLabel('Amount').blur();
  await captureScreen(page, 'collect');

  await page.getByLabel('Amount').fill('0');
  await pressButton(page, 'Collect $0.00');
  await expect(page.getByText('Enter an amount above 0.')).toBeVisible();
  await captureScreen(page, 'collect-invalid');

  await page.getByLabel('Amount').fill('5000');
  await pressButton(page, 'Collect $5,000.00');
  await expect(page.getByText('More than is due')).toBeVisible();
  await captureScreen(page, 'collect-overpayment');
});

test('long name and large amount', async ({ page, rupeeGym }) => {
  await createExtremeMember(rupeeGym);
  await openDues(page, rupeeGym.ownerEmail);
  await page.getByText('10 days overdue').waitFor();
  await captureNarrowScreen(page, 'list');

  await pressButton(page, /^Collect from/);
  await page.getByRole('radio', { name: 'Bank' }).click();
  await captureNarrowScreen(page, 'collect');
});

test('a transfer is already pending', async ({ page, gym }) => {
  const { member } = await createSoldMember(gym, { paidAmount: '20.00' });
  await recordPendingPayment(gym, member, '40.00');
  await openDues(page, gym.ownerEmail);
  await pressButton(page, /^Collect from/);
  await page.getByText('$40.00 is pending').waitFor();
  await captureScreen(page, 'collect-with-pending');
});

test('empty', async ({ page, gym }) => {
  await openDues(page, gym.ownerEmail);
  await expect(page.getByText('Everyone is paid up')).toBeVisible();
  await captureScreen(page, 'empty');
});

test('request states', async ({ page, gym }) => {
  await captureRequestStates(page, {
    name: 'list',
    requests: '/dues',
    open: () => openDues(page, gym.ownerEmail),
  });
});

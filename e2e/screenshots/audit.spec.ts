import { randomUUID } from 'node:crypto';
import {
  captureNarrowScreen,
  captureRequestStates,
  captureScreen,
  DEMO_OWNER,
  LARGE_AMOUNT,
  openApp,
  pressButton,
  test,
} from '../support';
import { createLargePayment, openSettingsItem } from '../support/ownerSteps';

test('audit log', async ({ page }) => {
  await openApp(page, DEMO_OWNER);
  await openSettingsItem(page, 'Audit log');
  await page.getByRole('button', { name: / · / }).first().waitFor();
  await captureScreen(page, 'list');
  await page.getByRole('radio', { name: 'Staff' }).click();
  await page.getByText('Deactivated Alex Moreno').waitFor();
  await captureScreen(page, 'staff');
  await pressButton(page, 'Filter');
  await captureScreen(page, 'filter');

  await pressButton(page, /^Done by/);
  await page.getByRole('radio', { name: 'Sam Carter' }).click();
  await pressButton(page, 'Show entries');
  await page.getByText('No matching entries').waitFor();
  await captureScreen(page, 'no-results');
});

test('empty audit log', async ({ page, gym }) => {
  await openApp(page, gym.ownerEmail);
  await openSettingsItem(page, 'Audit log');
  await page.getByText('Nothing logged yet').waitFor();
  await captureScreen(page, 'empty');
});

test('a large refund', async ({ page, rupeeGym }) => {
  const paymentId = await createLargePayment(rupeeGym);
  await rupeeGym.api.post(`/payments/${paymentId}/refunds`, {
    id: randomUUID(),
    amount: LARGE_AMOUNT,
    reason: 'Moved away',
  });
  await openApp(page, rupeeGym.ownerEmail);
  await openSettingsItem(page, 'Audit log');
  await page.getByText(/^Refunded/).waitFor();
  await captureNarrowScreen(page, 'list');
});

test('request states', async ({ page, gym }) => {
  await openApp(page, gym.ownerEmail);
  await captureRequestStates(page, {
    name: 'list',
    requests: '/audit-entries',
    open: () => openSettingsItem(page, 'Audit log'),
  });
});

import { randomUUID } from 'node:crypto';
import {
  captureNarrowScreen,
  captureScreen,
  DEMO_OWNER,
  failRequests,
  fillField,
  openApp,
  openDrawerItem,
  pressButton,
  test,
} from '../support';
import {
  createSoldMember,
  openProfile,
  pickProfileAction,
  recordPendingPayment,
} from '../support/corrections';

test('list and filters', async ({ page }) => {
  await openApp(page, DEMO_OWNER);
  await openDrawerItem(page, 'Payments');
  await page.getByText('IRON-').first().waitFor();
  await captureScreen(page, 'list');
  await captureNarrowScreen(page, 'list');

  await pressButton(page, 'Filter payments');
  await page.getByRole('radio', { name: 'Last month' }).click();
  await page.getByRole('radio', { name: 'Card' }).click();
  await captureScreen(page, 'filters');
  await pressButton(page, 'Show payments');
  await page.getByRole('radio', { name: 'Failed' }).click();
  await page.getByText('No matching payments').waitFor();
  await captureScreen(page, 'list-no-results');
});

test('list error', async ({ page, gym }) => {
  await failRequests(page, '/payments');
  await openApp(page, gym.ownerEmail);
  await openDrawerItem(page, 'Payments');
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen(page, 'list-error');
});

test('statement, details, refund and correction', async ({ page, gym }) => {
  const { member, sale } = await createSoldMember(gym);
  await gym.api.post('/adjustments', {
    id: randomUUID(),
    memberId: member.id,
    kind: 'joining_fee',
    amount: '25.00',
    reason: 'Includes key fob',
  });
  await gym.api.post(`/payments/${sale.payment?.id}/refunds`, {
    id: randomUUID(),
    amount: '15.00',
    reason: 'Short of cash this week',
  });
  await recordPendingPayment(gym, member, '40.00');
  await openProfile(page, gym, member);
  await pickProfileAction(page, 'Statement');
  await page.getByText('Balance due').waitFor();
  await captureScreen(page, 'statement');

  await pressButton(page, 'Adjust balance');
  await fillField(page, 'Amount', '10');
  await captureScreen(page, 'adjustment');
  await pressButton(page, /^Close$/);

  await pressButton(page, '$40.00 is pending');
  await page.getByText('ACH-48213').waitFor();
  await captureScreen(page, 'details-pending');
  await pressButton(page, 'It failed');
  await captureScreen(page, 'fail');
  await pressButton(page, 'Keep waiting');
  await pressButton(page, /^Back$/);

  await pressButton(page, 'Cash payment');
  await page.getByText('Refunds', { exact: true }).waitFor();
  await captureScreen(page, 'details');
  await pressButton(page, 'Refund payment');
  await captureScreen(page, 'refund');
  await pressButton(page, /^Close$/);
  await pressButton(page, 'Correct payment');
  await page.getByText('Paid by').waitFor();
  await captureScreen(page, 'correct');
  await pressButton(page, 'Change who paid');
  await captureScreen(page, 'correct-member');
});

test('long name and large amount', async ({ page, gym }) => {
  const { member } = await createSoldMember(gym, {
    name: 'Alexandria Venkatanarasimharaju-Whitmore',
    price: '1234567.00',
    paidAmount: '234567.00',
  });
  await openProfile(page, gym, member);
  await pickProfileAction(page, 'Statement');
  await page.getByText('Balance due').waitFor();
  await captureNarrowScreen(page, 'statement-long');

  await pressButton(page, /^Collect$/);
  await page.getByRole('radio', { name: 'Bank' }).click();
  await page.getByRole('switch', { name: 'Not arrived yet' }).click();
  await captureScreen(page, 'collect-pending');
  await pressButton(page, /^Close$/);

  await pressButton(page, 'Cash payment');
  await page.getByText('Collected by').waitFor();
  await captureNarrowScreen(page, 'details-long');
});

import { randomUUID } from 'node:crypto';
import {
  captureNarrowScreen,
  captureRequestStates,
  captureScreen,
  createMember,
  DEMO_OWNER,
  fillField,
  LONG_NAME,
  openApp,
  openDrawerItem,
  pressButton,
  test,
} from '../support';
import {
  createExtremeMember,
  createSoldMember,
  openProfile,
  pickProfileAction,
  recordPendingPayment,
} from '../support/profileSteps';

test('list and filters', async ({ page }) => {
  await openApp(page, DEMO_OWNER);
  await openDrawerItem(page, 'Payments');
  await page.getByText('IRON-').first().waitFor();
  await captureScreen(page, 'list');

  await pressButton(page, 'Filter payments');
  await page.getByRole('radio', { name: 'Last month' }).click();
  await page.getByRole('radio', { name: 'Card' }).click();
  await captureScreen(page, 'filters');
  await pressButton(page, 'Show payments');
  await page.getByRole('radio', { name: 'Failed' }).click();
  await page.getByText('No matching payments').waitFor();
  await captureScreen(page, 'list-no-results');
});

test('empty list', async ({ page, gym }) => {
  await openApp(page, gym.ownerEmail);
  await openDrawerItem(page, 'Payments');
  await page.getByText('No payments yet').waitFor();
  await captureScreen(page, 'list-empty');
});

test('request states of the list', async ({ page, gym }) => {
  await openApp(page, gym.ownerEmail);
  await captureRequestStates(page, {
    name: 'list',
    requests: '/payments',
    open: () => openDrawerItem(page, 'Payments'),
  });
});

test('request states of the details', async ({ page, gym }) => {
  const { member } = await createSoldMember(gym);
  await openApp(page, gym.ownerEmail);
  await openDrawerItem(page, 'Payments');
  await captureRequestStates(page, {
    name: 'details',
    requests: /^\/payments\/.+/,
    open: () => pressButton(page, member.name),
  });
});

test('request states of the receipt', async ({ page, gym }) => {
  const { member } = await createSoldMember(gym);
  await openProfile(page, gym, member);
  await captureRequestStates(page, {
    name: 'receipt',
    requests: /\/receipt$/,
    open: () => pressButton(page, 'IRON-000001'),
  });
});

test('receipt menu', async ({ page, gym }) => {
  const { member } = await createSoldMember(gym);
  await openProfile(page, gym, member);
  await pressButton(page, 'IRON-000001');
  await pressButton(page, 'Receipt actions');
  await page.getByText('Refund payment').waitFor();
  await captureScreen(page, 'receipt-menu');
});

test('request states of the statement', async ({ page, gym }) => {
  await openProfile(page, gym, await createMember(gym));
  await captureRequestStates(page, {
    name: 'statement',
    requests: /\/statement$/,
    open: () => pickProfileAction(page, 'Statement'),
  });
});

test('empty statement', async ({ page, gym }) => {
  await openProfile(page, gym, await createMember(gym));
  await pickProfileAction(page, 'Statement');
  await page.getByText('Nothing here yet').waitFor();
  await captureScreen(page, 'statement-empty');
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

test('statement with a long name and a large amount', async ({
  page,
  rupeeGym,
}) => {
  const { member } = await createExtremeMember(rupeeGym);
  await openProfile(page, rupeeGym, member);
  await pickProfileAction(page, 'Statement');
  await page.getByText('Balance due').waitFor();
  await captureNarrowScreen(page, 'statement');

  await pressButton(page, /^Collect$/);
  await page.getByRole('radio', { name: 'Bank' }).click();
  await page.getByRole('switch', { name: 'Not arrived yet' }).click();
  await captureScreen(page, 'collect-pending');
});

test('payment with a long name and a large amount', async ({
  page,
  rupeeGym,
}) => {
  await createExtremeMember(rupeeGym);
  await openApp(page, rupeeGym.ownerEmail);
  await openDrawerItem(page, 'Payments');
  await page.getByText(LONG_NAME).waitFor();
  await captureNarrowScreen(page, 'list');

  await pressButton(page, LONG_NAME);
  await page.getByText('Collected by').waitFor();
  await captureNarrowScreen(page, 'details');

  await pressButton(page, 'Refund payment');
  await captureNarrowScreen(page, 'refund');
});

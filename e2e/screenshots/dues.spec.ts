import {
  captureNarrowScreen,
  captureScreen,
  createMember,
  createPlan,
  DEMO_OWNER,
  expect,
  failRequests,
  openApp,
  openTab,
  pressButton,
  sellPlan,
  stallRequests,
  test,
} from '../support';

test('list and collection', async ({ page }) => {
  await openApp(page, DEMO_OWNER);
  await openTab(page, 'Dues');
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

test('long name and large amount', async ({ page, gym }) => {
  const plan = await createPlan(gym, { price: '1234567.00' });
  const member = await createMember(gym, {
    name: 'Alexandria Venkatanarasimharaju-Whitmore',
  });
  await sellPlan(gym, { memberId: member.id, planId: plan.id });
  await openApp(page, gym.ownerEmail);
  await openTab(page, 'Dues');
  await expect(page.getByText('Due today')).toBeVisible();
  await captureNarrowScreen(page, 'list-long');

  await pressButton(page, /^Collect from/);
  await page.getByRole('radio', { name: 'Bank' }).click();
  await captureNarrowScreen(page, 'collect-long');
});

test('empty', async ({ page, gym }) => {
  await openApp(page, gym.ownerEmail);
  await openTab(page, 'Dues');
  await expect(page.getByText('Everyone is paid up')).toBeVisible();
  await captureScreen(page, 'empty');
});

test('loading', async ({ page, gym }) => {
  await stallRequests(page, '/dues');
  await openApp(page, gym.ownerEmail);
  await openTab(page, 'Dues');
  await captureScreen(page, 'loading');
});

test('error', async ({ page, gym }) => {
  await failRequests(page, '/dues');
  await openApp(page, gym.ownerEmail);
  await openTab(page, 'Dues');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'error');
});

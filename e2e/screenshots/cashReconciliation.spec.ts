import {
  captureNarrowScreen,
  captureRequestStates,
  captureScreen,
  createMember,
  createPlan,
  DEMO_OWNER,
  expect,
  fillField,
  LONG_NAME,
  openApp,
  openDrawerItem,
  pressButton,
  sellPlan,
  setOffline,
  test,
} from '../support';
import { createLargePayment } from '../support/ownerSteps';

test('an open day, its count and the past counts', async ({ page }) => {
  await openApp(page, DEMO_OWNER);
  await openDrawerItem(page, 'Day close');
  await expect(page.getByText('Not closed')).toBeVisible();
  await captureScreen(page, 'open');

  await pressButton(page, 'Count the cash');
  await fillField(page, 'Counted cash', '95');
  await captureScreen(page, 'count');
  await pressButton(page, /^Close$/);

  await pressButton(page, 'Past counts');
  await captureScreen(page, 'history');

  await pressButton(page, /short/);
  await expect(page.getByText(/Counted by/)).toBeVisible();
  await captureScreen(page, 'closed');
});

test('a payment after the count', async ({ page, gym }) => {
  await openApp(page, gym.ownerEmail);
  await openDrawerItem(page, 'Day close');
  await expect(page.getByText(/No payments on this day/)).toBeVisible();
  await captureScreen(page, 'empty');

  await pressButton(page, 'Past counts');
  await page.getByText('No counts yet').waitFor();
  await captureScreen(page, 'history-empty');
  await pressButton(page, 'Back');

  await pressButton(page, 'Count the cash');
  await fillField(page, 'Counted cash', '60');
  await pressButton(page, 'Close the day');
  await expect(page.getByText(/Counted by/)).toBeVisible();
  const [plan, member] = [await createPlan(gym), await createMember(gym)];
  await sellPlan(gym, {
    memberId: member.id,
    planId: plan.id,
    paidAmount: '60.00',
  });
  await expect(page.getByText('Arrived after the count')).toBeVisible();
  await captureScreen(page, 'late');
});

test('a large amount', async ({ page, rupeeGym }) => {
  await createLargePayment(rupeeGym);
  await openApp(page, rupeeGym.ownerEmail);
  await openDrawerItem(page, 'Day close');
  await captureNarrowScreen(page, 'collectors', page.getByText(LONG_NAME));

  await pressButton(page, 'Count the cash');
  await fillField(page, 'Counted cash', '1000000');
  await captureNarrowScreen(page, 'count');

  await pressButton(page, 'Close the day');
  await page.getByText('Day closed').waitFor();
  await page.getByText('Day closed').waitFor({ state: 'hidden' });
  await captureNarrowScreen(page, 'closed', page.getByText('Difference'));

  await pressButton(page, 'Past counts');
  await page.getByRole('button', { name: /short/ }).waitFor();
  await captureNarrowScreen(page, 'history');
});

test('a count without a connection', async ({ page, gym }) => {
  await openApp(page, gym.ownerEmail);
  await openDrawerItem(page, 'Day close');
  await pressButton(page, 'Count the cash');
  await fillField(page, 'Counted cash', '60');
  await setOffline(page, true);
  await pressButton(page, 'Close the day');
  await page.getByRole('dialog').getByRole('alert').waitFor();
  await captureScreen(page, 'count-offline');
});

test('day request states', async ({ page, gym }) => {
  await openApp(page, gym.ownerEmail);
  await captureRequestStates(page, {
    name: 'day',
    requests: '/daily-revenue',
    open: () => openDrawerItem(page, 'Day close'),
  });
});

test('history request states', async ({ page, gym }) => {
  await openApp(page, gym.ownerEmail);
  await openDrawerItem(page, 'Day close');
  await captureRequestStates(page, {
    name: 'history',
    requests: '/cash-reconciliations',
    open: () => pressButton(page, 'Past counts'),
  });
});

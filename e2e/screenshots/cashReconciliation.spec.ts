import {
  captureNarrowScreen,
  captureScreen,
  createMember,
  createPlan,
  DEMO_OWNER,
  expect,
  fillField,
  openApp,
  openDrawerItem,
  pressButton,
  sellPlan,
  test,
} from '../support';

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
  await captureNarrowScreen(page, 'closed');
});

test('a payment after the count', async ({ page, gym }) => {
  await openApp(page, gym.ownerEmail);
  await openDrawerItem(page, 'Day close');
  await expect(page.getByText(/No payments on this day/)).toBeVisible();
  await captureScreen(page, 'empty');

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

import {
  captureNarrowScreen,
  captureRequestStates,
  captureScreen,
  createUser,
  getDemoEmail,
  LARGE_AMOUNT,
  LONG_NAME,
  openApp,
  pressButton,
  test,
} from '../support';
import { bookSlot, createSlots, LONG_CLASS_NAME } from '../support/classes';
import { createMemberWithPlan, denyPermission } from '../support/memberSteps';

test('list and settings', async ({ page }) => {
  await openApp(page, getDemoEmail('member'));
  await pressButton(page, /^Notifications/);
  await page
    .getByText(/Your plan ends/)
    .first()
    .waitFor();
  await captureScreen(page, 'list');

  await denyPermission(page, 'notifications');
  await pressButton(page, 'Notification settings');
  await pressButton(page, 'Turn on');
  await page.getByText(/^Allow notifications in/).waitFor();
  await captureScreen(page, 'settings-denied');
  await captureNarrowScreen(page, 'settings-denied');
});

test('long name and large amount', async ({ page, rupeeGym }) => {
  const [slot] = await createSlots(rupeeGym, { name: LONG_CLASS_NAME });
  const member = await createMemberWithPlan(rupeeGym, {
    name: LONG_NAME,
    price: LARGE_AMOUNT,
  });
  await bookSlot(rupeeGym, slot.id, member.id);
  await openApp(page, member.email);
  await pressButton(page, 'Turn on reminders');
  await rupeeGym.api.post(`/slots/${slot.id}/cancellation`, {
    reason: 'The trainer is unwell',
  });
  await rupeeGym.api.post('/reminders', { memberId: member.id, kind: 'due' });
  await pressButton(page, 'Notifications, 2 unread');
  await page.getByText('Reminders are on').waitFor({ state: 'hidden' });
  await captureNarrowScreen(page, 'list-long');
  await pressButton(page, 'Notification settings');
  await page.getByText('Notifications are on').waitFor();
  await captureScreen(page, 'settings');
});

test('empty list and settings states', async ({ page, gym }) => {
  await openApp(page, (await createUser(gym, 'trainer')).email);
  await pressButton(page, 'Notifications');
  await page.getByText('Nothing new').waitFor();
  await captureScreen(page, 'list-empty');
  await captureRequestStates(page, {
    name: 'settings',
    requests: /preferences$/,
    open: () => pressButton(page, 'Notification settings'),
  });
});

test('list states', async ({ page, gym }) => {
  await openApp(page, (await createUser(gym, 'trainer')).email);
  await captureRequestStates(page, {
    name: 'list',
    requests: '/notifications',
    open: () => pressButton(page, 'Notifications'),
  });
});

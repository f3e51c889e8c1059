import {
  captureNarrowScreen,
  captureRequestStates,
  captureScreen,
  createMember,
  createUser,
  DEMO_OWNER,
  fillField,
  LONG_NAME,
  openApp,
  openDrawerItem,
  pressButton,
  test,
} from '../support';

test('staff list and user form', async ({ page }) => {
  await openApp(page, DEMO_OWNER);
  await openDrawerItem(page, 'Staff and trainers');
  await page.getByText('Alex Moreno').waitFor();
  await captureScreen(page, 'list');

  await pressButton(page, /Alex Moreno/);
  await captureScreen(page, 'deactivated');
  await pressButton(page, 'Close');

  await pressButton(page, /Sam Carter/);
  await captureScreen(page, 'edit');
});

test('first invitation', async ({ page, gym }) => {
  await openApp(page, gym.ownerEmail);
  await openDrawerItem(page, 'Staff and trainers');
  await page.getByText('Bring your team in').waitFor();
  await captureScreen(page, 'only-owner');

  await pressButton(page, 'Invite someone');
  await captureScreen(page, 'invite');
  await fillField(page, 'Name', 'Jo Tanaka');
  await fillField(page, 'E-mail', gym.ownerEmail);
  await pressButton(page, 'Send invitation');
  await page.getByText(/already uses this e-mail/).waitFor();
  await captureScreen(page, 'invite-error');
});

test('deactivating a user who is also a member', async ({ page, gym }) => {
  const { email } = await createUser(gym, 'trainer', LONG_NAME);
  await createMember(gym, { email });
  await openApp(page, gym.ownerEmail);
  await openDrawerItem(page, 'Staff and trainers');
  await page.getByText(LONG_NAME).waitFor();
  await captureNarrowScreen(page, 'list');

  await pressButton(page, LONG_NAME);
  await captureNarrowScreen(page, 'edit');

  await pressButton(page, 'Deactivate');
  await captureScreen(page, 'deactivate');
  await captureNarrowScreen(page, 'deactivate');
});

test('request states', async ({ page, gym }) => {
  await openApp(page, gym.ownerEmail);
  await captureRequestStates(page, {
    name: 'list',
    requests: '/users',
    open: () => openDrawerItem(page, 'Staff and trainers'),
  });
});

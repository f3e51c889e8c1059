import {
  captureNarrowScreen,
  captureRequestStates,
  captureScreen,
  createUser,
  openApp,
  openDrawerItem,
  openTab,
  pressButton,
  test,
} from '../support';

test('sign-in without a passkey', async ({ page }) => {
  await page.goto('/');
  await pressButton(page, 'Use a passkey');
  await page.getByText('No passkey on this phone yet').waitFor();
  await captureScreen(page, 'sign-in-no-passkey');
});

test('sign-in and security', async ({ page, gym }) => {
  await openApp(page, gym.ownerEmail);
  await openDrawerItem(page, 'Settings');
  await page.getByRole('button', { name: /Sign-in and security/ }).click();
  await page.getByText('Sign in without a code').waitFor();
  await captureScreen(page, 'empty');

  await pressButton(page, 'Add a passkey');
  await page.getByText(/not used yet/).waitFor();
  await captureScreen(page, 'list');
  await captureNarrowScreen(page, 'list');

  await pressButton(page, 'Remove the passkey of Preview phone');
  await page.getByText('Remove this passkey?').waitFor();
  await captureScreen(page, 'remove');
  await pressButton(page, 'Cancel');

  await pressButton(page, /^Sign out everywhere/);
  await page.getByText('Sign out everywhere?').waitFor();
  await captureScreen(page, 'sign-out-everywhere');
});

test('passkey states', async ({ page, gym }) => {
  await openApp(page, (await createUser(gym, 'trainer')).email);
  await openTab(page, 'Profile');
  await captureRequestStates(page, {
    name: 'passkeys',
    requests: /passkeys$/,
    open: () => pressButton(page, /Sign-in and security/),
  });
});

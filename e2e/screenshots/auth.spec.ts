import {
  captureNarrowScreen,
  captureScreen,
  createOwner,
  DEMO_OWNER,
  enterCode,
  failRequests,
  openApp,
  openDrawer,
  pressButton,
  requestCode,
  stallRequests,
  test,
} from '../support';

test('sign-in', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('heading', { name: 'Frontrack' }).waitFor();
  await captureScreen(page, 'sign-in');
  await captureNarrowScreen(page, 'sign-in');

  await requestCode(page, 'sam@example.com');
  await page.getByText('No account linked').waitFor();
  await captureScreen(page, 'sign-in-error');
});

test('code entry', async ({ page }) => {
  await page.goto('/');
  await requestCode(page, DEMO_OWNER);
  await enterCode(page, '482');
  await captureScreen(page, 'code');
  await captureNarrowScreen(page, 'code');

  await enterCode(page, '000000');
  await page.getByText('That code is wrong').waitFor();
  await captureScreen(page, 'code-error');
});

test('start-up', async ({ page }) => {
  await stallRequests(page, '/me');
  await openApp(page, DEMO_OWNER);
  await page.getByRole('progressbar').waitFor();
  await captureScreen(page, 'start-up');

  await failRequests(page, '/me');
  await page.reload();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen(page, 'start-up-error');
});

test('gym setup', async ({ page }) => {
  await openApp(page, await createOwner());
  await page.getByText('Set up your gym').waitFor();
  await captureScreen(page, 'gym-setup');

  await pressButton(page, 'Create my gym');
  await captureNarrowScreen(page, 'gym-setup-errors');

  await pressButton(page, 'Time zone');
  await captureScreen(page, 'gym-setup-time-zone');
});

test('drawer', async ({ page }) => {
  await openApp(page, DEMO_OWNER);
  await openDrawer(page);
  await captureScreen(page, 'drawer');

  await pressButton(page, 'Sign out');
  await captureScreen(page, 'sign-out');
});

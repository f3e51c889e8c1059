import {
  captureNarrowScreen,
  captureScreen,
  DEMO_OWNER,
  failRequests,
  openApp,
  pressButton,
  stallRequests,
  test,
} from '../support';

test('dashboard', async ({ page }) => {
  await openApp(page, DEMO_OWNER);
  await page.getByText('Needs attention').waitFor();
  await captureScreen(page, 'dashboard');
  await captureNarrowScreen(page, 'dashboard');

  await pressButton(page, /Change branch/);
  await captureScreen(page, 'branch-picker');
});

test('dashboard of a new gym', async ({ page, gym }) => {
  await openApp(page, gym.ownerEmail);
  await page.getByText('Get started').waitFor();
  await captureScreen(page, 'new-gym');
});

test('dashboard without data', async ({ page }) => {
  await stallRequests(page, '/dashboard');
  await openApp(page, DEMO_OWNER);
  await page.getByRole('button', { name: 'Open menu' }).waitFor();
  await captureScreen(page, 'loading');

  await failRequests(page, '/dashboard');
  await page.reload();
  await page.getByText('Couldn’t load this').waitFor();
  await captureScreen(page, 'error');
});

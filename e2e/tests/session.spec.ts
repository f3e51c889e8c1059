import { TOKENS_KEY } from '../../dev/stand-ins/storage';
import { SERVER_URL } from '../support/environment';
import {
  createUniqueEmail,
  enterCode,
  expect,
  openApp,
  openDrawer,
  pressButton,
  requestCode,
  signIn,
  test,
  waitForCode,
} from '../support';

const HOME_TAB = { name: 'Home' };

test('an owner signs in with a one-time code', async ({ page, gym }) => {
  await signIn(page, gym.ownerEmail);

  await expect(page.getByRole('tab', HOME_TAB)).toBeVisible();
});

test('an unknown address is told to ask the gym', async ({ page }) => {
  await page.goto('/');

  await requestCode(page, createUniqueEmail());

  await expect(
    page.getByText('No account linked; ask your gym.'),
  ).toBeVisible();
});

test('five wrong codes lock the address', async ({ page, gym }) => {
  await page.goto('/');
  await requestCode(page, gym.ownerEmail);
  await page.getByLabel('6-digit code').waitFor();
  const code = await waitForCode(gym.ownerEmail);

  for (let attempt = 0; attempt < 5; attempt += 1) {
    await enterCode(page, code === '000000' ? '111111' : '000000');
    await expect(page.getByText(/code is wrong|Too many wrong/)).toBeVisible();
  }
  await enterCode(page, code);

  await expect(page.getByText('Too many wrong codes')).toBeVisible();
});

test('an invalid access token is refreshed without signing out', async ({
  page,
  gym,
}) => {
  await openApp(page, gym.ownerEmail);
  await page.getByRole('tab', HOME_TAB).waitFor();
  await page.evaluate(key => {
    const tokens = JSON.parse(localStorage.getItem(key)!);
    localStorage.setItem(key, JSON.stringify({ ...tokens, accessToken: 'x' }));
  }, TOKENS_KEY);
  const profileResponse = page.waitForResponse(
    response => response.url().endsWith('/me') && response.ok(),
  );

  await page.reload();

  await profileResponse;
  await expect(page.getByRole('tab', HOME_TAB)).toBeVisible();
});

test('the app starts signed in while the server is unreachable', async ({
  page,
  gym,
}) => {
  await openApp(page, gym.ownerEmail);
  await page.getByRole('tab', HOME_TAB).waitFor();
  await page.route(`${SERVER_URL}/**`, route => route.abort());

  await page.reload();

  await expect(page.getByRole('tab', HOME_TAB)).toBeVisible();
});

test('sign-out lasts after a reload', async ({ page, gym }) => {
  await openApp(page, gym.ownerEmail);
  await openDrawer(page);
  await pressButton(page, 'Sign out');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out' })
    .click();
  await page.getByRole('button', { name: 'Send me a code' }).waitFor();

  await page.reload();

  await expect(
    page.getByRole('button', { name: 'Send me a code' }),
  ).toBeVisible();
});

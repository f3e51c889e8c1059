import {
  captureNarrowScreen,
  captureScreen,
  createOwner,
  createUser,
  enterCode,
  expect,
  fillField,
  openApp,
  pressButton,
  requestCode,
  setOffline,
  test,
} from '../support';
import { pressSheetClose } from '../support/classes';

test('sign-in', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('heading', { name: 'Frontrack' }).waitFor();
  await captureScreen(page, 'sign-in');
  await captureNarrowScreen(page, 'sign-in');

  await requestCode(page, 'sam@example.com');
  await page.getByText('No account linked').waitFor();
  await captureScreen(page, 'sign-in-error');

  await setOffline(page, true);
  await pressButton(page, 'Send me a code');
  await page.getByText(/No connection/).waitFor();
  await captureScreen(page, 'sign-in-offline');
});

test('code entry', async ({ page, gym }) => {
  await page.goto('/');
  await requestCode(page, gym.ownerEmail);
  await enterCode(page, '482');
  await captureScreen(page, 'code');
  await captureNarrowScreen(page, 'code');

  await enterCode(page, '000000');
  await page.getByText('That code is wrong').waitFor();
  await captureScreen(page, 'code-error');

  await expect(async () => {
    await enterCode(page, '000000');
    await expect(page.getByText(/15 minutes/)).toBeVisible({ timeout: 1000 });
  }).toPass();
  await captureScreen(page, 'code-locked');
});

test('expired session', async ({ page, gym }) => {
  const { id, email } = await createUser(gym, 'trainer');
  await openApp(page, email);
  await page.getByText('Classes run').waitFor();
  await gym.api.patch(`/users/${id}`, { active: false });
  await page.getByText(/^You were signed out/).waitFor();
  await captureScreen(page, 'sign-in-expired');
});

test('gym setup', async ({ page }) => {
  await openApp(page, await createOwner());
  await page.getByText('Set up your gym').waitFor();
  await captureScreen(page, 'gym-setup');

  await pressButton(page, 'Create my gym');
  await captureNarrowScreen(page, 'gym-setup-errors');

  await pressButton(page, 'Time zone');
  await captureScreen(page, 'gym-setup-time-zone');
  await page.getByRole('searchbox').fill('Atlantis');
  await captureScreen(page, 'gym-setup-no-results');
  await pressSheetClose(page);

  await fillField(page, 'Your name', 'Nadia Silva');
  await fillField(page, 'Gym name', 'Ironworks Gym');
  await fillField(page, 'First branch', 'Riverside');
  await setOffline(page, true);
  await pressButton(page, 'Create my gym');
  await page.getByText(/No connection/).waitFor();
  await captureScreen(page, 'gym-setup-offline');
});

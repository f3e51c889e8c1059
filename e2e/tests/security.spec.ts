import { expect, openDrawerItem, pressButton, signIn, test } from '../support';

test('an owner adds a passkey, signs out everywhere and signs in with it', async ({
  page,
  gym,
}) => {
  await signIn(page, gym.ownerEmail);
  await openDrawerItem(page, 'Settings');
  await page.getByRole('button', { name: /Sign-in and security/ }).click();
  await pressButton(page, 'Add a passkey');
  await expect(page.getByText(/not used yet/)).toBeVisible();
  await page.getByRole('button', { name: /Sign out everywhere/ }).click();
  await pressButton(page, 'Sign out on all phones');

  await pressButton(page, 'Use a passkey');

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

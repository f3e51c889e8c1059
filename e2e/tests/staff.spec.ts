import {
  createUniqueEmail,
  createUser,
  expect,
  fillField,
  openApp,
  openDrawer,
  openDrawerItem,
  pressButton,
  signIn,
  test,
} from '../support';

test('an invited user can sign in', async ({ page, gym }) => {
  const email = createUniqueEmail();
  await openApp(page, gym.ownerEmail);
  await openDrawerItem(page, 'Staff and trainers');

  await pressButton(page, 'Invite someone');
  await fillField(page, 'Name', 'Jo Tanaka');
  await fillField(page, 'E-mail', email);
  await pressButton(page, 'Send invitation');
  await expect(page.getByRole('button', { name: /Jo Tanaka/ })).toBeVisible();
  await page.evaluate(() => localStorage.clear());
  await signIn(page, email);

  await openDrawer(page);
  await expect(
    page.getByRole('navigation').getByText('Jo Tanaka'),
  ).toBeVisible();
});

test('deactivating a user signs their open app out', async ({
  browser,
  page,
  gym,
}) => {
  const { email } = await createUser(gym, 'staff', 'Sam Rivera');
  const staffPage = await browser.newPage();
  await openApp(staffPage, email);
  await staffPage.getByRole('tab', { name: 'Home' }).waitFor();
  await openApp(page, gym.ownerEmail);
  await openDrawerItem(page, 'Staff and trainers');

  await pressButton(page, /Sam Rivera/);
  await pressButton(page, 'Deactivate');
  await pressButton(page, 'Deactivate Sam');

  await expect(
    staffPage.getByRole('button', { name: 'Send me a code' }),
  ).toBeVisible();
  await staffPage.close();
});

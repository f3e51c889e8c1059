import {
  createGym,
  createMember,
  createUniqueEmail,
  createUser,
  expect,
  fillField,
  openApp,
  openDrawer,
  openDrawerItem,
  openTab,
  pressButton,
  signIn,
  test,
} from '../support';

test('an invited user can sign in to the front desk', async ({ page, gym }) => {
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
  const drawer = page.getByRole('navigation');
  await expect(drawer.getByText('Jo Tanaka')).toBeVisible();
  await expect(drawer.getByText('Staff and trainers')).toHaveCount(0);
});

test('a deactivated user is signed out', async ({ browser, page, gym }) => {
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
    page.getByRole('heading', { name: 'Deactivated' }),
  ).toBeVisible();
  await staffPage.reload();
  await expect(
    staffPage.getByRole('button', { name: 'Send me a code' }),
  ).toBeVisible();
  await staffPage.close();
});

test('switching gym shows only the other gym’s members', async ({
  page,
  gym,
}) => {
  await createMember(gym, { name: 'Ben Okafor' });
  const otherGym = await createGym();
  await otherGym.api.post('/users', {
    email: gym.ownerEmail,
    name: 'Nadia',
    role: 'staff',
    branchIds: [otherGym.branchId],
  });
  await createMember(otherGym, { name: 'Meera Nair' });
  await openApp(page, gym.ownerEmail);
  await openTab(page, 'Members');
  await page.getByText('Ben Okafor').waitFor();

  await openDrawer(page);
  await pressButton(page, 'Switch gym');
  await pressButton(page, 'Open Ironworks Gym');
  await expect(page.getByText('Ben Okafor')).toHaveCount(0);
  await openTab(page, 'Members');

  await expect(page.getByText('Meera Nair')).toBeVisible();
  await expect(page.getByText('Ben Okafor')).toHaveCount(0);
});

test('a changed setting appears in the audit log', async ({ page, gym }) => {
  await openApp(page, gym.ownerEmail);
  await openDrawerItem(page, 'Settings');

  await pressButton(page, /^Reminders and time limits/);
  await fillField(page, 'Renewal reminder', '7');
  await pressButton(page, 'Save changes');
  await pressButton(page, /^Audit log/);

  await expect(page.getByText('From 3 days to 7 days')).toBeVisible();
});

import {
  createGym,
  createMember,
  expect,
  fillField,
  openApp,
  openDrawer,
  openDrawerItem,
  openTab,
  pressButton,
  test,
} from '../support';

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

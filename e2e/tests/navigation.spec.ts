import {
  createUser,
  expect,
  openApp,
  openDrawer,
  openDrawerItem,
  pressButton,
  test,
} from '../support';

test('a drawer row opens its tab', async ({ page, gym }) => {
  await openApp(page, gym.ownerEmail);

  await openDrawerItem(page, 'Dues');

  await expect(page.getByRole('tab', { name: 'Dues' })).toHaveAttribute(
    'aria-selected',
    'true',
  );
});

test('a drawer row opens its screen a second time', async ({ page, gym }) => {
  await openApp(page, gym.ownerEmail);
  await openDrawerItem(page, 'Plans');
  await pressButton(page, 'Back');

  await openDrawerItem(page, 'Plans');

  await expect(page.getByText('Create your first plan')).toBeVisible();
});

test('the drawer hides Plans from staff', async ({ page, gym }) => {
  const { email } = await createUser(gym, 'staff');
  await openApp(page, email);

  await openDrawer(page);

  const drawer = page.getByRole('navigation');
  await expect(drawer.getByRole('button', { name: 'Members' })).toBeVisible();
  await expect(drawer.getByRole('button', { name: 'Plans' })).toBeHidden();
});

import {
  captureNarrowScreen,
  captureRequestStates,
  captureScreen,
  createPlan,
  DEMO_OWNER,
  LARGE_AMOUNT,
  openApp,
  openDrawerItem,
  pressButton,
  test,
} from '../support';

test('plans', async ({ page }) => {
  await openApp(page, DEMO_OWNER);
  await openDrawerItem(page, 'Plans');
  await page.getByRole('heading', { name: 'On sale', exact: true }).waitFor();
  await captureScreen(page, 'list');

  await page
    .getByRole('button', { name: /calendar month/ })
    .first()
    .click();
  await captureScreen(page, 'edit');
});

test('long name and large price', async ({ page, rupeeGym }) => {
  await createPlan(rupeeGym, {
    name: 'Platinum with personal training',
    durationValue: 12,
    price: LARGE_AMOUNT,
  });
  await createPlan(rupeeGym, { price: '1500.00', active: false });
  await openApp(page, rupeeGym.ownerEmail);
  await openDrawerItem(page, 'Plans');
  await page.getByText('Not on sale').waitFor();
  await captureNarrowScreen(page, 'list');

  await pressButton(page, 'Platinum');
  await captureNarrowScreen(page, 'edit');
});

test('request states', async ({ page, gym }) => {
  await captureRequestStates(page, {
    name: 'list',
    requests: '/plans',
    open: async () => {
      await openApp(page, gym.ownerEmail);
      await openDrawerItem(page, 'Plans');
    },
  });
});

test('first plan', async ({ page, gym }) => {
  await openApp(page, gym.ownerEmail);
  await openDrawerItem(page, 'Plans');
  await page.getByText('Create your first plan').waitFor();
  await captureScreen(page, 'empty');

  await pressButton(page, 'Add plan');
  await pressButton(page, 'Save plan');
  await captureScreen(page, 'form-errors');

  await page.getByRole('textbox', { name: 'Name' }).fill('Monthly');
  await pressButton(page, 'Close');
  await page.getByText('Discard changes?').waitFor();
  await captureScreen(page, 'discard');

  await pressButton(page, 'Keep editing');
  await page.getByRole('textbox', { name: 'Price' }).fill('60');
  await pressButton(page, 'Save plan');
  await page.getByText('1 calendar month').waitFor();
  await captureScreen(page, 'saved');
});

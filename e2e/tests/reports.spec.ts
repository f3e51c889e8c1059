import type { CashReconciliationPage } from '../../src/api/generated/endpoints';
import {
  createPayments,
  createUser,
  expect,
  fillField,
  openApp,
  pressButton,
  test,
} from '../support';

test('touching the chart shows the value of that day', async ({
  page,
  gym,
}) => {
  await createPayments(gym, ['60.00']);
  await openApp(page, gym.ownerEmail);
  await pressButton(page, /Revenue today/);
  await expect(page.getByTestId('chart-value')).toContainText('$60');

  await page.getByRole('slider').click({ position: { x: 5, y: 40 } });

  await expect(page.getByTestId('chart-value')).toContainText('$0');
});

test('staff close the day from the revenue card of the Dashboard', async ({
  page,
  gym,
}) => {
  await createPayments(gym, ['60.00', '40.00']);
  const staff = await createUser(gym, 'staff', 'Sam Rivera');
  await openApp(page, staff.email);

  await pressButton(page, /Revenue today/);
  await pressButton(page, 'Count the cash');
  await fillField(page, 'Counted cash', '95');
  await pressButton(page, 'Close the day');

  await expect(page.getByText('Counted by Sam Rivera')).toBeVisible();
  const counts = await gym.api.get<CashReconciliationPage>(
    `/cash-reconciliations?branchId=${gym.branchId}`,
  );
  expect(counts.items).toMatchObject([
    { expectedCash: '100.00', countedCash: '95.00' },
  ]);
});

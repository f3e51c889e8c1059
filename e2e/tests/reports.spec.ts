import { readFile } from 'node:fs/promises';
import type { CashReconciliationPage } from '../../src/api/generated/endpoints';
import {
  createMember,
  createPlan,
  createUser,
  expect,
  fillField,
  openApp,
  openDrawerItem,
  pressButton,
  sellPlan,
  test,
} from '../support';
import type { TestGym } from '../support';

async function createPayments(gym: TestGym, amounts: string[]): Promise<void> {
  const plan = await createPlan(gym, { price: '500.00' });
  for (const paidAmount of amounts) {
    const member = await createMember(gym);
    await sellPlan(gym, { memberId: member.id, planId: plan.id, paidAmount });
  }
}

test('acceptance check 10: a month with 5 payments exports 5 rows whose total matches the report', async ({
  page,
  gym,
}) => {
  await createPayments(gym, ['60.00', '179.99', '69.99', '500.00', '0.52']);
  await openApp(page, gym.ownerEmail);
  await openDrawerItem(page, 'Reports');
  await expect(page.getByTestId('report-total')).toHaveText('$810.50');

  await pressButton(page, 'Export CSV');
  await expect(page.getByTestId('export-summary')).toContainText('$810.50');
  const download = page.waitForEvent('download');
  await pressButton(page, 'Share 5 rows');

  const text = await readFile(await (await download).path(), 'utf8');
  const [header, ...rows] = text
    .trim()
    .split('\r\n')
    .map(line => line.split(','));
  const amountIndex = header.indexOf('Amount');
  const cents = rows.map(row => Number(row[amountIndex].replace('.', '')));
  expect(rows).toHaveLength(5);
  expect(cents.reduce((sum, value) => sum + value)).toBe(81050);
});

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

import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import {
  captureNarrowScreen,
  captureScreen,
  createMember,
  createPlan,
  DEMO_OWNER,
  expect,
  failRequests,
  openApp,
  openDrawerItem,
  openTab,
  pickDateTime,
  pressButton,
  getLocalDate,
  sellPlan,
  stallRequests,
  test,
} from '../support';

async function selectLastMonth(page: Page): Promise<void> {
  await pressButton(page, /^\w{3} \d{4}$/);
  await page.getByRole('dialog').getByRole('radio').nth(2).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function captureBottom(
  page: Page,
  name: string,
  lastText: string,
): Promise<void> {
  await page.getByText(lastText).evaluate(element => element.scrollIntoView());
  await captureScreen(page, name);
}

test('revenue', async ({ page }) => {
  await openApp(page, DEMO_OWNER);
  await openDrawerItem(page, 'Reports');
  await selectLastMonth(page);
  await expect(page.getByText('By method')).toBeVisible();
  await captureScreen(page, 'revenue-month');
  await captureNarrowScreen(page, 'revenue-month');

  await page.getByRole('radio', { name: 'Year' }).click();
  await captureScreen(page, 'revenue-year');
  await captureBottom(page, 'revenue-bottom', 'Outstanding today');

  await pressButton(page, 'Export CSV');
  await expect(page.getByTestId('export-summary')).toBeVisible();
  await captureScreen(page, 'export');
});

test('one day and the pickers', async ({ page }) => {
  await openApp(page, DEMO_OWNER);
  await pressButton(page, /Revenue today/);
  await expect(page.getByRole('slider')).toBeVisible();
  await captureScreen(page, 'revenue-day');

  await openTab(page, 'Attendance');
  await captureScreen(page, 'attendance-day');

  await pressButton(page, /^Today$/);
  await captureScreen(page, 'period-picker');
  await page.getByRole('radio', { name: 'Pick dates…' }).click();
  await pickDateTime(page, 'From', getLocalDate(-45));
  await captureScreen(page, 'range-picker');
  await pressButton(page, 'Show report');
  await expect(page.getByText('Busy hours')).toBeVisible();
  await captureScreen(page, 'attendance-range');
});

test('attendance', async ({ page }) => {
  await openApp(page, DEMO_OWNER);
  await openDrawerItem(page, 'Reports');
  await openTab(page, 'Attendance');
  await expect(page.getByText('Busy hours')).toBeVisible();
  await captureScreen(page, 'attendance');
  await captureNarrowScreen(page, 'attendance');
  await captureBottom(page, 'attendance-bottom', 'Classes per trainer');

  await pressButton(page, /Visits per member/);
  await expect(page.getByPlaceholder('Search name or phone')).toBeVisible();
  await captureScreen(page, 'visits-per-member');
});

test('members', async ({ page }) => {
  await openApp(page, DEMO_OWNER);
  await openDrawerItem(page, 'Reports');
  await selectLastMonth(page);
  await openTab(page, 'Members');
  await expect(page.getByText('Renewal rate')).toBeVisible();
  await captureScreen(page, 'members');

  await pressButton(page, 'See all');
  await captureScreen(page, 'absent-members');
  await captureNarrowScreen(page, 'absent-members');
});

test('staff performance', async ({ page }) => {
  await openApp(page, DEMO_OWNER);
  await openDrawerItem(page, 'Staff performance');
  await expect(page.getByText('Fees collected')).toBeVisible();
  await captureScreen(page, 'staff');
  await captureNarrowScreen(page, 'staff');

  await openTab(page, 'Classes per trainer');
  await captureScreen(page, 'trainers');
});

test('a large amount and a day below zero', async ({ page, gym }) => {
  const plan = await createPlan(gym, { price: '1234567.00' });
  const member = await createMember(gym);
  await sellPlan(gym, { memberId: member.id, planId: plan.id });
  const paymentId = randomUUID();
  await gym.api.post('/payments', {
    id: paymentId,
    memberId: member.id,
    branchId: gym.branchId,
    amount: '1234567.00',
    method: 'card',
    paidAt: `${getLocalDate(-2)}T17:00:00Z`,
  });
  await gym.api.post(`/payments/${paymentId}/refunds`, {
    id: randomUUID(),
    amount: '400000.00',
    reason: 'Moved away',
  });
  await openApp(page, gym.ownerEmail);
  await pressButton(page, /Revenue today/);
  await expect(page.getByRole('slider')).toBeVisible();
  await captureNarrowScreen(page, 'revenue-negative');
});

test('empty', async ({ page, gym }) => {
  await openApp(page, gym.ownerEmail);
  await openDrawerItem(page, 'Reports');
  await expect(page.getByText(/No payments in this period/)).toBeVisible();
  await captureScreen(page, 'revenue-empty');

  await openTab(page, 'Members');
  await expect(page.getByText(/Nobody joined/)).toBeVisible();
  await captureScreen(page, 'members-empty');
});

test('loading', async ({ page, gym }) => {
  await stallRequests(page, '/reports/revenue');
  await openApp(page, gym.ownerEmail);
  await openDrawerItem(page, 'Reports');
  await captureScreen(page, 'loading');
});

test('error', async ({ page, gym }) => {
  await failRequests(page, '/reports/revenue');
  await openApp(page, gym.ownerEmail);
  await openDrawerItem(page, 'Reports');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'error');
});

import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import {
  captureNarrowScreen,
  captureRequestStates,
  captureScreen,
  DEMO_OWNER,
  expect,
  getLocalDate,
  openApp,
  openDrawerItem,
  openTab,
  pickDateTime,
  pressButton,
  stubResponse,
  test,
} from '../support';
import {
  captureScrolledScreen,
  createLargePayment,
} from '../support/ownerSteps';

async function openReport(
  page: Page,
  email: string,
  segment: string,
): Promise<void> {
  await openApp(page, email);
  await openDrawerItem(page, 'Reports');
  await openTab(page, segment);
}

function openMonthPicker(page: Page): Promise<void> {
  return pressButton(page, /^\w{3} \d{4}$/);
}

async function selectLastMonth(page: Page): Promise<void> {
  const date = new Date(getLocalDate());
  date.setUTCDate(0);
  const name = date.toLocaleDateString('en-US', {
    month: 'short',
    timeZone: 'UTC',
  });
  await openMonthPicker(page);
  await page.getByRole('radio', { name }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('revenue', async ({ page }) => {
  await openReport(page, DEMO_OWNER, 'Revenue');
  await selectLastMonth(page);
  await expect(page.getByText('By method')).toBeVisible();
  await captureScreen(page, 'revenue-month');
  await captureNarrowScreen(page, 'revenue-month');

  await page.getByRole('radio', { name: 'Year' }).click();
  await captureScreen(page, 'revenue-year');
  await captureScrolledScreen(page, 'revenue-bottom', 'Outstanding today');

  await pressButton(page, 'Export CSV');
  await expect(page.getByTestId('export-summary')).toBeVisible();
  await captureScreen(page, 'export');
  await captureNarrowScreen(page, 'export');
});

test('month and branch pickers', async ({ page }) => {
  await openReport(page, DEMO_OWNER, 'Revenue');
  await openMonthPicker(page);
  await captureScreen(page, 'month-picker');
  await captureNarrowScreen(page, 'month-picker');

  await pressButton(page, /^Close$/);
  await pressButton(page, /^Change branch/);
  await captureScreen(page, 'branch-picker');
});

test('one day and a range', async ({ page }) => {
  await openApp(page, DEMO_OWNER);
  await pressButton(page, /Revenue today/);
  await expect(page.getByRole('slider')).toBeVisible();
  await captureScreen(page, 'revenue-day');

  await openTab(page, 'Attendance');
  await captureScreen(page, 'attendance-day');

  await pressButton(page, /^Today$/);
  await captureScreen(page, 'day-picker');
  await pressButton(page, 'Pick dates');
  await pickDateTime(page, 'From', getLocalDate(-45));
  await captureScreen(page, 'range-picker');
  await pressButton(page, 'Show report');
  await expect(page.getByText('Busy hours')).toBeVisible();
  await captureScreen(page, 'attendance-range');
});

test('attendance', async ({ page }) => {
  await openReport(page, DEMO_OWNER, 'Attendance');
  await expect(page.getByText('Busy hours')).toBeVisible();
  await captureScreen(page, 'attendance');
  await captureNarrowScreen(page, 'attendance');
  await captureScrolledScreen(page, 'attendance-bottom', 'Classes per trainer');

  await pressButton(page, /Visits per member/);
  await page
    .getByRole('button', { name: /\d+ visits?$/ })
    .first()
    .waitFor();
  await captureScreen(page, 'visits-per-member');
  await captureNarrowScreen(page, 'visits-per-member');

  await page.getByRole('searchbox').fill('Zzz');
  await page.getByText('No matches').waitFor();
  await captureScreen(page, 'visits-per-member-no-results');
});

test('members', async ({ page }) => {
  await openReport(page, DEMO_OWNER, 'Members');
  await selectLastMonth(page);
  await expect(page.getByText('Renewal rate')).toBeVisible();
  await captureScreen(page, 'members');

  await pressButton(page, 'See all');
  await captureScreen(page, 'absent-members');
  await captureNarrowScreen(page, 'absent-members');
});

test('a large amount and a day below zero', async ({ page, rupeeGym }) => {
  const paymentId = await createLargePayment(
    rupeeGym,
    `${getLocalDate(-2)}T17:00:00Z`,
  );
  await rupeeGym.api.post(`/payments/${paymentId}/refunds`, {
    id: randomUUID(),
    amount: '400000.00',
    reason: 'Moved away',
  });
  await openApp(page, rupeeGym.ownerEmail);
  await pressButton(page, /Revenue today/);
  await expect(page.getByRole('slider')).toBeVisible();
  await captureNarrowScreen(page, 'revenue-negative');

  await page.getByRole('radio', { name: 'Year' }).click();
  await captureNarrowScreen(page, 'revenue-large', page.getByText('Average'));
  await captureNarrowScreen(
    page,
    'revenue-large-totals',
    page.getByText('Net', { exact: true }),
  );
});

test('a new gym', async ({ page, gym }) => {
  await openReport(page, gym.ownerEmail, 'Revenue');
  await expect(page.getByText(/No payments in this period/)).toBeVisible();
  await captureScreen(page, 'revenue-empty');

  await pressButton(page, 'Export CSV');
  await page.getByText(/Nothing to export/).waitFor();
  await captureScreen(page, 'export-empty');
  await pressButton(page, /^Close$/);

  await openTab(page, 'Members');
  await expect(page.getByText(/Nobody joined/)).toBeVisible();
  await captureScreen(page, 'members-empty');

  await openTab(page, 'Attendance');
  await expect(page.getByText(/No visits in this period/)).toBeVisible();
  await captureScreen(page, 'attendance-empty');

  await pressButton(page, /Visits per member/);
  await page.getByText('No members yet').waitFor();
  await captureScreen(page, 'visits-per-member-empty');
});

test('report request states', async ({ page, gym }) => {
  await openApp(page, gym.ownerEmail);
  await captureRequestStates(page, {
    name: 'report',
    requests: '/reports/revenue',
    open: () => openDrawerItem(page, 'Reports'),
  });
});

test('export request states', async ({ page, gym }) => {
  await openReport(page, gym.ownerEmail, 'Revenue');
  await captureRequestStates(page, {
    name: 'export',
    requests: /export-summary$/,
    open: () => pressButton(page, 'Export CSV'),
  });
});

test('nobody absent', async ({ page }) => {
  await openReport(page, DEMO_OWNER, 'Members');
  await page.getByRole('button', { name: 'See all' }).waitFor();
  await stubResponse(page, '/reports/absent-members');
  await pressButton(page, 'See all');
  await page.getByText('Nobody is missing').waitFor();
  await captureScreen(page, 'absent-members-empty');
});

test('absent members request states', async ({ page }) => {
  await openReport(page, DEMO_OWNER, 'Members');
  await page.getByRole('button', { name: 'See all' }).waitFor();
  await captureRequestStates(page, {
    name: 'absent-members',
    requests: '/reports/absent-members',
    open: () => pressButton(page, 'See all'),
  });
});

test('visits per member request states', async ({ page, gym }) => {
  await openReport(page, gym.ownerEmail, 'Attendance');
  await captureRequestStates(page, {
    name: 'visits-per-member',
    requests: '/reports/member-attendance',
    open: () => pressButton(page, /Visits per member/),
  });
});

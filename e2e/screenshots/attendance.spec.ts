import type { Page } from '@playwright/test';
import {
  captureNarrowScreen,
  captureScreen,
  createMember,
  createPlan,
  createUser,
  DEMO_OWNER,
  expect,
  failRequests,
  getLocalDate,
  openApp,
  openTab,
  pressButton,
  sellPlan,
  stallRequests,
  test,
} from '../support';

async function openAttendance(page: Page, email: string) {
  await openApp(page, email);
  await openTab(page, 'Check-in');
}

test('lists and search', async ({ page }) => {
  await openAttendance(page, DEMO_OWNER);
  await expect(page.getByRole('tab', { name: /^Inside now \d/ })).toBeVisible();
  await captureScreen(page, 'inside-now');

  await page.getByRole('tab', { name: /^Today/ }).click();
  await captureScreen(page, 'today');

  await page.getByRole('searchbox').fill('ma');
  await expect(
    page.getByRole('button', { name: /^Check in \w/ }).first(),
  ).toBeVisible();
  await captureScreen(page, 'search');
  await captureNarrowScreen(page, 'search');

  await page.getByRole('searchbox').fill('zzzz');
  await expect(page.getByText('No matches')).toBeVisible();
  await captureScreen(page, 'no-results');
});

test('refusal, override and undo', async ({ page, gym }) => {
  const plan = await createPlan(gym);
  const member = await createMember(gym, { name: 'Elena Petrova' });
  await sellPlan(gym, {
    memberId: member.id,
    planId: plan.id,
    startDate: getLocalDate(-44),
    paidAmount: '60.00',
  });
  await openAttendance(page, gym.ownerEmail);
  await expect(page.getByText('Nobody is inside')).toBeVisible();
  await captureScreen(page, 'empty');

  await page.getByRole('searchbox').fill('Elena');
  await pressButton(page, 'Check in Elena Petrova');
  await expect(
    page.getByRole('heading', { name: 'No active plan' }),
  ).toBeVisible();
  await captureScreen(page, 'no-active-plan');

  await pressButton(page, 'Check in anyway');
  await page.getByRole('radio', { name: 'Will renew' }).click();
  await captureScreen(page, 'override');

  await pressButton(page, 'Record check-in');
  await expect(page.getByText('Override: Will renew')).toBeVisible();
  await captureScreen(page, 'checked-in');

  await page.getByRole('tab', { name: /^Today/ }).click();
  await pressButton(page, 'Undo check-in of Elena Petrova');
  await captureScreen(page, 'undo');
});

test('visitor from another branch', async ({ page, gym }) => {
  const branch = await gym.api.post<{ id: string }>('/branches', {
    name: 'Hilltop',
  });
  const plan = await createPlan(gym);
  const member = await createMember(gym, { branchId: branch.id });
  await sellPlan(gym, { memberId: member.id, planId: plan.id });
  const staff = await createUser(gym, 'staff');
  await openAttendance(page, staff.email);
  await page.getByRole('searchbox').fill('415 555 0132');
  await expect(page.getByText('From another branch')).toBeVisible();
  await captureScreen(page, 'visitor');

  await pressButton(page, 'Check in Ben Okafor');
  await expect(page.getByText('desk · visitor')).toBeVisible();
});

test('loading', async ({ page, gym }) => {
  await stallRequests(page, /^\/attendance/);
  await openAttendance(page, gym.ownerEmail);
  await captureScreen(page, 'loading');
});

test('error', async ({ page, gym }) => {
  await failRequests(page, /^\/attendance/);
  await openAttendance(page, gym.ownerEmail);
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'error');
});

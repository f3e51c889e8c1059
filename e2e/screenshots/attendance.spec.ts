import type { Page } from '@playwright/test';
import {
  captureNarrowScreen,
  captureRequestStates,
  captureScreen,
  createMember,
  createPlan,
  createUser,
  DEMO_OWNER,
  expect,
  getLocalDate,
  LONG_NAME,
  openApp,
  openTab,
  pressButton,
  sellPlan,
  test,
} from '../support';
import { createExtremeMember, createSoldMember } from '../support/profileSteps';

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
  await openTab(page, 'Today 0');
  await page.getByText('No visits yet today').waitFor();
  await captureScreen(page, 'today-empty');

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

test('long name and large amount', async ({ page, rupeeGym }) => {
  await createExtremeMember(rupeeGym);
  await createMember(rupeeGym, { name: 'Alex Morgan' });
  await openAttendance(page, rupeeGym.ownerEmail);
  await page.getByText(LONG_NAME).waitFor();
  await captureNarrowScreen(page, 'inside-now');

  await page.getByRole('searchbox').fill('Alex');
  await page.getByText('Alex Morgan').waitFor();
  await captureNarrowScreen(page, 'search');

  await pressButton(page, 'Check in Alex Morgan');
  await page.getByText('Check in anyway').waitFor();
  await captureNarrowScreen(page, 'no-active-plan');
});

test('request states of Inside now', async ({ page, gym }) => {
  await captureRequestStates(page, {
    name: 'inside-now',
    requests: /^\/attendance/,
    open: () => openAttendance(page, gym.ownerEmail),
  });
});

test('request states of the search', async ({ page, gym }) => {
  await createSoldMember(gym);
  await openAttendance(page, gym.ownerEmail);
  await captureRequestStates(page, {
    name: 'search',
    requests: '/members',
    open: () => page.getByRole('searchbox').fill('Ben'),
  });
});

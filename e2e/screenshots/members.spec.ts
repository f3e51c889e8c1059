import type { Page } from '@playwright/test';
import {
  captureNarrowScreen,
  captureScreen,
  createMember,
  createPlan,
  DEMO_OWNER,
  failRequests,
  getLocalDate,
  openApp,
  openTab,
  pressButton,
  sellPlan,
  setOffline,
  stallRequests,
  test,
} from '../support';

const LONG_NAME = 'Maximiliana Wolfeschlegel-Hausenbergerin';

async function openMembers(page: Page, email: string): Promise<void> {
  await openApp(page, email);
  await openTab(page, 'Members');
}

test('members list', async ({ page }) => {
  await openMembers(page, DEMO_OWNER);
  await page.getByText('Active', { exact: true }).first().waitFor();
  await captureScreen(page, 'list');
  await captureNarrowScreen(page, 'list');

  await page.getByRole('radio', { name: /Expiring/ }).click();
  await captureScreen(page, 'list-expiring');

  await page.getByRole('searchbox').fill('Zzyzx');
  await page.getByText('No matches').waitFor();
  await captureScreen(page, 'list-no-results');
});

test('members list without data', async ({ page, gym }) => {
  await openMembers(page, gym.ownerEmail);
  await page.getByText('Add your first member').waitFor();
  await captureScreen(page, 'list-empty');

  await stallRequests(page, '/members');
  await openMembers(page, DEMO_OWNER);
  await captureScreen(page, 'list-loading');

  await failRequests(page, '/members');
  await openMembers(page, DEMO_OWNER);
  await page.getByText('Couldn’t load this').waitFor();
  await captureScreen(page, 'list-error');
});

test('member profile', async ({ page }) => {
  await openMembers(page, DEMO_OWNER);
  await page
    .getByRole('button', { name: /\d due/ })
    .first()
    .click();
  await page.getByRole('button', { name: 'Collect' }).waitFor();
  await captureScreen(page, 'profile');
  await captureNarrowScreen(page, 'profile');

  await page.getByRole('tab', { name: 'Attendance' }).click();
  await captureScreen(page, 'profile-attendance');
  await page.getByRole('tab', { name: 'Plan history' }).click();
  await captureScreen(page, 'profile-plan-history');

  await pressButton(page, 'More actions');
  await captureScreen(page, 'profile-menu');
  await pressButton(page, 'Personal details');
  await page.getByText('Biometric ID').waitFor();
  await captureScreen(page, 'profile-details');
});

test('member profile without a plan', async ({ page, gym }) => {
  await createMember(gym, { name: '<b>O’Neil & Söhne</b>' });
  await openMembers(page, gym.ownerEmail);
  await pressButton(page, /O’Neil/);
  await page.getByText('No payments yet').waitFor();
  await captureScreen(page, 'profile-no-plan');
});

test('long names and large amounts', async ({ page, gym }) => {
  const member = await createMember(gym, { name: LONG_NAME });
  const plan = await createPlan(gym, {
    name: 'Platinum Annual Unlimited',
    price: '2469134.00',
  });
  await sellPlan(gym, {
    memberId: member.id,
    planId: plan.id,
    startDate: getLocalDate(-26),
    paidAmount: '1234567.00',
  });

  await openApp(page, gym.ownerEmail);
  await page.getByText('Needs attention').waitFor();
  await captureNarrowScreen(page, 'long-dashboard');
  await openTab(page, 'Members');
  await page.getByText(LONG_NAME).waitFor();
  await captureNarrowScreen(page, 'long-list');
  await page.getByText(LONG_NAME).click();
  await captureNarrowScreen(page, 'long-profile');
});

test('member form', async ({ page, gym }) => {
  await createMember(gym);
  await openMembers(page, gym.ownerEmail);
  await page.getByText('Ben Okafor').waitFor();
  await pressButton(page, 'Add member');
  await captureScreen(page, 'form');
  await captureNarrowScreen(page, 'form');

  await pressButton(page, 'Save and choose a plan');
  await captureScreen(page, 'form-errors');

  await page.getByRole('textbox', { name: 'Name' }).fill('Ada Okafor');
  await page.getByRole('textbox', { name: 'Phone' }).fill('415 555 0132');
  await page.getByText('Ben Okafor has this number').waitFor();
  await captureScreen(page, 'form-duplicate');

  await page.evaluate(() =>
    localStorage.setItem('frontrack.permission.camera', 'denied'),
  );
  await pressButton(page, 'Add photo');
  await captureScreen(page, 'form-photo-menu');
  await pressButton(page, 'Take photo');
  await page.getByText('Camera access is off').waitFor();
  await captureScreen(page, 'form-camera-denied');

  await setOffline(page, true);
  await pressButton(page, 'Save and choose a plan');
  await page.getByText('No connection').waitFor();
  await captureScreen(page, 'form-offline');
});

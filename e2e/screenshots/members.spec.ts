import type { Page } from '@playwright/test';
import {
  captureNarrowScreen,
  captureRequestStates,
  captureScreen,
  createMember,
  createUniqueEmail,
  createUser,
  DEMO_OWNER,
  LONG_NAME,
  openApp,
  openTab,
  pressButton,
  setOffline,
  test,
} from '../support';
import {
  createExtremeMember,
  createSoldMember,
  openProfile,
} from '../support/profileSteps';

async function openMembers(page: Page, email: string): Promise<void> {
  await openApp(page, email);
  await openTab(page, 'Members');
}

test('members list', async ({ page }) => {
  await openMembers(page, DEMO_OWNER);
  await page.getByText('Active', { exact: true }).first().waitFor();
  await captureScreen(page, 'list');

  await page.getByRole('radio', { name: /Expiring/ }).click();
  await captureScreen(page, 'list-expiring');

  await page.getByRole('searchbox').fill('Zzyzx');
  await page.getByText('No matches').waitFor();
  await captureScreen(page, 'list-no-results');
});

test('empty members list', async ({ page, gym }) => {
  await openMembers(page, gym.ownerEmail);
  await page.getByText('Add your first member').waitFor();
  await captureScreen(page, 'list-empty');
});

test('empty status filter', async ({ page, gym }) => {
  await createMember(gym);
  await openMembers(page, gym.ownerEmail);
  await page.getByRole('radio', { name: /Frozen/ }).click();
  await page.getByText('No frozen members').waitFor();
  await captureScreen(page, 'list-filter-empty');
});

test('request states of the list', async ({ page }) => {
  await captureRequestStates(page, {
    name: 'list',
    requests: '/members',
    open: () => openMembers(page, DEMO_OWNER),
  });
});

test('request states of the profile', async ({ page, gym }) => {
  const { member } = await createSoldMember(gym);
  await openMembers(page, gym.ownerEmail);
  await captureRequestStates(page, {
    name: 'profile',
    requests: `/members/${member.id}`,
    open: () => pressButton(page, member.name),
  });
});

test('request states of a profile tab', async ({ page, gym }) => {
  const { member } = await createSoldMember(gym);
  await captureRequestStates(page, {
    name: 'profile-tab',
    requests: '/payments',
    open: () => openProfile(page, gym, member),
  });
});

test('profile that staff may no longer see', async ({ page, gym }) => {
  const member = await createMember(gym);
  await openMembers(page, (await createUser(gym, 'staff')).email);
  await pressButton(page, member.name);
  await page.getByText('No payments yet').waitFor();
  await gym.api.delete(`/members/${member.id}`);
  await page.getByText('Not available').waitFor();
  await captureScreen(page, 'profile-denied');
});

test('member profile', async ({ page }) => {
  await openMembers(page, DEMO_OWNER);
  await page
    .getByRole('button', { name: /\d due/ })
    .first()
    .click();
  await page.getByRole('button', { name: 'Collect' }).waitFor();
  await captureScreen(page, 'profile');

  await page.getByRole('tab', { name: 'Attendance' }).click();
  await captureScreen(page, 'profile-attendance');
  await page.getByRole('tab', { name: 'Bookings' }).click();
  await captureScreen(page, 'profile-bookings');
  await page.getByRole('tab', { name: 'Plan history' }).click();
  await captureScreen(page, 'profile-plan-history');

  await pressButton(page, /^Message$/);
  await captureScreen(page, 'profile-message');
  await pressButton(page, /^Close$/);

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

test('long name and large amount', async ({ page, rupeeGym }) => {
  await createExtremeMember(rupeeGym);
  await createMember(rupeeGym);
  await openMembers(page, rupeeGym.ownerEmail);
  await page.getByText(LONG_NAME).waitFor();
  await captureNarrowScreen(page, 'list');

  await pressButton(page, LONG_NAME);
  await page.getByText('IRON-000001').waitFor();
  await captureNarrowScreen(page, 'profile');

  await page.getByRole('tab', { name: 'Plan history' }).click();
  await captureNarrowScreen(
    page,
    'profile-plan-history',
    page.getByText('Current', { exact: true }),
  );
});

test('edit form', async ({ page, gym }) => {
  const member = await createMember(gym, {
    email: createUniqueEmail(),
    gender: 'male',
    birthDate: '1991-04-17',
    emergencyContact: 'Ada Okafor, 415 555 0177',
    biometricId: '42',
  });
  await openProfile(page, gym, member);
  await pressButton(page, 'Edit member');
  await page.getByText('Save changes').waitFor();
  await captureScreen(page, 'form-edit');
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

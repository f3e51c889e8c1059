import {
  captureNarrowScreen,
  captureRequestStates,
  captureScreen,
  createUser,
  DEMO_OWNER,
  openApp,
  pressButton,
  test,
} from '../support';
import { createExtremeMember } from '../support/profileSteps';

test('dashboard', async ({ page }) => {
  await openApp(page, DEMO_OWNER);
  await page.getByText('Needs attention').waitFor();
  await captureScreen(page, 'dashboard');

  await pressButton(page, /Change branch/);
  await captureScreen(page, 'branch-picker');
});

test('dashboard of a new gym', async ({ page, gym }) => {
  await openApp(page, gym.ownerEmail);
  await page.getByText('Get started').waitFor();
  await captureScreen(page, 'new-gym');
});

test('dashboard of the front desk', async ({ page, gym }) => {
  await openApp(page, (await createUser(gym, 'staff')).email);
  await page.getByText('Get started').waitFor();
  await captureScreen(page, 'new-gym-staff');
});

test('large amounts', async ({ page, rupeeGym }) => {
  await createExtremeMember(rupeeGym);
  await openApp(page, rupeeGym.ownerEmail);
  await page.getByText('Needs attention').waitFor();
  await captureNarrowScreen(page, 'dashboard');
});

test('request states', async ({ page, gym }) => {
  await captureRequestStates(page, {
    name: 'dashboard',
    requests: '/dashboard',
    open: () => openApp(page, gym.ownerEmail),
  });
});

import { TOKENS_KEY } from '../../dev/stand-ins/storage';
import type { Me } from '../../src/api/generated/endpoints';
import {
  captureNarrowScreen,
  captureRequestStates,
  captureScreen,
  createGym,
  createMember,
  createUser,
  DEMO_OWNER,
  expect,
  LONG_NAME,
  openApp,
  openDrawer,
  pressButton,
  stubResponse,
  test,
} from '../support';

test('start-up', async ({ page, gym }) => {
  await captureRequestStates(page, {
    name: 'start-up',
    requests: '/me',
    open: () => openApp(page, gym.ownerEmail),
  });
});

test('unreadable keychain', async ({ page, consoleErrors }) => {
  await page.addInitScript(
    key => localStorage.setItem(key, 'not JSON'),
    TOKENS_KEY,
  );
  await page.goto('/');
  await page.getByText('Couldn’t start').waitFor();
  await captureScreen(page, 'keychain-error');

  expect(consoleErrors.splice(0).join()).toContain('restoreSession failed');
});

test('no branch', async ({ page, gym }) => {
  const me = await gym.api.get<Me>('/me');
  await stubResponse(page, '/me', { ...me, role: 'staff', branches: [] });
  await openApp(page, gym.ownerEmail);
  await page.getByText('No access yet').waitFor();
  await captureScreen(page, 'no-access');
});

test('crash', async ({ page, gym, consoleErrors }) => {
  const me = await gym.api.get<Me>('/me');
  // `Intl.NumberFormat` throws for this currency while the app renders.
  await stubResponse(page, '/me', {
    ...me,
    gym: { ...me.gym, currency: '???' },
  });
  await openApp(page, gym.ownerEmail);
  await page.getByText('Something went wrong').waitFor();
  await captureScreen(page, 'crash');
  await captureNarrowScreen(page, 'crash');

  expect(consoleErrors.splice(0).join()).toContain('Rendering failed');
});

test('drawer', async ({ page }) => {
  await openApp(page, DEMO_OWNER);
  await openDrawer(page);
  await page.getByRole('status').waitFor({ state: 'hidden' });
  await captureScreen(page, 'drawer');

  await pressButton(page, 'Sign out');
  await captureScreen(page, 'sign-out');
});

test('front desk at two gyms', async ({ page, gym }) => {
  const { email } = await createUser(gym, 'staff', LONG_NAME);
  const otherGym = await createGym();
  await otherGym.api.patch('/gym/settings', {
    name: 'Lakeside Yoga and Pilates Studio Central',
  });
  await createMember(otherGym, { email });
  await openApp(page, email);
  await openDrawer(page);
  await captureScreen(page, 'drawer-staff');
  await captureNarrowScreen(page, 'drawer-staff');

  await pressButton(page, 'Switch gym');
  await captureScreen(page, 'switch-gym');
});

import {
  captureNarrowScreen,
  captureScreen,
  createMember,
  createUniqueEmail,
  expect,
  failRequests,
  getDemoEmail,
  openApp,
  openTab,
  pressButton,
  setOffline,
  stallRequests,
  test,
} from '../support';
import { createMemberWithPlan } from '../support/memberSteps';

const DEMO_MEMBER = getDemoEmail('member');

test('home, pass and family', async ({ page }) => {
  await openApp(page, DEMO_MEMBER);
  await expect(page.getByText('visits in 7 days')).toBeVisible();
  await captureScreen(page, 'home-first-run');
  await pressButton(page, 'Turn on reminders');
  await expect(page.getByText('Reminders are on')).toBeHidden();
  await captureScreen(page, 'home');

  await pressButton(page, 'Show my pass');
  await expect(page.getByRole('img', { name: /^Pass of/ })).toBeVisible();
  await captureScreen(page, 'pass');
  await pressButton(page, 'Get a new pass');
  await captureScreen(page, 'pass-replace');
  await pressButton(page, 'Cancel');
  await pressButton(page, /^Close$/);

  await pressButton(page, /visits in 7 days/);
  await captureScreen(page, 'visits');
  await pressButton(page, 'Back');

  await pressButton(page, /Switch profile/);
  await captureScreen(page, 'switch-profile');
  await page.getByRole('radio', { name: /Oliver/ }).click();
  await expect(page.getByText('Ending soon')).toBeVisible();
  await setOffline(page, true);
  await captureScreen(page, 'home-child-offline');
});

test('payments, profile and notifications', async ({ page }) => {
  await openApp(page, DEMO_MEMBER);
  await pressButton(page, /^Notifications/);
  await expect(page.getByText(/Your plan ends/).first()).toBeVisible();
  await captureScreen(page, 'notifications');
  await pressButton(page, 'Notification settings');
  await expect(page.getByText('Notifications are off')).toBeVisible();
  await captureScreen(page, 'notification-settings');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  await openTab(page, 'Payments');
  await captureScreen(page, 'payments');
  await openTab(page, 'Profile');
  await captureScreen(page, 'profile');
});

test('no plan', async ({ page, gym }) => {
  const email = createUniqueEmail();
  await createMember(gym, { email });
  await openApp(page, email);
  await expect(page.getByText('0 visits in 7 days')).toBeVisible();
  await captureScreen(page, 'home-no-plan');
  await pressButton(page, 'Notifications');
  await expect(page.getByText('Nothing new')).toBeVisible();
  await captureScreen(page, 'notifications-empty');
  await pressButton(page, 'Back');
  await openTab(page, 'Payments');
  await expect(page.getByText('No payments yet')).toBeVisible();
  await captureScreen(page, 'payments-empty');
});

test('long name and large amount', async ({ page, gym }) => {
  const { email } = await createMemberWithPlan(gym, {
    name: 'Alexandria Venkatanarasimharaju-Whitmore',
    dayCount: 365,
    price: '1234567.00',
    paidAmount: '100.00',
  });
  await createMember(gym, { name: 'Christopher Whitmore', email });
  await openApp(page, email);
  await expect(page.getByText('0 visits in 7 days')).toBeVisible();
  await captureNarrowScreen(page, 'home-long');
  await pressButton(page, 'Show my pass');
  await captureNarrowScreen(page, 'pass-long');
  await pressButton(page, /^Close$/);
  await openTab(page, 'Payments');
  await captureNarrowScreen(page, 'payments-long');
  await openTab(page, 'Profile');
  await captureNarrowScreen(page, 'profile-long');
});

test('loading', async ({ page, gym }) => {
  const { email } = await createMemberWithPlan(gym);
  await stallRequests(page, /^\/(payments|attendance|bookings)$/);
  await openApp(page, email);
  await expect(page.getByText('Recent visits')).toBeVisible();
  await captureScreen(page, 'home-loading');
});

test('error', async ({ page, gym }) => {
  const { email } = await createMemberWithPlan(gym);
  await failRequests(page, /check-in-token$/);
  await openApp(page, email);
  await pressButton(page, 'Show my pass');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'pass-error');
});

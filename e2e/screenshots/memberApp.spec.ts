import {
  captureNarrowScreen,
  captureRequestStates,
  captureScreen,
  createMember,
  createPlan,
  createUniqueEmail,
  getDemoEmail,
  getLocalDate,
  LARGE_AMOUNT,
  LONG_NAME,
  openApp,
  openTab,
  pressButton,
  sellPlan,
  setOffline,
  test,
} from '../support';
import { createMemberWithPlan } from '../support/memberSteps';

const DEMO_MEMBER = getDemoEmail('member');

test('family', async ({ page }) => {
  await openApp(page, DEMO_MEMBER);
  await page.getByText('visits in 7 days').waitFor();
  await page.getByText('Never miss a class').scrollIntoViewIfNeeded();
  await captureScreen(page, 'home-first-run');
  await pressButton(page, 'Not now');
  await page.reload();
  await page.getByText('2nd on waitlist').waitFor();
  await captureScreen(page, 'home');

  await pressButton(page, /visits in 7 days/);
  await captureScreen(page, 'visits');
  await pressButton(page, 'Back');
  await openTab(page, 'Payments');
  await captureScreen(page, 'payments');
  await openTab(page, 'Profile');
  await captureScreen(page, 'profile');

  await openTab(page, 'Home');
  await page.getByRole('radio', { name: 'Oliver' }).click();
  await page.getByText('Ending soon').waitFor();
  await captureScreen(page, 'home-child');
  await setOffline(page, true);
  await captureScreen(page, 'home-child-offline');
});

test('no plan', async ({ page, gym }) => {
  const email = createUniqueEmail();
  await createMember(gym, { email });
  await openApp(page, email);
  await page.getByText('0 visits in 7 days').waitFor();
  await captureScreen(page, 'home-no-plan');
  await pressButton(page, /visits in 7 days/);
  await page.getByText('No visits yet').waitFor();
  await captureScreen(page, 'visits-empty');
  await pressButton(page, 'Back');
  await openTab(page, 'Payments');
  await page.getByText('No payments yet').waitFor();
  await captureScreen(page, 'payments-empty');
});

test('expired, upcoming and sessions plans', async ({ page, gym }) => {
  const email = createUniqueEmail();
  const monthly = await createPlan(gym);
  const pack = await createPlan(gym, {
    name: '10-class pack',
    type: 'sessions',
    durationValue: 10,
  });
  const profiles = [
    { name: 'Ben', state: 'expired', planId: monthly.id, dayOffset: -40 },
    { name: 'Ada', state: 'upcoming', planId: monthly.id, dayOffset: 5 },
    { name: 'Obi', state: 'sessions', planId: pack.id, dayOffset: 0 },
  ];
  for (const { name, planId, dayOffset } of profiles) {
    const member = await createMember(gym, { name: `${name} Okafor`, email });
    await sellPlan(gym, {
      memberId: member.id,
      planId,
      startDate: getLocalDate(dayOffset),
      paidAmount: '60.00',
    });
  }
  await openApp(page, email);
  for (const { name, state } of profiles) {
    await page.getByRole('radio', { name }).click();
    await captureScreen(page, `home-${state}`);
  }
});

test('long name and large amount', async ({ page, rupeeGym }) => {
  const { email } = await createMemberWithPlan(rupeeGym, {
    name: LONG_NAME,
    dayCount: 365,
    price: '2469134.00',
    paidAmount: LARGE_AMOUNT,
  });
  for (const name of ['Christopher Whitmore', 'Maximiliana Whitmore']) {
    await createMember(rupeeGym, { name, email });
  }
  await openApp(page, email);
  await page.getByText('0 visits in 7 days').waitFor();
  await captureNarrowScreen(page, 'home-long');
  await openTab(page, 'Payments');
  await captureNarrowScreen(page, 'payments-long');
  await openTab(page, 'Profile');
  await captureNarrowScreen(page, 'profile-long');
});

test('home states', async ({ page, gym }) => {
  const { email } = await createMemberWithPlan(gym, { paidAmount: '60.00' });
  await captureRequestStates(page, {
    name: 'home',
    requests: /^\/(payments|attendance|bookings)$/,
    open: () => openApp(page, email),
  });
});

test('payments states', async ({ page, gym }) => {
  const { email } = await createMemberWithPlan(gym);
  await captureRequestStates(page, {
    name: 'payments',
    requests: '/payments',
    open: async () => {
      await openApp(page, email);
      await openTab(page, 'Payments');
    },
  });
});

test('visits states', async ({ page, gym }) => {
  await openApp(page, (await createMemberWithPlan(gym)).email);
  await page.getByText('0 visits in 7 days').waitFor();
  await captureRequestStates(page, {
    name: 'visits',
    requests: '/attendance',
    open: () => pressButton(page, /visits in 7 days/),
  });
});

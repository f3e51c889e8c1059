import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import {
  captureNarrowScreen,
  captureRequestStates,
  captureScreen,
  createPlan,
  fillField,
  getLocalDate,
  openApp,
  openDrawerItem,
  pressButton,
  sellPlan,
  test,
} from '../support';
import {
  createExtremeMember,
  createSoldMember,
  openProfile,
  pickProfileAction,
} from '../support/profileSteps';

async function openDeletedMembers(page: Page): Promise<void> {
  await openDrawerItem(page, 'Settings');
  await pressButton(page, 'Deleted members');
}

test('freeze and unfreeze', async ({ page, gym }) => {
  const { member, sale } = await createSoldMember(gym, { paidAmount: '20.00' });
  await sellPlan(gym, { memberId: member.id, planId: sale.planId });
  await gym.api.post(`/memberships/${sale.id}/freezes`, {
    id: randomUUID(),
    startDate: getLocalDate(16),
    dayCount: 3,
    reason: 'Conference',
  });
  await openProfile(page, gym, member);

  await pressButton(page, /^Freeze$/);
  await page.getByTestId('preview').waitFor();
  await captureScreen(page, 'freeze');
  await captureNarrowScreen(page, 'freeze');
  await page.getByRole('radio', { name: '30 days' }).click();
  await page.getByText('already frozen').waitFor();
  await captureScreen(page, 'freeze-refused');

  await page.getByRole('radio', { name: '7 days' }).click();
  await pressButton(page, 'Freeze for 7 days');
  await pressButton(page, 'Unfreeze');
  await page.getByText('Taken back').waitFor();
  await captureScreen(page, 'unfreeze');

  await pressButton(page, /^Close$/);
  await pickProfileAction(page, 'Change or cancel plan');
  await page.getByText('Frozen now').waitFor();
  await captureScreen(page, 'membership');
  await captureNarrowScreen(page, 'membership');
});

test('change and cancel', async ({ page, gym }) => {
  const { member } = await createSoldMember(gym);
  await createPlan(gym, { name: 'Annual', durationValue: 12, price: '540.00' });
  await createPlan(gym, {
    name: '10-class pack',
    type: 'sessions',
    durationValue: 10,
    price: '90.00',
  });
  await openProfile(page, gym, member);
  await pickProfileAction(page, 'Change or cancel plan');
  await pressButton(page, 'Change plan');
  await page.getByTestId('preview').waitFor();
  await captureScreen(page, 'change-plan');

  await pressButton(page, /^Close$/);
  await pressButton(page, 'Cancel plan');
  await page.getByText('Balance now').waitFor();
  await captureScreen(page, 'cancel');
  await fillField(page, 'Reason', 'Moving to Portland');
  await pressButton(page, 'Cancel and credit');
  await page.getByText('$40.00 credited').waitFor();
  await captureScreen(page, 'cancelled');
});

test('large amounts', async ({ page, rupeeGym }) => {
  const { member } = await createExtremeMember(rupeeGym);
  await openProfile(page, rupeeGym, member);
  await pickProfileAction(page, 'Change or cancel plan');
  await pressButton(page, 'Change plan');
  await page.getByTestId('preview').waitFor();
  await captureNarrowScreen(
    page,
    'change-plan',
    page.getByText('Balance after'),
  );

  await pressButton(page, /^Close$/);
  await pressButton(page, 'Cancel plan');
  await page.getByText('Balance now').waitFor();
  await captureNarrowScreen(page, 'cancel');
});

test('request states of the membership', async ({ page, gym }) => {
  const { member } = await createSoldMember(gym);
  await openProfile(page, gym, member);
  await captureRequestStates(page, {
    name: 'membership',
    requests: /\/memberships$/,
    open: () => pickProfileAction(page, 'Change or cancel plan'),
  });
});

test('request states of the freeze preview', async ({ page, gym }) => {
  const { member } = await createSoldMember(gym);
  await openProfile(page, gym, member);
  await captureRequestStates(page, {
    name: 'freeze',
    requests: /preview$/,
    open: () => pressButton(page, /^Freeze$/),
  });
});

test('request states of the plan change', async ({ page, gym }) => {
  const { member } = await createSoldMember(gym);
  await openProfile(page, gym, member);
  await pickProfileAction(page, 'Change or cancel plan');
  await captureRequestStates(page, {
    name: 'change-plan',
    requests: /preview$/,
    open: () => pressButton(page, 'Change plan'),
  });
});

test('no deleted members', async ({ page, gym }) => {
  await openApp(page, gym.ownerEmail);
  await openDeletedMembers(page);
  await page.getByText('No deleted members').waitFor();
  await captureScreen(page, 'deleted-members-empty');
});

test('request states of the deleted members', async ({ page, gym }) => {
  await openApp(page, gym.ownerEmail);
  await captureRequestStates(page, {
    name: 'deleted-members',
    requests: /deleted/,
    open: () => openDeletedMembers(page),
  });
});

test('delete and restore', async ({ page, gym }) => {
  const { member } = await createSoldMember(gym, { paidAmount: '20.00' });
  await openProfile(page, gym, member);
  await pressButton(page, 'More actions');
  await pressButton(page, 'Delete member');
  await page.getByText('still owes').waitFor();
  await captureScreen(page, 'delete');

  await pressButton(page, 'Delete member');
  await openDeletedMembers(page);
  await page.getByText('$40 due').waitFor();
  await captureScreen(page, 'deleted-members');
  await pressButton(page, 'Erase Ben Okafor');
  await page.getByText('Erase details').waitFor();
  await captureScreen(page, 'erase');
  await pressButton(page, 'Cancel');
  await pressButton(page, /Ben Okafor Deleted/);
  await page.getByText('This member is deleted').waitFor();
  await captureScreen(page, 'deleted-profile');
});

import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import {
  createMember,
  createPlan,
  expect,
  fillField,
  openApp,
  openDrawerItem,
  openTab,
  pressButton,
  sellPlan,
  test,
} from '../support';
import type { TestGym } from '../support';
import { createDevice, postPunch } from '../support/devices';
import { SERVER_URL } from '../support/environment';

async function createEnrolledMember(gym: TestGym, biometricId: string) {
  const member = await createMember(gym, { biometricId });
  const plan = await createPlan(gym);
  await sellPlan(gym, { memberId: member.id, planId: plan.id });
}

async function openEmptyAttendance(page: Page, email: string) {
  await openApp(page, email);
  await openTab(page, 'Check-in');
  await expect(page.getByText('Nobody is inside')).toBeVisible();
}

test('linking an unmatched ID puts the member inside', async ({
  page,
  gym,
}) => {
  await createEnrolledMember(gym, '42');
  await postPunch(await createDevice(gym), '99');
  await openEmptyAttendance(page, gym.ownerEmail);

  await openTab(page, 'Unmatched 1');
  await pressButton(page, 'Link ID 99');
  await pressButton(page, /Ben Okafor/);
  await page.getByRole('dialog').getByText('Link ID 99').click();

  await expect(page.getByText('Every punch is matched')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Inside now 1' })).toBeVisible();
});

test('a member added from an unmatched ID gets its punch as a visit', async ({
  page,
  gym,
}) => {
  await postPunch(await createDevice(gym), '99');
  await openEmptyAttendance(page, gym.ownerEmail);
  await openTab(page, 'Unmatched 1');
  await pressButton(page, 'Link ID 99');

  await pressButton(page, 'New member');
  await fillField(page, 'Name', 'Ben Okafor');
  await fillField(page, 'Phone', '415 555 0132');
  await pressButton(page, 'Save and choose a plan');
  await pressButton(page, 'Not now');

  await expect(page.getByRole('tab', { name: 'Inside now 1' })).toBeVisible();
});

test('renewing resolves a punch without an active plan', async ({
  page,
  gym,
}) => {
  await createMember(gym, { biometricId: '42' });
  await createPlan(gym);
  const device = await createDevice(gym);
  await openEmptyAttendance(page, gym.ownerEmail);

  await postPunch(device, '42');
  await pressButton(page, 'Resolve Ben Okafor');
  await pressButton(page, 'Renew plan');
  await pressButton(page, 'Sell and collect $60.00');
  await page.getByRole('button', { name: 'Share PDF' }).waitFor();

  await page.goto('/');
  await openTab(page, 'Check-in');
  await expect(
    page.getByRole('button', { name: 'Check out Ben Okafor' }),
  ).toBeVisible();
});

test('a new terminal shows as connected after its handshake', async ({
  page,
  gym,
}) => {
  const serialNumber = randomUUID();
  await openApp(page, gym.ownerEmail);
  await openDrawerItem(page, 'Terminals');
  await pressButton(page, 'Add terminal');
  await fillField(page, 'Name', 'Front door');
  await fillField(page, 'Serial number', serialNumber);
  await pressButton(page, 'Save terminal');
  await expect(page.getByText('Waiting for the terminal')).toBeVisible();

  await fetch(`${SERVER_URL}/iclock/cdata?SN=${serialNumber}&options=all`);

  await expect(page.getByRole('heading', { name: 'Connected' })).toBeVisible();
});

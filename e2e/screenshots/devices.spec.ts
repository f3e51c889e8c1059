import type { Page } from '@playwright/test';
import {
  captureNarrowScreen,
  captureScreen,
  DEMO_OWNER,
  failRequests,
  fillField,
  openApp,
  openDrawerItem,
  openTab,
  pressButton,
  stubResponse,
  test,
} from '../support';
import { createDevice, postPunch } from '../support/devices';

async function openUnmatched(page: Page) {
  await page.getByRole('tab', { name: /^Unmatched/ }).click();
}

test('flagged visit', async ({ page }) => {
  await openApp(page, DEMO_OWNER);
  await openTab(page, 'Check-in');
  await page.getByRole('button', { name: /^Resolve/ }).waitFor();
  await captureScreen(page, 'inside-now');
  await captureNarrowScreen(page, 'inside-now');

  await pressButton(page, /^Resolve/);
  await captureScreen(page, 'resolve');
  await captureNarrowScreen(page, 'resolve');
});

test('unmatched punches', async ({ page }) => {
  await openApp(page, DEMO_OWNER);
  await openTab(page, 'Check-in');
  await openUnmatched(page);
  await page.getByText('ID 731', { exact: true }).waitFor();
  await captureScreen(page, 'unmatched');
  await captureNarrowScreen(page, 'unmatched');

  await pressButton(page, 'Link ID 731');
  const member = page.getByRole('button', { name: /Monthly/ }).first();
  await member.waitFor();
  await captureScreen(page, 'link');
  await member.click();
  await captureScreen(page, 'link-confirm');
});

test('ignored punches', async ({ page, gym }) => {
  await postPunch(await createDevice(gym), '7');
  await openApp(page, gym.ownerEmail);
  await openTab(page, 'Check-in');
  await openUnmatched(page);
  await pressButton(page, 'Ignore ID 7');
  await page.getByText('Every punch is matched').waitFor();
  await captureScreen(page, 'unmatched-empty');

  await page.getByText('Ignored 1').click();
  await page.getByText('Restore').waitFor();
  await captureScreen(page, 'ignored');
});

test('terminals', async ({ page }) => {
  await openApp(page, DEMO_OWNER);
  await openDrawerItem(page, 'Terminals');
  await page.getByText('Turnstile').waitFor();
  await captureScreen(page, 'list');

  await pressButton(page, /Front door/);
  await captureScreen(page, 'details');
  await pressButton(page, /Punches not counted/);
  await page.getByText('ID 117').waitFor();
  await captureScreen(page, 'wrong-time');
  await openTab(page, 'Unreadable');
  await page.getByText(/^Received/).waitFor();
  await captureScreen(page, 'unreadable');
});

test('first terminal', async ({ page, gym }) => {
  await openApp(page, gym.ownerEmail);
  await openDrawerItem(page, 'Terminals');
  await page.getByText('No terminals yet').waitFor();
  await captureScreen(page, 'empty');

  await pressButton(page, 'Add terminal');
  await pressButton(page, 'Save terminal');
  await captureScreen(page, 'form-errors');

  await fillField(page, 'Name', 'Side entrance turnstile by the car park');
  await page.getByText('Other', { exact: true }).click();
  await pressButton(page, 'Save terminal');
  await page.getByTestId('device-key').waitFor();
  await captureNarrowScreen(page, 'key');

  await pressButton(page, 'I’ve saved it');
  await page.getByText('Waiting for the terminal').waitFor();
  await captureScreen(page, 'set-up');
  await captureNarrowScreen(page, 'set-up');
});

test('new address', async ({ page, gym }) => {
  const device = await createDevice(gym);
  const changes = {
    serialNumber: 'CQZ7232460001',
    pinnedAddress: '203.0.113.1',
    pendingAddress: '203.0.113.87',
    lastSeenAt: device.createdAt,
    syncState: 'address_changed',
  };
  await stubResponse(page, '/devices', {
    items: [{ ...device, ...changes }],
    nextCursor: null,
  });
  await openApp(page, gym.ownerEmail);
  await openTab(page, 'Check-in');
  await page.getByText('Needs approval').waitFor();
  await captureNarrowScreen(page, 'badge-needs-approval');

  await pressButton(page, /Needs approval/);
  await captureScreen(page, 'new-address');
});

test('load failure', async ({ page, gym }) => {
  await failRequests(page, '/devices');
  await openApp(page, gym.ownerEmail);
  await openDrawerItem(page, 'Terminals');
  await page.getByRole('button', { name: /Retry|Try again/ }).waitFor();
  await captureScreen(page, 'error');
});

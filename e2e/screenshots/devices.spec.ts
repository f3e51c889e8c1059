import { randomUUID } from 'node:crypto';
import type { SyncState } from '../../src/api/generated/endpoints';
import {
  captureNarrowScreen,
  captureRequestStates,
  captureScreen,
  createUser,
  DEMO_OWNER,
  fillField,
  openApp,
  openDrawerItem,
  openTab,
  pressButton,
  stubResponse,
  test,
} from '../support';
import { createDevice } from '../support/devices';

const FAULT_STATES: readonly SyncState[] = [
  'offline',
  'wrong_clock',
  'wrong_mode',
];

test('terminals', async ({ page }) => {
  await openApp(page, DEMO_OWNER);
  await openDrawerItem(page, 'Terminals');
  await page.getByText('Turnstile').waitFor();
  await captureScreen(page, 'list');

  await pressButton(page, /Front door/);
  await captureScreen(page, 'details');

  await pressButton(page, /^How to connect it/);
  await captureScreen(page, 'steps');
  await pressButton(page, /^Close$/);

  await pressButton(page, 'Remove terminal');
  await captureScreen(page, 'remove');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'Edit terminal');
  await captureScreen(page, 'edit');
  await pressButton(page, /^Close$/);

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
  await captureScreen(page, 'key');
  await captureNarrowScreen(page, 'key');

  await pressButton(page, 'I’ve saved it');
  await page.getByText('Waiting for the terminal').waitFor();
  await captureScreen(page, 'set-up');
  await captureNarrowScreen(page, 'set-up');

  await pressButton(page, 'Replace key');
  await captureScreen(page, 'replace-key');
  await pressButton(page, 'Cancel');

  await pressButton(page, /Punches not counted/);
  await page.getByText('No punches with a wrong time').waitFor();
  await captureScreen(page, 'wrong-time-empty');
});

test('no terminals, at the front desk', async ({ page, gym }) => {
  const { email } = await createUser(gym, 'staff');
  await openApp(page, email);
  await openDrawerItem(page, 'Terminals');
  await page.getByText('No terminals yet').waitFor();
  await captureScreen(page, 'empty-staff');
});

test('faults', async ({ page, gym }) => {
  const device = await createDevice(gym);
  const items = FAULT_STATES.map((syncState, index) => ({
    ...device,
    id: randomUUID(),
    name: `Side entrance turnstile by the car park ${index + 1}`,
    lastSeenAt: device.createdAt,
    syncState,
  }));
  await stubResponse(page, '/devices', { items, nextCursor: null });
  await openApp(page, gym.ownerEmail);
  await openDrawerItem(page, 'Terminals');
  await page.getByText('Wrong mode').waitFor();
  await captureNarrowScreen(page, 'list');

  for (const { name, syncState } of items) {
    await pressButton(page, name);
    await captureScreen(page, `fault-${syncState}`);
    await pressButton(page, 'Back');
  }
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
  await captureNarrowScreen(page, 'new-address');
});

test('removed on another phone', async ({ page, gym }) => {
  const { id } = await createDevice(gym);
  await openApp(page, gym.ownerEmail);
  await openDrawerItem(page, 'Terminals');
  await pressButton(page, /Front door/);
  await gym.api.delete(`/devices/${id}`);
  await page.getByText('This terminal was removed').waitFor();
  await captureScreen(page, 'removed');
});

test('list request states', async ({ page, gym }) => {
  await openApp(page, gym.ownerEmail);
  await captureRequestStates(page, {
    name: 'list',
    requests: '/devices',
    open: () => openDrawerItem(page, 'Terminals'),
  });
});

test('rejected punches request states', async ({ page, gym }) => {
  await createDevice(gym);
  await openApp(page, gym.ownerEmail);
  await openDrawerItem(page, 'Terminals');
  await pressButton(page, /Front door/);
  await captureRequestStates(page, {
    name: 'wrong-time',
    requests: /flagged-punches$/,
    open: () => pressButton(page, /Punches not counted/),
  });
});

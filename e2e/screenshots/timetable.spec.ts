import {
  captureNarrowScreen,
  captureRequestStates,
  captureScreen,
  DEMO_OWNER,
  fillField,
  getLocalDate,
  openApp,
  openDrawerItem,
  pickDateTime,
  pressButton,
  test,
} from '../support';
import { bookSlot, createSlots, LONG_CLASS_NAME } from '../support/classes';
import { createMemberWithPlan } from '../support/memberSteps';

test('batches', async ({ page }) => {
  await openApp(page, DEMO_OWNER);
  await openDrawerItem(page, 'Batches');
  await page.getByRole('button', { name: /^Spin Tue/ }).waitFor();
  await captureScreen(page, 'batches');
  await captureNarrowScreen(page, 'batches');

  await pressButton(page, /^Spin Tue/);
  await pickDateTime(page, 'Starts at', '10:00');
  await fillField(page, 'Room', 'Studio A');
  await pressButton(page, 'Save changes');
  await page.getByText('HIIT Circuit is in this room at that time.').waitFor();
  await captureScreen(page, 'batch-form-clash');
  await captureNarrowScreen(
    page,
    'batch-form-clash',
    page.getByText('is in this room'),
  );

  await page.getByRole('checkbox', { name: 'Tue' }).click();
  await pressButton(page, 'Save changes');
  await page.getByText('Remove 1 day?').waitFor();
  await captureScreen(page, 'remove-weekday');
  await pressButton(page, 'Go back');

  await pressButton(page, 'End batch');
  await captureScreen(page, 'end-batch');
});

test('first batch', async ({ page, gym }) => {
  await openApp(page, gym.ownerEmail);
  await openDrawerItem(page, 'Batches');
  await page.getByText('Create your first batch').waitFor();
  await captureScreen(page, 'batches-empty');
  await page.getByRole('radio', { name: 'Ended' }).click();
  await page.getByText('No ended batches').waitFor();
  await captureScreen(page, 'batches-ended-empty');

  await page.getByRole('radio', { name: 'Running' }).click();
  await pressButton(page, 'Add batch');
  await page.getByText('Save batch').waitFor();
  await captureScreen(page, 'batch-form');
  await pressButton(page, 'Save batch');
  await captureScreen(page, 'batch-form-errors');
});

test('batch with a long name and an end date', async ({ page, gym }) => {
  const [slot] = await createSlots(gym, { name: LONG_CLASS_NAME });
  await gym.api.post(`/batches/${slot.batchId}/ending`, {
    endDate: getLocalDate(10),
  });
  await openApp(page, gym.ownerEmail);
  await openDrawerItem(page, 'Batches');
  await page.getByText(/^Ends /).waitFor();
  await captureNarrowScreen(page, 'batches-long');
});

test('batches states', async ({ page, gym }) => {
  await openApp(page, gym.ownerEmail);
  await captureRequestStates(page, {
    name: 'batches',
    requests: '/batches',
    open: () => openDrawerItem(page, 'Batches'),
  });
});

test('batch form states', async ({ page, gym }) => {
  await openApp(page, gym.ownerEmail);
  await openDrawerItem(page, 'Batches');
  await captureRequestStates(page, {
    name: 'batch-form',
    requests: '/trainers',
    open: () => pressButton(page, 'Add batch'),
  });
});

test('closure', async ({ page, gym }) => {
  const [, , slot] = await createSlots(gym);
  await bookSlot(gym, slot.id, (await createMemberWithPlan(gym)).id);
  await openApp(page, gym.ownerEmail);
  await openDrawerItem(page, 'Closures');
  await page.getByText('No closures ahead').waitFor();
  await captureScreen(page, 'closures-empty');

  await pressButton(page, 'Close a branch');
  await pressButton(page, 'Close Riverside');
  await captureScreen(page, 'closure-form-errors');
  await pickDateTime(page, 'First day', getLocalDate(2));
  await pickDateTime(page, 'Last day', getLocalDate(3));
  await fillField(page, 'Reason', 'Public holiday');
  await page.getByRole('switch', { name: /Extend plans/ }).click();
  await page.getByTestId('closure-preview').waitFor();
  await captureScreen(page, 'closure-form');
  await captureNarrowScreen(page, 'closure-form');

  await pressButton(page, 'Close Riverside');
  await captureScreen(page, 'closure-confirm');
  await pressButton(page, 'Close branch');
  await page.getByRole('heading', { name: 'Closures' }).waitFor();
  await captureScreen(page, 'closures');
  await page.getByRole('status').waitFor({ state: 'hidden' });
  await captureNarrowScreen(page, 'closures');

  await pressButton(page, /^Reopen/);
  await captureScreen(page, 'reopen');
});

test('closures states', async ({ page, gym }) => {
  await openApp(page, gym.ownerEmail);
  await captureRequestStates(page, {
    name: 'closures',
    requests: '/closures',
    open: () => openDrawerItem(page, 'Closures'),
  });
});

import { randomUUID } from 'node:crypto';
import {
  captureNarrowScreen,
  captureRequestStates,
  captureScreen,
  createMember,
  createUser,
  DEMO_OWNER,
  fillField,
  getDemoEmail,
  LONG_NAME,
  openApp,
  openTab,
  pressButton,
  setOffline,
  test,
} from '../support';
import {
  bookSlot,
  createSlots,
  getLocalTime,
  LONG_CLASS_NAME,
  openNextTuesday,
  pressSheetClose,
} from '../support/classes';
import { createMemberWithPlan } from '../support/memberSteps';

test('trainer', async ({ page }) => {
  await openApp(page, getDemoEmail('trainer'));
  await page.getByText('Classes run').waitFor();
  await captureScreen(page, 'trainer-today');
  await pressButton(page, /^Your batches/);
  await page.getByText(/spots/).first().waitFor();
  await captureScreen(page, 'trainer-batches');
  await pressButton(page, 'Back');
  await openTab(page, 'Profile');
  await captureScreen(page, 'trainer-profile');

  await openTab(page, 'Classes');
  await pressButton(page, 'Previous week');
  await page.getByRole('radio', { name: /^Thursday/ }).click();
  await page
    .getByRole('button', { name: /^HIIT Circuit at/ })
    .last()
    .waitFor();
  await captureScreen(page, 'trainer-day');
  await page
    .getByRole('button', { name: /^HIIT Circuit at/ })
    .last()
    .click();
  await page.getByRole('checkbox').first().waitFor();
  await captureScreen(page, 'trainer-roster');
});

test('trainer before a class, with long names', async ({ page, gym }) => {
  const trainer = await createUser(gym, 'trainer', LONG_NAME);
  const [slot] = await createSlots(gym, {
    name: LONG_CLASS_NAME,
    trainerId: trainer.id,
    room: 'Main floor',
    startTime: await getLocalTime(gym, 30),
  });
  for (const name of [LONG_NAME, 'Ben Okafor']) {
    await bookSlot(
      gym,
      slot.id,
      (await createMemberWithPlan(gym, { name })).id,
    );
  }
  await openApp(page, trainer.email);
  await page.getByText('Open roster').waitFor();
  await captureScreen(page, 'trainer-today-long');
  await captureNarrowScreen(page, 'trainer-today-long');

  await pressButton(page, 'Open roster');
  await page.getByText('Mark all present').waitFor();
  await captureNarrowScreen(page, 'trainer-roster-long');
  await setOffline(page, true);
  await pressButton(page, 'Mark all present');
  await page.getByText(/^Not marked\./).waitFor();
  await captureScreen(page, 'trainer-mark-offline');
});

test('trainer without classes', async ({ page, gym }) => {
  await openApp(page, (await createUser(gym, 'trainer')).email);
  await page.getByText('No classes in the next 7 days').waitFor();
  await captureScreen(page, 'trainer-today-empty');
  await pressButton(page, /^Your batches/);
  await page.getByText('No batches yet').waitFor();
  await captureScreen(page, 'trainer-batches-empty');
});

test('Today states', async ({ page, gym }) => {
  const { email } = await createUser(gym, 'trainer');
  await captureRequestStates(page, {
    name: 'trainer-today',
    requests: '/slots',
    open: () => openApp(page, email),
  });
});

test('desk roster', async ({ page }) => {
  await openApp(page, DEMO_OWNER);
  await openNextTuesday(page);
  await pressButton(page, /^Spin at/);
  await page.getByRole('heading', { name: 'Booked' }).waitFor();
  await captureScreen(page, 'desk-roster');

  await pressButton(page, 'Book a member');
  await page
    .getByRole('button', { name: /^(Book|Waitlist) A/ })
    .first()
    .waitFor();
  await captureScreen(page, 'book-member');
  await page.getByRole('searchbox').fill('Zzyzx');
  await page.getByText('No matches').waitFor();
  await captureScreen(page, 'book-member-no-results');
});

test('changes to one class', async ({ page, gym }) => {
  const [slot] = await createSlots(gym, { capacity: 1 });
  await bookSlot(gym, slot.id, (await createMemberWithPlan(gym)).id);
  const waiting = await createMemberWithPlan(gym, { name: 'Carla Mendes' });
  await gym.api.post('/waitlist-entries', {
    id: randomUUID(),
    slotId: slot.id,
    memberId: waiting.id,
  });
  await openApp(page, gym.ownerEmail);
  await pressButton(page, /^Spin at/);
  await page.getByText('1st in line').waitFor();
  await captureScreen(page, 'desk-roster-waitlist');

  await pressButton(page, /Ben Okafor/);
  await captureScreen(page, 'entry-menu');
  await pressButton(page, 'Cancel booking');
  await page.getByText('Cancel booking?').waitFor();
  await captureScreen(page, 'cancel-booking');
  await pressButton(page, 'Keep it');

  await pressButton(page, 'Change this class');
  await captureScreen(page, 'slot-menu');
  await pressButton(page, /^Change capacity/);
  await page.getByText('Save capacity').waitFor();
  await captureScreen(page, 'capacity');
  await pressSheetClose(page);

  await pressButton(page, 'Change this class');
  await pressButton(page, /^Name a substitute/);
  await page.getByRole('button', { name: /^Trainer/ }).waitFor();
  await captureScreen(page, 'substitute');
  await pressSheetClose(page);

  await pressButton(page, 'Change this class');
  await pressButton(page, 'Cancel class');
  await fillField(page, 'Reason', 'The trainer is unwell');
  await captureScreen(page, 'cancel-slot');
  await pressButton(page, /^Cancel and tell/);
  await page.getByText('This class is cancelled').waitFor();
  await captureScreen(page, 'cancelled');
});

test('empty roster', async ({ page, gym }) => {
  await createSlots(gym);
  await createMember(gym);
  await openApp(page, gym.ownerEmail);
  await pressButton(page, /^Spin at/);
  await page.getByText('Nobody has booked yet').waitFor();
  await captureScreen(page, 'empty');

  await pressButton(page, 'Book a member');
  await pressButton(page, 'Book Ben Okafor');
  await page.getByRole('heading', { name: 'No active plan' }).waitFor();
  await captureScreen(page, 'book-member-refused');
});

test('roster states', async ({ page, gym }) => {
  const trainer = await createUser(gym, 'trainer');
  await createSlots(gym, { trainerId: trainer.id });
  await openApp(page, trainer.email);
  await captureRequestStates(page, {
    name: 'roster',
    requests: /\/roster$/,
    open: () => pressButton(page, 'Open roster'),
  });
});

test('roster handed to a substitute', async ({ page, gym }) => {
  const trainer = await createUser(gym, 'trainer');
  const substitute = await createUser(gym, 'trainer', 'Priya Raman');
  const [slot] = await createSlots(gym, { trainerId: trainer.id });
  await openApp(page, trainer.email);
  await pressButton(page, 'Open roster');
  await page.getByText('Nobody has booked yet').waitFor();
  await gym.api.patch(`/slots/${slot.id}`, { trainerId: substitute.id });
  await page.getByText('Not available').waitFor();
  await captureScreen(page, 'roster-denied');
});

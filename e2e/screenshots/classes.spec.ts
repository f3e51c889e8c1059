import {
  captureNarrowScreen,
  captureRequestStates,
  captureScreen,
  createMember,
  createPlan,
  createUniqueEmail,
  createUser,
  DEMO_OWNER,
  getDemoEmail,
  LONG_NAME,
  openApp,
  openTab,
  pressButton,
  sellPlan,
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

test('member schedule', async ({ page }) => {
  await openApp(page, getDemoEmail('member'));
  await pressButton(page, /2nd on waitlist/);
  await captureScreen(page, 'member-waitlist-sheet');
  await pressSheetClose(page);

  await openNextTuesday(page);
  await page.getByRole('status').waitFor({ state: 'hidden' });
  await captureScreen(page, 'member-day');
  await captureNarrowScreen(page, 'member-day');
  await pressButton(page, /^Dance Fit at/);
  await captureScreen(page, 'member-slot-sheet');
  await pressSheetClose(page);
  await openTab(page, 'Week');
  await captureScreen(page, 'member-week');

  await pressButton(page, 'Filter by trainer');
  await captureScreen(page, 'trainer-filter');
  await page.getByRole('radio', { name: 'Marcus Bell' }).click();
  await pressButton(page, 'Filter by branch');
  await captureScreen(page, 'branch-filter');
});

test('late cancellation', async ({ page, gym }) => {
  const trainer = await createUser(gym, 'trainer', LONG_NAME);
  const [slot] = await createSlots(gym, {
    name: LONG_CLASS_NAME,
    trainerId: trainer.id,
    room: 'Main floor',
    startTime: await getLocalTime(gym, 90),
  });
  const member = await createMemberWithPlan(gym);
  await bookSlot(gym, slot.id, member.id);
  await openApp(page, member.email);
  await pressButton(page, new RegExp(`^${LONG_CLASS_NAME}`));
  await page.getByText('The time to cancel has passed').waitFor();
  await captureScreen(page, 'late-cancellation');
  await captureNarrowScreen(page, 'late-cancellation');
  await pressSheetClose(page);

  await openTab(page, 'Classes');
  await page.getByText('Booked', { exact: true }).waitFor();
  await captureNarrowScreen(page, 'member-day-long');
  await openTab(page, 'Week');
  await captureNarrowScreen(page, 'member-week-long');
});

test('member without a plan', async ({ page, gym }) => {
  await createSlots(gym);
  const email = createUniqueEmail();
  await createMember(gym, { email });
  await openApp(page, email);
  await openTab(page, 'Classes');
  await page.getByText('Choose a plan at the front desk to book.').waitFor();
  await captureScreen(page, 'member-no-plan');
  await pressButton(page, /^Spin at/);
  await captureScreen(page, 'member-no-plan-sheet');
});

test('refusals', async ({ page, gym }) => {
  const [slot] = await createSlots(gym);
  await createSlots(gym, { name: 'Yoga', startTime: '19:00' });
  const email = createUniqueEmail();
  const member = await createMember(gym, { email });
  const plan = await createPlan(gym, { maxBookingsPerWeek: 1 });
  await sellPlan(gym, { memberId: member.id, planId: plan.id });
  await bookSlot(gym, slot.id, member.id);
  await openApp(page, email);
  await pressButton(page, 'Book a class');
  await pressButton(page, 'Book: Yoga');
  await page.getByText('Weekly limit reached').waitFor();
  await captureScreen(page, 'refusal-weekly-limit');
  await pressButton(page, /^OK$/);

  await setOffline(page, true);
  await pressButton(page, 'Book: Yoga');
  await page.getByText(/needs a connection/).waitFor();
  await captureScreen(page, 'refusal-offline');
});

test('full and cancelled classes', async ({ page, gym }) => {
  const [fullSlot] = await createSlots(gym, { capacity: 1 });
  const [slot] = await createSlots(gym, { name: 'Yoga', startTime: '19:00' });
  await bookSlot(gym, fullSlot.id, (await createMemberWithPlan(gym)).id);
  await gym.api.post(`/slots/${slot.id}/cancellation`, {
    reason: 'The trainer is unwell',
  });
  await openApp(page, (await createMemberWithPlan(gym)).email);
  await pressButton(page, 'Book a class');
  await page.getByText('Join waitlist').waitFor();
  await captureScreen(page, 'member-full-and-cancelled');
  await pressButton(page, /^Yoga at/);
  await captureScreen(page, 'member-cancelled-sheet');
});

test('desk schedule', async ({ page }) => {
  await openApp(page, DEMO_OWNER);
  await openNextTuesday(page);
  await captureScreen(page, 'desk-day');
  await captureNarrowScreen(page, 'desk-day');
  await pressButton(page, 'Previous week');
  await openTab(page, 'Week');
  await page
    .getByRole('button', { name: /^HIIT Circuit at/ })
    .first()
    .waitFor();
  await captureScreen(page, 'desk-week');
});

test('the desk books for a member without a plan', async ({ page, gym }) => {
  await createSlots(gym);
  const member = await createMember(gym, { name: LONG_NAME });
  await openApp(page, gym.ownerEmail);
  await openTab(page, 'Members');
  await pressButton(page, member.name);
  await openTab(page, 'Bookings');
  await pressButton(page, 'Book a class');
  await page.getByText(/^No active plan on/).waitFor();
  await captureScreen(page, 'desk-book-no-plan');
});

test('empty schedule', async ({ page, gym }) => {
  await openApp(page, gym.ownerEmail);
  await openTab(page, 'Classes');
  await page.getByText('No classes scheduled yet').waitFor();
  await captureScreen(page, 'schedule-empty');

  await createSlots(gym, { weekdays: [3] });
  await pressButton(page, 'Next week');
  await page.getByText('See Wednesday’s classes').waitFor();
  await captureScreen(page, 'schedule-empty-day');
});

test('schedule states', async ({ page, gym }) => {
  await openApp(page, (await createMemberWithPlan(gym)).email);
  await captureRequestStates(page, {
    name: 'schedule',
    requests: '/slots',
    open: () => openTab(page, 'Classes'),
  });
});

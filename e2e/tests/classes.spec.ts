import { randomUUID } from 'node:crypto';
import type { Slot } from '../../src/api/generated/endpoints';
import {
  createMember,
  createPlan,
  createUniqueEmail,
  createUser,
  expect,
  fillField,
  openApp,
  openDrawerItem,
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
  openScheduleDay,
} from '../support/classes';
import { pickDateTime } from '../support/deskSteps';
import { createMemberWithPlan } from '../support/memberSteps';

test('a member books in two taps from Home', async ({ page, gym }) => {
  const [slot] = await createSlots(gym);
  await openApp(page, (await createMemberWithPlan(gym)).email);

  await pressButton(page, 'Book a class');
  await pressButton(page, 'Book: Spin');

  await expect(page.getByText('Spin booked')).toBeVisible();
  expect((await gym.api.get<Slot>(`/slots/${slot.id}`)).bookedCount).toBe(1);
});

test('booking takes two taps also after the schedule was left on a past week', async ({
  page,
  gym,
}) => {
  await createSlots(gym);
  await openApp(page, (await createMemberWithPlan(gym)).email);
  await openTab(page, 'Classes');
  await pressButton(page, 'Previous week');
  await openTab(page, 'Week');
  await openTab(page, 'Home');

  await pressButton(page, 'Book a class');
  await pressButton(page, 'Book: Spin');

  await expect(page.getByText('Spin booked')).toBeVisible();
});

test('a member cancels a booking from Home', async ({ page, gym }) => {
  const [slot] = await createSlots(gym);
  const member = await createMemberWithPlan(gym);
  await bookSlot(gym, slot.id, member.id);
  await openApp(page, member.email);

  await pressButton(page, /^Spin Today/);
  await pressButton(page, 'Cancel booking');

  await expect(page.getByText('Nothing booked yet')).toBeVisible();
  expect((await gym.api.get<Slot>(`/slots/${slot.id}`)).bookedCount).toBe(0);
});

test('a parent books one class for two children', async ({ page, gym }) => {
  const [slot] = await createSlots(gym);
  const { email } = await createMemberWithPlan(gym);
  await createMemberWithPlan(gym, { email, name: 'Ada Okafor' });
  await createMemberWithPlan(gym, { email, name: 'Obi Okafor' });
  await openApp(page, email);
  await pressButton(page, 'Book a class');

  for (const name of ['Ada', 'Obi']) {
    await page.getByRole('radio', { name }).click();
    await pressButton(page, 'Book: Spin');
    await page.getByRole('button', { name: /^Spin at.*Booked$/ }).waitFor();
  }

  expect(await gym.api.get(`/slots/${slot.id}/roster`)).toMatchObject({
    booked: [{ name: 'Ada Okafor' }, { name: 'Obi Okafor' }],
  });
});

test('an open schedule offers booking once the desk has sold a plan', async ({
  page,
  gym,
}) => {
  await createSlots(gym);
  const email = createUniqueEmail();
  const member = await createMember(gym, { email });
  const plan = await createPlan(gym);
  await openApp(page, email);
  await openTab(page, 'Classes');
  await page.getByText('Choose a plan at the front desk to book.').waitFor();

  await sellPlan(gym, { memberId: member.id, planId: plan.id });

  await expect(page.getByRole('button', { name: 'Book: Spin' })).toBeVisible();
});

test('a booking without a connection succeeds on retry', async ({
  page,
  gym,
}) => {
  const [, slot] = await createSlots(gym);
  await openApp(page, (await createMemberWithPlan(gym)).email);
  await openScheduleDay(page, slot);
  await expect(page.getByRole('button', { name: 'Book: Spin' })).toBeVisible();

  await setOffline(page, true);
  await pressButton(page, 'Book: Spin');
  await expect(page.getByText(/Booking Spin needs a connection/)).toBeVisible();
  const reconnection = page.waitForResponse(/\/slots/);
  await setOffline(page, false);
  await reconnection;
  await pressButton(page, 'Try again');

  await expect(page.getByText('Spin booked')).toBeVisible();
});

test('a waiting member sees their promotion without refreshing', async ({
  page,
  gym,
}) => {
  const [, slot] = await createSlots(gym, { capacity: 1 });
  const booking = await bookSlot(
    gym,
    slot.id,
    (await createMemberWithPlan(gym)).id,
  );
  await openApp(page, (await createMemberWithPlan(gym)).email);
  await openScheduleDay(page, slot);
  await pressButton(page, 'Join waitlist: Spin');
  await expect(
    page.getByRole('button', { name: /^Spin at.*1st on waitlist$/ }),
  ).toBeVisible();

  await gym.api.post(`/bookings/${booking.id}/cancellation`);

  await expect(
    page.getByRole('button', { name: /^Spin at.*Booked$/ }),
  ).toBeVisible();
});

test('a trainer marks a member present, who is then inside', async ({
  page,
  gym,
}) => {
  const trainer = await createUser(gym, 'trainer');
  const [slot] = await createSlots(gym, {
    trainerId: trainer.id,
    startTime: await getLocalTime(gym, 30),
  });
  const member = await createMemberWithPlan(gym);
  await bookSlot(gym, slot.id, member.id);
  await openApp(page, trainer.email);

  await pressButton(page, 'Open roster');
  await page.getByRole('checkbox', { name: `${member.name} present` }).click();

  await expect
    .poll(() => gym.api.get('/attendance/open'))
    .toMatchObject({ items: [{ memberId: member.id, source: 'roster' }] });
});

test('the desk creates a batch', async ({ page, gym }) => {
  await createUser(gym, 'trainer', 'Priya Raman');
  await openApp(page, gym.ownerEmail);
  await openDrawerItem(page, 'Batches');
  await pressButton(page, 'Add batch');

  await fillField(page, 'Name', 'Sunrise Yoga');
  await pressButton(page, /^Trainer/);
  await page.getByRole('radio', { name: /Priya Raman/ }).click();
  await page.getByRole('checkbox', { name: 'Tue' }).click();
  await pickDateTime(page, 'Starts at', '06:30');
  await fillField(page, 'Capacity', '14');
  await pressButton(page, 'Save batch');

  await expect(
    page.getByRole('button', {
      name: /^Sunrise Yoga Tue · 6:30 Priya · 14 spots/,
    }),
  ).toBeVisible();
});

test('reopening a branch lets a member book its class again', async ({
  page,
  gym,
}) => {
  const [slot] = await createSlots(gym);
  const member = await createMemberWithPlan(gym);
  await bookSlot(gym, slot.id, member.id);
  await gym.api.post('/closures', {
    id: randomUUID(),
    branchId: gym.branchId,
    startDate: slot.localDate,
    endDate: slot.localDate,
    reason: 'Entered by mistake',
    extendsPlans: false,
  });
  await openApp(page, gym.ownerEmail);
  await openDrawerItem(page, 'Closures');

  await pressButton(page, /^Reopen/);
  await pressButton(page, 'Reopen branch');

  await expect(page.getByText('No closures ahead')).toBeVisible();
  await openApp(page, member.email);
  await openScheduleDay(page, slot);
  await expect(page.getByRole('button', { name: 'Book: Spin' })).toBeVisible();
});

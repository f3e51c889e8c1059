import type { Page } from '@playwright/test';
import {
  captureNarrowScreen,
  captureScreen,
  createUser,
  DEMO_OWNER,
  expect,
  failRequests,
  fillField,
  getDemoEmail,
  getLocalDate,
  openApp,
  openDrawerItem,
  openTab,
  pressButton,
  restoreRequests,
  stallRequests,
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

/** Opens next week's Tuesday, on which the demo gym has five classes. */
async function openNextTuesday(page: Page): Promise<void> {
  await openTab(page, 'Classes');
  await pressButton(page, 'Next week');
  await page.getByRole('radio', { name: /^Tuesday/ }).click();
  await expect(
    page.getByRole('button', { name: /^Dance Fit at/ }),
  ).toBeVisible();
}

async function closeSheet(page: Page): Promise<void> {
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Close', exact: true })
    .click();
}

test('member schedule', async ({ page }) => {
  await openApp(page, getDemoEmail('member'));
  await page.getByText('2nd on waitlist').scrollIntoViewIfNeeded();
  await captureScreen(page, 'member-home');
  await pressButton(page, /2nd on waitlist/);
  await captureScreen(page, 'member-waitlist-sheet');
  await closeSheet(page);

  await openNextTuesday(page);
  await captureScreen(page, 'member-day');
  await captureNarrowScreen(page, 'member-day');
  await pressButton(page, 'Previous week');
  await openTab(page, 'Week');
  await expect(
    page.getByRole('button', { name: /^HIIT Circuit at/ }).first(),
  ).toBeVisible();
  await captureScreen(page, 'member-week');
});

test('late cancellation and refusal', async ({ page, gym }) => {
  const name = 'Advanced Olympic Weightlifting Technique';
  const [slot] = await createSlots(gym, {
    name,
    room: 'Main floor',
    startTime: await getLocalTime(gym, 90),
  });
  const member = await createMemberWithPlan(gym, { dayCount: 2 });
  await bookSlot(gym, slot.id, member.id);
  await openApp(page, member.email);
  await pressButton(page, new RegExp(`^${name}`));
  await expect(
    page.getByText('It’s past the cancellation cut-off'),
  ).toBeVisible();
  await captureScreen(page, 'late-cancellation');
  await closeSheet(page);

  await openScheduleDay(page, { localDate: getLocalDate(3) });
  await expect(page.getByText('No active plan on this day')).toBeVisible();
  await captureScreen(page, 'member-no-plan');
  await pressButton(page, `Book: ${name}`);
  await expect(
    page.getByRole('heading', { name: 'No active plan' }),
  ).toBeVisible();
  await captureScreen(page, 'refusal');
});

test('trainer', async ({ page }) => {
  await openApp(page, getDemoEmail('trainer'));
  await expect(page.getByText('Classes run')).toBeVisible();
  await captureScreen(page, 'trainer-today');

  await openTab(page, 'Classes');
  await pressButton(page, 'Previous week');
  await page.getByRole('radio', { name: /^Thursday/ }).click();
  await pressButton(page, /^HIIT Circuit at/);
  await expect(page.getByRole('checkbox').first()).toBeVisible();
  await captureScreen(page, 'trainer-roster');
  await captureNarrowScreen(page, 'trainer-roster');
});

test('desk schedule and roster', async ({ page }) => {
  await openApp(page, DEMO_OWNER);
  await page.getByTestId('slot').scrollIntoViewIfNeeded();
  await captureScreen(page, 'dashboard-next-class');
  await openNextTuesday(page);
  await captureScreen(page, 'desk-day');
  await captureNarrowScreen(page, 'desk-day');

  await pressButton(page, /^Spin at/);
  await expect(page.getByRole('heading', { name: 'Booked' })).toBeVisible();
  await captureScreen(page, 'desk-roster');
  await pressButton(page, 'Book a member');
  await expect(
    page.getByRole('button', { name: /^(Book|Waitlist) A/ }).first(),
  ).toBeVisible();
  await captureScreen(page, 'book-member');
  await closeSheet(page);
  await pressButton(page, 'Change this class');
  await captureScreen(page, 'slot-menu');
  await pressButton(page, 'Cancel class');
  await page.getByLabel('Reason').waitFor();
  await captureScreen(page, 'cancel-slot');
});

test('bookings on a profile', async ({ page }) => {
  await openApp(page, DEMO_OWNER);
  await openTab(page, 'Members');
  await page.getByRole('searchbox').fill('4155550199');
  await pressButton(page, /Grace Kim/);
  await openTab(page, 'Bookings');
  await page.getByText('2nd on waitlist').scrollIntoViewIfNeeded();
  await captureScreen(page, 'profile-bookings');
});

test('batches', async ({ page }) => {
  await openApp(page, DEMO_OWNER);
  await openDrawerItem(page, 'Batches');
  await expect(page.getByRole('button', { name: /^Spin Tue/ })).toBeVisible();
  await captureScreen(page, 'batches');

  await pressButton(page, /^Spin Tue/);
  await pickDateTime(page, 'Starts at', '10:00');
  await fillField(page, 'Room', 'Studio A');
  await pressButton(page, 'Save changes');
  await expect(
    page.getByText('HIIT Circuit is in this room at that time.'),
  ).toBeVisible();
  await captureScreen(page, 'batch-form-clash');
  await captureNarrowScreen(page, 'batch-form-clash');
  await pressButton(page, 'End batch');
  await captureScreen(page, 'end-batch');
});

test('closure', async ({ page }) => {
  await openApp(page, DEMO_OWNER);
  await openDrawerItem(page, 'Closures');
  await expect(page.getByText('No closures ahead')).toBeVisible();
  await captureScreen(page, 'closures-empty');

  await pressButton(page, 'Close a branch');
  await pickDateTime(page, 'First day', getLocalDate(2));
  await pickDateTime(page, 'Last day', getLocalDate(3));
  await fillField(page, 'Reason', 'Public holiday');
  await page.getByRole('switch', { name: /Extend plans/ }).click();
  await expect(page.getByTestId('closure-preview')).toBeVisible();
  await captureScreen(page, 'closure-form');
});

test('empty, loading and error states', async ({ page, gym }) => {
  await openApp(page, (await createUser(gym, 'trainer')).email);
  await expect(page.getByText('No classes in the next 7 days')).toBeVisible();
  await captureScreen(page, 'trainer-today-empty');

  await openApp(page, gym.ownerEmail);
  await openTab(page, 'Classes');
  await expect(page.getByText('No classes on this day')).toBeVisible();
  await captureScreen(page, 'schedule-empty');

  await failRequests(page, '/slots');
  await pressButton(page, 'Next week');
  await expect(
    page.getByRole('button', { name: /Retry|Try again/ }),
  ).toBeVisible();
  await captureScreen(page, 'schedule-error');

  await restoreRequests(page);
  await stallRequests(page, '/slots');
  await pressButton(page, 'Next week');
  await captureScreen(page, 'schedule-loading');
});

import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import type {
  Batch,
  BatchRequest,
  Booking,
  Me,
  Slot,
  SlotPage,
} from '../../src/api/generated/endpoints';
import { openTab, pressButton } from './app';
import { getLocalDate } from './gym';
import type { TestGym } from './gym';

const MINUTE_MS = 60_000;

/** 40 characters. */
export const LONG_CLASS_NAME = 'Advanced Olympic Weightlifting Technique';

/** Returns the gym's wall-clock time `minuteCount` minutes from now, as `HH:mm`. */
export async function getLocalTime(
  gym: TestGym,
  minuteCount: number,
): Promise<string> {
  const me = await gym.api.get<Me>('/me');
  return new Date(Date.now() + minuteCount * MINUTE_MS).toLocaleTimeString(
    'en-GB',
    {
      timeZone: me.gym?.timezone,
      hour: '2-digit',
      minute: '2-digit',
    },
  );
}

/** Creates a batch that runs every day, by default at 18:00 with the owner. Returns its slots. */
export async function createSlots(
  gym: TestGym,
  overrides: Partial<BatchRequest> = {},
): Promise<Slot[]> {
  const batch = await gym.api.post<Batch>('/batches', {
    branchId: gym.branchId,
    name: 'Spin',
    trainerId: (await gym.api.get<Me>('/me')).id,
    weekdays: [1, 2, 3, 4, 5, 6, 7],
    startTime: '18:00',
    durationMin: 45,
    capacity: 10,
    ...overrides,
  });
  const { items } = await gym.api.get<SlotPage>(
    `/slots?from=${getLocalDate()}&to=${getLocalDate(7)}`,
  );
  return items.filter(slot => slot.batchId === batch.id);
}

export function bookSlot(
  gym: TestGym,
  slotId: string,
  memberId: string,
): Promise<Booking> {
  return gym.api.post('/bookings', { id: randomUUID(), slotId, memberId });
}

/** Waits for the slots, because a member's schedule can move to the next week while they load. */
async function openSchedule(page: Page): Promise<void> {
  await openTab(page, 'Classes');
  await page.getByRole('radiogroup', { name: 'Day' }).waitFor();
  await page
    .getByRole('progressbar', { name: 'Loading' })
    .last()
    .waitFor({ state: 'hidden' });
}

/** Opens the Classes tab on the day of `slot`, which is in this week or the next. */
export async function openScheduleDay(
  page: Page,
  slot: Pick<Slot, 'localDate'>,
): Promise<void> {
  await openSchedule(page);
  const name = new Date(slot.localDate)
    .toLocaleDateString('en-GB', {
      weekday: 'long',
      day: 'numeric',
      month: 'long',
      timeZone: 'UTC',
    })
    .replace(',', '');
  const day = page.getByRole('radio', { name, exact: true });
  if ((await day.count()) === 0) {
    await pressButton(page, 'Next week');
  }
  await day.click();
}

/** Opens next week's Tuesday, on which the demo gym has five classes. */
export async function openNextTuesday(page: Page): Promise<void> {
  await openSchedule(page);
  if (await page.getByText('This week', { exact: true }).isVisible()) {
    await pressButton(page, 'Next week');
  }
  await page.getByRole('radio', { name: /^Tuesday/ }).click();
  await page.getByRole('button', { name: /^Dance Fit at/ }).waitFor();
}

export async function pressSheetClose(page: Page): Promise<void> {
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Close', exact: true })
    .click();
}

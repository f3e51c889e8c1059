import type {
  Batch,
  Booking,
  BookingWeek,
  DayAllowance,
  Roster,
  RosterEntry,
  Slot,
} from '../api';
import { addDays } from '../utils';
import { buildId, TEST_BRANCH } from './sessionFixtures';

const WEEK_START = '2027-01-11';
export const TEST_TRAINER = { id: buildId(6001), name: 'Marcus Bell' };

/** Defaults to 18:00 on the day of `TEST_NOW`, with its cut-off at 16:00. */
export function buildSlot(overrides: Partial<Slot> = {}): Slot {
  return {
    id: buildId(6100),
    batchId: buildId(6200),
    branchId: TEST_BRANCH.id,
    branchName: TEST_BRANCH.name,
    name: 'Spin',
    trainerId: TEST_TRAINER.id,
    trainerName: TEST_TRAINER.name,
    room: 'Studio A',
    localDate: WEEK_START,
    startsAt: '2027-01-11T23:00:00Z',
    endsAt: '2027-01-12T00:00:00Z',
    cutoffAt: '2027-01-11T21:00:00Z',
    capacity: 10,
    hasSubstitute: false,
    bookedCount: 4,
    waitlistCount: 0,
    attendedCount: 0,
    noShowCount: 0,
    cancellationReason: null,
    state: 'open',
    ...overrides,
  };
}

/** A slot that starts 19 minutes after `TEST_NOW`, so its cut-off has passed. */
export function buildImminentSlot(overrides: Partial<Slot> = {}): Slot {
  return buildSlot({
    startsAt: '2027-01-11T15:00:00Z',
    endsAt: '2027-01-11T15:45:00Z',
    cutoffAt: '2027-01-11T13:00:00Z',
    ...overrides,
  });
}

export function buildBooking(
  slot: Slot,
  memberId: string,
  overrides: Partial<Booking> = {},
): Booking {
  return {
    id: buildId(6300),
    slot,
    slotId: slot.id,
    memberId,
    state: 'booked',
    isLateCancellation: false,
    waitlistPosition: null,
    createdAt: '2027-01-10T12:00:00Z',
    cancelledAt: null,
    ...overrides,
  };
}

export function buildBookingWeek(
  bookings: Booking[] = [],
  allowance: Partial<DayAllowance> = {},
): BookingWeek {
  return {
    weekStart: WEEK_START,
    usedCount: bookings.filter(({ state }) => state === 'booked').length,
    bookings,
    days: Array.from({ length: 7 }, (_, index) => ({
      date: addDays(WEEK_START, index),
      hasPlan: true,
      weeklyLimit: null,
      freeSessionCount: null,
      ...allowance,
    })),
  };
}

export function buildRosterEntry(
  index: number,
  overrides: Partial<RosterEntry> = {},
): RosterEntry {
  return {
    bookingId: buildId(6400 + index),
    memberId: buildId(6500 + index),
    name: 'Aisha Khan',
    photoId: null,
    state: 'booked',
    previousClassCount: 3,
    sessionsLeft: null,
    ...overrides,
  };
}

export function buildRoster(slot: Slot, booked: RosterEntry[]): Roster {
  return {
    slot: { ...slot, bookedCount: booked.length },
    markingStartsAt: new Date(
      Date.parse(slot.startsAt) - 3_600_000,
    ).toISOString(),
    markingEndsAt: '2027-02-10T15:00:00Z',
    booked,
    waitlist: [],
    lateCancellations: [],
  };
}

export function buildBatch(overrides: Partial<Batch> = {}): Batch {
  return {
    id: buildId(6200),
    branchId: TEST_BRANCH.id,
    name: 'Spin',
    trainerId: TEST_TRAINER.id,
    trainerName: TEST_TRAINER.name,
    isTrainerActive: true,
    weekdays: [1, 3],
    startTime: '18:00',
    durationMin: 60,
    capacity: 10,
    room: 'Studio A',
    endDate: null,
    ...overrides,
  };
}

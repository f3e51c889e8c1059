import type { Booking, Member } from '../../../api';
import type { SessionUser } from '../../../store';
import { buildId, buildMember, buildUser, TEST_NOW } from '../../../test-utils';
import { PREFERENCES } from '../../../test-utils/notificationFixtures';
import { buildAlerts } from '../buildAlerts';

function buildBooking(startsAt: string, state = 'booked') {
  const slot = { id: buildId(1), name: 'Spin', startsAt };
  return { memberId: buildMember().id, state, slot } as Booking;
}

function listAlerts({
  members = [buildMember()] as Member[],
  bookings = [] as Booking[],
  preferences = PREFERENCES,
}) {
  const user = buildUser({ role: 'member', members }) as SessionUser;
  const nowMs = TEST_NOW.getTime();
  return buildAlerts({ user, bookings, preferences, nowMs }).map(
    ({ timeMs, title }) => [new Date(timeMs).toISOString(), title],
  );
}

it('alerts at 9:00 gym time on the lead day and the last day', () => {
  expect(listAlerts({})).toEqual([
    ['2027-01-30T14:00:00.000Z', 'Your plan ends in 3 days'],
    ['2027-02-02T14:00:00.000Z', 'Your plan ends today'],
  ]);
});

it('skips an expiry alert that falls inside a freeze', () => {
  const members = [buildMember({ frozenUntil: '2027-01-31' })];

  expect(listAlerts({ members })).toHaveLength(1);
});

it('alerts 2 hours before a booked class, unless that time has passed', () => {
  const alerts = listAlerts({
    preferences: { ...PREFERENCES, expiryAlerts: false },
    bookings: [
      buildBooking('2027-01-11T15:00:00Z'),
      buildBooking('2027-01-12T15:00:00Z'),
      buildBooking('2027-01-13T15:00:00Z', 'waitlisted'),
    ],
  });

  expect(alerts).toEqual([['2027-01-12T13:00:00.000Z', 'Spin at 10:00']]);
});

it('keeps the 20 soonest alerts', () => {
  const bookings = Array.from({ length: 25 }, () =>
    buildBooking('2027-01-12T15:00:00Z'),
  );

  const titles = listAlerts({ bookings }).map(([, title]) => title);

  expect(titles).toEqual(Array(20).fill('Spin at 10:00'));
});

it('names the profile in a family', () => {
  const members = [buildMember(), buildMember({ id: buildId(2) })];

  expect(listAlerts({ members })[0][1]).toBe('Ben: Your plan ends in 3 days');
});

import type { Booking, Member, NotificationPreferences } from '../../api';
import type { ScheduledNotification } from '../../services';
import type { SessionUser } from '../../store';
import {
  addDays,
  formatCount,
  formatDate,
  joinDetails,
  moment,
  TIME_FORMAT,
} from '../../utils';
import { formatNotificationTitle } from './formatNotificationTitle';
import { encodeTarget } from './notificationTarget';

const MAX_ALERT_COUNT = 20;
const EXPIRY_ALERT_HOUR = 9;
const SLOT_ALERT_LEAD_MS = 2 * 60 * 60 * 1000;

interface AlertSources {
  user: SessionUser;
  bookings: Booking[];
  preferences: NotificationPreferences;
  nowMs: number;
}

function buildExpiryAlerts(
  { id, endDate, frozenUntil }: Member,
  { gym }: SessionUser,
): ScheduledNotification[] {
  if (endDate === null) {
    return [];
  }
  return [...new Set([gym.reminderLeadDays, 0])]
    .map(dayCount => ({ dayCount, date: addDays(endDate, -dayCount) }))
    .filter(({ date }) => frozenUntil === null || date > frozenUntil)
    .map(({ dayCount, date }) => ({
      title:
        dayCount === 0
          ? 'Your plan ends today'
          : `Your plan ends in ${formatCount(dayCount, 'day')}`,
      body: `The last day is ${formatDate(endDate, 'ddd D MMM')}. Renew at ${gym.name} to train without a break.`,
      timeMs: moment.tz(date, gym.timezone).hour(EXPIRY_ALERT_HOUR).valueOf(),
      data: encodeTarget({ ids: [], kind: 'renewal', memberId: id }),
    }));
}

function buildSlotAlert(
  { memberId, slot }: Booking,
  { gym }: SessionUser,
): ScheduledNotification {
  const startsAt = moment(slot.startsAt).tz(gym.timezone);
  return {
    title: `${slot.name} at ${startsAt.format(TIME_FORMAT)}`,
    body: joinDetails(`With ${slot.trainerName}`, slot.room, slot.branchName),
    timeMs: startsAt.valueOf() - SLOT_ALERT_LEAD_MS,
    data: encodeTarget({
      ids: [],
      kind: 'class',
      memberId,
      slotId: slot.id,
      slotDate: slot.localDate,
    }),
  };
}

/** Returns the next local notifications for all of the user's profiles, soonest first. */
export function buildAlerts({
  user,
  bookings,
  preferences,
  nowMs,
}: AlertSources): ScheduledNotification[] {
  return user.members
    .flatMap(member => {
      const memberBookings = bookings.filter(
        ({ memberId, state }) => memberId === member.id && state === 'booked',
      );
      const subject = { memberId: member.id, memberName: member.name };
      return [
        ...(preferences.expiryAlerts ? buildExpiryAlerts(member, user) : []),
        ...(preferences.classAlerts
          ? memberBookings.map(booking => buildSlotAlert(booking, user))
          : []),
      ].map(alert => ({
        ...alert,
        title: formatNotificationTitle(
          { ...subject, title: alert.title },
          user,
        ),
      }));
    })
    .filter(alert => alert.timeMs > nowMs)
    .sort((first, second) => first.timeMs - second.timeMs)
    .slice(0, MAX_ALERT_COUNT);
}

import type { Moment } from 'moment';
import { moment } from './moment';

/** A date without a time zone, `YYYY-MM-DD`. Values sort and compare as strings. */
export type CalendarDate = string;
/** An RFC 3339 timestamp. */
export type Instant = string;
/** A wall-clock time, `HH:mm` or `HH:mm:ss`. */
export type TimeOfDay = string;

export const CALENDAR_DATE_FORMAT = 'YYYY-MM-DD';
export const TIME_FORMAT = 'H:mm';

const MINUTE_MS = 60_000;

let cachedToday = { timezone: '', minute: NaN, date: '' };

/** Cached for the current minute, because every row and every offline search asks for it. */
export function getTodayInZone(timezone: string): CalendarDate {
  const minute = Math.floor(Date.now() / MINUTE_MS);
  if (cachedToday.minute !== minute || cachedToday.timezone !== timezone) {
    const date = moment.tz(timezone).format(CALENDAR_DATE_FORMAT);
    cachedToday = { timezone, minute, date };
  }
  return cachedToday.date;
}

function parseCalendarDate(date: CalendarDate): Moment {
  return moment.utc(date, CALENDAR_DATE_FORMAT, true);
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return parseCalendarDate(date)
    .add(dayCount, 'days')
    .format(CALENDAR_DATE_FORMAT);
}

export function addMonths(
  date: CalendarDate,
  monthCount: number,
): CalendarDate {
  return parseCalendarDate(date)
    .add(monthCount, 'months')
    .format(CALENDAR_DATE_FORMAT);
}

/** Returns `to` minus `from` in days; negative when `to` is earlier. */
export function countDaysBetween(from: CalendarDate, to: CalendarDate): number {
  return parseCalendarDate(to).diff(parseCalendarDate(from), 'days');
}

export type CalendarUnit = 'isoWeek' | 'month' | 'year';

/** Returns the inclusive range of the `unit` that contains `date`. Weeks start on Monday. */
export function getCalendarRange(
  date: CalendarDate,
  unit: CalendarUnit,
): { from: CalendarDate; to: CalendarDate } {
  return {
    from: parseCalendarDate(date).startOf(unit).format(CALENDAR_DATE_FORMAT),
    to: parseCalendarDate(date).endOf(unit).format(CALENDAR_DATE_FORMAT),
  };
}

/** Formats `date` with a moment `pattern`; the default gives `15 Jan 2027`. */
export function formatDate(date: CalendarDate, pattern = 'D MMM YYYY'): string {
  return parseCalendarDate(date).format(pattern);
}

/** Formats `date` as `15 Jan`, adding the year when it differs from that of `today`. */
export function formatShortDate(
  date: CalendarDate,
  today: CalendarDate,
): string {
  return isSameYear(date, today) ? formatDate(date, 'D MMM') : formatDate(date);
}

/** Formats an inclusive range as `15 Jan – 14 Apr 2027`. */
export function formatDateRange(from: CalendarDate, to: CalendarDate): string {
  return from === to
    ? formatDate(to)
    : `${formatShortDate(from, to)} – ${formatDate(to)}`;
}

/** Like `formatDateRange`, where an empty `from` or `to` leaves that end open. Empty when both are. */
export function formatOpenDateRange(
  from: CalendarDate | '',
  to: CalendarDate | '',
): string {
  if (from && to) {
    return formatDateRange(from, to);
  }
  return from ? `From ${formatDate(from)}` : to && `Until ${formatDate(to)}`;
}

/** Formats `date` as `Today`, `Tomorrow`, `Yesterday` or `Thu 14 Jan`. */
export function formatRelativeDate(
  date: CalendarDate,
  today: CalendarDate,
): string {
  switch (countDaysBetween(today, date)) {
    case -1:
      return 'Yesterday';
    case 0:
      return 'Today';
    case 1:
      return 'Tomorrow';
    default:
      return `${formatDate(date, 'ddd')} ${formatShortDate(date, today)}`;
  }
}

export function formatTimeOfDay(time: TimeOfDay): string {
  return moment.utc(time, 'HH:mm').format(TIME_FORMAT);
}

/** Formats `minuteCount` as `45 min`, `2 h` or `1 h 15 min`. */
export function formatDuration(minuteCount: number): string {
  const roundedCount = Math.round(minuteCount);
  const hours = Math.floor(roundedCount / 60);
  const minutes = roundedCount % 60;
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

export function countMinutesBetween(from: Instant, to: Instant): number {
  return moment(to).diff(from, 'minutes');
}

function isSameYear(left: CalendarDate, right: CalendarDate): boolean {
  return left.slice(0, 4) === right.slice(0, 4);
}

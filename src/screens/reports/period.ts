import type { ReportPeriod } from '../../api';
import {
  addDays,
  addMonths,
  countDaysBetween,
  formatDate,
  formatDateRange,
  formatRelativeDate,
  formatShortDate,
  getCalendarRange,
} from '../../utils';
import type { CalendarDate } from '../../utils';

/** The longest period that the server accepts. */
export const MAX_PERIOD_DAYS = 366;
const RECENT_DAY_COUNT = 7;
const RECENT_MONTH_COUNT = 12;

export type PeriodUnit = 'day' | 'month' | 'year';

/** Returns the day, month or year that contains `date`. */
export function createPeriod(
  unit: PeriodUnit,
  date: CalendarDate,
): ReportPeriod {
  return unit === 'day'
    ? { from: date, to: date }
    : getCalendarRange(date, unit);
}

/** Returns undefined for a period that is not exactly one day, month or year. */
export function getPeriodUnit({
  from,
  to,
}: ReportPeriod): PeriodUnit | undefined {
  return (['day', 'month', 'year'] as const).find(unit => {
    const period = createPeriod(unit, from);
    return period.from === from && period.to === to;
  });
}

/** Returns the `unit` that contains the last day of `period` that is not in the future. */
export function convertPeriod(
  period: ReportPeriod,
  unit: PeriodUnit,
  today: CalendarDate,
): ReportPeriod {
  return createPeriod(unit, period.to < today ? period.to : today);
}

/** Lists the periods that the picker offers, latest first. Years go back to that of `firstDate`. */
export function listRecentPeriods(
  unit: PeriodUnit,
  today: CalendarDate,
  firstDate: CalendarDate,
): ReportPeriod[] {
  const yearCount =
    Number(today.slice(0, 4)) - Number(firstDate.slice(0, 4)) + 1;
  const length = {
    day: RECENT_DAY_COUNT,
    month: RECENT_MONTH_COUNT,
    year: yearCount,
  }[unit];
  return Array.from({ length }, (_, offset) =>
    createPeriod(
      unit,
      unit === 'day'
        ? addDays(today, -offset)
        : addMonths(today, -offset * (unit === 'year' ? 12 : 1)),
    ),
  );
}

/** Returns `Today`, `Dec 2026`, `2026` or `4 Jan – 10 Jan`. A range from over a year ago has its year. */
export function formatPeriod(
  period: ReportPeriod,
  today: CalendarDate,
): string {
  switch (getPeriodUnit(period)) {
    case 'day':
      return formatRelativeDate(period.from, today);
    case 'month':
      return formatDate(period.from, 'MMM YYYY');
    case 'year':
      return formatDate(period.from, 'YYYY');
    default:
      return countDaysBetween(period.from, today) < MAX_PERIOD_DAYS
        ? `${formatDate(period.from, 'D MMM')} – ${formatDate(period.to, 'D MMM')}`
        : formatDateRange(period.from, period.to);
  }
}

/** Returns `↑ 8% vs November`, or undefined when both values are 0. */
export function describeChange(
  value: number,
  previousValue: number,
  previousPeriod: ReportPeriod,
  today: CalendarDate,
): string | undefined {
  const name = formatPreviousPeriod(previousPeriod, today);
  if (previousValue === 0) {
    return value === 0 ? undefined : `None for ${name}`;
  }
  if (value === previousValue) {
    return `Same as ${name}`;
  }
  const percentage = Math.round(
    Math.abs((100 * (value - previousValue)) / previousValue),
  );
  return `${value > previousValue ? '↑' : '↓'} ${percentage || '<1'}% vs ${name}`;
}

export function formatPreviousPeriod(
  period: ReportPeriod,
  today: CalendarDate,
): string {
  const { from, to } = period;
  switch (getPeriodUnit(period)) {
    case 'day':
      return formatShortDate(from, today);
    case 'month':
      return formatDate(from, 'MMMM');
    case 'year':
      return formatDate(from, 'YYYY');
    default:
      return from.slice(0, 7) === to.slice(0, 7)
        ? `${formatDate(from, 'D')}–${formatShortDate(to, today)}`
        : formatDateRange(from, to);
  }
}

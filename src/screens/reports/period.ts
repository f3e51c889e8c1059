import type { ReportPeriod } from '../../api';
import {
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

/** Returns `↑ 8% vs November`, or undefined when `previousValue` is 0, which has no percentage. */
export function describeChange(
  value: number,
  previousValue: number,
  previousPeriod: ReportPeriod,
  today: CalendarDate,
): string | undefined {
  if (previousValue === 0) {
    return undefined;
  }
  const name = formatPreviousPeriod(previousPeriod, today);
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

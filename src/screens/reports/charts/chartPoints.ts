import { formatDate } from '../../../utils';
import type { CalendarDate } from '../../../utils';
import { selectHourRange } from '../../dashboard/hourRange';

export interface ChartPoint {
  /** An integer: a count, or cents. */
  value: number;
  /** Names the point when it is touched. */
  label: string;
  /** Set on the points that the horizontal axis names. */
  axisLabel?: string;
}

export interface DatedValue {
  date: CalendarDate;
  value: number;
}

const MAX_DAILY_POINTS = 62;
const MAX_AXIS_LABELS = 6;
const DAYS_PER_WEEK = 7;
export const HOURS_PER_AXIS_LABEL = 4;
const STEP_MULTIPLIERS = [1, 1.2, 1.5, 2, 2.5, 3, 4, 5, 6, 8, 10];

/** Returns one point per day, or one per month when the days would be too narrow to touch. */
export function buildDatePoints(days: readonly DatedValue[]): ChartPoint[] {
  if (days.length > MAX_DAILY_POINTS) {
    return sumByMonth(days).map(({ date, value }, index, months) => ({
      value,
      label: formatDate(date, 'MMM YYYY'),
      axisLabel:
        months.length <= MAX_AXIS_LABELS || index % 2 === 0
          ? formatDate(date, 'MMM')
          : undefined,
    }));
  }
  const isOneMonth =
    days[0]?.date.slice(0, 7) === days.at(-1)?.date.slice(0, 7);
  const [interval, pattern] =
    days.length <= DAYS_PER_WEEK
      ? [1, 'ddd']
      : [
          DAYS_PER_WEEK * Math.ceil(days.length / 35),
          isOneMonth ? 'D' : 'D MMM',
        ];
  return days.map(({ date, value }, index) => ({
    value,
    label: formatDate(date, 'D MMM'),
    axisLabel: index % interval === 0 ? formatDate(date, pattern) : undefined,
  }));
}

export function buildHourPoints(countsByHour: readonly number[]): ChartPoint[] {
  const { start, end } = selectHourRange(countsByHour);
  return countsByHour.slice(start, end).map((value, index) => ({
    value,
    label: formatHour(start + index),
    axisLabel:
      index % HOURS_PER_AXIS_LABEL === 0
        ? formatHour(start + index)
        : undefined,
  }));
}

export function formatHour(hour: number): string {
  return `${hour}:00`;
}

/** Returns the smallest round integer that is at least `minimum`. */
export function roundUpAxisStep(minimum: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(Math.max(minimum, 1)));
  const steps = STEP_MULTIPLIERS.map(multiplier => multiplier * magnitude);
  return (
    steps.find(step => Number.isInteger(step) && step >= minimum) ??
    10 * magnitude
  );
}

function sumByMonth(days: readonly DatedValue[]): DatedValue[] {
  const totals = new Map<CalendarDate, number>();
  for (const { date, value } of days) {
    const monthStart = `${date.slice(0, 7)}-01`;
    totals.set(monthStart, (totals.get(monthStart) ?? 0) + value);
  }
  return Array.from(totals, ([date, value]) => ({ date, value }));
}

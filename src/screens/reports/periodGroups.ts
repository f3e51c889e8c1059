import type { Option } from '../../components';
import {
  addDays,
  addMonths,
  formatDate,
  formatRelativeDate,
} from '../../utils';
import type { CalendarDate } from '../../utils';
import { createPeriod } from './period';
import type { PeriodUnit } from './period';

const RECENT_DAY_COUNT = 8;
const MONTHS_PER_YEAR = 12;

interface PeriodGroup {
  title?: string;
  /** Each value is the first date of a period. */
  options: Option<CalendarDate>[];
}

/** Lists the periods that the picker offers. Months and years go back to `firstDate`. */
export function listPeriodGroups(
  unit: PeriodUnit,
  today: CalendarDate,
  firstDate: CalendarDate,
): PeriodGroup[] {
  switch (unit) {
    case 'day':
      return [{ options: listRecentDays(today) }];
    case 'year':
      return [{ options: listYears(today, firstDate) }];
    case 'month':
      return listYears(today, firstDate).map(({ value, label }) => ({
        title: label,
        options: listMonths(value).filter(
          month =>
            month.value <= today &&
            createPeriod('month', month.value).to >= firstDate,
        ),
      }));
  }
}

function listRecentDays(today: CalendarDate): Option<CalendarDate>[] {
  return Array.from({ length: RECENT_DAY_COUNT }, (_, offset) => {
    const date = addDays(today, -offset);
    return { value: date, label: formatRelativeDate(date, today) };
  });
}

function listMonths(yearStart: CalendarDate): Option<CalendarDate>[] {
  return Array.from({ length: MONTHS_PER_YEAR }, (_, offset) => {
    const date = addMonths(yearStart, offset);
    return { value: date, label: formatDate(date, 'MMM') };
  });
}

function listYears(
  today: CalendarDate,
  firstDate: CalendarDate,
): Option<CalendarDate>[] {
  const lastYear = Number(today.slice(0, 4));
  const length = lastYear - Number(firstDate.slice(0, 4)) + 1;
  return Array.from({ length }, (_, offset) => {
    const year = String(lastYear - offset);
    return { value: `${year}-01-01`, label: year };
  });
}

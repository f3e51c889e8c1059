import {
  CALENDAR_DATE_FORMAT,
  formatDate,
  formatDateRange,
  formatRelativeDate,
  formatShortDate,
  getTodayInZone,
  TIME_FORMAT,
} from './dates';
import type { CalendarDate, Instant } from './dates';
import { moment } from './moment';
import { convertToCents } from './money';
import type { Money } from './money';

export interface GymLocale {
  currency: string;
  countryCode: string;
  timezone: string;
}

export interface Formatters extends GymLocale {
  currencySymbol: string;
  /** `$1,240.00` */
  formatMoney: (amount: Money) => string;
  /** `$1,240`, or `$1,240.50` when `amount` has cents. */
  formatShortMoney: (amount: Money) => string;
  /** `$1.6k`. Rounded, so only for chart axes. */
  formatCompactMoney: (amount: Money) => string;
  formatNumber: (value: number) => string;
  /** The current date in the gym's time zone. */
  getToday: () => CalendarDate;
  /** The date of `instant` in the gym's time zone. */
  getLocalDate: (instant: Instant) => CalendarDate;
  /** The current hour, 0 to 23, in the gym's time zone. */
  getCurrentHour: () => number;
  /** `15 Jan 2027`, or a moment `pattern`. */
  formatDate: (date: CalendarDate, pattern?: string) => string;
  /** `15 Jan`, with the year when it is not the current one. */
  formatShortDate: (date: CalendarDate) => string;
  /** `Today`, `Tomorrow`, `Yesterday` or `Thu 14 Jan`. */
  formatRelativeDate: (date: CalendarDate) => string;
  /** `15 Jan – 14 Apr 2027` */
  formatDateRange: (from: CalendarDate, to: CalendarDate) => string;
  /** `9:41` */
  formatTime: (instant: Instant) => string;
  /** `11 Jan 2027, 9:41` */
  formatDateTime: (instant: Instant) => string;
}

const COMPACT_UNITS = [
  { divisor: 1e9, suffix: 'B' },
  { divisor: 1e6, suffix: 'M' },
  { divisor: 1e3, suffix: 'k' },
];

// Hermes on iOS implements only `format` of `Intl.NumberFormat`: it has no
// `formatToParts`, `notation: 'compact'` or `signDisplay`.
export function createFormatters(gymLocale: GymLocale): Formatters {
  const { currency, countryCode, timezone } = gymLocale;
  const locale = `en-${countryCode}`;
  const createCurrencyFormat = (
    minimumFractionDigits: number,
    maximumFractionDigits: number,
  ): Intl.NumberFormat =>
    new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      minimumFractionDigits,
      maximumFractionDigits,
    });
  const exactFormat = createCurrencyFormat(2, 2);
  const shortFormat = createCurrencyFormat(0, 1);
  const numberFormat = new Intl.NumberFormat(locale);

  // A double represents every amount of up to 15 digits closely enough to print it exactly.
  const formatMoney = (amount: Money): string =>
    exactFormat.format(convertToCents(amount) / 100);
  const getToday = (): CalendarDate => getTodayInZone(timezone);
  const formatInstant = (instant: Instant, pattern: string): string =>
    moment(instant).tz(timezone).format(pattern);

  return {
    ...gymLocale,
    currencySymbol: shortFormat.format(0).replace(/[\d\s]/g, ''),
    formatMoney,
    formatShortMoney: amount => {
      const cents = convertToCents(amount);
      return cents % 100 === 0
        ? shortFormat.format(cents / 100)
        : formatMoney(amount);
    },
    formatCompactMoney: amount => {
      const value = convertToCents(amount) / 100;
      const unit = COMPACT_UNITS.find(
        ({ divisor }) => Math.abs(value) >= divisor,
      );
      return unit
        ? shortFormat
            .format(value / unit.divisor)
            .replace(/\d(?=\D*$)/, digit => `${digit}${unit.suffix}`)
        : shortFormat.format(Math.round(value));
    },
    formatNumber: value => numberFormat.format(value),
    getToday,
    getLocalDate: instant => formatInstant(instant, CALENDAR_DATE_FORMAT),
    getCurrentHour: () => moment.tz(timezone).hour(),
    formatDate,
    formatShortDate: date => formatShortDate(date, getToday()),
    formatRelativeDate: date => formatRelativeDate(date, getToday()),
    formatDateRange,
    formatTime: instant => formatInstant(instant, TIME_FORMAT),
    formatDateTime: instant =>
      formatInstant(instant, `D MMM YYYY, ${TIME_FORMAT}`),
  };
}

import type { Option } from '../../../components';

const WEEKDAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
const PATTERN_NAMES: Record<string, string | undefined> = {
  '1,2,3,4,5,6,7': 'Every day',
  '1,2,3,4,5': 'Weekdays',
  '6,7': 'Weekends',
};

/** The values are ISO weekdays, 1 for Monday. */
export const WEEKDAY_OPTIONS: readonly Option<number>[] = WEEKDAY_NAMES.map(
  (label, index) => ({
    value: index + 1,
    label,
  }),
);

/** Formats ascending ISO `weekdays` as `Mon, Wed, Fri` or `Weekdays`. */
export function formatWeekdays(weekdays: readonly number[]): string {
  return (
    PATTERN_NAMES[weekdays.join()] ??
    weekdays.map(weekday => WEEKDAY_NAMES[weekday - 1]).join(', ')
  );
}

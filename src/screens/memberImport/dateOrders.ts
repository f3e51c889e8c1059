import type { DateOrder } from '../../api';
import { moment } from '../../utils';

export const DATE_ORDER_LABELS: Record<DateOrder, string> = {
  day_first: 'Day first',
  month_first: 'Month first',
};

/** Returns `5 April` for `05/04/2027` read day first. */
export function describeDateReading(text: string, order: DateOrder): string {
  const pattern = order === 'day_first' ? 'D M' : 'M D';
  const [first, second] = text.match(/\d+/g) ?? [];
  const date = moment.utc(`${first} ${second}`, pattern);
  return date.isValid() ? date.format('D MMMM') : text;
}

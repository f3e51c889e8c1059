import type { ColorName } from '../../theme';
import { formatCount } from '../../utils';
import type { CalendarDate, Formatters } from '../../utils';

/** Returns `3 days overdue`, `Due today` or `Due 5 Feb`, with the colour of its urgency. */
export function describeDueDate(
  daysOverdue: number,
  dueSince: CalendarDate | null,
  { formatShortDate, getToday }: Formatters,
): { label: string; color?: ColorName } {
  if (daysOverdue > 0) {
    return {
      label: `${formatCount(daysOverdue, 'day')} overdue`,
      color: 'danger',
    };
  }
  return dueSince && dueSince > getToday()
    ? { label: `Due ${formatShortDate(dueSince)}` }
    : { label: 'Due today', color: 'warning' };
}

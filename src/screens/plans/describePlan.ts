import type { Plan } from '../../api';
import { formatCount, joinDetails } from '../../utils';

type PlanTerms = Pick<Plan, 'type' | 'durationValue' | 'maxBookingsPerWeek'>;

function describeWeeklyLimit(limit: number): string {
  return limit === 0
    ? 'no classes'
    : `${formatCount(limit, 'class', 'classes')} a week`;
}

/** Returns the terms of a plan, such as `1 calendar month · 3 classes a week`. */
export function describePlan({
  type,
  durationValue,
  maxBookingsPerWeek,
}: PlanTerms): string {
  const limit =
    maxBookingsPerWeek === null
      ? null
      : describeWeeklyLimit(maxBookingsPerWeek);
  if (type === 'sessions') {
    return joinDetails(
      `${formatCount(durationValue, 'session')} within a year`,
      limit,
    );
  }
  const duration = formatCount(
    durationValue,
    type === 'days' ? 'day' : 'calendar month',
  );
  return joinDetails(duration, limit ?? 'unlimited classes');
}

export interface HourRange {
  start: number;
  /** Exclusive. */
  end: number;
}

const FULL_DAY: HourRange = { start: 0, end: 24 };
// Each length is a multiple of 4, so the five axis labels fall on whole hours.
const SHORTER_RANGES: readonly HourRange[] = [
  { start: 6, end: 22 },
  { start: 4, end: 24 },
];

/** Returns the shortest chart range that contains every hour with a check-in. */
export function selectHourRange(countsByHour: readonly number[]): HourRange {
  const containsAll = ({ start, end }: HourRange): boolean =>
    countsByHour.every(
      (count, hour) => count === 0 || (hour >= start && hour < end),
    );
  return SHORTER_RANGES.find(containsAll) ?? FULL_DAY;
}

import { addDays } from '../../../utils';
import { buildDatePoints, roundUpAxisStep } from '../charts/chartPoints';

it('sums a year of days into one point per month', () => {
  const days = Array.from({ length: 365 }, (_, offset) => ({
    date: addDays('2026-01-01', offset),
    value: 1,
  }));

  const points = buildDatePoints(days);

  expect(points).toHaveLength(12);
  expect(points[1]).toMatchObject({ label: 'Feb 2026', value: 28 });
});

it.each([
  [0.5, 1],
  [1.5, 2],
  [805, 1000],
  [1300, 1500],
])('rounds an axis step of %d up to %d', (minimum, expectedStep) => {
  expect(roundUpAxisStep(minimum)).toBe(expectedStep);
});

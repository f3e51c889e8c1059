import { convertPeriod, describeChange, formatPeriod } from '../period';

const TODAY = '2027-01-11';
const NOVEMBER = { from: '2026-11-01', to: '2026-11-30' };

it.each([
  [TODAY, TODAY, 'Today'],
  ['2026-12-01', '2026-12-31', 'Dec 2026'],
  ['2026-01-01', '2026-12-31', '2026'],
  ['2026-12-01', '2026-12-30', '1 Dec – 30 Dec'],
  ['2025-12-01', '2025-12-30', '1 Dec – 30 Dec 2025'],
])('formats the period from %s to %s as "%s"', (from, to, expectedText) => {
  expect(formatPeriod({ from, to }, TODAY)).toBe(expectedText);
});

it('converts the current month to today, not to its last day', () => {
  const january = { from: '2027-01-01', to: '2027-01-31' };

  expect(convertPeriod(january, 'day', TODAY)).toEqual({
    from: TODAY,
    to: TODAY,
  });
});

it.each([
  [108, 100, '↑ 8% vs November'],
  [50, 100, '↓ 50% vs November'],
  [50, -100, '↑ 150% vs November'],
  [1001, 1000, '↑ <1% vs November'],
  [100, 100, 'Same as November'],
  [100, 0, undefined],
])('describes %i after %i as %s', (value, previousValue, expectedText) => {
  expect(describeChange(value, previousValue, NOVEMBER, TODAY)).toBe(
    expectedText,
  );
});

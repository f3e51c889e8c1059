import type { Plan } from '../../../api';
import { buildPlan } from '../../../test-utils/memberFixtures';
import { describePlan } from '../describePlan';

it.each<[string, Partial<Plan>]>([
  ['1 calendar month · 3 classes a week', { maxBookingsPerWeek: 3 }],
  ['3 calendar months · unlimited classes', { durationValue: 3 }],
  [
    '7 days · no classes',
    { type: 'days', durationValue: 7, maxBookingsPerWeek: 0 },
  ],
  ['10 sessions within a year', { type: 'sessions', durationValue: 10 }],
])('describes a plan as "%s"', (expectedText, overrides) => {
  expect(describePlan(buildPlan(overrides))).toBe(expectedText);
});

import { buildMembership } from '../../../test-utils/correctionFixtures';
import { findMainMembership } from '../membershipState';

it('prefers a time-based membership to a sessions membership', () => {
  const monthly = buildMembership();

  expect(
    findMainMembership([monthly, buildMembership({ planType: 'sessions' })]),
  ).toBe(monthly);
});

it('falls back to the earliest upcoming membership', () => {
  const next = buildMembership({ state: 'upcoming' });
  const history = [
    buildMembership({ state: 'upcoming' }),
    next,
    buildMembership({ state: 'cancelled' }),
  ];

  expect(findMainMembership(history)).toBe(next);
});

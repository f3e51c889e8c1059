import type { Member } from '../../../api';
import { buildMember } from '../../../test-utils';
import { describeMissingPlan } from '../booking/describeMissingPlan';

const TODAY = '2027-01-11';
const SLOT_DATE = '2027-01-15';

it.each<[Partial<Member>, string]>([
  [{ planPhase: 'none', startDate: null, endDate: null }, 'No active plan'],
  [{ planPhase: 'used_up' }, 'No sessions left'],
  [{ frozenUntil: '2027-01-15' }, 'Plan frozen until 15 Jan'],
  [{ startDate: '2027-01-16' }, 'Plan starts on 16 Jan'],
  [{ endDate: '2027-01-14' }, 'Plan ends on 14 Jan'],
  [{ endDate: '2027-01-10' }, 'Plan ended on 10 Jan'],
  [{}, 'No active plan on this day'],
])('describes %j as "%s"', (overrides, expectedMessage) => {
  const { message } = describeMissingPlan(
    buildMember(overrides),
    SLOT_DATE,
    TODAY,
  );

  expect(message).toBe(expectedMessage);
});

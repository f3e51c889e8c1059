import type { Member } from '../../../api';
import { buildMember } from '../../../test-utils/memberFixtures';
import { describeMemberStatus, describePlanProgress } from '../memberStatus';

const TODAY = '2027-01-11';

it.each<[string, Partial<Member>]>([
  ['Active', {}],
  ['3 days left', { status: 'expiring', endDate: '2027-01-14' }],
  ['Ends today', { status: 'expiring', endDate: TODAY }],
  ['Expired', { status: 'expired', planPhase: 'ended', endDate: '2027-01-10' }],
  ['Frozen', { status: 'frozen', frozenUntil: '2027-01-31' }],
  ['No plan', { status: 'expired', planPhase: 'none', endDate: null }],
  ['Starts 5 Feb', { planPhase: 'upcoming', startDate: '2027-02-05' }],
  ['Used up', { status: 'expired', planPhase: 'used_up', endDate: null }],
])('labels the status "%s"', (expectedLabel, overrides) => {
  expect(describeMemberStatus(buildMember(overrides), TODAY).label).toBe(
    expectedLabel,
  );
});

it('labels a cached expiring member as expired after the end date', () => {
  const member = buildMember({ status: 'expiring', endDate: '2027-01-10' });

  expect(describeMemberStatus(member, TODAY).label).toBe('Expired');
});

it.each<[string, Partial<Member>]>([
  ['ends 2 Feb', {}],
  ['6 left', { sessionsLeft: 6 }],
  ['back 1 Feb', { frozenUntil: '2027-01-31' }],
  [
    'ended 28 Dec 2026',
    { planPhase: 'ended', endDate: '2026-12-28', sessionsLeft: 0 },
  ],
])('describes the plan as "%s"', (expectedText, overrides) => {
  expect(describePlanProgress(buildMember(overrides), TODAY)).toBe(
    expectedText,
  );
});

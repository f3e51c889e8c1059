import type { Member } from '../../../api';
import { buildMember } from '../../../test-utils';
import { buildPlanOverview } from '../planOverview';

const TODAY = '2027-01-11';

it.each<[string, Partial<Member>, string, string]>([
  ['an active plan', {}, 'Active', 'Ends 2 Feb · nothing due'],
  ['an unpaid plan', { balance: '20.00' }, 'Active', 'Ends 2 Feb'],
  [
    'an expiring plan',
    { status: 'expiring', endDate: '2027-01-14' },
    'Ending soon',
    'Ends 14 Jan\nRenew at the front desk',
  ],
  [
    'a frozen plan',
    { status: 'frozen', frozenUntil: '2027-01-20' },
    'Frozen',
    'Back 21 Jan · ends 2 Feb',
  ],
  [
    'a stored plan that has ended since',
    { endDate: '2027-01-10' },
    'Expired',
    'Ended 10 Jan. Renew at the front desk.',
  ],
  [
    'no plan',
    { planPhase: 'none', startDate: null, endDate: null },
    'No plan',
    'Choose a plan at the front desk.',
  ],
])('describes %s', (_name, overrides, statusLabel, detail) => {
  expect(buildPlanOverview(buildMember(overrides), TODAY)).toMatchObject({
    statusLabel,
    detail,
  });
});

it('counts down the days of a time plan', () => {
  expect(buildPlanOverview(buildMember(), TODAY).countdown).toMatchObject({
    count: 22,
    unit: 'days left',
  });
});

it('counts down the sessions of a sessions plan, without a fraction of its days', () => {
  const member = buildMember({ sessionsLeft: 1 });

  expect(buildPlanOverview(member, TODAY).countdown).toEqual({
    count: 1,
    unit: 'session left',
  });
});

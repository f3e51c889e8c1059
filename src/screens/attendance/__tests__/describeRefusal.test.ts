import { buildGym, buildMember, TEST_NOW } from '../../../test-utils';
import { createFormatters } from '../../../utils';
import { describeRefusal } from '../describeRefusal';

const formatters = createFormatters(buildGym());

beforeEach(() => jest.setSystemTime(TEST_NOW));

it.each([
  [
    { planPhase: 'ended', endDate: '2027-01-05' },
    'Monthly plan ended on 5 Jan.',
    'Renew plan',
  ],
  [
    { planPhase: 'used_up' },
    'has used every session of Monthly.',
    'Renew plan',
  ],
  [
    { planPhase: 'upcoming', startDate: '2027-02-05' },
    'Monthly plan starts on 5 Feb.',
    'View plan',
  ],
  [
    { status: 'frozen', frozenUntil: '2027-01-31' },
    'Monthly plan is frozen until 31 Jan.',
    'View plan',
  ],
  [
    { planPhase: 'none', planName: null },
    'has no plan that covers today.',
    'Sell a plan',
  ],
] as const)('describes %j', (summary, expectedMessage, expectedLabel) => {
  const { message, nextStep } = describeRefusal(
    buildMember(summary),
    formatters,
  );

  expect(message).toContain(expectedMessage);
  expect(nextStep?.label).toBe(expectedLabel);
});

it('offers no sale for a visitor', () => {
  const { id, name, photoId, status, planPhase } = buildMember({
    planPhase: 'ended',
  });
  const visitor = { id, name, photoId, status, planPhase };

  expect(describeRefusal(visitor, formatters).nextStep).toBeUndefined();
});

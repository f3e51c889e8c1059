import { fireEvent, screen } from '@testing-library/react-native';
import type { MembershipDetails, Role } from '../../../api';
import {
  buildId,
  buildMember,
  buildPage,
  buildUser,
  createErrorReply,
  createFakeApi,
  NETWORK_FAILURE,
  pressButton,
  renderScreen,
  TEST_NOW,
} from '../../../test-utils';
import type { FakeHandlers } from '../../../test-utils';
import {
  buildCancellationPreview,
  buildMembership,
} from '../../../test-utils/correctionFixtures';
import { MembershipScreen } from '../MembershipScreen';

const { id: membershipId, memberId } = buildMembership();
const NO_SIDE_EFFECTS = { movedRenewals: [], removedFreezes: [] };
const FREEZE_PREVIEW = {
  ...NO_SIDE_EFFECTS,
  firstDate: '2027-01-11',
  lastDate: '2027-01-24',
  previousEndDate: '2027-02-02',
  endDate: '2027-02-16',
};
const CURRENT_FREEZE = {
  id: buildId(7),
  memberId,
  membershipId,
  startDate: '2027-01-08',
  endDate: '2027-01-20',
};

function renderMembership(
  handlers: FakeHandlers = {},
  overrides: Partial<MembershipDetails> = {},
  role: Role = 'admin',
) {
  const membership = buildMembership(overrides);
  const api = createFakeApi({
    getMember: buildMember(),
    listMemberships: buildPage([membership]),
    previewFreeze: FREEZE_PREVIEW,
    previewUnfreeze: FREEZE_PREVIEW,
    previewCancellation: buildCancellationPreview(),
    freezeMembership: membership,
    unfreezeMembership: membership,
    cancelMembership: membership,
    ...handlers,
  });
  return renderScreen(MembershipScreen, {
    api,
    user: buildUser({ role }),
    params: { memberId, membershipId },
  });
}

beforeEach(() => jest.setSystemTime(TEST_NOW));

it('shows the new end date before a freeze is saved', async () => {
  const { api } = await renderMembership();

  await pressButton('Freeze');

  expect(await screen.findByText('16 Feb 2027')).toBeOnTheScreen();
  expect(api.getRequests('freezeMembership')).toEqual([]);
});

it('starts a second freeze on the day after the current one', async () => {
  const { api } = await renderMembership({}, { freezes: [CURRENT_FREEZE] });

  await pressButton('Freeze');
  await pressButton('Freeze for 14 days');

  expect(api.getRequests('freezeMembership')).toMatchObject([
    { body: { startDate: '2027-01-21', dayCount: 14 } },
  ]);
});

it('explains a refused freeze and disables saving', async () => {
  await renderMembership({
    previewFreeze: createErrorReply(409, 'freeze_overlap'),
  });

  await pressButton('Freeze');

  expect(
    await screen.findByText('Some of these days are already frozen.'),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Freeze for 14 days' }),
  ).toBeDisabled();
});

it('retries a freeze with the same id although the preview now overlaps it', async () => {
  const { api } = await renderMembership({ freezeMembership: NETWORK_FAILURE });
  await pressButton('Freeze');
  await screen.findByText('16 Feb 2027');
  api.setHandlers({ previewFreeze: createErrorReply(409, 'freeze_overlap') });
  await pressButton('Freeze for 14 days');
  await screen.findByText(/No connection/);
  api.setHandlers({ freezeMembership: buildMembership() });

  await pressButton('Freeze for 14 days');

  await screen.findByText('Frozen for 14 days');
  const [first, second] = api.getRequests('freezeMembership');
  expect(second.body).toEqual(first.body);
});

it('ends the current freeze', async () => {
  const { api } = await renderMembership({}, { freezes: [CURRENT_FREEZE] });

  await pressButton(/Frozen now/);
  await pressButton('Unfreeze from today');

  expect(api.getRequests('unfreezeMembership')).toMatchObject([
    { body: { freezeId: CURRENT_FREEZE.id } },
  ]);
});

it('cancels with the default credit that it showed', async () => {
  const { api } = await renderMembership();
  await pressButton('Cancel plan');
  await screen.findByText('$15.48');

  fireEvent.changeText(screen.getByLabelText('Reason'), 'Moved away');
  await pressButton('Cancel and credit $44.52');

  expect(api.getRequests('cancelMembership')).toMatchObject([
    { body: { creditAmount: '44.52', reason: 'Moved away' } },
  ]);
});

it('stops staff from crediting more than the default', async () => {
  const { api } = await renderMembership({}, {}, 'staff');
  await pressButton('Cancel plan');
  await screen.findByText('$15.48');

  fireEvent.changeText(screen.getByLabelText('Credit'), '50');
  fireEvent.changeText(screen.getByLabelText('Reason'), 'Injury');
  await pressButton('Cancel and credit $50.00');

  expect(
    await screen.findByText('Only the owner can credit more than $44.52.'),
  ).toBeOnTheScreen();
  expect(api.getRequests('cancelMembership')).toEqual([]);
});

it('tells why a membership was cancelled and offers no action on it', async () => {
  const event = {
    id: buildId(8),
    kind: 'cancelled' as const,
    firstDate: null,
    lastDate: null,
    creditAmount: '44.52',
    reason: 'Moved away',
    userName: 'Sam',
    createdAt: TEST_NOW.toISOString(),
  };

  await renderMembership({}, { state: 'cancelled', events: [event] });

  expect(
    await screen.findByText(/\$44.52 credited · Moved away/),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Freeze' })).toBeNull();
});

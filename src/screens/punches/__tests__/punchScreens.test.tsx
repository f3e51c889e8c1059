import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  buildAttendance,
  buildMember,
  buildPage,
  createErrorReply,
  createFakeApi,
  pressButton,
  renderScreen,
  TEST_BRANCH,
  TEST_NOW,
} from '../../../test-utils';
import type { FakeHandlers } from '../../../test-utils';
import { buildUnmatchedPunch } from '../../../test-utils/deviceFixtures';
import { AttendanceScreen } from '../../attendance/AttendanceScreen';
import { LinkPunchesScreen } from '../LinkPunchesScreen';

const flagged = buildAttendance({ isFlagged: true, source: 'biometric' });
const unmatchedId = { branchId: TEST_BRANCH.id, biometricId: '99' };

function renderAttendance(handlers: FakeHandlers = {}) {
  const api = createFakeApi({
    getAttendanceCounts: { openCount: 1, todayCount: 1 },
    listOpenAttendance: buildPage([flagged]),
    ...handlers,
  });
  return renderScreen(AttendanceScreen, { api });
}

beforeEach(() => jest.setSystemTime(TEST_NOW));

describe('flagged attendance', () => {
  it('leads to a renewal', async () => {
    const { onNavigate } = await renderAttendance();

    await pressButton('Resolve Ben Okafor');
    await pressButton('Renew plan');

    expect(onNavigate.mock.lastCall[0].payload).toMatchObject({
      name: 'SellPlan',
      params: { memberId: flagged.memberId },
    });
  });

  it('is overridden with a reason', async () => {
    const { api } = await renderAttendance({ overrideAttendance: flagged });

    await pressButton('Resolve Ben Okafor');
    await pressButton('Allow this visit');
    fireEvent.press(await screen.findByText('Will renew'));
    await pressButton('Record check-in');

    expect(await screen.findByText(/Visit allowed/)).toBeOnTheScreen();
    expect(api.getRequests('overrideAttendance')[0].body).toEqual({
      reason: 'Will renew',
    });
  });

  it('is removed after a confirmation', async () => {
    const { api } = await renderAttendance({ undoCheckIn: flagged });

    await pressButton('Resolve Ben Okafor');
    await pressButton('Remove');
    await pressButton('Remove visit');

    await waitFor(() => expect(api.getRequests('undoCheckIn')).toHaveLength(1));
  });
});

describe('Unmatched', () => {
  it('is absent for a branch without devices', async () => {
    await renderAttendance();

    await screen.findByText('Inside now 1');

    expect(screen.queryByText(/Unmatched/)).toBeNull();
  });

  it('ignores an ID, with Undo', async () => {
    const { api } = await renderAttendance({
      getUnmatchedCounts: { unmatchedCount: 1, ignoredCount: 0 },
      listUnmatchedPunches: buildPage([buildUnmatchedPunch()]),
      ignoreBiometricId: buildUnmatchedPunch(),
    });
    fireEvent.press(await screen.findByText('Unmatched 1'));

    await pressButton('Ignore ID 99');
    await pressButton('Undo');

    await screen.findByText(/back under Unmatched/);
    expect(
      api.getRequests('ignoreBiometricId').map(({ body }) => body),
    ).toEqual([
      { ...unmatchedId, isIgnored: true },
      { ...unmatchedId, isIgnored: false },
    ]);
  });
});

describe('LinkPunchesScreen', () => {
  const member = buildMember({ biometricId: '42' });

  async function chooseMember(handlers: FakeHandlers = {}) {
    const api = createFakeApi({
      listMembers: buildPage([member]),
      ...handlers,
    });
    await renderScreen(LinkPunchesScreen, { api, params: unmatchedId });
    await pressButton(/Ben Okafor/);
    return api;
  }

  it('links the ID to the chosen member', async () => {
    const api = await chooseMember({ linkBiometricId: member });

    await pressButton('Link ID 99');

    await screen.findByText('ID 99 linked to Ben Okafor');
    expect(api.getRequests('linkBiometricId')[0].body).toEqual({
      ...unmatchedId,
      memberId: member.id,
    });
  });

  it('warns that the current ID is replaced', async () => {
    await chooseMember();

    expect(await screen.findByText(/current ID, 42/)).toBeOnTheScreen();
  });

  it('explains an ID that was linked meanwhile', async () => {
    await chooseMember({
      linkBiometricId: createErrorReply(422, 'invalid_field'),
    });

    await pressButton('Link ID 99');

    expect(await screen.findByText(/someone else/)).toBeOnTheScreen();
  });
});

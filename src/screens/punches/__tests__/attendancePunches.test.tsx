import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  buildAttendance,
  buildPage,
  createFakeApi,
  pressButton,
  renderScreen,
  TEST_BRANCH,
  TEST_NOW,
} from '../../../test-utils';
import type { FakeHandlers } from '../../../test-utils';
import { buildUnmatchedPunch } from '../../../test-utils/deviceFixtures';
import { AttendanceScreen } from '../../attendance/AttendanceScreen';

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

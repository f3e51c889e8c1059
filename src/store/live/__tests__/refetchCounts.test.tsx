import { AppState } from 'react-native';
import {
  api as cachedApi,
  useGetAttendanceCountsQuery,
  useGetPhotoQuery,
} from '../../../api';
import {
  advanceTime,
  buildAttendance,
  buildId,
  changeAppState,
  createFakeApi,
  renderWithProviders,
} from '../../../test-utils';
import { FakeWebSocket } from '../../../test-utils/FakeWebSocket';
import { buildCheckInDraft } from '../../../test-utils/offlineFixtures';
import { enqueueMutation } from '../../offline';
import { useRefetchTriggers } from '../../useRefetchTriggers';
import { useLiveUpdates } from '../useLiveUpdates';

const SETTLE_MS = 5_000;

function LiveScreen() {
  useRefetchTriggers();
  useLiveUpdates();
  useGetAttendanceCountsQuery({});
  useGetPhotoQuery({ id: buildId(1) });
  return null;
}

function emitMessage(message: object) {
  FakeWebSocket.instances.at(-1)!.emitMessage(message);
}

function emitAttendanceEvent() {
  emitMessage({ type: 'changed', topics: ['attendance'] });
}

/** On a real server, the event of a write arrives just after its response. */
function saveAttendance() {
  setTimeout(emitAttendanceEvent, 10);
  return buildAttendance();
}

async function renderConnected() {
  const api = createFakeApi({
    getAttendanceCounts: { openCount: 0, todayCount: 0 },
    getPhoto: { base64: '' },
    recordCheckIn: saveAttendance,
    undoCheckIn: saveAttendance,
  });
  const context = await renderWithProviders(<LiveScreen />, { api });
  await advanceTime(100);
  emitMessage({ type: 'ready' });
  await advanceTime(SETTLE_MS);
  const initialCount = api.getRequests('getAttendanceCounts').length;
  const countRefetches = () =>
    api.getRequests('getAttendanceCounts').length - initialCount;
  return { ...context, countRefetches };
}

async function returnFromBackground() {
  await changeAppState('background');
  await changeAppState('active');
}

beforeEach(() => jest.mocked(AppState.addEventListener).mockClear());

describe('a write of this phone', () => {
  it('refetches once for a queued write and its event', async () => {
    const { store, countRefetches } = await renderConnected();

    store.dispatch(enqueueMutation(buildCheckInDraft(1)));
    await advanceTime(SETTLE_MS);

    expect(countRefetches()).toBe(1);
  });

  it('refetches once for a direct write and its event', async () => {
    const { store, countRefetches } = await renderConnected();

    store.dispatch(
      cachedApi.endpoints.undoCheckIn.initiate({ id: buildId(1) }),
    );
    await advanceTime(SETTLE_MS);

    expect(countRefetches()).toBe(1);
  });

  it('refetches again for a later event', async () => {
    const { store, countRefetches } = await renderConnected();
    store.dispatch(enqueueMutation(buildCheckInDraft(1)));
    await advanceTime(100);

    emitAttendanceEvent();
    await advanceTime(SETTLE_MS);

    expect(countRefetches()).toBe(2);
  });
});

describe('a return to the foreground', () => {
  it('refetches once when the socket reconnects', async () => {
    const { countRefetches } = await renderConnected();

    await returnFromBackground();
    await advanceTime(300);
    emitMessage({ type: 'ready' });
    await advanceTime(SETTLE_MS);

    expect(countRefetches()).toBe(1);
  });

  it('refetches once when the socket does not reconnect', async () => {
    const { countRefetches } = await renderConnected();

    await returnFromBackground();
    await advanceTime(SETTLE_MS);

    expect(countRefetches()).toBe(1);
  });

  it('refetches no photo', async () => {
    const { api } = await renderConnected();

    await returnFromBackground();
    await advanceTime(SETTLE_MS);

    expect(api.getRequests('getPhoto')).toHaveLength(1);
  });

  it('refetches nothing after a system dialog, which leaves the socket open', async () => {
    const { countRefetches } = await renderConnected();

    await changeAppState('inactive');
    await changeAppState('active');
    await advanceTime(SETTLE_MS);

    expect(countRefetches()).toBe(0);
  });
});

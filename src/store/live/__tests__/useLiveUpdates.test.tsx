import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { signOut } from '../..';
import { useGetAttendanceCountsQuery, useListPlansQuery } from '../../../api';
import {
  advanceTime,
  buildPage,
  changeAppState,
  createErrorReply,
  createFakeApi,
  renderWithProviders,
  TEST_TOKENS,
} from '../../../test-utils';
import { FakeWebSocket } from '../../../test-utils/FakeWebSocket';
import { useLiveUpdates } from '../useLiveUpdates';

function LiveScreen() {
  useLiveUpdates();
  useGetAttendanceCountsQuery({});
  useListPlansQuery();
  return null;
}

function getSocket() {
  return FakeWebSocket.instances.at(-1)!;
}

/** RTK Query derives request ids from `Math.random`, so it is mocked for the close event only. */
function closeSocket(code: number, jitter = 0.5) {
  const random = jest.spyOn(Math, 'random').mockReturnValue(jitter);
  getSocket().emitClose(code);
  random.mockRestore();
}

async function acceptSocket() {
  getSocket().emitOpen();
  getSocket().emitMessage({ type: 'ready' });
  await advanceTime(600);
}

async function renderConnected() {
  const api = createFakeApi({
    getAttendanceCounts: { openCount: 0, todayCount: 0 },
    listPlans: buildPage([]),
    refreshTokens: { accessToken: 'new-access', refreshToken: 'new-refresh' },
    signOut: '',
  });
  const context = await renderWithProviders(<LiveScreen />, { api });
  await advanceTime(100);
  await acceptSocket();
  const countRequests = () => ({
    attendance: api.getRequests('getAttendanceCounts').length,
    plans: api.getRequests('listPlans').length,
  });
  return { ...context, countRequests };
}

beforeEach(() => {
  FakeWebSocket.instances = [];
  jest.mocked(AppState.addEventListener).mockClear();
});

it('sends the token in the first frame, not in the URL', async () => {
  await renderConnected();

  expect(getSocket().url).toBe('wss://api.frontrack.test/live');
  expect(getSocket().sentMessages).toEqual([
    { type: 'authenticate', accessToken: TEST_TOKENS.accessToken },
  ]);
});

it('refetches only the affected queries, once for a burst of events', async () => {
  const { countRequests } = await renderConnected();
  const { attendance, plans } = countRequests();

  for (let index = 0; index < 20; index++) {
    getSocket().emitMessage({ type: 'changed', topics: ['attendance'] });
    await advanceTime(20);
  }
  await advanceTime(1000);

  expect(countRequests()).toEqual({ attendance: attendance + 1, plans });
});

it('refetches every live query after a reconnection', async () => {
  const { countRequests } = await renderConnected();
  const { attendance, plans } = countRequests();

  closeSocket(1012);
  await advanceTime(1000);
  await acceptSocket();

  expect(countRequests()).toEqual({
    attendance: attendance + 1,
    plans: plans + 1,
  });
});

it('refetches every live query after an unknown topic', async () => {
  const { countRequests } = await renderConnected();
  const { plans } = countRequests();

  getSocket().emitMessage({ type: 'changed', topics: ['lockers'] });
  await advanceTime(1000);

  expect(countRequests().plans).toBe(plans + 1);
});

it.each([
  [0, [500, 1000, 2000, 4000, 8000, 15000, 15000]],
  [0.5, [1000, 2000, 4000, 8000, 16000, 30000, 30000]],
])('backs off with a jitter of %d', async (jitter, expectedDelaysMs) => {
  await renderConnected();

  for (const delayMs of expectedDelaysMs) {
    const socket = getSocket();
    closeSocket(1006, jitter);
    await advanceTime(delayMs - 1);
    expect(getSocket()).toBe(socket);
    await advanceTime(1);
    expect(getSocket()).not.toBe(socket);
  }
});

it('reconnects when a ping gets no pong', async () => {
  await renderConnected();
  const socket = getSocket();

  await advanceTime(37_000);

  expect(socket.sentMessages.at(-1)).toEqual({ type: 'ping' });
  expect(socket.isClosed).toBe(true);
  expect(FakeWebSocket.instances).toHaveLength(2);
});

it('stays connected while pings are answered', async () => {
  await renderConnected();

  await advanceTime(26_000);
  getSocket().emitMessage({ type: 'pong' });
  await advanceTime(20_000);

  expect(FakeWebSocket.instances).toHaveLength(1);
});

it('refreshes a refused token before reconnecting', async () => {
  await renderConnected();

  closeSocket(4401);
  await advanceTime(1100);
  getSocket().emitOpen();

  expect(getSocket().sentMessages).toEqual([
    { type: 'authenticate', accessToken: 'new-access' },
  ]);
});

it('ends the session when the refresh is refused too', async () => {
  const { api, store } = await renderConnected();
  api.setHandlers({ refreshTokens: createErrorReply(401, 'unauthenticated') });

  closeSocket(4401);
  await advanceTime(1100);
  await advanceTime(60_000);

  expect(store.getState().auth.status).toBe('signedOut');
  expect(FakeWebSocket.instances).toHaveLength(1);
});

it('closes in the background and reconnects in the foreground', async () => {
  await renderConnected();

  await changeAppState('background');
  expect(getSocket().isClosed).toBe(true);
  await changeAppState('active');
  expect(getSocket().isClosed).toBe(false);
});

it('closes while offline', async () => {
  const { api, services } = await renderConnected();

  api.setReachable(false);
  await act(async () => services.connectivity.setOnline(false));

  expect(getSocket().isClosed).toBe(true);
});

it('closes at sign-out', async () => {
  const { store } = await renderConnected();

  await act(() => store.dispatch(signOut()));

  expect(getSocket().isClosed).toBe(true);
});

import { api } from '..';
import { selectIsOffline } from '../../store';
import { buildPage, createFakeApi, createTestStore } from '../../test-utils';
import { setOnline } from '../../test-utils/offlineFixtures';
import { ConnectionMonitor } from '../ConnectionMonitor';

const TIMEOUT = { code: 'request_timeout', status: null, message: '' } as const;
const DROP = { ...TIMEOUT, code: 'network_unreachable' } as const;

it('is offline at once after a timeout', () => {
  const monitor = new ConnectionMonitor(async () => true);

  monitor.reportFailure(TIMEOUT);

  expect(monitor.isOffline).toBe(true);
});

it.each([
  [true, false],
  [false, true],
])(
  'after a dropped request and a probe result of %s, isOffline is %s',
  async (isHealthy, expected) => {
    const monitor = new ConnectionMonitor(async () => isHealthy);

    monitor.reportFailure(DROP);

    expect(await monitor.confirmOffline()).toBe(expected);
  },
);

it('probes until the server answers', async () => {
  const checkHealth = jest.fn().mockResolvedValue(false);
  const monitor = new ConnectionMonitor(checkHealth);
  monitor.reportFailure(TIMEOUT);
  await jest.advanceTimersByTimeAsync(600_000);

  checkHealth.mockResolvedValue(true);
  await jest.advanceTimersByTimeAsync(15_000);

  expect(monitor.isOffline).toBe(false);
});

it('abandons a read in flight when the network goes', async () => {
  const context = await createTestStore({
    api: createFakeApi({ listPlans: () => new Promise(() => {}) }),
  });
  const query = context.store.dispatch(api.endpoints.listPlans.initiate());
  await jest.advanceTimersByTimeAsync(0);

  await setOnline(context, false);

  expect((await query).error).toMatchObject({ code: 'network_unreachable' });
});

it('sends nothing while offline, and refetches on reconnection', async () => {
  const fakeApi = createFakeApi({ listPlans: buildPage([]), checkHealth: 'x' });
  const context = await createTestStore({ api: fakeApi });
  context.services.connectivity.setOnline(false);
  await context.store.dispatch(api.endpoints.listPlans.initiate());
  await jest.advanceTimersByTimeAsync(0);
  expect(fakeApi.getRequests('listPlans')).toHaveLength(0);

  fakeApi.setHandlers({ checkHealth: '' });
  await setOnline(context, true);

  expect(selectIsOffline(context.store.getState())).toBe(false);
  expect(fakeApi.getRequests('listPlans')).toHaveLength(1);
});

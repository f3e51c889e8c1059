import { createFakeServices, createTestStore } from '../../../test-utils';
import { buildPaymentDraft } from '../../../test-utils/offlineFixtures';
import {
  createQueueApi,
  listRejectedMutations,
} from '../../../test-utils/queueHelpers';
import { signOut } from '../../authThunks';
import { enqueueMutation, flushOfflineQueue, selectUnreadableCount } from '..';
import VERSION_1_VALUES from './queueVersion1.json';

async function openStorage(values: Record<string, string>) {
  const services = createFakeServices();
  await services.keyValueStorage.setMany(values);
  return createTestStore({ api: createQueueApi(), services });
}

// Installed phones hold these values. Never edit the fixture.
describe('version 1', () => {
  const items = Object.values(VERSION_1_VALUES).map(json => JSON.parse(json));

  it('sends each body unchanged', async () => {
    const context = await openStorage(VERSION_1_VALUES);

    await context.store.dispatch(flushOfflineQueue());

    const sentBodies = (
      ['recordCheckIn', 'recordCheckOut', 'recordPayment'] as const
    )
      .flatMap(name => context.api.getRequests(name))
      .map(request => request.body);
    expect(sentBodies).toEqual(items.slice(0, 3).map(item => item.request));
  });

  it('lists a refused item with all its details', async () => {
    const context = await openStorage(VERSION_1_VALUES);

    expect(listRejectedMutations(context)).toEqual([items[3]]);
  });
});

describe.each([
  ['is corrupt', '{"version":1,"seq'],
  [
    'has a newer version',
    Object.values(VERSION_1_VALUES)[2].replace('"version":1', '"version":2'),
  ],
])('a value that %s', (_name, value) => {
  beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());
  afterEach(() => jest.restoreAllMocks());

  it('is counted as unreadable', async () => {
    const { store } = await openStorage({ 'queue.other': value });

    expect(selectUnreadableCount(store.getState())).toBe(1);
  });

  it('survives a write and a sign-out', async () => {
    const { store, services } = await openStorage({ 'queue.other': value });

    await store.dispatch(enqueueMutation(buildPaymentDraft(9, '5.00')));
    await store.dispatch(signOut());

    expect(await services.keyValueStorage.getItem('queue.other')).toBe(value);
  });
});

import { api } from '../../../api';
import type { ListMembersApiArg, Member } from '../../../api';
import {
  buildId,
  buildMember,
  buildPayment,
  createFakeServices,
  createTestStore,
  TEST_BRANCH,
  TEST_NOW,
} from '../../../test-utils';
import type { TestContext } from '../../../test-utils';
import {
  buildCheckInDraft,
  buildDirectoryChanges,
  buildPaymentDraft,
  setOnline,
  syncDirectory,
} from '../../../test-utils/offlineFixtures';
import { signOut } from '../../authThunks';
import { enqueueMutation } from '..';
import { CHUNK_CAPACITY } from '../MemberDirectory';

const FRESH = { subscribe: false, forceRefetch: true };
const ben = buildMember({ balance: '60.00', dueSince: '2027-01-03' });
const zoe = buildMember({
  id: buildId(1002),
  name: 'Zoë Ångström',
  phone: '+442079460958',
});

async function createDesk(members: Member[]) {
  const context = await createTestStore();
  await syncDirectory(context, buildDirectoryChanges(members));
  return context;
}

function buildMembers(count: number) {
  return Array.from({ length: count }, (_, index) =>
    buildMember({ id: buildId(index) }),
  );
}

async function listOffline(context: TestContext, args: ListMembersApiArg = {}) {
  await setOnline(context, false);
  const { data } = await context.store.dispatch(
    api.endpoints.listMembers.initiate(args, FRESH),
  );
  return data?.items;
}

beforeEach(() => jest.setSystemTime(TEST_NOW));

it.each([
  ['angs zoe', [zoe]],
  ['020 7946', [zoe]],
  ['O', [ben, zoe]],
  ['nobody', []],
])('finds "%s" after an offline restart', async (search, expectedMembers) => {
  const { keyValueStorage } = (await createDesk([zoe, ben])).services;

  const context = await createTestStore({
    services: createFakeServices({ keyValueStorage }),
  });

  expect(await listOffline(context, { search })).toEqual(expectedMembers);
});

it('lists names that start with the term first', async () => {
  const asha = buildMember({ id: buildId(1003), name: 'Asha Zorin' });
  const context = await createDesk([asha, zoe]);

  expect(await listOffline(context, { search: 'zo' })).toEqual([zoe, asha]);
});

it('answers nothing before the first download has finished', async () => {
  expect(await listOffline(await createTestStore())).toBeUndefined();
});

it('sends the stored cursor and drops a removed member', async () => {
  const context = await createDesk([ben, zoe]);

  await syncDirectory(
    context,
    buildDirectoryChanges([], { removedIds: [ben.id], cursor: 'second' }),
  );

  const [, request] = context.api.getRequests('listDirectoryChanges');
  expect(request.params.cursor).toBe('first');
  expect(await listOffline(context)).toEqual([zoe]);
});

it('replaces the copy after a reset', async () => {
  const context = await createDesk([ben]);

  await syncDirectory(context, buildDirectoryChanges([zoe], { isReset: true }));

  expect(await listOffline(context)).toEqual([zoe]);
});

it('rewrites only the chunk of a changed member', async () => {
  const members = buildMembers(CHUNK_CAPACITY * 2 + 1);
  const context = await createDesk(members);
  const setMany = jest.spyOn(context.services.keyValueStorage, 'setMany');
  const changed = { ...members[CHUNK_CAPACITY], name: 'Renamed' };

  await syncDirectory(
    context,
    buildDirectoryChanges([changed], { cursor: 'second' }),
  );

  const prefix = `cache.directory.${TEST_BRANCH.id}.`;
  const [[values]] = setMany.mock.calls;
  expect(Object.keys(values)).toEqual([`${prefix}1`, `${prefix}manifest`]);
  expect(JSON.parse(values[`${prefix}1`])).toHaveLength(CHUNK_CAPACITY);
});

it('is removed at sign-out', async () => {
  const context = await createDesk([ben]);
  context.api.setHandlers({ signOut: '' });

  await context.store.dispatch(signOut());

  expect(await context.services.keyValueStorage.getAllKeys()).toEqual([]);
});

it('stores nothing from a sync that finishes after sign-out', async () => {
  const { api: fakeApi, services, store } = await createTestStore();
  fakeApi.setHandlers({
    signOut: '',
    listDirectoryChanges: async () => {
      await store.dispatch(signOut());
      return buildDirectoryChanges([ben]);
    },
  });

  await store.dispatch((_dispatch, _getState, { offline }) =>
    offline.cache.syncDirectory(TEST_BRANCH.id),
  );

  expect(await services.keyValueStorage.getAllKeys()).toEqual([]);
});

it.each([
  [{ endDate: '2027-01-10' }, { planPhase: 'ended', status: 'expired' }],
  [{ endDate: '2027-01-11' }, { planPhase: 'current', status: 'expiring' }],
  [
    { planPhase: 'upcoming', startDate: '2027-01-11' },
    { planPhase: 'current' },
  ],
  [{ status: 'frozen', frozenUntil: '2027-01-10' }, { status: 'active' }],
  [{ status: 'frozen', frozenUntil: '2027-01-11' }, { status: 'frozen' }],
] as const)('shows the stored %j as %j today', async (stored, expected) => {
  const context = await createDesk([buildMember(stored)]);

  expect(await listOffline(context)).toMatchObject([expected]);
});

it('uses up the last session with a queued check-in', async () => {
  const context = await createDesk([buildMember({ sessionsLeft: 1 })]);
  await setOnline(context, false);

  await context.store.dispatch(enqueueMutation(buildCheckInDraft(1)));

  expect(await listOffline(context)).toMatchObject([{ planPhase: 'used_up' }]);
});

it('clears a due with a queued payment', async () => {
  const context = await createDesk([ben]);
  await setOnline(context, false);

  await context.store.dispatch(enqueueMutation(buildPaymentDraft(1, '60.00')));

  const { data } = await context.store.dispatch(
    api.endpoints.listDues.initiate({}, FRESH),
  );
  expect(data).toMatchObject({ items: [], totalAmount: '0.00' });
});

describe('a payment that the server has saved', () => {
  async function savePayment() {
    const context = await createDesk([ben]);
    context.api.setHandlers({ recordPayment: buildPayment() });
    await context.store.dispatch(
      enqueueMutation(buildPaymentDraft(1, '25.00')),
    );
    return context;
  }

  it('counts when the connection drops before the next sync', async () => {
    const context = await savePayment();

    expect(await listOffline(context)).toMatchObject([{ balance: '35.00' }]);
  });

  it('counts once after the next sync', async () => {
    const context = await savePayment();

    await syncDirectory(
      context,
      buildDirectoryChanges([{ ...ben, balance: '35.00' }], { cursor: 'new' }),
    );

    expect(await listOffline(context)).toMatchObject([{ balance: '35.00' }]);
  });
});

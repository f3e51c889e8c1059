import type { PaymentRequest } from '../../../api';
import {
  buildAttendance,
  buildGym,
  buildId,
  buildMember,
  buildPayment,
  buildUser,
  createErrorReply,
  createFakeApi,
  createFakeServices,
  createHtmlReply,
  createTestStore,
  NETWORK_FAILURE,
  TEST_TOKENS,
} from '../../../test-utils';
import type {
  FakeHandlers,
  FakeRequest,
  TestContext,
} from '../../../test-utils';
import {
  buildCheckInDraft,
  buildPaymentDraft,
  setOnline,
} from '../../../test-utils/offlineFixtures';
import { signOut } from '../../authThunks';
import {
  enqueueMutation,
  flushOfflineQueue,
  resubmitMutation,
  selectPendingMutations,
  selectRejectedMutations,
  selectUnreadableCount,
  undoQueuedCheckIn,
} from '..';
import type { MutationDraft } from '..';
import VERSION_1_VALUES from './queueVersion1.json';

const otherMember = buildMember({ id: buildId(1002) });

function createApi(handlers: FakeHandlers = {}) {
  return createFakeApi({
    recordPayment: buildPayment(),
    recordCheckIn: buildAttendance({ id: buildId(1) }),
    recordCheckOut: buildAttendance(),
    undoCheckIn: buildAttendance(),
    signOut: '',
    ...handlers,
  });
}

async function queueOffline(drafts: MutationDraft[], handlers?: FakeHandlers) {
  const context = await createTestStore({ api: createApi(handlers) });
  await setOnline(context, false);
  for (const draft of drafts) {
    await context.store.dispatch(enqueueMutation(draft));
  }
  return context;
}

async function restartApp({ services }: TestContext, user = buildUser()) {
  const { keyValueStorage } = services;
  const context = await createTestStore({
    api: createApi(),
    services: createFakeServices({ keyValueStorage }),
    user,
  });
  await context.store.dispatch(flushOfflineQueue());
  return context;
}

function getAmount({ body }: FakeRequest) {
  return (body as PaymentRequest).amount;
}

function listSentAmounts({ api }: TestContext) {
  return api.getRequests('recordPayment').map(getAmount);
}

function listPending({ store }: TestContext) {
  return selectPendingMutations(store.getState());
}

function listRejected({ store }: TestContext) {
  return selectRejectedMutations(store.getState());
}

async function listQueueKeys({ services }: TestContext) {
  const keys = await services.keyValueStorage.getAllKeys();
  return keys.filter(key => key.startsWith('queue.'));
}

describe('submission', () => {
  it('stores the item before it sends the request', async () => {
    const context = await createTestStore();
    let keysDuringRequest;
    context.api.setHandlers({
      recordPayment: async () => {
        keysDuringRequest = await listQueueKeys(context);
        return buildPayment();
      },
    });

    await context.store.dispatch(enqueueMutation(buildPaymentDraft(1, '5.00')));

    expect(keysDuringRequest).toEqual([`queue.${buildId(1)}`]);
    expect(await listQueueKeys(context)).toEqual([]);
  });

  it('rejects and sends nothing when the item cannot be stored', async () => {
    const context = await createTestStore({ api: createApi() });
    jest
      .spyOn(context.services.keyValueStorage, 'setItem')
      .mockRejectedValue(new Error('disk full'));

    await expect(
      context.store.dispatch(enqueueMutation(buildPaymentDraft(1, '5.00'))),
    ).rejects.toThrow('disk full');

    expect(listSentAmounts(context)).toEqual([]);
  });

  it('reports a prompt refusal to the user instead of keeping it', async () => {
    const api = createApi({
      recordPayment: createErrorReply(404, 'not_found'),
    });
    const context = await createTestStore({ api });

    await expect(
      context.store.dispatch(enqueueMutation(buildPaymentDraft(1, '5.00'))),
    ).rejects.toMatchObject({ code: 'not_found' });

    expect(await listQueueKeys(context)).toEqual([]);
  });

  it('confirms the item as pending when the server is slow', async () => {
    const api = createApi({ recordPayment: () => new Promise(() => {}) });
    const context = await createTestStore({ api });

    const result = context.store.dispatch(
      enqueueMutation(buildPaymentDraft(1, '5.00')),
    );
    await jest.advanceTimersByTimeAsync(4_000);

    expect(await result).toBeNull();
    expect(listPending(context)).toHaveLength(1);
  });

  it('keeps the first body when an id is submitted twice', async () => {
    const context = await queueOffline([
      buildPaymentDraft(1, '5.00'),
      buildPaymentDraft(1, '9.00'),
    ]);

    await setOnline(context, true);

    expect(listSentAmounts(context)).toEqual(['5.00']);
  });
});

describe('sending', () => {
  it('sends in queue order after a restart', async () => {
    const before = await queueOffline([
      buildPaymentDraft(3, '500.00'),
      buildPaymentDraft(1, '700.00'),
      buildPaymentDraft(2, '900.00'),
    ]);

    const after = await restartApp(before);

    expect(listSentAmounts(after)).toEqual(['500.00', '700.00', '900.00']);
  });

  it.each([
    ['no response', NETWORK_FAILURE],
    ['408', createErrorReply(408, 'request_incomplete')],
    ['429', createErrorReply(429, 'rate_limited')],
    ['500', createErrorReply(500, 'internal')],
    ['503', createErrorReply(503, 'database_unavailable')],
    ['a proxy’s 404', createHtmlReply(404)],
    ['a 200 that is not the API’s', '<html></html>' as never],
  ])('retries without limit after %s', async (_name, recordPayment) => {
    const context = await queueOffline([buildPaymentDraft(1, '5.00')], {
      recordPayment,
    });

    await setOnline(context, true);
    await jest.advanceTimersByTimeAsync(600_000);

    expect(listSentAmounts(context).length).toBeGreaterThan(20);
    expect(listPending(context)).toHaveLength(1);
  });

  it('lets only other members pass an item that keeps getting 500', async () => {
    const context = await queueOffline(
      [
        buildPaymentDraft(1, '500.00'),
        buildPaymentDraft(2, '700.00'),
        buildPaymentDraft(3, '900.00', otherMember),
      ],
      {
        recordPayment: request =>
          getAmount(request) === '500.00'
            ? createErrorReply(500, 'internal')
            : buildPayment(),
      },
    );

    await setOnline(context, true);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(listPending(context)).toMatchObject([
      { request: { amount: '500.00' } },
      { request: { amount: '700.00' } },
    ]);
  });

  it('refreshes the token after a 401', async () => {
    const context = await queueOffline([buildPaymentDraft(1, '5.00')], {
      refreshTokens: { ...TEST_TOKENS, accessToken: 'new' },
      recordPayment: ({ authorization }) =>
        authorization === 'Bearer new'
          ? buildPayment()
          : createErrorReply(401, 'unauthenticated'),
    });

    await setOnline(context, true);

    expect(await listQueueKeys(context)).toEqual([]);
  });

  it('keeps the item for the next sign-in when the session has expired', async () => {
    const before = await queueOffline([buildPaymentDraft(1, '5.00')], {
      refreshTokens: createErrorReply(401, 'unauthenticated'),
      recordPayment: createErrorReply(401, 'unauthenticated'),
    });
    await setOnline(before, true);

    const after = await restartApp(before);

    expect(listSentAmounts(after)).toEqual(['5.00']);
  });

  it('stores a refused item in Not saved and sends the next', async () => {
    const before = await queueOffline(
      [buildPaymentDraft(1, '700.00'), buildPaymentDraft(2, '900.00')],
      {
        recordPayment: request =>
          getAmount(request) === '700.00'
            ? createErrorReply(404, 'not_found')
            : buildPayment(),
      },
    );
    await setOnline(before, true);

    const after = await restartApp(before);

    expect(listSentAmounts(before)).toEqual(['700.00', '900.00']);
    expect(listSentAmounts(after)).toEqual([]);
    expect(listRejected(after)).toMatchObject([
      { request: { amount: '700.00' }, rejection: { code: 'not_found' } },
    ]);
  });
});

describe('an item left by another user', () => {
  const colleague = buildUser({ id: buildId(9010), role: 'staff' });

  async function leaveItemFor(user: ReturnType<typeof buildUser>) {
    const before = await queueOffline([buildPaymentDraft(1, '5.00')]);
    await before.store.dispatch(signOut());
    return restartApp(before, user);
  }

  it('is in a colleague’s Not saved and is not sent', async () => {
    const context = await leaveItemFor(colleague);

    expect(listSentAmounts(context)).toEqual([]);
    expect(listRejected(context)).toHaveLength(1);
  });

  it('is sent with its own id when the colleague records it', async () => {
    const context = await leaveItemFor(colleague);

    await context.store.dispatch(resubmitMutation(listRejected(context)[0]));
    await context.store.dispatch(flushOfflineQueue());

    expect(context.api.getRequests('recordPayment')).toMatchObject([
      { body: { id: buildId(1) } },
    ]);
  });

  it.each([
    ['a trainer', { role: 'trainer' as const }],
    ['another gym’s staff', { gym: buildGym({ id: buildId(9011) }) }],
  ])('is kept but hidden from %s', async (_name, overrides) => {
    const context = await leaveItemFor({ ...colleague, ...overrides });

    expect([...listPending(context), ...listRejected(context)]).toEqual([]);
    expect(await listQueueKeys(context)).toHaveLength(1);
  });
});

describe('undo of a queued check-in', () => {
  it('sends nothing when it was never attempted', async () => {
    const context = await queueOffline([buildCheckInDraft(1)]);

    await context.store.dispatch(undoQueuedCheckIn(buildId(1)));
    await setOnline(context, true);

    expect(context.api.getRequests('recordCheckIn')).toEqual([]);
  });

  it.each([
    ['undoes it on the server after a lost response', buildId(1), 1],
    ['leaves the earlier attendance that it duplicates', buildId(7), 0],
  ])('%s', async (_name, resultId, expectedUndoCount) => {
    const api = createApi({ recordCheckIn: NETWORK_FAILURE });
    const context = await createTestStore({ api });
    await context.store.dispatch(enqueueMutation(buildCheckInDraft(1)));
    api.setHandlers({ recordCheckIn: buildAttendance({ id: resultId }) });

    await context.store.dispatch(undoQueuedCheckIn(buildId(1)));
    await context.store.dispatch(flushOfflineQueue());

    expect(api.getRequests('undoCheckIn')).toHaveLength(expectedUndoCount);
    expect(await listQueueKeys(context)).toEqual([]);
  });
});

describe('stored format', () => {
  async function openStorage(values: Record<string, string>) {
    const services = createFakeServices();
    await services.keyValueStorage.setMany(values);
    return createTestStore({ api: createApi(), services });
  }

  // Installed phones hold these values. Never edit the fixture.
  it('opens version 1 and sends each body unchanged', async () => {
    const context = await openStorage(VERSION_1_VALUES);

    await context.store.dispatch(flushOfflineQueue());

    const stored = Object.values(VERSION_1_VALUES).map(json =>
      JSON.parse(json),
    );
    const sentBodies = (
      ['recordCheckIn', 'recordCheckOut', 'recordPayment'] as const
    )
      .flatMap(name => context.api.getRequests(name))
      .map(request => request.body);
    expect(sentBodies).toEqual(stored.slice(0, 3).map(item => item.request));
    expect(listRejected(context)).toEqual([stored[3]]);
  });

  it.each([
    ['is corrupt', '{"version":1,"seq'],
    [
      'has a newer version',
      Object.values(VERSION_1_VALUES)[2].replace('"version":1', '"version":2'),
    ],
  ])('counts and keeps a value that %s', async (_name, value) => {
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
    const { store, services } = await openStorage({ 'queue.other': value });

    await store.dispatch(enqueueMutation(buildPaymentDraft(9, '5.00')));
    const unreadableCount = selectUnreadableCount(store.getState());
    await store.dispatch(signOut());

    expect(unreadableCount).toBe(1);
    expect(await services.keyValueStorage.getItem('queue.other')).toBe(value);
    warn.mockRestore();
  });
});

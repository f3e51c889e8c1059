import {
  buildId,
  buildPayment,
  createErrorReply,
  createTestStore,
} from '../../../test-utils';
import {
  buildPaymentDraft,
  setOnline,
} from '../../../test-utils/offlineFixtures';
import {
  createQueueApi,
  listPendingMutations,
  listQueueKeys,
  listSentAmounts,
  queueOffline,
} from '../../../test-utils/queueHelpers';
import { enqueueMutation } from '..';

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
});

it('removes the item once it is saved', async () => {
  const context = await createTestStore({ api: createQueueApi() });

  await context.store.dispatch(enqueueMutation(buildPaymentDraft(1, '5.00')));

  expect(await listQueueKeys(context)).toEqual([]);
});

it('rejects and sends nothing when the item cannot be stored', async () => {
  const context = await createTestStore({ api: createQueueApi() });
  jest
    .spyOn(context.services.keyValueStorage, 'setItem')
    .mockRejectedValue(new Error('disk full'));

  await expect(
    context.store.dispatch(enqueueMutation(buildPaymentDraft(1, '5.00'))),
  ).rejects.toThrow('disk full');

  expect(listSentAmounts(context)).toEqual([]);
});

it('reports a prompt refusal to the user instead of keeping it', async () => {
  const api = createQueueApi({
    recordPayment: createErrorReply(404, 'not_found'),
  });
  const context = await createTestStore({ api });

  await expect(
    context.store.dispatch(enqueueMutation(buildPaymentDraft(1, '5.00'))),
  ).rejects.toMatchObject({ code: 'not_found' });

  expect(await listQueueKeys(context)).toEqual([]);
});

it('confirms the item as pending when the server is slow', async () => {
  const api = createQueueApi({ recordPayment: () => new Promise(() => {}) });
  const context = await createTestStore({ api });

  const result = context.store.dispatch(
    enqueueMutation(buildPaymentDraft(1, '5.00')),
  );
  await jest.advanceTimersByTimeAsync(4_000);

  expect(await result).toBeNull();
  expect(listPendingMutations(context)).toHaveLength(1);
});

it('keeps the first body when an id is submitted twice', async () => {
  const context = await queueOffline([
    buildPaymentDraft(1, '5.00'),
    buildPaymentDraft(1, '9.00'),
  ]);

  await setOnline(context, true);

  expect(listSentAmounts(context)).toEqual(['5.00']);
});

it('reports a refusal to both of two concurrent submissions', async () => {
  const api = createQueueApi({
    recordPayment: createErrorReply(404, 'not_found'),
  });
  const { store } = await createTestStore({ api });
  const draft = buildPaymentDraft(1, '5.00');

  const results = await Promise.allSettled([
    store.dispatch(enqueueMutation(draft)),
    store.dispatch(enqueueMutation(draft)),
  ]);

  expect(results).toMatchObject([
    { status: 'rejected' },
    { status: 'rejected' },
  ]);
});

it('accepts the id again after a prompt refusal', async () => {
  const api = createQueueApi({
    recordPayment: createErrorReply(422, 'invalid_field'),
  });
  const context = await createTestStore({ api });
  await expect(
    context.store.dispatch(enqueueMutation(buildPaymentDraft(1, '5.00'))),
  ).rejects.toBeDefined();
  api.setHandlers({ recordPayment: buildPayment() });

  await context.store.dispatch(enqueueMutation(buildPaymentDraft(1, '9.00')));

  expect(listSentAmounts(context)).toEqual(['5.00', '9.00']);
});

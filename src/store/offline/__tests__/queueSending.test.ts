import {
  buildId,
  buildMember,
  buildPayment,
  createErrorReply,
  createHtmlReply,
  NETWORK_FAILURE,
  TEST_TOKENS,
} from '../../../test-utils';
import {
  buildPaymentDraft,
  setOnline,
} from '../../../test-utils/offlineFixtures';
import {
  getPaymentAmount,
  listPendingMutations,
  listQueueKeys,
  listRejectedMutations,
  listSentAmounts,
  queueOffline,
  restartApp,
} from '../../../test-utils/queueHelpers';

const otherMember = buildMember({ id: buildId(1002) });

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
  expect(listPendingMutations(context)).toHaveLength(1);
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
        getPaymentAmount(request) === '500.00'
          ? createErrorReply(500, 'internal')
          : buildPayment(),
    },
  );

  await setOnline(context, true);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(listPendingMutations(context)).toMatchObject([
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

describe('a refused item', () => {
  async function refuseFirstOfTwo() {
    const context = await queueOffline(
      [buildPaymentDraft(1, '700.00'), buildPaymentDraft(2, '900.00')],
      {
        recordPayment: request =>
          getPaymentAmount(request) === '700.00'
            ? createErrorReply(404, 'not_found')
            : buildPayment(),
      },
    );
    await setOnline(context, true);
    return context;
  }

  it('does not block the next item', async () => {
    const context = await refuseFirstOfTwo();

    expect(listSentAmounts(context)).toEqual(['700.00', '900.00']);
  });

  it('stays in Not saved, unsent, after a restart', async () => {
    const context = await restartApp(await refuseFirstOfTwo());

    expect(listSentAmounts(context)).toEqual([]);
    expect(listRejectedMutations(context)).toMatchObject([
      { request: { amount: '700.00' }, rejection: { code: 'not_found' } },
    ]);
  });
});

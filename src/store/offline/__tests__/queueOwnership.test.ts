import { buildGym, buildId, buildUser } from '../../../test-utils';
import { buildPaymentDraft } from '../../../test-utils/offlineFixtures';
import {
  listPendingMutations,
  listQueueKeys,
  listRejectedMutations,
  listSentAmounts,
  queueOffline,
  restartApp,
} from '../../../test-utils/queueHelpers';
import { signOut } from '../../authThunks';
import { flushOfflineQueue, resubmitMutation } from '..';

const colleague = buildUser({ id: buildId(9010), role: 'staff' });

async function leaveItemFor(user: ReturnType<typeof buildUser>) {
  const before = await queueOffline([buildPaymentDraft(1, '5.00')]);
  await before.store.dispatch(signOut());
  return restartApp(before, user);
}

it('lists another user’s item in Not saved without sending it', async () => {
  const context = await leaveItemFor(colleague);

  expect(listSentAmounts(context)).toEqual([]);
  expect(listRejectedMutations(context)).toHaveLength(1);
});

it('sends another user’s item with its own id when it is recorded', async () => {
  const context = await leaveItemFor(colleague);

  await context.store.dispatch(
    resubmitMutation(listRejectedMutations(context)[0]),
  );
  await context.store.dispatch(flushOfflineQueue());

  expect(context.api.getRequests('recordPayment')).toMatchObject([
    { body: { id: buildId(1) } },
  ]);
});

it.each([
  ['a trainer', { role: 'trainer' as const }],
  ['another gym’s staff', { gym: buildGym({ id: buildId(9011) }) }],
])(
  'keeps another user’s item but hides it from %s',
  async (_name, overrides) => {
    const context = await leaveItemFor({ ...colleague, ...overrides });

    expect([
      ...listPendingMutations(context),
      ...listRejectedMutations(context),
    ]).toEqual([]);
    expect(await listQueueKeys(context)).toHaveLength(1);
  },
);

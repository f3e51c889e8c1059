import {
  buildAttendance,
  buildId,
  createTestStore,
  NETWORK_FAILURE,
} from '../../../test-utils';
import {
  buildCheckInDraft,
  setOnline,
} from '../../../test-utils/offlineFixtures';
import {
  createQueueApi,
  listQueueKeys,
  queueOffline,
} from '../../../test-utils/queueHelpers';
import { enqueueMutation, flushOfflineQueue, undoQueuedCheckIn } from '..';

it('sends nothing for a check-in that was never attempted', async () => {
  const context = await queueOffline([buildCheckInDraft(1)]);

  await context.store.dispatch(undoQueuedCheckIn(buildId(1)));
  await setOnline(context, true);

  expect(context.api.getRequests('recordCheckIn')).toEqual([]);
});

it.each([
  ['undoes a check-in on the server after a lost response', buildId(1), 1],
  ['leaves the earlier attendance that it duplicates', buildId(7), 0],
])('%s', async (_name, resultId, expectedUndoCount) => {
  const api = createQueueApi({ recordCheckIn: NETWORK_FAILURE });
  const context = await createTestStore({ api });
  await context.store.dispatch(enqueueMutation(buildCheckInDraft(1)));
  api.setHandlers({ recordCheckIn: buildAttendance({ id: resultId }) });

  await context.store.dispatch(undoQueuedCheckIn(buildId(1)));
  await context.store.dispatch(flushOfflineQueue());

  expect(api.getRequests('undoCheckIn')).toHaveLength(expectedUndoCount);
  expect(await listQueueKeys(context)).toEqual([]);
});

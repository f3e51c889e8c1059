import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { enqueueMutation } from '../../../store/offline';
import type { MutationDraft } from '../../../store/offline';
import {
  buildAttendance,
  buildPayment,
  createErrorReply,
  createFakeApi,
  pressButton,
  renderScreen,
  TEST_NOW,
} from '../../../test-utils';
import type { FakeHandlers } from '../../../test-utils';
import {
  buildCheckInDraft,
  buildPaymentDraft,
  setOnline,
} from '../../../test-utils/offlineFixtures';
import { PendingChangesScreen } from '../PendingChangesScreen';

const payment = buildPaymentDraft(1, '700.00');

/** Opens the sheet of `draft` after the API has refused it. The API then accepts everything. */
async function openRefusal(draft: MutationDraft, refusals: FakeHandlers) {
  const api = createFakeApi(refusals);
  const context = await renderScreen(PendingChangesScreen, { api });
  await act(async () => {
    await setOnline(context, false);
    await context.store.dispatch(enqueueMutation(draft));
    await setOnline(context, true);
  });
  api.setHandlers({
    recordCheckIn: buildAttendance(),
    recordPayment: buildPayment(),
  });
  await pressButton(/Ben Okafor/);
  return context;
}

beforeEach(() => jest.setSystemTime(TEST_NOW));

it('records a check-in without a plan with its own id, time and an override', async () => {
  const checkIn = buildCheckInDraft(1);
  const { api } = await openRefusal(checkIn, {
    recordCheckIn: createErrorReply(409, 'no_active_plan'),
  });

  await pressButton('Record with an override');
  fireEvent.press(await screen.findByRole('radio', { name: 'Will renew' }));
  await pressButton('Record check-in');

  await waitFor(() =>
    expect(api.getRequests('recordCheckIn')[1]?.body).toEqual({
      ...checkIn.request,
      overrideReason: 'Will renew',
    }),
  );
});

it('records a payment that is too old with its own id and a new time', async () => {
  const { api } = await openRefusal(payment, {
    recordPayment: createErrorReply(422, 'invalid_field', { paidAt: 'old' }),
  });
  jest.setSystemTime(new Date('2027-03-01T12:00:00Z'));

  await pressButton('Record as paid today');

  await waitFor(() =>
    expect(api.getRequests('recordPayment')[1]?.body).toEqual({
      ...payment.request,
      paidAt: expect.stringMatching(/^2027-03-01/),
    }),
  );
});

it('dismisses an item only after confirmation', async () => {
  await openRefusal(payment, {
    recordPayment: createErrorReply(404, 'not_found'),
  });

  await pressButton('Dismiss');
  expect(screen.queryByText('Nothing is waiting')).toBeNull();
  await pressButton('Dismiss for good');

  expect(await screen.findByText('Nothing is waiting')).toBeOnTheScreen();
});

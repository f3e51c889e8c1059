import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { PaymentRequest } from '../../../api';
import {
  buildMember,
  buildPage,
  buildPayment,
  createErrorReply,
  createFakeApi,
  NETWORK_FAILURE,
  pressButton,
  renderWithProviders,
  TEST_BRANCH,
} from '../../../test-utils';
import type { FakeHandlers } from '../../../test-utils';
import {
  buildPaymentDraft,
  queueAndReconnect,
} from '../../../test-utils/offlineFixtures';
import { CollectPaymentSheet } from '../CollectPaymentSheet';

const member = buildMember({ balance: '600.00' });

async function renderSheet(
  recordPayment: FakeHandlers['recordPayment'] = buildPayment(),
) {
  const api = createFakeApi({ recordPayment });
  const { onNavigate } = await renderWithProviders(
    <CollectPaymentSheet member={member} onClose={jest.fn()} />,
    { api },
  );
  const getRequests = () =>
    api
      .getRequests('recordPayment')
      .map(request => request.body as PaymentRequest);
  const waitForReceipt = () =>
    waitFor(() =>
      expect(onNavigate.mock.lastCall?.[0].payload).toMatchObject({
        name: 'Receipt',
        params: { paymentId: getRequests()[0].id },
      }),
    );
  return { api, getRequests, waitForReceipt };
}

function typeAmount(text: string) {
  fireEvent.changeText(screen.getByLabelText('Amount'), text);
}

it('collects the whole balance in cash by default', async () => {
  const { getRequests, waitForReceipt } = await renderSheet();

  await pressButton('Collect $600.00');

  await waitForReceipt();
  expect(getRequests()).toMatchObject([
    {
      memberId: member.id,
      branchId: TEST_BRANCH.id,
      amount: '600.00',
      method: 'cash',
      note: null,
    },
  ]);
});

it('deducts a payment in Not saved from the amount to collect', async () => {
  const context = await renderWithProviders(
    <CollectPaymentSheet member={member} onClose={jest.fn()} />,
    {
      api: createFakeApi({ recordPayment: createErrorReply(404, 'not_found') }),
    },
  );

  await queueAndReconnect(context, buildPaymentDraft(1, '100.00', member));

  expect(await screen.findByText('$500.00 due')).toBeOnTheScreen();
});

it('leads to a transfer that is already pending', async () => {
  const transfer = buildPayment({
    status: 'pending',
    method: 'bank',
    receiptNo: null,
  });
  const { onNavigate } = await renderWithProviders(
    <CollectPaymentSheet member={member} onClose={jest.fn()} />,
    { api: createFakeApi({ listPayments: buildPage([transfer]) }) },
  );

  await pressButton(/\$60.00 is pending/);

  expect(onNavigate.mock.lastCall[0].payload).toMatchObject({
    name: 'PaymentDetails',
    params: { paymentId: transfer.id },
  });
});

it('leaves a pending transfer out of the suggested amount', async () => {
  const transfer = buildPayment({ status: 'pending', amount: '40.00' });

  await renderWithProviders(
    <CollectPaymentSheet member={member} onClose={jest.fn()} />,
    { api: createFakeApi({ listPayments: buildPage([transfer]) }) },
  );

  expect(
    await screen.findByRole('button', { name: 'Collect $560.00' }),
  ).toBeOnTheScreen();
});

it('keeps an amount that was typed before the pending transfers loaded', async () => {
  const transfer = buildPayment({ status: 'pending', amount: '40.00' });
  const listPayments = async () => {
    await new Promise<void>(resolve => setTimeout(resolve, 500));
    return buildPage([transfer]);
  };
  await renderWithProviders(
    <CollectPaymentSheet member={member} onClose={jest.fn()} />,
    { api: createFakeApi({ listPayments }) },
  );
  expect(screen.queryByText('$40.00 is pending')).toBeNull();

  typeAmount('25');

  await screen.findByText('$40.00 is pending');
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('25');
});

it('shows what remains due after a partial amount', async () => {
  await renderSheet();

  typeAmount('179.99');

  expect(await screen.findByText('$420.01 will remain due')).toBeOnTheScreen();
});

it.each(['0', '10.005', ''])(
  'sends nothing for the amount "%s"',
  async text => {
    const { getRequests } = await renderSheet();

    typeAmount(text);
    await pressButton(/^Collect/);

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /Enter an amount/,
    );
    expect(getRequests()).toEqual([]);
  },
);

it('drops the reference after a switch to cash', async () => {
  const { getRequests, waitForReceipt } = await renderSheet();
  fireEvent.press(screen.getByRole('radio', { name: 'Online' }));
  fireEvent.changeText(screen.getByLabelText('Reference'), 'UPI-1');

  fireEvent.press(screen.getByRole('radio', { name: 'Cash' }));
  await pressButton('Collect $600.00');

  await waitForReceipt();
  expect(getRequests()[0].externalRef).toBeNull();
});

it('repeats the same request after a lost response', async () => {
  const { api, getRequests, waitForReceipt } =
    await renderSheet(NETWORK_FAILURE);
  await pressButton('Collect $600.00');
  await waitForReceipt();

  api.setHandlers({ recordPayment: buildPayment() });

  await waitFor(() => expect(getRequests()).toHaveLength(2), { timeout: 5000 });
  expect(getRequests()[1]).toEqual(getRequests()[0]);
});

it('opens the first receipt when an edited retry conflicts with it', async () => {
  const { waitForReceipt } = await renderSheet(
    createErrorReply(409, 'idempotency_conflict'),
  );

  await pressButton('Collect $600.00');

  await waitForReceipt();
  expect(screen.getAllByText(/first attempt was saved/)).not.toHaveLength(0);
});

it('saves an overpayment once it is confirmed', async () => {
  const { getRequests, waitForReceipt } = await renderSheet();
  typeAmount('650');

  await pressButton('Collect $650.00');
  await pressButton('Collect $650.00 anyway');

  await waitForReceipt();
  expect(getRequests()).toMatchObject([{ amount: '650.00' }]);
});

it('sends nothing when an overpayment is declined', async () => {
  const { getRequests } = await renderSheet();
  typeAmount('650');

  await pressButton('Collect $650.00');
  await pressButton('Change amount');

  await waitFor(() =>
    expect(
      screen.getByRole('button', { name: 'Collect $650.00' }),
    ).toBeEnabled(),
  );
  expect(getRequests()).toEqual([]);
});

import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { Member, PaymentDetails, Role } from '../../../api';
import {
  buildMember,
  buildPayment,
  buildUser,
  createErrorReply,
  createFakeApi,
  pressButton,
  renderScreen,
} from '../../../test-utils';
import type { FakeHandlers } from '../../../test-utils';
import { buildPaymentDetails } from '../../../test-utils/correctionFixtures';
import { PaymentDetailsScreen } from '../details/PaymentDetailsScreen';

const PENDING = {
  payment: buildPayment({ status: 'pending', method: 'bank', receiptNo: null }),
  isCorrectable: false,
};

function renderDetails(
  overrides: Partial<PaymentDetails>,
  handlers: FakeHandlers = {},
  role: Role = 'admin',
) {
  const api = createFakeApi({
    getPaymentDetails: buildPaymentDetails(overrides),
    getMember: buildMember(),
    ...handlers,
  });
  return renderScreen(PaymentDetailsScreen, {
    api,
    user: buildUser({ role }),
    params: { paymentId: buildPayment().id },
  });
}

it('refuses a refund above what is left of the payment', async () => {
  const { api } = await renderDetails({
    payment: buildPayment({ refundedAmount: '15.00' }),
  });
  await pressButton(/Refund payment/);

  fireEvent.changeText(await screen.findByLabelText('Amount'), '45.01');
  fireEvent.changeText(screen.getByLabelText('Reason'), 'Charged twice');
  await pressButton('Refund $45.01');

  expect(
    await screen.findByText('Up to $45.00 can be refunded.'),
  ).toBeOnTheScreen();
  expect(api.getRequests('refundPayment')).toEqual([]);
});

it('suggests refunding the credit of a member whose plan was cancelled', async () => {
  const { api } = await renderDetails(
    {},
    { getMember: buildMember({ balance: '-40.00' }) },
  );
  await waitFor(() => expect(api.getRequests('getMember')).toHaveLength(1));

  await pressButton(/Refund payment/);

  expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('40');
});

it('waits for the balance before it suggests a refund', async () => {
  const getMember = () =>
    new Promise<Member>(resolve =>
      setTimeout(() => resolve(buildMember({ balance: '-40.00' })), 500),
    );
  await renderDetails({}, { getMember });

  await pressButton(/Refund payment/);

  expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('40');
});

it('offers a refund when the balance cannot be loaded', async () => {
  await renderDetails({}, { getMember: createErrorReply(500, 'internal') });

  await pressButton(/Refund payment/);

  expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('60');
});

it('names what is owed after a refund above the credit', async () => {
  await renderDetails({}, { getMember: buildMember({ balance: '-40.00' }) });
  await pressButton(/Refund payment/);

  fireEvent.changeText(await screen.findByLabelText('Amount'), '55');

  expect(screen.getByText(/will owe the other \$15.00/)).toBeOnTheScreen();
});

it('keeps the reason when the server refuses a refund', async () => {
  await renderDetails(
    {},
    { refundPayment: createErrorReply(409, 'refund_exceeds_payment') },
  );
  await pressButton(/Refund payment/);
  fireEvent.changeText(await screen.findByLabelText('Reason'), 'Charged twice');

  await pressButton('Refund $60.00');

  expect(
    await screen.findByText('That is more than is left of this payment.'),
  ).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Charged twice')).toBeOnTheScreen();
});

it('offers staff a correction but no refund', async () => {
  await renderDetails({}, {}, 'staff');

  expect(await screen.findByText('Correct payment')).toBeOnTheScreen();
  expect(screen.queryByText('Refund payment')).toBeNull();
});

it('sends the corrected amount and method', async () => {
  const { api } = await renderDetails({}, { correctPayment: buildPayment() });
  await pressButton(/Correct payment/);

  fireEvent.changeText(await screen.findByLabelText('Amount'), '6');
  fireEvent.press(screen.getByRole('radio', { name: 'Card' }));
  fireEvent.changeText(screen.getByLabelText('Reason'), 'Typo');
  await pressButton('Replace with $6.00');

  expect(api.getRequests('correctPayment')).toMatchObject([
    { body: { amount: '6.00', method: 'card', reason: 'Typo' } },
  ]);
});

it('names the receipt of a confirmed payment', async () => {
  await renderDetails(PENDING, { confirmPayment: buildPayment() });

  await pressButton('It arrived');

  expect(
    await screen.findByText('Receipt IRON-001044 issued'),
  ).toBeOnTheScreen();
});

it('asks before marking a payment as failed', async () => {
  const { api } = await renderDetails(PENDING, { failPayment: buildPayment() });

  await pressButton('It failed');
  expect(api.getRequests('failPayment')).toHaveLength(0);

  await pressButton('Mark as failed');
  expect(api.getRequests('failPayment')).toHaveLength(1);
});

it('shows a member their pending payment without the desk’s buttons', async () => {
  await renderDetails(PENDING, {}, 'member');

  expect(await screen.findByText('Pending')).toBeOnTheScreen();
  expect(screen.queryByText('It arrived')).toBeNull();
});

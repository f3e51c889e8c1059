import { fireEvent, screen } from '@testing-library/react-native';
import type { Role, StatementLine } from '../../../api';
import {
  buildId,
  buildMember,
  buildUser,
  createFakeApi,
  NETWORK_FAILURE,
  pressButton,
  renderScreen,
  TEST_NOW,
} from '../../../test-utils';
import { StatementScreen } from '../StatementScreen';

const SALE_LINE: StatementLine = {
  id: buildId(1),
  kind: 'sale',
  date: '2027-01-03',
  amount: '60.00',
  balance: '60.00',
  planName: 'Monthly',
  discount: '0.00',
  adjustmentKind: null,
  reason: null,
  paymentId: null,
  method: null,
  receiptNo: null,
};
const PAYMENT_LINE: StatementLine = {
  ...SALE_LINE,
  id: buildId(2),
  kind: 'payment',
  amount: '-20.00',
  balance: '40.00',
  planName: null,
  discount: null,
  paymentId: buildId(2),
  method: 'cash',
};

function renderStatement(role: Role = 'admin') {
  const member = buildMember({ balance: '40.00' });
  const api = createFakeApi({
    getMember: member,
    getStatement: {
      balance: '40.00',
      chargedAmount: '60.00',
      paidAmount: '20.00',
      pendingPayments: [],
      lines: [PAYMENT_LINE, SALE_LINE],
    },
    addAdjustment: NETWORK_FAILURE,
  });
  return renderScreen(StatementScreen, {
    api,
    user: buildUser({ role }),
    params: { memberId: member.id },
  });
}

async function submitWriteOff(amount: string) {
  await pressButton('Adjust balance');
  await pressButton('Type: Joining fee');
  fireEvent.press(await screen.findByText('Write off'));
  fireEvent.changeText(await screen.findByLabelText('Amount'), amount);
  fireEvent.changeText(screen.getByLabelText('Reason'), 'Left town');
  await pressButton(`Credit $${amount}`);
}

beforeEach(() => jest.setSystemTime(TEST_NOW));

it('shows each line with its sign and the balance after it', async () => {
  await renderStatement();

  expect(
    await screen.findByRole('button', { name: /Cash payment/ }),
  ).toHaveTextContent(/−\$20.00\$40.00 due/);
});

it('sends a write-off as a negative amount', async () => {
  const { api } = await renderStatement();

  await submitWriteOff('40.00');

  expect(api.getRequests('addAdjustment')).toMatchObject([
    { body: { kind: 'write_off', amount: '-40.00' } },
  ]);
});

it('refuses a write-off above the balance', async () => {
  const { api } = await renderStatement();

  await submitWriteOff('40.01');

  expect(await screen.findByText('Only $40.00 is due.')).toBeOnTheScreen();
  expect(api.getRequests('addAdjustment')).toEqual([]);
});

it('offers staff no credit', async () => {
  await renderStatement('staff');

  await pressButton('Adjust balance');
  await pressButton('Type: Joining fee');

  expect(await screen.findByText('Other charge')).toBeOnTheScreen();
  expect(screen.queryByText('Write off')).toBeNull();
});

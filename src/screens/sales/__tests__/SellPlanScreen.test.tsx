import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { Quote, QuoteRequest, Sale, SaleRequest } from '../../../api';
import {
  advanceTime,
  buildId,
  buildMember,
  buildPage,
  buildPayment,
  buildPlan,
  buildUser,
  createErrorReply,
  createFakeApi,
  NETWORK_FAILURE,
  pressButton,
  renderScreen,
  TEST_NOW,
} from '../../../test-utils';
import type { FakeHandlers, FakeRequest } from '../../../test-utils';
import {
  buildPaymentDraft,
  queueAndReconnect,
} from '../../../test-utils/offlineFixtures';
import { addMoney, subtractMoney } from '../../../utils';
import { SellPlanScreen } from '../SellPlanScreen';

const member = buildMember({ planName: 'Monthly', balance: '40.00' });
const monthlyPlan = buildPlan();
const quarterlyPlan = buildPlan({
  id: buildId(2002),
  name: 'Quarterly',
  price: '160.00',
});
const sale: Sale = {
  id: buildId(5001),
  memberId: member.id,
  planId: monthlyPlan.id,
  planName: 'Monthly',
  planType: 'calendar_month',
  durationValue: 1,
  maxBookingsPerWeek: null,
  startDate: '2027-02-03',
  endDate: '2027-03-02',
  sessionsLeft: null,
  price: '60.00',
  discount: '0.00',
  createdAt: TEST_NOW.toISOString(),
  cancelledAt: null,
  payment: buildPayment(),
};

function buildQuote({ body }: FakeRequest): Quote {
  const { planId, discount } = body as QuoteRequest & { discount: string };
  const { price } = planId === monthlyPlan.id ? monthlyPlan : quarterlyPlan;
  const netPrice = subtractMoney(price, discount);
  const { startDate, endDate } = sale;
  return {
    startDate,
    endDate,
    price,
    discount,
    netPrice,
    previousBalance: member.balance,
    balance: addMoney(netPrice, member.balance),
  };
}

async function renderSale(handlers: FakeHandlers = {}, user = buildUser()) {
  const api = createFakeApi({
    getMember: member,
    listPlans: buildPage([quarterlyPlan, monthlyPlan]),
    quoteMembership: buildQuote,
    sellMembership: sale,
    ...handlers,
  });
  const context = await renderScreen(SellPlanScreen, {
    api,
    user,
    params: { memberId: member.id },
  });
  const getSales = () =>
    api
      .getRequests('sellMembership')
      .map(request => request.body as SaleRequest);
  return { ...context, api, getSales };
}

async function typeAfterQuote(label: string, text: string) {
  await screen.findByText('Ends');
  fireEvent.changeText(screen.getByLabelText(label), text);
}

it('leads to a transfer that is already pending', async () => {
  const transfer = buildPayment({ status: 'pending', method: 'bank' });
  const { onNavigate } = await renderSale({
    listPayments: buildPage([transfer]),
  });

  await pressButton(/\$60.00 is pending/);

  expect(onNavigate.mock.lastCall[0].payload).toMatchObject({
    name: 'PaymentDetails',
    params: { paymentId: transfer.id },
  });
});

it('leaves a pending transfer out of the suggested amount', async () => {
  const transfer = buildPayment({ status: 'pending', amount: '40.00' });

  await renderSale({ listPayments: buildPage([transfer]) });

  expect(
    await screen.findByRole('button', { name: 'Renew and collect $60.00' }),
  ).toBeOnTheScreen();
});

it('renews the current plan and collects the whole balance with one press', async () => {
  const { getSales, onNavigate } = await renderSale();

  await pressButton('Renew and collect $100.00');

  await waitFor(() => expect(onNavigate).toHaveBeenCalled());
  expect(getSales()).toMatchObject([
    {
      planId: monthlyPlan.id,
      startDate: '2027-02-03',
      payment: { amount: '100.00', method: 'cash' },
    },
  ]);
  expect(onNavigate.mock.lastCall[0].payload).toMatchObject({
    name: 'Receipt',
    params: { paymentId: getSales()[0].payment?.id },
  });
});

it('updates the suggested amount after a discount', async () => {
  await renderSale();

  await typeAfterQuote('Discount', '10');

  expect(
    await screen.findByRole('button', { name: 'Renew and collect $90.00' }),
  ).toBeEnabled();
});

it('disables saving until the quote includes the typed discount', async () => {
  await renderSale();

  await typeAfterQuote('Discount', '10');

  expect(
    screen.getByRole('button', { name: 'Renew and collect $100.00' }),
  ).toBeDisabled();
});

it('retains a typed amount when the plan changes', async () => {
  await renderSale();
  await typeAfterQuote('Paid now', '25');

  fireEvent.press(screen.getByRole('radio', { name: /Quarterly/ }));

  expect(await screen.findByText('$175.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Paid now')).toHaveDisplayValue('25');
});

it('refuses a discount above the price', async () => {
  await renderSale();

  await typeAfterQuote('Discount', '60.01');

  expect(
    await screen.findByText('The discount can be at most $60.00.'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Renew/ })).toBeDisabled();
});

it('sends no payment when nothing is paid', async () => {
  const { getSales } = await renderSale({
    sellMembership: { ...sale, payment: null },
  });
  await typeAfterQuote('Paid now', '0');

  await pressButton('Renew without payment');

  expect(
    await screen.findByText('Monthly runs until 2 Mar 2027'),
  ).toBeOnTheScreen();
  expect(getSales()).toMatchObject([{ payment: null }]);
});

it('asks before an overpayment', async () => {
  const { getSales } = await renderSale();
  await typeAfterQuote('Paid now', '120');

  await pressButton('Renew and collect $120.00');

  expect(await screen.findByText(/The extra \$20.00/)).toBeOnTheScreen();
  expect(getSales()).toEqual([]);
});

it('repeats the same request after a lost response changed the quote', async () => {
  const { api, getSales } = await renderSale({
    sellMembership: NETWORK_FAILURE,
  });
  await screen.findByText('Ends');
  api.setHandlers({
    quoteMembership: request => ({
      ...buildQuote(request),
      startDate: '2027-03-03',
      endDate: '2027-04-02',
      balance: '160.00',
    }),
  });
  await pressButton('Renew and collect $100.00');
  await screen.findByText('2 Apr 2027');

  await pressButton(/^Renew and collect/);

  await waitFor(() => expect(getSales()).toHaveLength(2));
  expect(getSales()[1]).toEqual(getSales()[0]);
});

it('explains overlapping dates', async () => {
  await renderSale({
    quoteMembership: createErrorReply(409, 'membership_overlap'),
  });

  expect(await screen.findByText(/overlap another plan/)).toBeOnTheScreen();
});

it('refers staff to the owner when no plan is active', async () => {
  await renderSale(
    { listPlans: buildPage([buildPlan({ active: false })]) },
    buildUser({ role: 'staff' }),
  );

  expect(
    await screen.findByText('Ask the gym’s owner to create a plan.'),
  ).toBeOnTheScreen();
});

it.each([
  ['waits to be sent', createErrorReply(500, 'internal')],
  ['was not saved', createErrorReply(404, 'not_found')],
])('deducts a collected payment that %s', async (_state, recordPayment) => {
  const context = await renderSale({ recordPayment });
  await screen.findByText('Ends');

  await queueAndReconnect(context, buildPaymentDraft(1, '40.00', member));

  expect(
    await screen.findByRole('button', { name: 'Renew and collect $60.00' }),
  ).toBeEnabled();
});

async function renderSaleWithQueuedPayment() {
  const context = await renderSale({
    recordPayment: createErrorReply(500, 'internal'),
  });
  await screen.findByText('Ends');
  await queueAndReconnect(context, buildPaymentDraft(1, '40.00', member));
  await advanceTime(100);
  return context;
}

it('deducts a synced payment until the quote has reloaded', async () => {
  const context = await renderSaleWithQueuedPayment();

  context.api.setHandlers({
    recordPayment: buildPayment(),
    quoteMembership: () => new Promise<never>(() => {}),
  });
  await advanceTime(3000);

  expect(screen.queryByText(/waiting to sync/)).toBeNull();
  expect(screen.getByLabelText('Paid now')).toHaveDisplayValue('60');
});

it('deducts a synced payment once after the quote has reloaded', async () => {
  const context = await renderSaleWithQueuedPayment();

  context.api.setHandlers({
    recordPayment: buildPayment(),
    quoteMembership: request => ({
      ...buildQuote(request),
      previousBalance: '0.00',
      balance: '60.00',
    }),
  });
  await advanceTime(3000);

  expect(screen.getByLabelText('Paid now')).toHaveDisplayValue('60');
});

it('saves a transfer that has not arrived as pending', async () => {
  const { getSales } = await renderSale();
  fireEvent.press(await screen.findByRole('radio', { name: 'Bank' }));
  fireEvent(screen.getByRole('switch'), 'valueChange', true);

  await pressButton('Renew with $100.00 pending');

  await waitFor(() =>
    expect(getSales()).toMatchObject([
      { payment: { amount: '100.00', method: 'bank', isPending: true } },
    ]),
  );
});

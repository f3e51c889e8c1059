import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { CashReconciliation, DailyRevenue } from '../../../api';
import {
  buildId,
  createErrorReply,
  createFakeApi,
  pressButton,
  renderScreen,
  TEST_BRANCH,
  TEST_NOW,
} from '../../../test-utils';
import { REVENUE_TOTALS } from '../../../test-utils/reportFixtures';
import { CashReconciliationScreen } from '../CashReconciliationScreen';

const OPEN_DAY: DailyRevenue = {
  ...REVENUE_TOTALS,
  date: '2027-01-11',
  cashTotal: '400.00',
  byMethod: [{ method: 'cash', total: '400.00' }],
  byCollector: [],
  lastOpeningCash: '50.00',
  reconciliations: [],
  lateEntries: [],
  lateCheckInCount: 0,
};
const COUNT: CashReconciliation = {
  id: buildId(1),
  branchId: TEST_BRANCH.id,
  date: '2027-01-11',
  openingCash: '50.00',
  expectedCash: '450.00',
  countedCash: '445.00',
  revenue: '1080.00',
  note: null,
  userName: 'Sam Rivera',
  countedAt: '2027-01-11T14:00:00Z',
};

async function renderDay(day = OPEN_DAY) {
  const api = createFakeApi({
    getDailyRevenue: day,
    createCashReconciliation: COUNT,
  });
  const context = await renderScreen(CashReconciliationScreen, { api });
  await screen.findByText('Net revenue');
  return context;
}

async function enterCount(text: string) {
  await pressButton('Count the cash');
  fireEvent.changeText(await screen.findByLabelText('Counted cash'), text);
}

beforeEach(() => jest.setSystemTime(TEST_NOW));

it.each([
  ['445', '$5.00 short'],
  ['450', 'Balanced'],
  ['450.10', '$0.10 over'],
])(
  'describes a count of %s against 50 + 400 as "%s"',
  async (text, expectedText) => {
    await renderDay();

    await enterCount(text);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

it('saves the count for the branch and date shown', async () => {
  const { api } = await renderDay();
  await enterCount('445');

  await pressButton('Close the day');

  await screen.findByText('Day closed');
  expect(api.getRequests('createCashReconciliation')[0].body).toMatchObject({
    branchId: TEST_BRANCH.id,
    date: '2027-01-11',
    openingCash: '50.00',
    countedCash: '445.00',
  });
});

it('repeats the same request after a 500 response', async () => {
  const { api } = await renderDay();
  api.setHandlers({
    createCashReconciliation: createErrorReply(500, 'internal'),
  });
  await enterCount('445');
  await pressButton('Close the day');

  await pressButton('Close the day');

  await waitFor(() =>
    expect(api.getRequests('createCashReconciliation')).toHaveLength(2),
  );
  const [first, second] = api.getRequests('createCashReconciliation');
  expect(second.body).toEqual(first.body);
});

it('lists a payment that arrived after the count', async () => {
  await renderDay({
    ...OPEN_DAY,
    reconciliations: [COUNT],
    lateEntries: [
      {
        id: buildId(2),
        paymentId: buildId(2),
        localDate: '2027-01-11',
        occurredAt: '2027-01-11T13:00:00Z',
        amount: '30.00',
        method: 'cash',
        collectedBy: buildId(3),
        collectorName: 'Jo Tanaka',
        memberName: 'Ben Okafor',
        receiptNo: 'IRON-000009',
      },
    ],
  });

  expect(screen.getByText('Ben Okafor')).toBeOnTheScreen();
  expect(
    screen.getByText('Expected cash has changed by $30.00'),
  ).toBeOnTheScreen();
});

it('opens the payments of the date shown', async () => {
  const { onNavigate } = await renderDay();

  await pressButton('See payments');

  expect(onNavigate.mock.lastCall[0].payload).toMatchObject({
    name: 'Payments',
    params: { date: '2027-01-11' },
  });
});

it('cannot step past today', async () => {
  await renderDay();

  expect(screen.getByRole('button', { name: 'Next day' })).toBeDisabled();
});

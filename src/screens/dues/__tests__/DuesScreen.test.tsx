import { screen } from '@testing-library/react-native';
import type { Due } from '../../../api';
import {
  buildMember,
  buildPage,
  buildPayment,
  createFakeApi,
  pressButton,
  renderScreen,
  TEST_NOW,
} from '../../../test-utils';
import { DuesScreen } from '../DuesScreen';

function buildDuePage(daysOverdue: number, dueSince: string) {
  const member = buildMember({ balance: '600.00', dueSince });
  const due: Due = {
    memberId: member.id,
    balance: member.balance,
    daysOverdue,
    member,
    lastReminder: null,
  };
  return { ...buildPage([due]), totalCount: 1, totalAmount: due.balance };
}

beforeEach(() => jest.setSystemTime(TEST_NOW));

it.each([
  [27, '2026-12-15', '27 days overdue'],
  [0, '2027-01-11', 'Due today'],
  [0, '2027-02-03', 'Due 3 Feb'],
])(
  'describes %i days overdue since %s as "%s"',
  async (daysOverdue, dueSince, expectedText) => {
    await renderScreen(DuesScreen, {
      api: createFakeApi({ listDues: buildDuePage(daysOverdue, dueSince) }),
    });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

it('removes a member whose balance was collected', async () => {
  const api = createFakeApi({
    listDues: buildDuePage(27, '2026-12-15'),
    recordPayment: buildPayment(),
  });
  await renderScreen(DuesScreen, { api });
  await pressButton('Collect from Ben Okafor');
  api.setHandlers({
    listDues: { ...buildPage([]), totalCount: 0, totalAmount: '0.00' },
  });

  await pressButton('Collect $600.00');

  expect(
    await screen.findByText('Everyone is paid up', {
      includeHiddenElements: true,
    }),
  ).toBeOnTheScreen();
});

import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  buildPage,
  buildPayment,
  createFakeApi,
  pressButton,
  renderScreen,
  TEST_NOW,
} from '../../../test-utils';
import { PaymentsScreen } from '../list/PaymentsScreen';

beforeEach(() => jest.setSystemTime(TEST_NOW));

it('requests the chosen period and method', async () => {
  const api = createFakeApi({ listPayments: buildPage([buildPayment()]) });
  await renderScreen(PaymentsScreen, { api });
  await pressButton('Filter payments');

  fireEvent.press(await screen.findByRole('radio', { name: 'Card' }));
  fireEvent.press(screen.getByRole('radio', { name: 'Last month' }));
  await pressButton('Show payments');

  await waitFor(() =>
    expect(api.getRequests('listPayments').at(-1)?.params).toMatchObject({
      method: 'card',
      from: '2026-12-01',
      to: '2026-12-31',
    }),
  );
});

it('offers to clear a filter that matches nothing', async () => {
  const api = createFakeApi({ listPayments: buildPage([]) });
  await renderScreen(PaymentsScreen, { api });

  fireEvent.press(screen.getByRole('radio', { name: 'Failed' }));
  await pressButton('Show all payments');

  expect(await screen.findByText('No payments yet')).toBeOnTheScreen();
});

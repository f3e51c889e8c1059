import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { Dashboard } from '../../../api';
import type { CurrentUser } from '../../../store';
import {
  buildId,
  buildMemberTotals,
  buildPage,
  buildUser,
  createFakeApi,
  renderScreen,
  TEST_BRANCH,
  TEST_NOW,
} from '../../../test-utils';
import { buildDashboard } from '../../../test-utils/dashboardFixtures';
import { DashboardScreen } from '../DashboardScreen';
import { selectHourRange } from '../hourRange';

function renderDashboard(
  overrides: Partial<Dashboard> = {},
  user?: CurrentUser,
) {
  const api = createFakeApi({
    getDashboard: buildDashboard(overrides),
    listPlans: buildPage([]),
  });
  return renderScreen(DashboardScreen, { api, user });
}

beforeEach(() => jest.setSystemTime(TEST_NOW));

it.each([
  '23',
  '87 check-ins today',
  '$1,240',
  '412',
  '18 overdue',
  '11 expiring in 7 days',
])('shows the figure "%s"', async text => {
  await renderDashboard();

  expect(await screen.findByText(text)).toBeOnTheScreen();
});

it("greets by the hour in the gym's time zone", async () => {
  await renderDashboard();

  expect(await screen.findByText('Good morning, Nadia')).toBeOnTheScreen();
});

it('opens the expiring members', async () => {
  const { onNavigate } = await renderDashboard();

  fireEvent.press(await screen.findByText('11 expiring in 7 days'));

  expect(onNavigate.mock.lastCall[0].payload.name).toBe('Expiring');
});

it('has no branch picker in a gym with one branch', async () => {
  await renderDashboard();
  await screen.findByText('23');

  expect(screen.queryByRole('button', { name: /Change branch/ })).toBeNull();
});

it('loads the figures of the picked branch', async () => {
  const harbour = { ...TEST_BRANCH, id: buildId(1), name: 'Harbour' };
  const { api } = await renderDashboard(
    {},
    buildUser({ branches: [TEST_BRANCH, harbour] }),
  );

  fireEvent.press(screen.getByRole('button', { name: /Change branch/ }));
  fireEvent.press(await screen.findByRole('radio', { name: 'Harbour' }));

  await waitFor(() =>
    expect(api.getRequests('getDashboard').at(-1)?.params).toEqual({
      branchId: harbour.id,
    }),
  );
});

it('shows the first steps in a branch without members', async () => {
  await renderDashboard({ members: buildMemberTotals({ totalCount: 0 }) });

  expect(await screen.findByText('Create a plan')).toBeOnTheScreen();
});

it.each([
  [9, { start: 6, end: 22 }],
  [22, { start: 4, end: 24 }],
  [2, { start: 0, end: 24 }],
])(
  'charts a range that contains a check-in at hour %d',
  (hour, expectedRange) => {
    const countsByHour = Array.from({ length: 24 }, (_, index) =>
      Number(index === hour),
    );

    expect(selectHourRange(countsByHour)).toEqual(expectedRange);
  },
);

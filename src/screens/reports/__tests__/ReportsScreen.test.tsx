import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  buildId,
  buildMember,
  buildPage,
  buildUser,
  createErrorReply,
  createFakeApi,
  pressButton,
  renderScreen,
  TEST_BRANCH,
  TEST_NOW,
} from '../../../test-utils';
import {
  PREVIOUS_PERIOD,
  REVENUE_REPORT,
  SLOT_TOTALS,
} from '../../../test-utils/reportFixtures';
import { ReportsScreen } from '../ReportsScreen';

const MOVEMENT = {
  newCount: 0,
  renewedCount: 5,
  retainedCount: 3,
  lapsedCount: 1,
  renewalPercentage: 75,
};

async function renderReports(options = {}) {
  const heatMap = Array.from({ length: 7 }, () => Array(24).fill(0));
  heatMap[1][18] = 9;
  const api = createFakeApi({
    getRevenueReport: REVENUE_REPORT,
    getAttendanceReport: {
      checkInCount: 9,
      series: [
        { date: '2027-01-04', count: 0 },
        { date: '2027-01-05', count: 9 },
      ],
      heatMap,
      checkInsPerMember: 1.5,
      averageDurationMin: null,
      slots: SLOT_TOTALS,
      previousPeriod: PREVIOUS_PERIOD,
      previousCheckInCount: 0,
    },
    getMemberReport: {
      ...MOVEMENT,
      series: [],
      previousPeriod: PREVIOUS_PERIOD,
      previous: MOVEMENT,
    },
    listAbsentMembers: buildPage([
      {
        member: buildMember({ name: 'Ben Okafor', phone: '+14155550132' }),
        lastAttendanceDate: '2026-12-22',
      },
    ]),
  });
  const context = await renderScreen(ReportsScreen, { api, ...options });
  await screen.findByText('Net revenue');
  const getLastFilter = () =>
    api.getRequests('getRevenueReport').at(-1)?.params;
  return { ...context, getLastFilter };
}

async function pressRole(role: 'tab' | 'radio', name: string) {
  const element = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(element));
}

beforeEach(() => jest.setSystemTime(TEST_NOW));

it('opens on the current month of all branches', async () => {
  const { getLastFilter } = await renderReports();

  expect(getLastFilter()).toEqual({ from: '2027-01-01', to: '2027-01-31' });
});

it('compares net revenue with the previous period', async () => {
  await renderReports();

  expect(screen.getByTestId('report-total')).toHaveTextContent('$1,080');
  expect(screen.getByText('↑ 8% vs 1–11 Dec 2026')).toBeOnTheScreen();
});

it('selects the bar under a touch', async () => {
  await renderReports();
  const chart = screen.getByRole('slider');
  fireEvent(chart, 'layout', {
    nativeEvent: { layout: { width: 200, height: 100 } },
  });

  fireEvent(chart, 'responderGrant', {
    nativeEvent: { locationX: 150, locationY: 10 },
  });

  expect(chart).toHaveAccessibilityValue({ text: '2 Jan · -$120' });
});

it('requests the year when Year is selected', async () => {
  const { getLastFilter } = await renderReports();

  await pressRole('radio', 'Year');

  await waitFor(() =>
    expect(getLastFilter()).toEqual({ from: '2027-01-01', to: '2027-12-31' }),
  );
});

it('requests one branch when it is selected', async () => {
  const branch = { id: buildId(2), name: 'Hillcrest' };
  const { getLastFilter } = await renderReports({
    user: buildUser({ branches: [TEST_BRANCH, branch] }),
  });

  await pressButton('Change branch: All branches');
  await pressRole('radio', 'Hillcrest');

  await waitFor(() => expect(getLastFilter()?.branchId).toBe(branch.id));
});

it('refuses a range of more than 366 days', async () => {
  const { api, services } = await renderReports({
    params: { from: '2027-01-04', to: '2027-01-11' },
  });
  await pressButton('4 Jan – 11 Jan');
  await pressButton('From: 4 Jan 2027');
  const [dialogProps] = (services.dateTimePicker.Dialog as jest.Mock).mock
    .lastCall;
  await act(async () => dialogProps.onConfirm('2026-01-10'));

  await pressButton('Show report');

  expect(
    await screen.findByText('A report covers up to 366 days.'),
  ).toBeOnTheScreen();
  expect(api.getRequests('getRevenueReport')).toHaveLength(1);
});

it('names the busiest hour of the heat map', async () => {
  await renderReports();

  await pressRole('tab', 'Attendance');

  expect(
    await screen.findByRole('slider', { name: 'Visits by weekday and hour' }),
  ).toHaveAccessibilityValue({
    text: 'Tuesdays 18:00–19:00 · 9 visits',
  });
});

it('calls a member who has not been seen', async () => {
  const { services } = await renderReports();
  await pressRole('tab', 'Members');
  await screen.findByText('Away 20 days');

  await pressButton('Call Ben Okafor');

  expect(services.externalApps.openDialer).toHaveBeenCalledWith('+14155550132');
});

it('offers Retry when a report fails', async () => {
  const api = createFakeApi({
    getRevenueReport: createErrorReply(500, 'internal'),
  });
  await renderScreen(ReportsScreen, { api });
  await screen.findByRole('button', { name: 'Retry' });
  api.setHandlers({ getRevenueReport: REVENUE_REPORT });

  await pressButton('Retry');

  expect(await screen.findByText('Net revenue')).toBeOnTheScreen();
});

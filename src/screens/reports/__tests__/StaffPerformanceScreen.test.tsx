import { fireEvent, screen } from '@testing-library/react-native';
import type { StaffPerformance } from '../../../api';
import { buildId, createFakeApi, renderScreen } from '../../../test-utils';
import {
  PREVIOUS_PERIOD,
  SLOT_TOTALS,
} from '../../../test-utils/reportFixtures';
import { StaffPerformanceScreen } from '../StaffPerformanceScreen';

const TRAINER: StaffPerformance = {
  userId: buildId(1),
  name: 'Tara Singh',
  role: 'trainer',
  active: true,
  addedMemberCount: 0,
  revenue: '0.00',
  previousRevenue: '0.00',
  slots: SLOT_TOTALS,
};
const FORMER_STAFF: StaffPerformance = {
  ...TRAINER,
  userId: buildId(2),
  name: 'Sam Rivera',
  role: 'staff',
  active: false,
  revenue: '700.00',
  slots: { ...SLOT_TOTALS, slotCount: 0, fillPercentage: null },
};

beforeEach(async () => {
  const report = {
    total: '700.00',
    items: [FORMER_STAFF, TRAINER],
    previousPeriod: PREVIOUS_PERIOD,
    previousTotal: '0.00',
  };
  await renderScreen(StaffPerformanceScreen, {
    api: createFakeApi({ getStaffReport: report }),
  });
  await screen.findByText('Sam Rivera');
});

it('marks a deactivated user', () => {
  expect(screen.getByText('Front desk · Deactivated')).toBeOnTheScreen();
});

it('lists only the users who ran a class under Classes per trainer', async () => {
  fireEvent.press(screen.getByRole('tab', { name: 'Classes per trainer' }));

  expect(await screen.findByText('No-shows')).toBeOnTheScreen();
  expect(screen.queryByText('Sam Rivera')).not.toBeOnTheScreen();
});

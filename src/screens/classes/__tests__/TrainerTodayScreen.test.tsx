import { screen } from '@testing-library/react-native';
import type { Slot } from '../../../api';
import {
  buildPage,
  buildUser,
  createFakeApi,
  pressButton,
  renderScreen,
  TEST_NOW,
} from '../../../test-utils';
import { buildSlot } from '../../../test-utils/classFixtures';
import { TrainerTodayScreen } from '../trainer/TrainerTodayScreen';

const totals = {
  slotCount: 14,
  capacity: 140,
  bookedCount: 105,
  attendedCount: 98,
};

function renderToday(slots: Slot[]) {
  return renderScreen(TrainerTodayScreen, {
    user: buildUser({ role: 'trainer' }),
    api: createFakeApi({
      listSlots: buildPage(slots),
      getTeachingSummary: {
        week: { ...totals, slotCount: 2 },
        month: totals,
        year: { ...totals, slotCount: 31 },
      },
    }),
  });
}

beforeEach(() => jest.setSystemTime(TEST_NOW));

it('opens the roster of the next class', async () => {
  const slot = buildSlot();
  const { onNavigate } = await renderToday([slot]);

  await pressButton('Open roster');

  expect(onNavigate.mock.lastCall[0].payload).toMatchObject({
    name: 'Roster',
    params: { slotId: slot.id },
  });
});

it('shows the classes run', async () => {
  await renderToday([]);

  expect(await screen.findByText('14')).toBeOnTheScreen();
  expect(screen.getByText('75% full this month')).toBeOnTheScreen();
});

it('points out a past roster that nobody marked', async () => {
  await renderToday([
    buildSlot({
      localDate: '2027-01-10',
      startsAt: '2027-01-10T15:00:00Z',
      endsAt: '2027-01-10T16:00:00Z',
      state: 'done',
    }),
  ]);

  expect(await screen.findByText('Still to mark')).toBeOnTheScreen();
});

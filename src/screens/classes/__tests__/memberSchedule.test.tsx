import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { Slot } from '../../../api';
import {
  buildId,
  buildMember,
  buildPage,
  buildUser,
  createErrorReply,
  createFakeApi,
  NETWORK_FAILURE,
  pressButton,
  renderScreen,
  TEST_BRANCH,
  TEST_NOW,
} from '../../../test-utils';
import type { FakeHandlers } from '../../../test-utils';
import {
  buildBooking,
  buildBookingWeek,
  buildImminentSlot,
  buildSlot,
  TEST_TRAINER,
} from '../../../test-utils/classFixtures';
import { MemberClassesScreen } from '../schedule/MemberClassesScreen';

const member = buildMember();
const slot = buildSlot();
const tuesdaySlot = buildSlot({
  id: buildId(2),
  name: 'Yoga',
  localDate: '2027-01-12',
  startsAt: '2027-01-12T23:00:00Z',
  endsAt: '2027-01-13T00:00:00Z',
});

function renderSchedule(
  slots: Slot[],
  handlers: FakeHandlers = {},
  members = [member],
) {
  return renderScreen(MemberClassesScreen, {
    user: buildUser({ role: 'member', members }),
    api: createFakeApi({
      listSlots: buildPage(slots),
      getBookingWeek: buildBookingWeek(),
      getScheduleOptions: {
        branches: [TEST_BRANCH],
        trainers: [TEST_TRAINER, { id: buildId(7), name: 'Priya Raman' }],
      },
      ...handlers,
    }),
  });
}

beforeEach(() => jest.setSystemTime(TEST_NOW));

describe('booking', () => {
  it('books a slot with one press', async () => {
    const booking = buildBooking(slot, member.id);
    const { api } = await renderSchedule([slot], { createBooking: booking });
    await screen.findByText('Spin');
    api.setHandlers({ getBookingWeek: buildBookingWeek([booking]) });

    await pressButton('Book: Spin');

    expect(await screen.findByText('Booked')).toBeOnTheScreen();
    expect(api.getRequests('createBooking')[0].body).toMatchObject({
      slotId: slot.id,
      memberId: member.id,
    });
  });

  it('shows the allowance of the week', async () => {
    await renderSchedule([slot], {
      getBookingWeek: buildBookingWeek([buildBooking(slot, member.id)], {
        weeklyLimit: 3,
      }),
    });

    expect(
      await screen.findByText('1 of 3 booked this week'),
    ).toBeOnTheScreen();
  });

  it('offers the waitlist after a class_full refusal', async () => {
    await renderSchedule([slot], {
      createBooking: createErrorReply(409, 'class_full'),
      joinWaitlist: buildBooking(slot, member.id, {
        state: 'waitlisted',
        waitlistPosition: 2,
      }),
    });
    await pressButton('Book: Spin');
    await screen.findByRole('heading', { name: 'Class full' });

    await pressButton('Join waitlist');

    expect(
      await screen.findByText('2nd on the waitlist for Spin'),
    ).toBeOnTheScreen();
  });

  it('retries with the same id after a connection failure', async () => {
    const { api } = await renderSchedule([slot], {
      createBooking: NETWORK_FAILURE,
    });
    await pressButton('Book: Spin');
    await screen.findByText(/needs a connection/);
    api.setHandlers({ createBooking: buildBooking(slot, member.id) });

    await pressButton('Try again');

    await screen.findByText('Spin booked');
    const [first, second] = api.getRequests('createBooking');
    expect(second.body).toEqual(first.body);
  });

  it('offers no booking while the bookings of the member cannot be loaded', async () => {
    await renderSchedule([slot], {
      getBookingWeek: createErrorReply(500, 'internal'),
    });

    expect(
      await screen.findByRole('button', { name: /Retry|Try again/ }),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Book: Spin' })).toBeNull();
  });

  it('books for the selected profile of a family', async () => {
    const child = buildMember({ id: buildId(8), name: 'Ada Okafor' });
    const { api } = await renderSchedule(
      [slot],
      { createBooking: buildBooking(slot, child.id) },
      [member, child],
    );
    fireEvent.press(screen.getByRole('radio', { name: 'Ada' }));

    await pressButton('Book: Spin');

    await screen.findByText('Spin booked');
    expect(api.getRequests('createBooking')[0].body).toMatchObject({
      memberId: child.id,
    });
  });

  it('explains a day without a plan instead of offering to book', async () => {
    await renderSchedule(
      [slot],
      { getBookingWeek: buildBookingWeek([], { hasPlan: false }) },
      [buildMember({ frozenUntil: '2027-01-20' })],
    );

    await screen.findByText('Spin');

    expect(screen.getByText('Plan frozen until 20 Jan')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Book: Spin' })).toBeNull();
  });
});

describe('cancelling', () => {
  it('warns before a cancellation past the cut-off', async () => {
    const lateSlot = buildImminentSlot();
    await renderSchedule([lateSlot], {
      getBookingWeek: buildBookingWeek([buildBooking(lateSlot, member.id)]),
    });

    await pressButton(/^Spin at/);

    expect(await screen.findByText(/recorded as a no-show/)).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'Cancel anyway' }),
    ).toBeOnTheScreen();
  });

  it('warns instead of cancelling when the cut-off passes while the sheet is open', async () => {
    const { api } = await renderSchedule([slot], {
      getBookingWeek: buildBookingWeek([buildBooking(slot, member.id)]),
    });
    await pressButton(/^Spin at/);
    const button = await screen.findByRole('button', {
      name: 'Cancel booking',
    });
    jest.setSystemTime(Date.parse(slot.cutoffAt) + 1000);

    await act(async () => fireEvent.press(button));

    expect(screen.getByText(/recorded as a no-show/)).toBeOnTheScreen();
    expect(api.getRequests('cancelBooking')).toHaveLength(0);
  });

  it('leaves the waitlist from the sheet of the slot', async () => {
    const fullSlot = buildSlot({ bookedCount: 10, state: 'full' });
    const entry = buildBooking(fullSlot, member.id, {
      state: 'waitlisted',
      waitlistPosition: 1,
    });
    await renderSchedule([fullSlot], {
      getBookingWeek: buildBookingWeek([entry]),
      cancelBooking: { ...entry, state: 'cancelled' },
    });
    await pressButton(/1st on waitlist$/);

    await pressButton('Leave waitlist');

    expect(await screen.findByText('Taken off the waitlist')).toBeOnTheScreen();
  });
});

describe('browsing', () => {
  it('switches days without another request', async () => {
    const { api } = await renderSchedule([slot, tuesdaySlot]);
    await screen.findByText('Spin');

    fireEvent.press(screen.getByRole('radio', { name: 'Tuesday 12 January' }));

    expect(await screen.findByText('Yoga')).toBeOnTheScreen();
    expect(screen.queryByText('Spin')).toBeNull();
    expect(api.getRequests('listSlots')).toHaveLength(1);
  });

  it('opens on the next day with a class when those of today have started', async () => {
    jest.setSystemTime(Date.parse(slot.startsAt));

    await renderSchedule([slot, tuesdaySlot]);

    expect(
      await screen.findByRole('button', { name: 'Book: Yoga' }),
    ).toBeOnTheScreen();
  });

  it('opens on Monday when no class is left on a Sunday', async () => {
    jest.setSystemTime(Date.parse('2027-01-11T02:00:00Z'));

    await renderSchedule([], {
      listSlots: ({ params }) =>
        buildPage(params.from === slot.localDate ? [slot] : []),
    });

    expect(
      await screen.findByRole('button', { name: 'Book: Spin' }),
    ).toBeOnTheScreen();
  });

  it('opens on the next week when no class is left on a Friday', async () => {
    jest.setSystemTime(Date.parse('2027-01-08T15:00:00Z'));

    await renderSchedule([], {
      listSlots: ({ params }) =>
        buildPage(params.from === '2027-01-11' ? [tuesdaySlot] : []),
    });

    expect(
      await screen.findByRole('button', { name: 'Book: Yoga' }),
    ).toBeOnTheScreen();
  });

  it('stays on today when the next week has no class either', async () => {
    const { api } = await renderSchedule([]);

    await waitFor(() => expect(api.getRequests('listSlots')).toHaveLength(2));

    expect(
      await screen.findByRole('radio', { name: 'Monday 11 January' }),
    ).toBeChecked();
  });

  it('leads from an empty day to the next day with a class', async () => {
    await renderSchedule([tuesdaySlot]);
    await screen.findByText('Yoga');
    fireEvent.press(screen.getByRole('radio', { name: 'Monday 11 January' }));

    await pressButton('See Tuesday’s classes');

    expect(await screen.findByText('Yoga')).toBeOnTheScreen();
  });

  it('lists every day in the week view', async () => {
    await renderSchedule([slot, tuesdaySlot]);
    await screen.findByText('Spin');

    fireEvent.press(screen.getByRole('tab', { name: 'Week' }));

    expect(await screen.findByText('Yoga')).toBeOnTheScreen();
    expect(screen.getByText('Spin')).toBeOnTheScreen();
  });

  it('leaves past days out of the current week', async () => {
    jest.setSystemTime(Date.parse('2027-01-12T15:00:00Z'));
    await renderSchedule([slot, tuesdaySlot]);

    fireEvent.press(screen.getByRole('tab', { name: 'Week' }));

    expect(await screen.findByText('Yoga')).toBeOnTheScreen();
    expect(screen.queryByText('Spin')).toBeNull();
  });

  it('filters by trainer', async () => {
    const { api } = await renderSchedule([slot]);
    await pressButton('Filter by trainer');
    api.setHandlers({ listSlots: buildPage([]) });

    fireEvent.press(await screen.findByRole('radio', { name: 'Priya Raman' }));

    expect(
      await screen.findByText('Priya Raman isn’t teaching then.'),
    ).toBeOnTheScreen();
    expect(api.getRequests('listSlots')[1].params.trainerId).toBe(buildId(7));
  });
});

import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { Role, Slot } from '../../../api';
import {
  buildMember,
  buildPage,
  buildUser,
  createErrorReply,
  createFakeApi,
  pressButton,
  renderScreen,
  TEST_NOW,
} from '../../../test-utils';
import type { FakeHandlers } from '../../../test-utils';
import {
  buildImminentSlot,
  buildRoster,
  buildRosterEntry,
  buildSlot,
  TEST_TRAINER,
} from '../../../test-utils/classFixtures';
import { RosterScreen } from '../roster/RosterScreen';

const aisha = buildRosterEntry(1);
const farid = buildRosterEntry(2, { name: 'Farid Haddad', state: 'no_show' });
const grace = buildRosterEntry(3, { name: 'Grace Liu', state: 'attended' });
const NO_RESPONSE = () => new Promise<never>(() => {});

function renderRoster(role: Role, slot: Slot, handlers: FakeHandlers = {}) {
  return renderScreen(RosterScreen, {
    params: { slotId: slot.id },
    user: buildUser({ role }),
    api: createFakeApi({
      getRoster: buildRoster(slot, [aisha, farid, grace]),
      ...handlers,
    }),
  });
}

function findMark(name: string) {
  return screen.findByRole('checkbox', { name });
}

beforeEach(() => jest.setSystemTime(TEST_NOW));

describe('marking', () => {
  it('shows a mark before the response arrives', async () => {
    await renderRoster('trainer', buildImminentSlot(), {
      markRoster: NO_RESPONSE,
    });

    fireEvent.press(await findMark('Aisha Khan present'));

    expect(await findMark('Aisha Khan present')).toBeChecked();
  });

  it('takes back a mark that fails and says so', async () => {
    await renderRoster('trainer', buildImminentSlot(), {
      markRoster: createErrorReply(500, 'internal'),
    });

    fireEvent.press(await findMark('Aisha Khan present'));

    expect(await screen.findByText(/^Not marked/)).toBeOnTheScreen();
    expect(await findMark('Aisha Khan present')).not.toBeChecked();
  });

  it('clears a mark when it is pressed again', async () => {
    const { api } = await renderRoster('trainer', buildImminentSlot(), {
      markRoster: NO_RESPONSE,
    });

    fireEvent.press(await findMark('Grace Liu present'));

    await waitFor(() =>
      expect(api.getRequests('markRoster')[0]?.body).toEqual({
        bookingIds: [grace.bookingId],
        state: 'booked',
      }),
    );
  });

  it('leaves absent members out when marking the rest present', async () => {
    const { api } = await renderRoster('trainer', buildImminentSlot(), {
      markRoster: NO_RESPONSE,
    });

    await pressButton('Mark the rest present');

    await waitFor(() =>
      expect(api.getRequests('markRoster')[0]?.body).toEqual({
        bookingIds: [aisha.bookingId],
        state: 'attended',
      }),
    );
  });

  it('says when marking opens for a later class', async () => {
    await renderRoster('trainer', buildSlot());

    expect(await screen.findByText('Marking opens at 17:00')).toBeOnTheScreen();
    expect(screen.queryByRole('checkbox')).toBeNull();
  });
});

describe('desk actions', () => {
  it('hides them from a trainer', async () => {
    await renderRoster('trainer', buildSlot());

    await screen.findByText('Aisha Khan');

    expect(
      screen.queryByRole('button', { name: 'Change this class' }),
    ).toBeNull();
    expect(screen.queryByRole('button', { name: 'Book a member' })).toBeNull();
  });

  it('refuses a capacity below the booked count without a request', async () => {
    const { api } = await renderRoster('staff', buildSlot());
    await pressButton('Change this class');
    await pressButton(/^Change capacity/);

    fireEvent.changeText(await screen.findByLabelText('Capacity'), '2');
    await pressButton('Save capacity');

    expect(await screen.findByText(/3.*500/)).toBeOnTheScreen();
    expect(api.getRequests('updateSlot')).toHaveLength(0);
  });

  it('cancels the slot with a reason', async () => {
    const { api } = await renderRoster('staff', buildSlot(), {
      cancelSlot: buildSlot({ state: 'cancelled' }),
    });
    await pressButton('Change this class');
    await pressButton('Cancel class');

    fireEvent.changeText(await screen.findByLabelText('Reason'), 'Power cut');
    await pressButton('Cancel and tell 3 members');

    await screen.findByText('Class cancelled');
    expect(api.getRequests('cancelSlot')[0].body).toEqual({
      reason: 'Power cut',
    });
  });

  it('names the class with which a substitute clashes', async () => {
    await renderRoster('staff', buildSlot(), {
      listTrainers: buildPage([
        { ...TEST_TRAINER, role: 'trainer' as const, branchIds: [] },
      ]),
      updateSlot: createErrorReply(409, 'trainer_clash', { trainerId: 'Yoga' }),
    });
    await pressButton('Change this class');
    await pressButton(/^Name a substitute/);
    await screen.findByRole('button', { name: /^Trainer:/ });

    await pressButton('Save trainer');

    expect(
      await screen.findByText('This trainer teaches Yoga at that time.'),
    ).toBeOnTheScreen();
  });

  it('offers a sale when the member to book has no plan', async () => {
    const member = buildMember();
    const { onNavigate } = await renderRoster('staff', buildSlot(), {
      listMembers: buildPage([member]),
      createBooking: createErrorReply(409, 'no_active_plan'),
    });
    await pressButton('Book a member');
    await pressButton(`Book ${member.name}`);

    await pressButton('Sell a plan');

    expect(onNavigate.mock.lastCall[0].payload).toMatchObject({
      name: 'SellPlan',
      params: { memberId: member.id },
    });
  });
});

import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { CheckInRequest } from '../../../api';
import {
  buildAttendance,
  buildMember,
  buildPage,
  createErrorReply,
  createFakeApi,
  pressButton,
  renderScreen,
  TEST_BRANCH,
  TEST_NOW,
} from '../../../test-utils';
import type { FakeHandlers, FakeRequest } from '../../../test-utils';
import { AttendanceScreen } from '../AttendanceScreen';

const member = buildMember({ balance: '40.00' });
const attendance = buildAttendance();

function acceptCheckIn({ body }: FakeRequest) {
  return buildAttendance({ id: (body as CheckInRequest).id });
}

function requireOverride(request: FakeRequest) {
  return (request.body as CheckInRequest).overrideReason
    ? acceptCheckIn(request)
    : createErrorReply(409, 'no_active_plan');
}

function renderAttendance(handlers: FakeHandlers = {}) {
  const api = createFakeApi({
    getAttendanceCounts: { openCount: 1, todayCount: 1 },
    listOpenAttendance: buildPage([]),
    listAttendance: buildPage([attendance]),
    listMembers: buildPage([member]),
    recordCheckIn: acceptCheckIn,
    recordCheckOut: attendance,
    undoCheckIn: attendance,
    ...handlers,
  });
  return renderScreen(AttendanceScreen, { api });
}

function typeSearch(text: string) {
  fireEvent.changeText(
    screen.getByLabelText('Find a member to check in'),
    text,
  );
}

async function checkInBySearch(text = 'ben') {
  typeSearch(text);
  await pressButton('Check in Ben Okafor');
}

beforeEach(() => jest.setSystemTime(TEST_NOW));

it('shows the plan and the dues of a search result', async () => {
  await renderAttendance();

  typeSearch('ben');

  expect(await screen.findByText('Monthly · Active $40 due')).toBeOnTheScreen();
});

it('checks a member in at the selected branch and clears the search', async () => {
  const { api } = await renderAttendance();

  await checkInBySearch();

  expect(await screen.findByText('Ben Okafor checked in')).toBeOnTheScreen();
  expect(api.getRequests('recordCheckIn')).toMatchObject([
    { body: { memberId: member.id, branchId: TEST_BRANCH.id } },
  ]);
  expect(screen.getByLabelText('Find a member to check in')).toHaveDisplayValue(
    '',
  );
});

it('undoes the new check-in from the toast', async () => {
  const { api } = await renderAttendance();
  await checkInBySearch();

  await pressButton('Undo');

  await screen.findByText('Check-in undone for Ben Okafor');
  const { id } = api.getRequests('recordCheckIn')[0].body as CheckInRequest;
  expect(api.getRequests('undoCheckIn')).toMatchObject([
    { url: `/attendance/${id}/undo` },
  ]);
});

it('offers no Undo for a duplicate check-in', async () => {
  await renderAttendance({ recordCheckIn: attendance });

  await checkInBySearch();

  expect(
    await screen.findByText('Ben Okafor already checked in at 9:10'),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

it('retains the search after a refused check-in', async () => {
  await renderAttendance({ recordCheckIn: createErrorReply(404, 'not_found') });

  await checkInBySearch();

  expect(await screen.findByText(/We can’t find this/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Find a member to check in')).toHaveDisplayValue(
    'ben',
  );
});

it('sends the phone number of a visitor', async () => {
  const { api } = await renderAttendance({
    listMembers: buildPage([]),
    listVisitors: buildPage([member]),
  });

  await checkInBySearch('(415) 555-0132');

  await screen.findByText('Ben Okafor checked in');
  expect(api.getRequests('recordCheckIn')).toMatchObject([
    { body: { visitorPhone: '+14155550132' } },
  ]);
});

it('checks a member out from Inside now', async () => {
  const { api } = await renderAttendance({
    listOpenAttendance: buildPage([attendance]),
  });

  await pressButton('Check out Ben Okafor');

  await screen.findByText('Ben Okafor checked out');
  expect(api.getRequests('recordCheckOut')).toMatchObject([
    { body: { memberId: member.id } },
  ]);
});

it('checks a member out from the search, also one on a later page of Inside now', async () => {
  const { api } = await renderAttendance({
    listOpenAttendance: ({ params }) =>
      params.cursor
        ? buildPage([attendance])
        : { items: [], nextCursor: 'second' },
  });
  typeSearch('ben');
  await screen.findByText(/Inside since 9:10/);

  await pressButton('Check out Ben Okafor');

  await screen.findByText('Ben Okafor checked out');
  expect(api.getRequests('recordCheckOut')).toMatchObject([
    { body: { memberId: member.id } },
  ]);
});

it.each([
  ['Ada Obi', { name: 'Ada Obi' }],
  ['415 555', { phone: '415 555' }],
])('offers to add a member when nobody matches "%s"', async (text, params) => {
  const { onNavigate } = await renderAttendance({ listMembers: buildPage([]) });
  typeSearch(text);

  await pressButton('Add member');

  expect(onNavigate.mock.lastCall[0].payload).toMatchObject({
    name: 'MemberForm',
    params,
  });
});

it('undoes a listed check-in after confirmation', async () => {
  const { api } = await renderAttendance();
  fireEvent.press(screen.getByRole('tab', { name: /^Today/ }));

  await pressButton('Undo check-in of Ben Okafor');
  await pressButton('Undo check-in');

  await waitFor(() =>
    expect(api.getRequests('undoCheckIn')).toMatchObject([
      { url: `/attendance/${attendance.id}/undo` },
    ]),
  );
});

describe('without an active plan', () => {
  async function renderRefusal() {
    const result = await renderAttendance({
      listMembers: buildPage([
        buildMember({
          status: 'expired',
          planPhase: 'ended',
          endDate: '2027-01-05',
        }),
      ]),
      recordCheckIn: requireOverride,
    });
    await checkInBySearch();
    return result;
  }

  it('leads to a renewal', async () => {
    const { onNavigate } = await renderRefusal();

    await pressButton('Renew plan');

    expect(onNavigate.mock.lastCall[0].payload).toMatchObject({
      name: 'SellPlan',
      params: { memberId: member.id },
    });
  });

  it('requires a reason for an override', async () => {
    const { api } = await renderRefusal();

    await pressButton('Check in anyway');
    await pressButton('Record check-in');

    expect(
      await screen.findByText('Choose a reason or type one.'),
    ).toBeOnTheScreen();
    expect(api.getRequests('recordCheckIn')).toHaveLength(1);
  });

  it('sends the reason of an override', async () => {
    const { api } = await renderRefusal();

    await pressButton('Check in anyway');
    fireEvent.press(await screen.findByRole('radio', { name: 'Trial visit' }));
    await pressButton('Record check-in');

    await waitFor(() =>
      expect(api.getRequests('recordCheckIn')[1]?.body).toMatchObject({
        overrideReason: 'Trial visit',
      }),
    );
  });
});

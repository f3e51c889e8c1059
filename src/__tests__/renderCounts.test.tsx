import { fireEvent, screen } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import type { Attendance, Member } from '../api';
import { AttendanceScreen } from '../screens/attendance/AttendanceScreen';
import { RosterScreen } from '../screens/classes/roster/RosterScreen';
import { StaffScheduleScreen } from '../screens/classes/schedule/StaffScheduleScreen';
import { SlotCard } from '../screens/classes/SlotCard';
import { DuesScreen } from '../screens/dues/DuesScreen';
import { MemberAvatar } from '../screens/members/MemberAvatar';
import { MemberPickerSheet } from '../screens/members/MemberPickerSheet';
import { MembersScreen } from '../screens/members/MembersScreen';
import { useLiveUpdates } from '../store/live/useLiveUpdates';
import {
  advanceTime,
  buildAttendance,
  buildId,
  buildMember,
  buildMemberTotals,
  buildPage,
  createFakeApi,
  renderScreen,
  TEST_BRANCH,
  TEST_NOW,
} from '../test-utils';
import type { FakeHandlers } from '../test-utils';
import {
  buildImminentSlot,
  buildRoster,
  buildRosterEntry,
  buildSlot,
} from '../test-utils/classFixtures';
import { FakeWebSocket } from '../test-utils/FakeWebSocket';

// Every row draws one avatar, so the avatar's renders count the row's.
jest.mock('../screens/members/MemberAvatar', () => ({
  MemberAvatar: jest.fn(() => null),
}));
jest.mock('../screens/classes/SlotCard', () => ({
  SlotCard: jest.fn(() => null),
}));
const renderAvatar = jest.mocked(MemberAvatar);

function buildMembers(count: number) {
  return Array.from({ length: count }, (_, index) =>
    buildMember({
      id: buildId(index),
      name: `Member ${index}`,
      balance: '10.00',
    }),
  );
}

function buildVisit({ id, name }: Member): Attendance {
  return buildAttendance({ id, memberId: id, memberName: name });
}

function buildHandlers(members: Member[]): FakeHandlers {
  const dues = members.map(member => ({
    member,
    memberId: member.id,
    balance: member.balance,
    daysOverdue: 1,
    lastReminder: null,
  }));
  return {
    getAttendanceCounts: {
      openCount: members.length,
      todayCount: members.length,
    },
    getMemberTotals: buildMemberTotals(),
    listDues: {
      ...buildPage(dues),
      totalCount: dues.length,
      totalAmount: '50.00',
    },
    listMembers: buildPage(members),
    listOpenAttendance: buildPage(members.map(buildVisit)),
  };
}

async function renderLive<Props extends object>(
  Screen: ComponentType<Props>,
  members: Member[],
  handlers: FakeHandlers = {},
) {
  function LiveScreen(props: Props) {
    useLiveUpdates();
    return <Screen {...props} />;
  }
  const context = await renderScreen(LiveScreen, {
    api: createFakeApi({ ...buildHandlers(members), ...handlers }),
  });
  await advanceTime(1000);
  return context;
}

async function emitChange(topic: string) {
  FakeWebSocket.instances
    .at(-1)!
    .emitMessage({ type: 'changed', topics: [topic] });
  await advanceTime(1000);
}

function PickerScreen() {
  return (
    <MemberPickerSheet
      isVisible
      title="Member"
      onSelect={jest.fn()}
      onClose={jest.fn()}
    />
  );
}

function listRenderedNames() {
  return renderAvatar.mock.calls.map(([{ member }]) => member.name);
}

beforeEach(() => {
  jest.setSystemTime(TEST_NOW);
  renderAvatar.mockClear();
});

// FlashList's Jest setup measures a viewport of 900 points and rows of 100.
it('mounts only the rows near the viewport', async () => {
  await renderLive(MembersScreen, buildMembers(500));

  const rowCount = screen.getAllByText(/^Member \d+$/).length;

  expect(rowCount).toBeGreaterThanOrEqual(9);
  expect(rowCount).toBeLessThan(20);
});

it.each<[string, ComponentType<any>, string]>([
  ['Members', MembersScreen, 'Search name or phone'],
  ['Check-in', AttendanceScreen, 'Find a member to check in'],
  ['the member picker', PickerScreen, 'Search name or phone'],
])('renders no row for a keystroke in %s', async (_name, Screen, label) => {
  await renderLive(Screen, buildMembers(5));
  fireEvent.changeText(screen.getByLabelText(label), 'm');
  await advanceTime(1000);
  await screen.findByText('Member 4');
  renderAvatar.mockClear();

  fireEvent.changeText(screen.getByLabelText(label), 'me');

  expect(listRenderedNames()).toEqual([]);
});

it.each<[string, ComponentType<any>, string]>([
  ['Members', MembersScreen, 'members'],
  ['Dues', DuesScreen, 'members'],
  ['Check-in', AttendanceScreen, 'attendance'],
])(
  'renders only the row that a live event inserts in %s',
  async (_name, Screen, topic) => {
    const [inserted, ...members] = buildMembers(6);
    const { api } = await renderLive(Screen, members);
    api.setHandlers(buildHandlers([inserted, ...members]));
    renderAvatar.mockClear();

    await emitChange(topic);

    expect(listRenderedNames()).toEqual([inserted.name]);
  },
);

it('renders only the row that is marked on a roster', async () => {
  const slot = buildImminentSlot();
  const entries = [
    buildRosterEntry(1, { name: 'Aisha Khan' }),
    buildRosterEntry(2, { name: 'Farid Haddad' }),
  ];
  await renderScreen(RosterScreen, {
    params: { slotId: slot.id },
    api: createFakeApi({
      getRoster: buildRoster(slot, entries),
      markRoster: () => new Promise<never>(() => {}),
    }),
  });
  const mark = await screen.findByRole('checkbox', {
    name: 'Aisha Khan present',
  });
  renderAvatar.mockClear();

  fireEvent.press(mark);
  await advanceTime(1000);

  expect(listRenderedNames()).toEqual(['Aisha Khan']);
});

it('renders only the slot that a live event changes in the schedule', async () => {
  const [changed, unchanged] = [1, 2].map(index =>
    buildSlot({ id: buildId(index) }),
  );
  const { api } = await renderLive(StaffScheduleScreen, [], {
    getScheduleOptions: { branches: [TEST_BRANCH], trainers: [] },
    listSlots: buildPage([changed, unchanged]),
  });
  api.setHandlers({
    listSlots: buildPage([
      { ...changed, bookedCount: changed.bookedCount + 1 },
      unchanged,
    ]),
  });
  jest.mocked(SlotCard).mockClear();

  await emitChange('schedule');

  expect(jest.mocked(SlotCard).mock.calls.map(([{ slot }]) => slot.id)).toEqual(
    [changed.id],
  );
});

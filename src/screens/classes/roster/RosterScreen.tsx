import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useCallback, useState } from 'react';
import type { ReactElement } from 'react';
import { hasPlaceholder, useGetRosterQuery } from '../../../api';
import type { BookingState, Roster, RosterEntry } from '../../../api';
import {
  Banner,
  Button,
  CardsSkeleton,
  convertQueryToList,
  EmptyState,
  QueryList,
  QueryScreen,
  Screen,
  ScreenHeader,
  SectionLabel,
} from '../../../components';
import type { QueryState } from '../../../components';
import type { RootScreenProps } from '../../../navigation/types';
import { useBranches } from '../../../store';
import { formatOrdinal, joinDetails, useFormatters } from '../../../utils';
import { SlotHeroCard } from '../SlotHeroCard';
import { getSlotPhase } from '../slotStatus';
import { useIsDesk } from '../useIsDesk';
import { useNow } from '../useNow';
import { BookMemberSheet } from './BookMemberSheet';
import { RosterEntryMenu } from './RosterEntryMenu';
import { RosterRow } from './RosterRow';
import { SlotMenu } from './SlotMenu';
import { useRosterMarks } from './useRosterMarks';

const SKELETON_HEIGHTS = [126, 20, 320];
const SECTION_TITLES = {
  booked: 'Booked',
  waitlist: 'Waitlist',
  lateCancellations: 'Cancelled late',
} as const;

type Section = keyof typeof SECTION_TITLES;

interface RosterItem {
  section: Section;
  entry: RosterEntry;
  state: BookingState;
  note?: string;
}

function listItems(
  roster: Roster,
  getState: (entry: RosterEntry) => BookingState,
): RosterItem[] {
  return (Object.keys(SECTION_TITLES) as Section[]).flatMap(section =>
    roster[section].map((entry, index) => ({
      section,
      entry,
      state: getState(entry),
      note:
        section === 'waitlist'
          ? `${formatOrdinal(index + 1)} in line`
          : undefined,
    })),
  );
}

export function RosterScreen({
  route,
}: RootScreenProps<'Roster'>): ReactElement {
  const query = useGetRosterQuery({ id: route.params.slotId });
  return (
    <QueryScreen
      query={query}
      header={<ScreenHeader title="Roster" />}
      skeleton={<CardsSkeleton heights={SKELETON_HEIGHTS} />}
    >
      {roster => <LoadedRoster roster={roster} query={query} />}
    </QueryScreen>
  );
}

function LoadedRoster({
  roster,
  query,
}: {
  roster: Roster;
  query: QueryState<Roster>;
}): ReactElement {
  const { slot, booked } = roster;
  const { formatTime, getLocalDate, getToday } = useFormatters();
  const now = useNow();
  const branches = useBranches();
  const isManager =
    useIsDesk() && branches.some(({ id }) => id === slot.branchId);
  const { getState, markEntries } = useRosterMarks(slot.id);
  const [isBooking, setIsBooking] = useState(false);
  const [menuEntry, setMenuEntry] = useState<RosterEntry>();

  const phase = getSlotPhase(slot, now);
  const hasMarkingStarted = now >= Date.parse(roster.markingStartsAt);
  const isMarkable =
    hasMarkingStarted && now <= Date.parse(roster.markingEndsAt);
  const unmarked = booked.filter(entry => getState(entry) === 'booked');
  const presentCount = booked.filter(
    entry => getState(entry) === 'attended',
  ).length;

  function renderSectionHeader({ section }: RosterItem): ReactElement {
    const title = SECTION_TITLES[section];
    if (section !== 'booked') {
      return <SectionLabel title={title} />;
    }
    if (!hasMarkingStarted) {
      const isToday = getLocalDate(roster.markingStartsAt) === getToday();
      const detail = `Marking opens at ${formatTime(roster.markingStartsAt)}`;
      return (
        <SectionLabel title={title} detail={isToday ? detail : undefined} />
      );
    }
    const action = {
      label:
        unmarked.length === booked.length
          ? 'Mark all present'
          : 'Mark the rest present',
      onPress: () => markEntries(unmarked, 'attended'),
    };
    // An entry that is unmarked in a placeholder may have been marked absent since.
    const hasAction =
      isMarkable && unmarked.length > 0 && !hasPlaceholder(query);
    return (
      <SectionLabel title={title} action={hasAction ? action : undefined} />
    );
  }

  const renderEntry = useCallback(
    ({ section, entry, state, note }: RosterItem) => (
      <RosterRow
        entry={entry}
        state={state}
        note={note}
        onMark={
          section === 'booked' && isMarkable
            ? mark => markEntries([entry], mark)
            : undefined
        }
        onPress={isManager ? () => setMenuEntry(entry) : undefined}
      />
    ),
    [isManager, isMarkable, markEntries],
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title="Roster"
          actions={isManager && <SlotMenu slot={slot} now={now} />}
        />
      }
      footer={
        isManager &&
        phase === 'upcoming' && (
          <Button
            label="Book a member"
            icon={UserPlus}
            onPress={() => setIsBooking(true)}
          />
        )
      }
    >
      <QueryList
        list={convertQueryToList(query, data => listItems(data, getState))}
        getKey={({ entry }) => entry.bookingId}
        getSectionKey={({ section }) => section}
        renderSectionHeader={renderSectionHeader}
        renderItem={renderEntry}
        header={
          <>
            <SlotHeroCard
              slot={slot}
              presentCount={hasMarkingStarted ? presentCount : undefined}
              note={joinDetails(
                isManager && slot.trainerName,
                slot.hasSubstitute && 'Substitute',
                branches.length > 1 && slot.branchName,
              )}
            />
            {phase === 'cancelled' && (
              <Banner
                tone="danger"
                message="This class is cancelled"
                detail={slot.cancellationReason ?? undefined}
              />
            )}
          </>
        }
        empty={
          phase !== 'cancelled' && (
            <EmptyState
              isCompact
              icon={Users}
              tone="neutral"
              title={
                phase === 'upcoming'
                  ? 'Nobody has booked yet'
                  : 'Nobody booked this class'
              }
              message={
                phase === 'upcoming'
                  ? 'Members appear here as they book.'
                  : undefined
              }
            />
          )
        }
      />
      {isManager && (
        <>
          <BookMemberSheet
            roster={roster}
            isVisible={isBooking}
            onClose={() => setIsBooking(false)}
          />
          <RosterEntryMenu
            slot={slot}
            phase={phase}
            entry={menuEntry}
            onClose={() => setMenuEntry(undefined)}
          />
        </>
      )}
    </Screen>
  );
}

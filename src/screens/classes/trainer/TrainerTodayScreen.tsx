import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Repeat from 'lucide-react-native/icons/repeat';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useGetTeachingSummaryQuery, useListSlotsQuery } from '../../../api';
import type { Slot, TeachingSummary } from '../../../api';
import {
  Button,
  CardsSkeleton,
  EmptyState,
  GreetingHeader,
  IconTile,
  ListGroup,
  ListRow,
  QueryView,
  ScrollScreen,
  SectionLabel,
  StatsStrip,
} from '../../../components';
import { useNavigateToTab } from '../../../navigation/useNavigateToTab';
import { useCurrentUser } from '../../../store';
import { addDays, useFormatters } from '../../../utils';
import { NotificationBell } from '../../notifications/NotificationBell';
import { SlotHeroCard } from '../SlotHeroCard';
import {
  formatSlotTime,
  getSlotPhase,
  isSlotOver,
  isSlotUnmarked,
} from '../slotStatus';
import { StaffSlotCard } from '../StaffSlotItem';
import { useNow } from '../useNow';

// How far back an unmarked roster is pointed out, and how far ahead the next class is looked for.
const WINDOW_DAYS = 7;
const SLOT_LIMIT = 200;
const SKELETON_HEIGHTS = [190, 20, 92, 92];

export function TrainerTodayScreen(): ReactElement {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const now = useNow();
  const today = useFormatters().getToday();
  const slotsQuery = useListSlotsQuery({
    from: addDays(today, -WINDOW_DAYS),
    to: addDays(today, WINDOW_DAYS),
    limit: SLOT_LIMIT,
  });
  const summaryQuery = useGetTeachingSummaryQuery();
  const summary = summaryQuery.currentData;
  const refetch = (): Promise<unknown> =>
    Promise.all([slotsQuery.refetch(), summaryQuery.refetch()]);

  return (
    <ScrollScreen
      onRefresh={refetch}
      header={
        <GreetingHeader
          name={user.name}
          subtitle={user.gym.name}
          leading="none"
          actions={<NotificationBell />}
        />
      }
    >
      <QueryView
        query={{
          ...slotsQuery,
          error: slotsQuery.error ?? summaryQuery.error,
          refetch,
        }}
        skeleton={<CardsSkeleton heights={SKELETON_HEIGHTS} />}
      >
        {({ items }) => (
          <>
            <NextSlotCard slots={items} now={now} />
            <UnmarkedSlots
              slots={items.filter(
                slot => slot.localDate < today && isSlotUnmarked(slot, now),
              )}
            />
            <TodaySlots
              slots={items.filter(slot => slot.localDate === today)}
              now={now}
            />
            {summary && <ClassesRun summary={summary} />}
            <ListGroup>
              <ListRow
                title="Your batches"
                subtitle="The classes you teach every week"
                leading={<IconTile icon={Repeat} tone="violet" />}
                onPress={() => navigation.navigate('Batches')}
              />
            </ListGroup>
          </>
        )}
      </QueryView>
    </ScrollScreen>
  );
}

function NextSlotCard({
  slots,
  now,
}: {
  slots: readonly Slot[];
  now: number;
}): ReactElement {
  const navigation = useNavigation();
  const slot = slots.find(other => !isSlotOver(other, now));
  if (slot === undefined) {
    return (
      <EmptyState
        isCompact
        icon={CalendarCheck}
        title="No classes in the next 7 days"
        message="Classes assigned to you appear here."
      />
    );
  }
  const isRunning = getSlotPhase(slot, now) === 'running';
  return (
    <SlotHeroCard
      slot={slot}
      presentCount={isRunning ? slot.attendedCount : undefined}
      note={slot.branchName}
    >
      <Button
        label={isRunning ? 'Mark attendance' : 'Open roster'}
        icon={ClipboardCheck}
        onPress={() => navigation.navigate('Roster', { slotId: slot.id })}
      />
    </SlotHeroCard>
  );
}

function UnmarkedSlots({
  slots,
}: {
  slots: readonly Slot[];
}): ReactElement | null {
  const navigation = useNavigation();
  const formatters = useFormatters();
  if (slots.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel title="Still to mark" />
      <ListGroup>
        {slots.map(slot => (
          <ListRow
            key={slot.id}
            title={slot.name}
            subtitle={formatSlotTime(slot, formatters)}
            leading={<IconTile icon={ClipboardCheck} tone="warning" />}
            onPress={() => navigation.navigate('Roster', { slotId: slot.id })}
          />
        ))}
      </ListGroup>
    </>
  );
}

function TodaySlots({
  slots,
  now,
}: {
  slots: readonly Slot[];
  now: number;
}): ReactElement | null {
  const navigateToTab = useNavigateToTab();
  if (slots.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel
        title="Today"
        action={{
          label: 'Schedule',
          onPress: () => navigateToTab('Classes', {}),
        }}
      />
      {slots.map(slot => (
        <StaffSlotCard key={slot.id} slot={slot} now={now} />
      ))}
    </>
  );
}

function ClassesRun({
  summary: { week, month, year },
}: {
  summary: TeachingSummary;
}): ReactElement {
  const fillPercent = Math.round((100 * month.bookedCount) / month.capacity);
  return (
    <>
      <SectionLabel
        title="Classes run"
        detail={
          month.slotCount > 0 ? `${fillPercent}% full this month` : undefined
        }
      />
      <StatsStrip
        stats={[
          { label: 'This week', value: String(week.slotCount) },
          { label: 'This month', value: String(month.slotCount) },
          { label: 'This year', value: String(year.slotCount) },
        ]}
      />
    </>
  );
}

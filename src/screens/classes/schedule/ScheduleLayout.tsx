import { useCallback } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useGetScheduleOptionsQuery } from '../../../api';
import {
  CardsSkeleton,
  ListSkeleton,
  QueryList,
  Screen,
  ScreenHeader,
  SectionLabel,
  useIsNarrow,
} from '../../../components';
import type { ListState } from '../../../components';
import { joinDetails, useFormatters } from '../../../utils';
import { SlotCard, SlotRow } from '../SlotCard';
import type { SlotStatus } from '../SlotCard';
import { ScheduleEmptyState } from './ScheduleEmptyState';
import { ScheduleToolbar } from './ScheduleToolbar';
import { ScheduleViewSwitch } from './ScheduleViewSwitch';
import type { Schedule } from './useSchedule';

const SKELETON_HEIGHTS = [92, 92, 92, 92];

interface ScheduleLayoutProps<Item> {
  schedule: Schedule;
  /** The slots of `schedule`, each with the state that its row shows. */
  list: ListState<Item>;
  title: string;
  /** Whom the schedule books for; starts the subtitle. */
  subject?: string;
  leading: 'drawer' | 'back' | 'none';
  /** Drawn above the week's controls. */
  switcher?: ReactNode;
  /** A new identity of this or of `renderAction` renders every row. */
  onOpenSlot: (slotId: string) => void;
  renderAction?: (item: Item) => ReactNode;
  /** Shown at the end of the list's heading. */
  detail?: string;
  /** Drawn between the heading and the slots. */
  notice?: ReactNode;
  footer?: ReactNode;
  /** The screen's sheets. */
  children?: ReactNode;
}

/** The day and week views that every role shares. */
export function ScheduleLayout<Item extends SlotStatus>({
  schedule,
  list,
  title,
  subject,
  leading,
  onOpenSlot,
  renderAction,
  detail,
  notice,
  switcher,
  footer,
  children,
}: ScheduleLayoutProps<Item>): ReactElement {
  const { date, week, view, filters } = schedule;
  const { formatDate, formatShortDate } = useFormatters();
  const options = useGetScheduleOptionsQuery().currentData;
  const hasManyBranches = (options?.branches.length ?? 0) > 1;
  const branch = options?.branches.find(({ id }) => id === filters.branchId);
  const trainer = options?.trainers.find(({ id }) => id === filters.trainerId);
  const hasBranchName = hasManyBranches && !branch;
  const isDayView = view === 'day';
  const SlotItem = isDayView ? SlotCard : SlotRow;
  const dayPattern = useIsNarrow() ? 'ddd D MMM' : 'dddd D MMMM';
  const heading = isDayView
    ? formatDate(date, dayPattern)
    : `${formatShortDate(week.from)} – ${formatShortDate(week.to)}`;

  const renderSlot = useCallback(
    (item: Item) => (
      <SlotItem
        slot={item.slot}
        pill={item.pill}
        isMuted={item.isMuted}
        action={renderAction?.(item)}
        onPress={() => onOpenSlot(item.slot.id)}
        hasBranchName={hasBranchName}
      />
    ),
    [SlotItem, hasBranchName, onOpenSlot, renderAction],
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title={title}
          subtitle={joinDetails(
            subject,
            hasManyBranches && (branch?.name ?? 'All branches'),
            trainer?.name,
          )}
          leading={leading}
          actions={
            <ScheduleViewSwitch view={view} onChange={schedule.selectView} />
          }
        />
      }
      toolbar={
        <>
          {switcher}
          <ScheduleToolbar schedule={schedule} options={options} />
        </>
      }
    >
      <QueryList
        key={view}
        list={list}
        layout={isDayView ? 'separate' : 'grouped'}
        scrollResetKey={heading}
        getKey={({ slot }) => slot.id}
        getSectionKey={({ slot }) => slot.localDate}
        renderSectionHeader={
          isDayView
            ? undefined
            : ({ slot }) => (
                <SectionLabel title={formatDate(slot.localDate, dayPattern)} />
              )
        }
        renderItem={renderSlot}
        header={
          <>
            {isDayView || detail ? (
              <SectionLabel title={heading} detail={detail} />
            ) : null}
            {notice}
          </>
        }
        footer={footer}
        skeleton={
          isDayView ? (
            <CardsSkeleton heights={SKELETON_HEIGHTS} />
          ) : (
            <ListSkeleton />
          )
        }
        empty={<ScheduleEmptyState schedule={schedule} options={options} />}
      />
      {children}
    </Screen>
  );
}

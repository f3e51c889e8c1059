import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useCallback, useState } from 'react';
import type { ReactElement } from 'react';
import { useGetStaffReportQuery } from '../../api';
import type { StaffPerformance, StaffReport } from '../../api';
import {
  CardsSkeleton,
  convertQueryToList,
  EmptyState,
  QueryList,
  Screen,
  SegmentedControl,
} from '../../components';
import type { Option } from '../../components';
import type { RootScreenProps } from '../../navigation/types';
import { convertFromCents, convertToCents, useFormatters } from '../../utils';
import { HeadlineCard } from './HeadlineCard';
import { PeriodBar } from './PeriodBar';
import { useReportFilter } from './reportFilter';
import { ReportHeader } from './ReportHeader';
import { PerformanceCard, TrainerCard } from './StaffCards';

export type StaffSegment = 'everyone' | 'classes';

const SEGMENTS: readonly Option<StaffSegment>[] = [
  { value: 'everyone', label: 'Everyone' },
  { value: 'classes', label: 'Classes per trainer' },
];

function listTrainers({ items }: StaffReport): StaffPerformance[] {
  return items
    .filter(item => item.slots.slotCount > 0)
    .sort((left, right) => right.slots.slotCount - left.slots.slotCount);
}

export function StaffPerformanceScreen({
  route,
}: RootScreenProps<'StaffPerformance'>): ReactElement {
  const { formatShortMoney } = useFormatters();
  const [segment, setSegment] = useState(route.params?.segment ?? 'everyone');
  const filterProps = useReportFilter(route.params?.filter);
  const query = useGetStaffReportQuery(filterProps.filter);
  const report = query.currentData;
  const isEveryone = segment === 'everyone';

  const renderCard = useCallback(
    (item: StaffPerformance) =>
      isEveryone ? (
        <PerformanceCard item={item} />
      ) : (
        <TrainerCard item={item} />
      ),
    [isEveryone],
  );

  return (
    <Screen
      header={
        <ReportHeader
          title="Staff performance"
          exportKind="staff"
          {...filterProps}
        />
      }
      toolbar={
        <>
          <SegmentedControl
            label="View"
            options={SEGMENTS}
            value={segment}
            onChange={setSegment}
          />
          <PeriodBar {...filterProps} />
        </>
      }
    >
      <QueryList
        list={convertQueryToList(
          query,
          isEveryone ? data => data.items : listTrainers,
        )}
        layout="separate"
        scrollResetKey={segment}
        getKey={item => item.userId}
        renderItem={renderCard}
        header={
          isEveryone && report ? (
            <HeadlineCard
              title="Fees collected"
              value={convertToCents(report.total)}
              previousValue={convertToCents(report.previousTotal)}
              previousPeriod={report.previousPeriod}
              formatValue={cents => formatShortMoney(convertFromCents(cents))}
            />
          ) : undefined
        }
        skeleton={<CardsSkeleton heights={[84, 132, 132, 132]} />}
        empty={
          <EmptyState
            icon={CalendarDays}
            title="No classes run"
            message="A class counts once it has ended. Pick another period to see earlier ones."
          />
        }
      />
    </Screen>
  );
}

import { useState } from 'react';
import type { ReactElement } from 'react';
import {
  useGetAttendanceReportQuery,
  useGetMemberReportQuery,
  useGetRevenueReportQuery,
  useListAbsentMembersQuery,
} from '../../api';
import {
  CardsSkeleton,
  QueryView,
  ScrollScreen,
  SegmentedControl,
} from '../../components';
import type { Option } from '../../components';
import type { RootScreenProps } from '../../navigation/types';
import { addDays } from '../../utils';
import { AbsenceSection } from './AbsenceSection';
import { AttendanceSection } from './AttendanceSection';
import { MemberSection } from './MemberSection';
import { PeriodBar } from './PeriodBar';
import { useReportFilter } from './reportFilter';
import { ReportHeader } from './ReportHeader';
import { RevenueSection } from './RevenueSection';

type Segment = 'revenue' | 'attendance' | 'members';

const SEGMENTS: readonly Option<Segment>[] = [
  { value: 'revenue', label: 'Revenue' },
  { value: 'attendance', label: 'Attendance' },
  { value: 'members', label: 'Members' },
];
const TREND_DAY_COUNT = 7;
const ABSENT_PREVIEW_COUNT = 5;
const SKELETON = <CardsSkeleton heights={[264, 68, 200]} />;

export function ReportsScreen({
  route,
}: RootScreenProps<'Reports'>): ReactElement {
  const [segment, setSegment] = useState<Segment>('revenue');
  const filterProps = useReportFilter(route.params);
  const { filter } = filterProps;
  const hasTrend = segment === 'revenue' && filter.from === filter.to;

  const revenue = useGetRevenueReportQuery(filter, {
    skip: segment !== 'revenue',
  });
  const trend = useGetRevenueReportQuery(
    { ...filter, from: addDays(filter.to, 1 - TREND_DAY_COUNT) },
    { skip: !hasTrend },
  );
  const attendance = useGetAttendanceReportQuery(filter, {
    skip: segment !== 'attendance',
  });
  const members = useGetMemberReportQuery(filter, {
    skip: segment !== 'members',
  });
  const absences = useListAbsentMembersQuery(
    { branchId: filter.branchId, limit: ABSENT_PREVIEW_COUNT },
    { skip: segment !== 'members' },
  );
  const activeQueries = [revenue, trend, attendance, members, absences].filter(
    query => !query.isUninitialized,
  );
  // Clears the touched bar and cell when the figures under them are replaced.
  const filterKey = JSON.stringify(filter);

  return (
    <ScrollScreen
      header={
        <ReportHeader
          title="Reports"
          // A card on Home passes a period, and expects Back to return to it.
          isTopLevel={route.params === undefined}
          exportKind={segment}
          {...filterProps}
        />
      }
      toolbar={
        <>
          <SegmentedControl
            label="Report"
            options={SEGMENTS}
            value={segment}
            onChange={setSegment}
          />
          <PeriodBar {...filterProps} />
        </>
      }
      onRefresh={() => Promise.all(activeQueries.map(query => query.refetch()))}
    >
      {segment === 'revenue' && (
        <QueryView key={filterKey} query={revenue} skeleton={SKELETON}>
          {report => (
            <RevenueSection
              report={report}
              trend={hasTrend ? trend : undefined}
            />
          )}
        </QueryView>
      )}
      {segment === 'attendance' && (
        <QueryView key={filterKey} query={attendance} skeleton={SKELETON}>
          {report => <AttendanceSection report={report} filter={filter} />}
        </QueryView>
      )}
      {segment === 'members' && (
        <QueryView key={filterKey} query={members} skeleton={SKELETON}>
          {report => (
            <>
              <MemberSection report={report} />
              <AbsenceSection query={absences} branchId={filter.branchId} />
            </>
          )}
        </QueryView>
      )}
    </ScrollScreen>
  );
}

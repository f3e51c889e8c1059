import { useNavigation } from '@react-navigation/native';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Trophy from 'lucide-react-native/icons/trophy';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { AttendanceReport, SlotTotals } from '../../api';
import {
  Card,
  EmptyState,
  IconTile,
  KeyValueRow,
  ListGroup,
  ListRow,
  SectionLabel,
} from '../../components';
import { spacing } from '../../theme';
import { formatCount, useFormatters } from '../../utils';
import { AttendanceStats } from './AttendanceStats';
import { buildDatePoints, buildHourPoints } from './charts/chartPoints';
import { HeatMap, sumByHour } from './charts/HeatMap';
import { ReportChart } from './charts/ReportChart';
import { FillRateRow } from './FillRateRow';
import { HeadlineCard } from './HeadlineCard';
import type { ReportFilter } from './reportFilter';

export function AttendanceSection({
  report,
  filter,
}: {
  report: AttendanceReport;
  filter: ReportFilter;
}): ReactElement {
  const navigation = useNavigation();
  const { formatNumber } = useFormatters();
  const { checkInCount, series, heatMap } = report;
  const isOneDay = series.length === 1;

  return (
    <>
      <HeadlineCard
        title="Visits"
        value={checkInCount}
        previousValue={report.previousCheckInCount}
        previousPeriod={report.previousPeriod}
        formatValue={formatNumber}
      >
        {checkInCount === 0 ? (
          <EmptyState
            isCompact
            icon={ScanLine}
            title="No visits in this period"
            message="Check-ins appear here as they happen."
          />
        ) : (
          <ReportChart
            label="Visits over time"
            points={
              isOneDay
                ? buildHourPoints(sumByHour(heatMap))
                : buildDatePoints(
                    series.map(({ date, count }) => ({ date, value: count })),
                  )
            }
            formatValue={count => formatCount(count, 'visit')}
            formatAxisValue={formatNumber}
          />
        )}
      </HeadlineCard>
      {checkInCount > 0 && <AttendanceStats report={report} filter={filter} />}
      {checkInCount > 0 && !isOneDay && (
        <>
          <SectionLabel title="Busy hours" />
          <HeatMap counts={heatMap} />
        </>
      )}
      {report.slots.slotCount > 0 && <SlotsCard slots={report.slots} />}
      <SectionLabel title="In detail" />
      <ListGroup>
        <ListRow
          title="Visits per member"
          subtitle="How often each member came"
          leading={<IconTile icon={Users} tone="info" />}
          onPress={() => navigation.navigate('MemberAttendance', filter)}
        />
        <ListRow
          title="Classes per trainer"
          subtitle="With fill rate and no-shows"
          leading={<IconTile icon={Trophy} tone="violet" />}
          onPress={() =>
            navigation.navigate('StaffPerformance', {
              filter,
              segment: 'classes',
            })
          }
        />
      </ListGroup>
    </>
  );
}

function SlotsCard({ slots }: { slots: SlotTotals }): ReactElement {
  const { formatNumber } = useFormatters();
  return (
    <>
      <SectionLabel
        title="Classes"
        detail={`${formatNumber(slots.slotCount)} run`}
      />
      <Card style={styles.slots}>
        <FillRateRow slots={slots} />
        <KeyValueRow
          label="Seats booked"
          value={`${formatNumber(slots.bookedCount)} of ${formatNumber(slots.capacity)}`}
        />
        <KeyValueRow
          label="Marked present"
          value={formatNumber(slots.attendedCount)}
        />
        <KeyValueRow
          label="No-shows"
          value={formatNumber(slots.noShowCount)}
          valueColor={slots.noShowCount > 0 ? 'warning' : undefined}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  slots: { gap: spacing.md },
});

import { useNavigation } from '@react-navigation/native';
import Trophy from 'lucide-react-native/icons/trophy';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { AttendanceReport, SlotTotals } from '../../api';
import {
  Card,
  IconTile,
  KeyValueRow,
  ListGroup,
  ListRow,
  MeterRow,
  SectionLabel,
  StatsStrip,
  Text,
} from '../../components';
import { spacing } from '../../theme';
import { countDaysBetween, formatCount, useFormatters } from '../../utils';
import { buildDatePoints, buildHourPoints } from './charts/chartPoints';
import { HeatMap, sumByHour } from './charts/HeatMap';
import { ReportChart } from './charts/ReportChart';
import { HeadlineCard } from './HeadlineCard';
import type { ReportFilter } from './reportFilter';

const NO_VALUE = '–';

export function AttendanceSection({
  report,
  filter,
}: {
  report: AttendanceReport;
  filter: ReportFilter;
}): ReactElement {
  const navigation = useNavigation();
  const { formatNumber, getToday } = useFormatters();
  const {
    checkInCount,
    checkInsPerMember,
    averageDurationMin,
    series,
    heatMap,
  } = report;
  const isOneDay = series.length === 1;
  const elapsedDayCount = Math.min(
    series.length,
    countDaysBetween(filter.from, getToday()) + 1,
  );
  const formatAverage = (value: number): string =>
    formatNumber(Number(value.toFixed(value < 100 ? 1 : 0)));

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
          <Text color="textMuted">
            No visits in this period. Check-ins appear here as they happen.
          </Text>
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
      {checkInCount > 0 && (
        <StatsStrip
          stats={[
            {
              label: 'Per day',
              value: formatAverage(checkInCount / elapsedDayCount),
            },
            {
              label: 'Per member',
              value:
                checkInsPerMember === null
                  ? NO_VALUE
                  : formatAverage(checkInsPerMember),
            },
            {
              label: 'Avg stay',
              value:
                averageDurationMin === null
                  ? NO_VALUE
                  : `${averageDurationMin} min`,
            },
          ]}
        />
      )}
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
        <MeterRow
          label="Fill rate"
          value={`${slots.fillPercentage}%`}
          fraction={slots.bookedCount / slots.capacity}
        />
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

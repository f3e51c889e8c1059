import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import type { MemberReport } from '../../api';
import { Card, EmptyState, MeterRow, StatsStrip, Text } from '../../components';
import { formatCount, useFormatters } from '../../utils';
import { buildDatePoints } from './charts/chartPoints';
import { ReportChart } from './charts/ReportChart';
import { HeadlineCard } from './HeadlineCard';
import { formatPreviousPeriod } from './period';

export function MemberSection({
  report,
}: {
  report: MemberReport;
}): ReactElement {
  const { formatNumber } = useFormatters();
  const { newCount, series } = report;
  return (
    <>
      <HeadlineCard
        title="New members"
        value={newCount}
        previousValue={report.previous.newCount}
        previousPeriod={report.previousPeriod}
        formatValue={formatNumber}
      >
        {newCount === 0 && (
          <EmptyState
            isCompact
            icon={UserPlus}
            title="Nobody joined in this period"
            message="Members you add appear here. Imported ones don’t count as new."
          />
        )}
        {newCount > 0 && series.length > 1 && (
          <ReportChart
            label="New members over time"
            points={buildDatePoints(
              series.map(({ date, count }) => ({ date, value: count })),
            )}
            formatValue={count => `${formatNumber(count)} new`}
            formatAxisValue={formatNumber}
          />
        )}
      </HeadlineCard>
      <StatsStrip
        stats={[
          { label: 'New', value: formatNumber(newCount) },
          { label: 'Renewed', value: formatNumber(report.renewedCount) },
          { label: 'Lapsed', value: formatNumber(report.lapsedCount) },
        ]}
      />
      <RenewalCard report={report} />
    </>
  );
}

function RenewalCard({
  report,
}: {
  report: MemberReport;
}): ReactElement | null {
  const { getToday, formatNumber } = useFormatters();
  const { renewalPercentage, retainedCount, lapsedCount, previous } = report;
  if (renewalPercentage === null) {
    return null;
  }
  const comparison =
    previous.renewalPercentage === null
      ? ''
      : ` The rate was ${previous.renewalPercentage}% for ${formatPreviousPeriod(report.previousPeriod, getToday())}.`;
  return (
    <Card>
      <MeterRow
        label="Renewal rate"
        value={`${renewalPercentage}%`}
        fraction={renewalPercentage / 100}
      />
      <Text variant="caption" color="textMuted">
        {`${formatCount(retainedCount + lapsedCount, 'plan')} ended, and ${formatNumber(retainedCount)} led to another.${comparison}`}
      </Text>
    </Card>
  );
}

import type { ReactElement } from 'react';
import type { MemberReport } from '../../api';
import { Card, MeterRow, StatsStrip, Text } from '../../components';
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
          <Text color="textMuted">Nobody joined in this period.</Text>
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

function RenewalCard({ report }: { report: MemberReport }): ReactElement {
  const { getToday, formatNumber } = useFormatters();
  const { renewalPercentage, retainedCount, lapsedCount, previous } = report;
  if (renewalPercentage === null) {
    return (
      <Card>
        <Text color="textMuted">
          No plan ended in this period, so there is no renewal rate.
        </Text>
      </Card>
    );
  }
  const comparison =
    previous.renewalPercentage === null
      ? ''
      : ` It was ${previous.renewalPercentage}% for ${formatPreviousPeriod(report.previousPeriod, getToday())}.`;
  return (
    <Card>
      <MeterRow
        label="Renewal rate"
        value={`${renewalPercentage}%`}
        fraction={renewalPercentage / 100}
      />
      <Text variant="caption" color="textMuted">
        {`Renewed: ${formatNumber(retainedCount)} of the ${formatCount(retainedCount + lapsedCount, 'plan')} that ended.${comparison}`}
      </Text>
    </Card>
  );
}

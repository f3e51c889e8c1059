import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactElement } from 'react';
import type { RevenuePoint, RevenueReport } from '../../api';
import {
  CardsSkeleton,
  EmptyState,
  QueryView,
  StatsStrip,
} from '../../components';
import type { QueryState } from '../../components';
import { convertFromCents, convertToCents, useFormatters } from '../../utils';
import { buildDatePoints } from './charts/chartPoints';
import { ReportChart } from './charts/ReportChart';
import { HeadlineCard } from './HeadlineCard';
import { MethodBreakdown, RevenueBreakdown } from './RevenueBreakdown';
import { CollectedTotals, SalesTotals } from './RevenueTotals';

const CENTS_PER_UNIT = 100;

interface RevenueSectionProps {
  report: RevenueReport;
  /** For a report of one day: the days up to it, which the chart shows instead. */
  trend?: QueryState<RevenueReport>;
}

export function RevenueSection({
  report,
  trend,
}: RevenueSectionProps): ReactElement {
  const { formatShortMoney, formatNumber } = useFormatters();
  const { paymentCount, refundCount, collected, refunded } = report;
  const averageCents = Math.round(
    convertToCents(collected) / Math.max(paymentCount, 1),
  );
  const hasEntries = paymentCount + refundCount > 0;

  return (
    <>
      <HeadlineCard
        title="Net revenue"
        value={convertToCents(report.total)}
        previousValue={convertToCents(report.previous.total)}
        previousPeriod={report.previousPeriod}
        formatValue={cents => formatShortMoney(convertFromCents(cents))}
      >
        {trend && (
          <QueryView
            query={trend}
            isCompact
            skeleton={<CardsSkeleton heights={[172]} />}
          >
            {({ series }) => (
              <RevenueChart series={series} initialIndex={series.length - 1} />
            )}
          </QueryView>
        )}
        {!trend && hasEntries && <RevenueChart series={report.series} />}
        {!trend && !hasEntries && (
          <EmptyState
            isCompact
            icon={ChartColumn}
            title="No payments in this period"
            message="Each payment appears here as soon as it is collected."
          />
        )}
      </HeadlineCard>
      {hasEntries && (
        <StatsStrip
          stats={[
            {
              label: paymentCount === 1 ? 'Payment' : 'Payments',
              value: formatNumber(paymentCount),
            },
            {
              label: 'Average',
              value: formatShortMoney(convertFromCents(averageCents)),
            },
            { label: 'Refunded', value: formatShortMoney(refunded) },
          ]}
        />
      )}
      <MethodBreakdown methods={report.byMethod} />
      <RevenueBreakdown
        title="By plan"
        shares={report.byPlan.map(({ planId, planName, total }) => ({
          key: planId ?? 'none',
          label: planName ?? 'Other payments',
          total,
          tone: planId ? 'accent' : 'neutral',
        }))}
      />
      {hasEntries && <CollectedTotals report={report} />}
      <SalesTotals report={report} />
    </>
  );
}

function RevenueChart({
  series,
  initialIndex,
}: {
  series: readonly RevenuePoint[];
  initialIndex?: number;
}): ReactElement {
  const { formatShortMoney, formatCompactMoney } = useFormatters();
  return (
    <ReportChart
      label="Revenue over time"
      points={buildDatePoints(
        series.map(({ date, total }) => ({
          date,
          value: convertToCents(total),
        })),
      )}
      formatValue={cents => formatShortMoney(convertFromCents(cents))}
      formatAxisValue={cents => formatCompactMoney(convertFromCents(cents))}
      minimumStep={5 * CENTS_PER_UNIT}
      initialIndex={initialIndex}
    />
  );
}

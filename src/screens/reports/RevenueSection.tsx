import type { ReactElement } from 'react';
import type { RevenuePoint, RevenueReport } from '../../api';
import {
  Card,
  CardsSkeleton,
  Divider,
  KeyValueRow,
  QueryView,
  SectionLabel,
  StatsStrip,
  Text,
} from '../../components';
import type { QueryState } from '../../components';
import {
  convertFromCents,
  convertToCents,
  formatCount,
  isPositiveMoney,
  negateMoney,
  useFormatters,
} from '../../utils';
import { buildDatePoints } from './charts/chartPoints';
import { ReportChart } from './charts/ReportChart';
import { HeadlineCard } from './HeadlineCard';
import { MethodBreakdown, RevenueBreakdown } from './RevenueBreakdown';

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
  const { formatMoney, formatShortMoney, formatNumber } = useFormatters();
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
          <Text color="textMuted">
            No payments in this period. Pick another to see its revenue.
          </Text>
        )}
      </HeadlineCard>
      {hasEntries && (
        <StatsStrip
          stats={[
            { label: 'Payments', value: formatNumber(paymentCount) },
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
      {hasEntries && (
        <>
          <SectionLabel title="Money in" />
          <Card>
            <KeyValueRow label="Collected" value={formatMoney(collected)} />
            <KeyValueRow
              label="Refunded"
              value={formatMoney(negateMoney(refunded))}
            />
            <Divider />
            <KeyValueRow
              label="Net"
              value={formatMoney(report.total)}
              isEmphasized
            />
            {convertToCents(report.tax) !== 0 && (
              <KeyValueRow
                label="Tax included"
                value={formatMoney(report.tax)}
              />
            )}
          </Card>
        </>
      )}
      <SectionLabel title="Sold and outstanding" />
      <Card>
        <KeyValueRow
          label={`${formatCount(report.saleCount, 'plan')} sold`}
          value={formatMoney(report.sold)}
        />
        {isPositiveMoney(report.discounts) && (
          <KeyValueRow
            label="Discounts given"
            value={formatMoney(report.discounts)}
          />
        )}
        {isPositiveMoney(report.cancellationCredits) && (
          <KeyValueRow
            label="Cancellation credits"
            value={formatMoney(negateMoney(report.cancellationCredits))}
          />
        )}
        <Divider />
        <KeyValueRow
          label="Outstanding today"
          value={formatMoney(report.outstanding)}
          valueColor={report.debtorCount > 0 ? 'danger' : undefined}
        />
        <Text variant="caption" color="textMuted">
          A sale counts as revenue only when it is paid.
        </Text>
      </Card>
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

import type { ReactElement } from 'react';
import type { RevenueReport } from '../../api';
import {
  Card,
  Divider,
  KeyValueRow,
  SectionLabel,
  Text,
} from '../../components';
import {
  convertToCents,
  formatCount,
  isPositiveMoney,
  negateMoney,
  useFormatters,
} from '../../utils';

interface TotalsProps {
  report: RevenueReport;
}

export function CollectedTotals({ report }: TotalsProps): ReactElement {
  const { formatMoney } = useFormatters();
  return (
    <>
      <SectionLabel title="Money in" />
      <Card>
        <KeyValueRow label="Collected" value={formatMoney(report.collected)} />
        <KeyValueRow
          label="Refunded"
          value={formatMoney(negateMoney(report.refunded))}
        />
        <Divider />
        <KeyValueRow
          label="Net"
          value={formatMoney(report.total)}
          isEmphasized
        />
        {convertToCents(report.tax) !== 0 && (
          <KeyValueRow label="Tax included" value={formatMoney(report.tax)} />
        )}
      </Card>
    </>
  );
}

export function SalesTotals({ report }: TotalsProps): ReactElement {
  const { formatMoney } = useFormatters();
  return (
    <>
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

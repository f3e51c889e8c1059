import type { ReactElement } from 'react';
import type { MethodRevenue } from '../../api';
import { Card, MeterRow, SectionLabel, Stack } from '../../components';
import type { Tone } from '../../theme';
import { convertToCents, useFormatters } from '../../utils';
import type { Money } from '../../utils';
import {
  PAYMENT_METHOD_LABELS,
  PAYMENT_METHOD_TONES,
} from '../payments/paymentMethods';

interface RevenueShare {
  key: string;
  label: string;
  total: Money;
  tone: Tone;
}

/** Shows each part of a revenue with its share. Parts that are 0 are left out. */
export function RevenueBreakdown({
  title,
  shares,
}: {
  title: string;
  shares: readonly RevenueShare[];
}): ReactElement | null {
  const { formatShortMoney } = useFormatters();
  const rows = shares
    .map(share => ({ ...share, cents: convertToCents(share.total) }))
    .filter(row => row.cents !== 0);
  const positiveCents = rows.reduce(
    (sum, row) => sum + Math.max(row.cents, 0),
    0,
  );
  return rows.length === 0 ? null : (
    <>
      <SectionLabel title={title} />
      <Card>
        <Stack>
          {rows.map(({ key, label, total, tone, cents }) => (
            <MeterRow
              key={key}
              label={label}
              value={formatShortMoney(total)}
              fraction={cents > 0 ? cents / positiveCents : 0}
              tone={tone}
            />
          ))}
        </Stack>
      </Card>
    </>
  );
}

export function MethodBreakdown({
  methods,
}: {
  methods: readonly MethodRevenue[];
}): ReactElement {
  const shares = methods.map(({ method, total }) => ({
    key: method,
    label: PAYMENT_METHOD_LABELS[method],
    total,
    tone: PAYMENT_METHOD_TONES[method],
  }));
  return <RevenueBreakdown title="By method" shares={shares} />;
}

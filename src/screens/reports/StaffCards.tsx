import type { ReactElement, ReactNode } from 'react';
import type { StaffPerformance } from '../../api';
import {
  Avatar,
  Card,
  Divider,
  Figure,
  Row,
  Stack,
  Text,
  useIsNarrow,
} from '../../components';
import { ROLE_LABELS } from '../../navigation/roles';
import { joinDetails, useFormatters } from '../../utils';
import { FillRateRow } from './FillRateRow';

interface Stat {
  label: string;
  value: string;
}

interface StaffCardProps {
  item: StaffPerformance;
}

export function PerformanceCard({ item }: StaffCardProps): ReactElement {
  const { formatNumber, formatShortMoney } = useFormatters();
  const { slotCount, fillPercentage } = item.slots;
  return (
    <StaffCard
      item={item}
      headline={{ label: 'collected', value: formatShortMoney(item.revenue) }}
    >
      <StatRow
        stats={[
          {
            label: 'Members added',
            value: formatNumber(item.addedMemberCount),
          },
          { label: 'Classes run', value: formatNumber(slotCount) },
          {
            label: 'Fill rate',
            value: fillPercentage === null ? '–' : `${fillPercentage}%`,
          },
        ]}
      />
    </StaffCard>
  );
}

export function TrainerCard({ item }: StaffCardProps): ReactElement {
  const { formatNumber } = useFormatters();
  const { slots } = item;
  return (
    <StaffCard
      item={item}
      headline={{
        label: slots.slotCount === 1 ? 'class' : 'classes',
        value: formatNumber(slots.slotCount),
      }}
    >
      <FillRateRow slots={slots} />
      <StatRow
        stats={[
          { label: 'Booked', value: formatNumber(slots.bookedCount) },
          { label: 'Present', value: formatNumber(slots.attendedCount) },
          { label: 'No-shows', value: formatNumber(slots.noShowCount) },
        ]}
      />
    </StaffCard>
  );
}

function StaffCard({
  item,
  headline,
  children,
}: StaffCardProps & { headline: Stat; children: ReactNode }): ReactElement {
  const isNarrow = useIsNarrow();
  return (
    <Card>
      <Row accessible>
        <Avatar name={item.name} />
        <Stack fill gap="xxs">
          <Text variant="bodyStrong" numberOfLines={2}>
            {item.name}
          </Text>
          <Text variant="caption" color="textMuted">
            {joinDetails(ROLE_LABELS[item.role], !item.active && 'Deactivated')}
          </Text>
          {isNarrow && (
            <Text variant="captionStrong">{`${headline.value} ${headline.label}`}</Text>
          )}
        </Stack>
        {!isNarrow && (
          <Stack gap="xxs" align="flex-end">
            <Figure variant="heading">{headline.value}</Figure>
            <Text variant="caption" color="textMuted">
              {headline.label}
            </Text>
          </Stack>
        )}
      </Row>
      <Divider />
      {children}
    </Card>
  );
}

function StatRow({ stats }: { stats: readonly Stat[] }): ReactElement {
  return (
    <Row gap="sm" align="flex-start">
      {stats.map(({ label, value }) => (
        <Stack key={label} accessible fill gap="xxs">
          <Text variant="bodyStrong">{value}</Text>
          <Text variant="micro" color="textMuted">
            {label}
          </Text>
        </Stack>
      ))}
    </Row>
  );
}

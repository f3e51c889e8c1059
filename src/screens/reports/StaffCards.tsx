import type { ReactElement, ReactNode } from 'react';
import type { StaffPerformance } from '../../api';
import {
  Avatar,
  Card,
  Divider,
  Figure,
  MeterRow,
  Row,
  Stack,
  Text,
} from '../../components';
import { ROLE_LABELS } from '../../navigation/roles';
import { formatCount, joinDetails, useFormatters } from '../../utils';

interface StaffCardProps {
  item: StaffPerformance;
}

export function PerformanceCard({ item }: StaffCardProps): ReactElement {
  const { formatNumber, formatShortMoney } = useFormatters();
  const { slotCount, fillPercentage } = item.slots;
  const stats = [
    { label: 'Members added', value: formatNumber(item.addedMemberCount) },
    { label: 'Classes run', value: formatNumber(slotCount) },
    {
      label: 'Class fill',
      value: fillPercentage === null ? '–' : `${fillPercentage}%`,
    },
  ];
  return (
    <StaffCard
      item={item}
      value={formatShortMoney(item.revenue)}
      caption="collected"
    >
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
    </StaffCard>
  );
}

export function TrainerCard({ item }: StaffCardProps): ReactElement {
  const { formatNumber } = useFormatters();
  const {
    slotCount,
    capacity,
    bookedCount,
    attendedCount,
    noShowCount,
    fillPercentage,
  } = item.slots;
  return (
    <StaffCard
      item={item}
      value={formatNumber(slotCount)}
      caption={slotCount === 1 ? 'class' : 'classes'}
    >
      <MeterRow
        label="Fill rate"
        value={`${fillPercentage}%`}
        fraction={bookedCount / capacity}
      />
      <Text variant="caption" color="textMuted">
        {joinDetails(
          `${formatNumber(bookedCount)} booked`,
          `${formatNumber(attendedCount)} present`,
          formatCount(noShowCount, 'no-show'),
        )}
      </Text>
    </StaffCard>
  );
}

function StaffCard({
  item,
  value,
  caption,
  children,
}: StaffCardProps & {
  value: string;
  caption: string;
  children: ReactNode;
}): ReactElement {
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
        </Stack>
        <Stack gap="xxs" align="flex-end">
          <Figure variant="heading">{value}</Figure>
          <Text variant="caption" color="textMuted">
            {caption}
          </Text>
        </Stack>
      </Row>
      <Divider />
      {children}
    </Card>
  );
}

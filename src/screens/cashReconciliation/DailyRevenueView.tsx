import { useNavigation } from '@react-navigation/native';
import Calculator from 'lucide-react-native/icons/calculator';
import type { ReactElement } from 'react';
import type { DailyRevenue } from '../../api';
import {
  Avatar,
  DataCard,
  EmptyState,
  Figure,
  ListGroup,
  ListRow,
  Pill,
  Row,
  SectionLabel,
  Stack,
  Text,
} from '../../components';
import {
  formatCount,
  joinDetails,
  useFormatters,
  ZERO_MONEY,
} from '../../utils';
import { MethodBreakdown } from '../reports/RevenueBreakdown';
import { CountCard } from './CountCard';
import { LateSection } from './LateSection';

export function DailyRevenueView({ day }: { day: DailyRevenue }): ReactElement {
  const navigation = useNavigation();
  const { formatMoney } = useFormatters();
  const [latestCount, ...earlierCounts] = day.reconciliations;
  const hasEntries = day.paymentCount + day.refundCount > 0;

  return (
    <>
      <DataCard>
        <Stack accessible gap="xxs">
          <Row justify="space-between">
            <Text variant="overline" color="textMuted">
              Net revenue
            </Text>
            {latestCount ? (
              <Pill label="Closed" tone="accent" />
            ) : (
              <Pill label="Not closed" tone="neutral" />
            )}
          </Row>
          <Figure fitLength={14} testID="day-total">
            {formatMoney(day.total)}
          </Figure>
          {hasEntries && (
            <Text variant="caption" color="textMuted">
              {joinDetails(
                formatCount(day.paymentCount, 'payment'),
                day.refundCount > 0 && `${formatMoney(day.refunded)} refunded`,
                `${formatMoney(day.cashTotal)} cash`,
              )}
            </Text>
          )}
        </Stack>
      </DataCard>
      {!hasEntries && !latestCount && (
        <EmptyState
          icon={Calculator}
          title="No payments on this day"
          message="You can still count the drawer, to keep a record of what it held."
        />
      )}
      {latestCount && <CountCard count={latestCount} />}
      <LateSection day={day} />
      <MethodBreakdown methods={day.byMethod} />
      {hasEntries && (
        <>
          <SectionLabel
            title="Collected by"
            action={{
              label: 'See payments',
              onPress: () =>
                navigation.navigate('Payments', { date: day.date }),
            }}
          />
          <ListGroup>
            {day.byCollector.map(collector => (
              <ListRow
                key={collector.userId}
                title={collector.name}
                subtitle={joinDetails(
                  formatCount(collector.paymentCount, 'payment'),
                  collector.cashTotal !== ZERO_MONEY &&
                    `${formatMoney(collector.cashTotal)} cash`,
                )}
                leading={<Avatar name={collector.name} />}
                value={formatMoney(collector.total)}
              />
            ))}
          </ListGroup>
        </>
      )}
      {earlierCounts.length > 0 && <SectionLabel title="Earlier counts" />}
      {earlierCounts.map(count => (
        <CountCard key={count.id} count={count} />
      ))}
    </>
  );
}

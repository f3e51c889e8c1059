import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { DailyRevenue } from '../../api';
import {
  Banner,
  IconTile,
  ListGroup,
  ListRow,
  SectionLabel,
  Text,
} from '../../components';
import {
  addMoney,
  formatCount,
  isNegativeMoney,
  joinDetails,
  useFormatters,
} from '../../utils';
import {
  PAYMENT_METHOD_ICONS,
  PAYMENT_METHOD_TONES,
} from '../payments/paymentMethods';

/** Lists what reached the server after the day's latest count. */
export function LateSection({
  day: { lateEntries, lateCheckInCount },
}: {
  day: DailyRevenue;
}): ReactElement | null {
  const navigation = useNavigation();
  const { formatMoney, formatTime } = useFormatters();
  if (lateEntries.length + lateCheckInCount === 0) {
    return null;
  }
  const cashAmounts = lateEntries
    .filter(entry => entry.method === 'cash')
    .map(entry => entry.amount);
  return (
    <>
      <SectionLabel title="Arrived after the count" />
      {cashAmounts.length > 0 && (
        <Banner
          message={`Expected cash has changed by ${formatMoney(addMoney(...cashAmounts))}`}
          detail="Count again to include it."
        />
      )}
      {lateEntries.length > 0 && (
        <ListGroup>
          {lateEntries.map(entry => (
            <ListRow
              key={entry.id}
              title={entry.memberName}
              subtitle={joinDetails(
                isNegativeMoney(entry.amount) && 'Refund',
                formatTime(entry.occurredAt),
                entry.collectorName,
              )}
              leading={
                <IconTile
                  icon={PAYMENT_METHOD_ICONS[entry.method]}
                  tone={PAYMENT_METHOD_TONES[entry.method]}
                />
              }
              value={formatMoney(entry.amount)}
              onPress={() =>
                navigation.navigate('PaymentDetails', {
                  paymentId: entry.paymentId,
                })
              }
            />
          ))}
        </ListGroup>
      )}
      {lateCheckInCount > 0 && (
        <Text variant="caption" color="textMuted">
          {`${formatCount(lateCheckInCount, 'check-in')} synced late.`}
        </Text>
      )}
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Member } from '../../../api';
import { Button, Card, Row, Stack, Text, Touchable } from '../../../components';
import { sizes, spacing } from '../../../theme';
import {
  countDaysBetween,
  isNegativeMoney,
  isPositiveMoney,
  negateMoney,
  useFormatters,
} from '../../../utils';
import { describeDueDate } from '../../dues/describeDueDate';

interface BalanceCardProps {
  member: Member;
  onCollect: () => void;
}

/** Shows what the member owes or has in credit, and nothing when the balance is zero. */
export function BalanceCard({
  member: { id, balance, dueSince },
  onCollect,
}: BalanceCardProps): ReactElement | null {
  const formatters = useFormatters();
  const navigation = useNavigation();
  const openStatement = (): void =>
    navigation.navigate('Statement', { memberId: id });

  if (isNegativeMoney(balance)) {
    return (
      <Card tone="accent" onPress={openStatement}>
        <Stack gap="xxs">
          <Text
            variant="bodyStrong"
            color="accent"
          >{`${formatters.formatMoney(negateMoney(balance))} in credit`}</Text>
          <Text variant="caption" color="textMuted">
            Counts toward the next plan · <StatementLink />
          </Text>
        </Stack>
      </Card>
    );
  }
  if (!isPositiveMoney(balance)) {
    return null;
  }
  const dueDate =
    dueSince &&
    describeDueDate(
      countDaysBetween(dueSince, formatters.getToday()),
      dueSince,
      formatters,
    );
  return (
    <Card tone="danger" style={styles.card}>
      <Row>
        <Touchable onPress={openStatement} style={styles.summary}>
          <Text
            variant="bodyStrong"
            color="danger"
          >{`${formatters.formatMoney(balance)} due`}</Text>
          {dueDate && (
            <Text variant="caption" color="textMuted">
              <Text>{dueDate.label}</Text> · <StatementLink />
            </Text>
          )}
        </Touchable>
        <Button
          size="small"
          variant="secondary"
          label="Collect"
          onPress={onCollect}
        />
      </Row>
    </Card>
  );
}

function StatementLink(): ReactElement {
  return <Text color="textSoft">{'Details\u00a0›'}</Text>;
}

const styles = StyleSheet.create({
  card: { paddingVertical: 10 },
  summary: {
    flex: 1,
    justifyContent: 'center',
    gap: spacing.xxs,
    minHeight: sizes.touchTarget,
  },
});

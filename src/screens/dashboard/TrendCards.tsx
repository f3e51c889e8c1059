import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { Dashboard } from '../../api';
import {
  DataCard,
  Figure,
  Row,
  Sparkline,
  Stack,
  Text,
} from '../../components';
import { useNavigateToTab } from '../../navigation/useNavigateToTab';
import { useCurrentUser, useSelectedBranch } from '../../store';
import { colors, sizes, spacing } from '../../theme';
import { convertToCents, formatCount, useFormatters } from '../../utils';

const MIN_CARD_WIDTH = 140;

function calculateRunningTotals(values: readonly number[]): number[] {
  let total = 0;
  return values.map(value => (total += value));
}

export function TrendCards({
  dashboard,
}: {
  dashboard: Dashboard;
}): ReactElement {
  const navigation = useNavigation();
  const isAdmin = useCurrentUser().role === 'admin';
  const branchId = useSelectedBranch().id;
  const navigateToTab = useNavigateToTab();
  const { formatNumber, formatShortMoney } = useFormatters();
  const { revenue, paymentCount, revenueByDay, joinsByDay, members } =
    dashboard;
  const joinTotals = calculateRunningTotals(joinsByDay);

  function openRevenue(): void {
    const { date } = dashboard;
    if (isAdmin) {
      navigation.navigate('Reports', { from: date, to: date, branchId });
    } else {
      navigation.navigate('CashReconciliation', { date });
    }
  }

  return (
    <Row align="stretch" wrap>
      <TrendCard
        title="Revenue today"
        value={formatShortMoney(revenue)}
        caption={formatCount(paymentCount, 'payment')}
        trend={revenueByDay.map(convertToCents)}
        onPress={openRevenue}
      />
      <TrendCard
        title="Active members"
        value={formatNumber(members.activeCount + members.expiringCount)}
        caption={`${formatNumber(joinTotals.at(-1) ?? 0)} new in ${joinsByDay.length} days`}
        trend={joinTotals}
        onPress={() => navigateToTab('Members', { status: 'all' })}
      />
    </Row>
  );
}

interface TrendCardProps {
  title: string;
  value: string;
  caption: string;
  trend: readonly number[];
  onPress: () => void;
}

function TrendCard({
  title,
  value,
  caption,
  trend,
  onPress,
}: TrendCardProps): ReactElement {
  const flexBasis = MIN_CARD_WIDTH * useWindowDimensions().fontScale;
  return (
    <DataCard onPress={onPress} style={[styles.card, { flexBasis }]}>
      <Stack gap="xxs" style={styles.summary}>
        <Row gap="xxs" align="flex-start" style={styles.titleRow}>
          <Text
            variant="overline"
            color="textMuted"
            maxFontSizeMultiplier={1.3}
            style={styles.title}
          >
            {title}
          </Text>
          <ChevronRight size={sizes.iconSmall} color={colors.textMuted} />
        </Row>
        <Figure variant="title" fitLength={8}>
          {value}
        </Figure>
        <Text variant="caption" color="textMuted">
          {caption}
        </Text>
      </Stack>
      <Sparkline values={trend} />
    </DataCard>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexShrink: 1, gap: spacing.xs },
  summary: { flexGrow: 1 },
  titleRow: { flexGrow: 1, marginBottom: spacing.xs },
  title: { flex: 1 },
});

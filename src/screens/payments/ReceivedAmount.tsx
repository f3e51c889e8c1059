import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Figure, IconHalo, Stack, Text } from '../../components';
import { spacing } from '../../theme';
import type { Tone } from '../../theme';
import { useFormatters } from '../../utils';
import type { Money } from '../../utils';

interface ReceivedAmountProps {
  icon: LucideIcon;
  tone: Tone;
  amount: Money;
  memberName: string;
}

/** The figure above a receipt. */
export function ReceivedAmount({
  icon,
  tone,
  amount,
  memberName,
}: ReceivedAmountProps): ReactElement {
  const { formatMoney } = useFormatters();
  return (
    <Stack align="center" gap="sm" style={styles.summary}>
      <IconHalo icon={icon} tone={tone} size={68} />
      <Stack gap="xxs" style={styles.text}>
        <Figure variant="display" align="center" fitLength={13}>
          {formatMoney(amount)}
        </Figure>
        <Text color="textMuted" align="center">
          received from {memberName}
        </Text>
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  summary: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  text: { alignSelf: 'stretch' },
});

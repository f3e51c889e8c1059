import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import Scale from 'lucide-react-native/icons/scale';
import Tags from 'lucide-react-native/icons/tags';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import type {
  AdjustmentKind,
  StatementLine,
  StatementLineKind,
} from '../../api';
import { IconTile, ListRow, Stack, Text } from '../../components';
import type { Tone } from '../../theme';
import {
  isNegativeMoney,
  isPositiveMoney,
  joinDetails,
  negateMoney,
  useFormatters,
} from '../../utils';
import type { Formatters, Money } from '../../utils';
import { formatBalance } from '../payments/formatBalance';
import { formatInlineReceiptNo } from '../payments/formatInlineReceiptNo';
import { PAYMENT_METHOD_LABELS } from '../payments/paymentMethods';

const LINE_TILES: Record<StatementLineKind, { icon: LucideIcon; tone: Tone }> =
  {
    sale: { icon: Tags, tone: 'info' },
    adjustment: { icon: Scale, tone: 'violet' },
    payment: { icon: Wallet, tone: 'accent' },
    refund: { icon: Undo2, tone: 'warning' },
  };

const ADJUSTMENT_TITLES: Record<AdjustmentKind, string> = {
  cancellation_credit: 'Cancellation credit',
  opening_balance: 'Opening balance',
  joining_fee: 'Joining fee',
  write_off: 'Written off',
  other: 'Adjustment',
};

function getLineTitle({
  adjustmentKind,
  method,
  planName,
}: StatementLine): string {
  if (adjustmentKind) {
    return ADJUSTMENT_TITLES[adjustmentKind];
  }
  if (method) {
    return method === 'bank'
      ? PAYMENT_METHOD_LABELS.bank
      : `${PAYMENT_METHOD_LABELS[method]} payment`;
  }
  return planName ?? 'Refund';
}

function describeBalance(balance: Money, formatters: Formatters): string {
  if (isPositiveMoney(balance)) {
    return `${formatters.formatMoney(balance)} due`;
  }
  return isNegativeMoney(balance)
    ? formatBalance(balance, formatters)
    : 'Settled';
}

export function StatementLineRow({
  line,
}: {
  line: StatementLine;
}): ReactElement {
  const navigation = useNavigation();
  const formatters = useFormatters();
  const { formatMoney, formatShortMoney, formatDate } = formatters;
  const { amount, discount, paymentId } = line;
  const isCredit = isNegativeMoney(amount);
  return (
    <ListRow
      title={getLineTitle(line)}
      subtitle={joinDetails(
        formatDate(line.date, 'D MMM'),
        line.kind === 'adjustment' && line.planName,
        discount !== null &&
          isPositiveMoney(discount) &&
          `${formatShortMoney(discount)} off`,
        formatInlineReceiptNo(line.receiptNo),
        line.reason,
      )}
      subtitleLineCount={0}
      leading={<IconTile {...LINE_TILES[line.kind]} />}
      trailing={
        <Stack gap="xxs" align="flex-end">
          <Text variant="bodyStrong" color={isCredit ? 'accent' : 'text'}>
            {isCredit
              ? `−${formatMoney(negateMoney(amount))}`
              : `+${formatMoney(amount)}`}
          </Text>
          <Text variant="caption" color="textMuted">
            {describeBalance(line.balance, formatters)}
          </Text>
        </Stack>
      }
      onPress={
        paymentId
          ? () => navigation.navigate('PaymentDetails', { paymentId })
          : undefined
      }
    />
  );
}

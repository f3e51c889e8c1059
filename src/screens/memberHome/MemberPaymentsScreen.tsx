import { useNavigation } from '@react-navigation/native';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { usePagedList } from '../../api';
import type { Member, Payment } from '../../api';
import {
  DataCard,
  EmptyState,
  Figure,
  QueryList,
  Screen,
  ScreenHeader,
  SectionLabel,
  Stack,
  Text,
} from '../../components';
import {
  isNegativeMoney,
  isPositiveMoney,
  negateMoney,
  useFormatters,
} from '../../utils';
import type { Formatters } from '../../utils';
import { MemberPaymentRow } from '../members/profile/MemberPaymentRow';
import { ProfileSwitcher } from './ProfileSwitcher';
import { useRecentPayments } from './RecentReceipts';
import { useRefreshMemberData } from './useRefreshMemberData';
import { useSelectedMember } from './useSelectedMember';

export function MemberPaymentsScreen(): ReactElement {
  const { member, members, selectMember } = useSelectedMember();
  return (
    <Screen
      header={<ScreenHeader title="Payments" leading="none" />}
      toolbar={
        members.length > 1 && (
          <ProfileSwitcher memberId={member.id} onSelect={selectMember} />
        )
      }
    >
      {/* The key keeps one profile's payments from showing while the next one's load. */}
      <PaymentList key={member.id} member={member} />
    </Screen>
  );
}

function renderPayment(payment: Payment): ReactElement {
  return <MemberPaymentRow payment={payment} />;
}

function PaymentList({ member }: { member: Member }): ReactElement {
  const navigation = useNavigation();
  const list = usePagedList('listPayments', { memberId: member.id });
  const storedItems = useRecentPayments(member.id).currentData?.items;
  const refetch = useRefreshMemberData();
  return (
    <QueryList
      list={{ ...list, items: list.items ?? storedItems, refetch }}
      getKey={payment => payment.id}
      renderItem={renderPayment}
      header={
        <>
          <BalanceSummary member={member} />
          <SectionLabel
            title="Receipts"
            action={{
              label: 'Full statement',
              onPress: () =>
                navigation.navigate('Statement', { memberId: member.id }),
            }}
          />
        </>
      }
      empty={
        <EmptyState
          isCompact
          icon={ReceiptText}
          tone="neutral"
          title="No payments yet"
          message="Each payment appears here with its receipt."
        />
      }
    />
  );
}

function describeBalance(
  { balance, dueSince }: Member,
  { formatShortDate, getToday }: Formatters,
): string {
  if (isNegativeMoney(balance)) {
    return 'Counts toward your next plan';
  }
  if (dueSince === null) {
    return 'You’re all paid up';
  }
  const preposition = dueSince < getToday() ? 'since' : 'on';
  return `Due ${preposition} ${formatShortDate(dueSince)} · pay at the front desk`;
}

function BalanceSummary({ member }: { member: Member }): ReactElement {
  const formatters = useFormatters();
  const isInCredit = isNegativeMoney(member.balance);
  const isDue = isPositiveMoney(member.balance);
  const debtLabel = isDue ? 'To pay' : 'Balance';
  const amount = isInCredit ? negateMoney(member.balance) : member.balance;
  return (
    <DataCard>
      <Stack accessible gap="xxs">
        <Text variant="overline" color="textMuted">
          {isInCredit ? 'In credit' : debtLabel}
        </Text>
        <Figure fitLength={14} color={isDue ? 'danger' : 'text'}>
          {formatters.formatMoney(amount)}
        </Figure>
        <Text variant="caption" color="textMuted">
          {describeBalance(member, formatters)}
        </Text>
      </Stack>
    </DataCard>
  );
}

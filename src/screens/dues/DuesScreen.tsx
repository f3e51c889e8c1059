import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { useCallback, useState } from 'react';
import type { ReactElement } from 'react';
import { usePagedList } from '../../api';
import type { Due, DuePage, Member } from '../../api';
import {
  CardsSkeleton,
  DataCard,
  EmptyState,
  Figure,
  QueryList,
  Row,
  Screen,
  ScreenHeader,
  Stack,
  Text,
} from '../../components';
import { useBranches, useSelectedBranch } from '../../store/session';
import { formatCount, joinDetails, useFormatters } from '../../utils';
import { CollectPaymentSheet } from '../payments/CollectPaymentSheet';
import { RemindAllButton } from '../reminders/RemindAllButton';
import { useReminderFlow } from '../reminders/useReminderFlow';
import { DueCard } from './DueCard';

export function DuesScreen(): ReactElement {
  const branch = useSelectedBranch();
  const list = usePagedList('listDues', { branchId: branch.id });
  const [payer, setPayer] = useState<Member | null>(null);
  const [requestedPayerId, setRequestedPayerId] = useState<string | null>(null);
  // A placeholder row may hold an outdated balance, so the sheet waits for the response.
  if (requestedPayerId !== null && !list.hasPlaceholder) {
    const due = list.items?.find(item => item.memberId === requestedPayerId);
    setPayer(due?.member ?? null);
    setRequestedPayerId(null);
  }
  const reminderFlow = useReminderFlow('due');
  const renderDue = useCallback(
    (due: Due) => (
      <DueCard
        due={due}
        reminderFlow={reminderFlow}
        onCollect={() => setRequestedPayerId(due.memberId)}
      />
    ),
    [reminderFlow],
  );

  return (
    <Screen header={<ScreenHeader title="Dues" leading="drawer" />}>
      <QueryList
        list={list}
        layout="separate"
        getKey={due => due.memberId}
        renderItem={renderDue}
        header={
          list.firstPage?.items.length ? (
            <DuesTotal page={list.firstPage} />
          ) : undefined
        }
        skeleton={<CardsSkeleton heights={[98, 126, 126, 126]} />}
        empty={
          <EmptyState
            icon={BadgeCheck}
            title="Everyone is paid up"
            message="Members who owe money appear here, longest overdue first."
          />
        }
      />
      <CollectPaymentSheet member={payer} onClose={() => setPayer(null)} />
      {reminderFlow.fallbackSheet}
    </Screen>
  );
}

function DuesTotal({ page }: { page: DuePage }): ReactElement {
  const { formatShortMoney } = useFormatters();
  const branch = useSelectedBranch();
  const hasManyBranches = useBranches().length > 1;
  return (
    <DataCard>
      <Row wrap justify="space-between">
        <Stack accessible gap="xxs">
          <Text variant="overline" color="textMuted">
            To collect
          </Text>
          <Figure fitLength={14}>{formatShortMoney(page.totalAmount)}</Figure>
          <Text variant="caption" color="textMuted">
            {joinDetails(
              formatCount(page.totalCount, 'member'),
              hasManyBranches && branch.name,
            )}
          </Text>
        </Stack>
        <RemindAllButton memberCount={page.totalCount} />
      </Row>
    </DataCard>
  );
}

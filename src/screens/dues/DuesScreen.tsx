import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { usePagedList } from '../../api';
import type { DuePage, Member } from '../../api';
import {
  CardsSkeleton,
  DataCard,
  EmptyState,
  Figure,
  QueryList,
  Screen,
  ScreenHeader,
  Stack,
  Text,
} from '../../components';
import { useBranches, useSelectedBranch } from '../../store/session';
import { formatCount, joinDetails, useFormatters } from '../../utils';
import { CollectPaymentSheet } from '../payments/CollectPaymentSheet';
import { DueCard } from './DueCard';

export function DuesScreen(): ReactElement {
  const branch = useSelectedBranch();
  const list = usePagedList('listDues', { branchId: branch.id });
  const [payer, setPayer] = useState<Member | null>(null);

  return (
    <Screen header={<ScreenHeader title="Dues" leading="drawer" />}>
      <QueryList
        list={list}
        layout="separate"
        getKey={due => due.memberId}
        renderItem={due => (
          <DueCard due={due} onCollect={() => setPayer(due.member)} />
        )}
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
    </Screen>
  );
}

function DuesTotal({ page }: { page: DuePage }): ReactElement {
  const { formatShortMoney } = useFormatters();
  const branch = useSelectedBranch();
  const hasManyBranches = useBranches().length > 1;
  return (
    <DataCard>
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
    </DataCard>
  );
}

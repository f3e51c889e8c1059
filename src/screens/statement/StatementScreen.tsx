import Scale from 'lucide-react-native/icons/scale';
import { useState } from 'react';
import type { ReactElement } from 'react';
import {
  omitPlaceholder,
  useGetMemberQuery,
  useGetStatementQuery,
} from '../../api';
import type { StatementLine } from '../../api';
import {
  Button,
  CardsSkeleton,
  convertQueryToList,
  EmptyState,
  QueryList,
  Row,
  Screen,
  ScreenHeader,
  SectionLabel,
} from '../../components';
import { DESK_ROLES } from '../../navigation/roles';
import type { RootScreenProps } from '../../navigation/types';
import { useCurrentUser } from '../../store';
import { formatDate, isPositiveMoney } from '../../utils';
import { UnsentPaymentsBanner } from '../offline/UnsentPaymentsBanner';
import { CollectPaymentSheet } from '../payments/CollectPaymentSheet';
import { AdjustmentSheet } from './AdjustmentSheet';
import { StatementLineRow } from './StatementLineRow';
import { StatementSummary } from './StatementSummary';

function renderLine(line: StatementLine): ReactElement {
  return <StatementLineRow line={line} />;
}

export function StatementScreen({
  route,
}: RootScreenProps<'Statement'>): ReactElement {
  const id = route.params.memberId;
  const isDesk = DESK_ROLES.includes(useCurrentUser().role);
  const memberQuery = useGetMemberQuery({ id });
  const member = memberQuery.currentData;
  const payer = omitPlaceholder(memberQuery).currentData;
  const query = useGetStatementQuery({ id });
  const [openSheet, setOpenSheet] = useState<'adjust' | 'collect' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const canEdit = isDesk && member?.deletedAt === null;

  return (
    <Screen
      header={<ScreenHeader title="Statement" subtitle={member?.name} />}
      footer={
        canEdit ? (
          <Row align="stretch">
            <Button
              fill
              variant="secondary"
              label="Adjust balance"
              onPress={() => setOpenSheet('adjust')}
            />
            {isPositiveMoney(member.balance) && (
              <Button
                fill
                label="Collect"
                onPress={() => setOpenSheet('collect')}
              />
            )}
          </Row>
        ) : undefined
      }
    >
      <QueryList
        list={convertQueryToList(query, statement => statement.lines)}
        header={
          query.currentData && (
            <>
              <StatementSummary statement={query.currentData} />
              <UnsentPaymentsBanner memberId={id} isServerBalance />
            </>
          )
        }
        skeleton={<CardsSkeleton heights={[170, 260]} />}
        getKey={line => line.id}
        getSectionKey={line => line.date.slice(0, 'YYYY-MM'.length)}
        renderSectionHeader={line => (
          <SectionLabel title={formatDate(line.date, 'MMMM YYYY')} />
        )}
        renderItem={renderLine}
        empty={
          <EmptyState
            isCompact
            icon={Scale}
            tone="neutral"
            title="Nothing here yet"
            message="Every plan, payment and refund appears here with the balance after it."
          />
        }
      />
      {payer && openSheet === 'adjust' && (
        <AdjustmentSheet member={payer} onClose={closeSheet} />
      )}
      <CollectPaymentSheet
        member={payer && openSheet === 'collect' ? payer : null}
        onClose={closeSheet}
      />
    </Screen>
  );
}

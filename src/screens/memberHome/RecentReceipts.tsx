import type { ReactElement } from 'react';
import type { PaymentPage } from '../../api';
import {
  CardsSkeleton,
  ListGroup,
  QueryView,
  SectionLabel,
} from '../../components';
import type { QueryState } from '../../components';
import { useNavigateToTab } from '../../navigation/useNavigateToTab';
import { MemberPaymentRow } from '../members/profile/MemberPaymentRow';
import { useStoredQuery } from './useStoredQuery';

const STORED_PAYMENT_COUNT = 20;
const SHOWN_PAYMENT_COUNT = 2;

export function useRecentPayments(memberId: string): QueryState<PaymentPage> {
  return useStoredQuery('listPayments', {
    memberId,
    limit: STORED_PAYMENT_COUNT,
  });
}

/** Empty for a member who has not paid anything yet. */
export function RecentReceipts({
  memberId,
}: {
  memberId: string;
}): ReactElement | null {
  const navigateToTab = useNavigateToTab();
  const query = useRecentPayments(memberId);
  if (query.currentData?.items.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel
        title="Receipts"
        action={{
          label: 'See all',
          onPress: () => navigateToTab('MemberPayments'),
        }}
      />
      <QueryView
        isCompact
        query={query}
        skeleton={<CardsSkeleton heights={[66]} />}
      >
        {({ items }) => (
          <ListGroup>
            {items.slice(0, SHOWN_PAYMENT_COUNT).map(payment => (
              <MemberPaymentRow key={payment.id} payment={payment} />
            ))}
          </ListGroup>
        )}
      </QueryView>
    </>
  );
}

import ListFilter from 'lucide-react-native/icons/list-filter';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { usePagedList } from '../../../api';
import type { Payment } from '../../../api';
import {
  Banner,
  ChipRow,
  EmptyState,
  IconButton,
  QueryList,
  Screen,
  ScreenHeader,
  SectionLabel,
} from '../../../components';
import type { RootScreenProps } from '../../../navigation/types';
import { useBranches, useSelectedBranch } from '../../../store';
import { useFormatters } from '../../../utils';
import { BranchChip } from '../../branches/BranchPicker';
import {
  buildListArguments,
  describeFilters,
  NO_FILTERS,
  STATUS_OPTIONS,
} from './paymentFilters';
import type { StatusFilter } from './paymentFilters';
import { PaymentFilterSheet } from './PaymentFilterSheet';
import { PaymentRow } from './PaymentRow';

function renderPayment(payment: Payment): ReactElement {
  return <PaymentRow payment={payment} />;
}

export function PaymentsScreen({
  route,
}: RootScreenProps<'Payments'>): ReactElement {
  const date = route.params?.date;
  const formatters = useFormatters();
  const branch = useSelectedBranch();
  const hasManyBranches = useBranches().length > 1;
  const [status, setStatus] = useState<StatusFilter>('all');
  const [filters, setFilters] = useState(
    date ? { ...NO_FILTERS, from: date, to: date } : NO_FILTERS,
  );
  const [isFiltering, setIsFiltering] = useState(false);
  const listArguments = {
    branchId: branch.id,
    ...buildListArguments(status, filters),
  };
  const payments = usePagedList('listPayments', listArguments);
  const filterText = describeFilters(filters);
  const getDate = (payment: Payment): string =>
    formatters.getLocalDate(payment.paidAt);

  function clearFilters(): void {
    setStatus('all');
    setFilters(NO_FILTERS);
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title="Payments"
          actions={
            <>
              {hasManyBranches && <BranchChip />}
              <IconButton
                icon={ListFilter}
                label="Filter payments"
                hasBadge={filterText !== ''}
                onPress={() => setIsFiltering(true)}
              />
            </>
          }
        />
      }
      toolbar={
        <>
          <ChipRow
            label="Status"
            options={STATUS_OPTIONS}
            value={status}
            onChange={setStatus}
          />
          {filterText !== '' && (
            <Banner
              tone="accent"
              icon={ListFilter}
              message={filterText}
              actionLabel="Clear"
              onPress={() => setFilters(NO_FILTERS)}
            />
          )}
        </>
      }
    >
      <QueryList
        list={payments}
        scrollResetKey={JSON.stringify(listArguments)}
        getKey={payment => payment.id}
        getSectionKey={getDate}
        renderSectionHeader={payment => (
          <SectionLabel
            title={formatters.formatRelativeDate(getDate(payment))}
          />
        )}
        renderItem={renderPayment}
        empty={
          status === 'all' && filterText === '' ? (
            <EmptyState
              icon={ReceiptText}
              title="No payments yet"
              message="Sell a plan or collect a due, and the payment appears here."
            />
          ) : (
            <EmptyState
              icon={ListFilter}
              tone="neutral"
              title="No matching payments"
              message="Try another status, period or method."
              secondaryAction={{
                label: 'Show all payments',
                onPress: clearFilters,
              }}
            />
          )
        }
      />
      {isFiltering && (
        <PaymentFilterSheet
          filters={filters}
          onApply={setFilters}
          onClose={() => setIsFiltering(false)}
        />
      )}
    </Screen>
  );
}

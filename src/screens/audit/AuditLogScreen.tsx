import ListFilter from 'lucide-react-native/icons/list-filter';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useListUsersQuery, usePagedList } from '../../api';
import type { AuditEntry } from '../../api';
import {
  Banner,
  ChipRow,
  EmptyState,
  IconButton,
  QueryList,
  Screen,
  ScreenHeader,
  SectionLabel,
} from '../../components';
import { formatOpenDateRange, joinDetails, useFormatters } from '../../utils';
import { AuditEntryRow } from './AuditEntryRow';
import { AuditFilterSheet, NO_AUDIT_FILTERS } from './AuditFilterSheet';

const CATEGORY_OPTIONS = [
  { value: 'all', label: 'All' },
  { value: 'money', label: 'Money' },
  { value: 'memberships', label: 'Plans' },
  { value: 'attendance', label: 'Check-ins' },
  { value: 'staff', label: 'Staff' },
  { value: 'records', label: 'Records' },
  { value: 'settings', label: 'Settings' },
] as const;

type Category = (typeof CATEGORY_OPTIONS)[number]['value'];

function renderEntry(entry: AuditEntry): ReactElement {
  return <AuditEntryRow entry={entry} />;
}

export function AuditLogScreen(): ReactElement {
  const { formatRelativeDate, getLocalDate } = useFormatters();
  const [category, setCategory] = useState<Category>('all');
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const filterForm = useForm({ defaultValues: NO_AUDIT_FILTERS });
  const [userId, from, to] = useWatch({
    control: filterForm.control,
    name: ['userId', 'from', 'to'],
  });
  const users = useListUsersQuery().data?.items ?? [];
  const hasFilters = Boolean(userId || from || to);
  const filterText = joinDetails(
    users.find(({ id }) => id === userId)?.name,
    formatOpenDateRange(from, to),
  );
  const query = {
    category: category === 'all' ? undefined : category,
    userId: userId || undefined,
    from: from || undefined,
    to: to || undefined,
  };
  const entries = usePagedList('listAuditEntries', query);

  function clearFilters(): void {
    setCategory('all');
    filterForm.reset();
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title="Audit log"
          actions={
            <IconButton
              icon={ListFilter}
              label="Filter"
              hasBadge={hasFilters}
              onPress={() => setIsFilterOpen(true)}
            />
          }
        />
      }
      toolbar={
        <>
          <ChipRow
            label="Kind of entry"
            options={CATEGORY_OPTIONS}
            value={category}
            onChange={setCategory}
          />
          {hasFilters && (
            <Banner
              tone="accent"
              icon={ListFilter}
              message={filterText}
              actionLabel="Clear"
              onPress={() => filterForm.reset()}
            />
          )}
        </>
      }
    >
      <QueryList
        list={entries}
        scrollResetKey={JSON.stringify(query)}
        getKey={entry => entry.id}
        getSectionKey={entry => getLocalDate(entry.createdAt)}
        renderSectionHeader={entry => (
          <SectionLabel
            title={formatRelativeDate(getLocalDate(entry.createdAt))}
          />
        )}
        renderItem={renderEntry}
        empty={
          hasFilters || category !== 'all' ? (
            <EmptyState
              icon={ListFilter}
              tone="neutral"
              title="No matching entries"
              message="Try another kind, person or date."
              action={{
                label: 'Clear filters',
                variant: 'secondary',
                onPress: clearFilters,
              }}
            />
          ) : (
            <EmptyState
              icon={ScrollText}
              title="Nothing logged yet"
              message="Refunds, discounts, overrides and changes to staff or settings will appear here."
            />
          )
        }
      />
      <AuditFilterSheet
        form={filterForm}
        users={users}
        isVisible={isFilterOpen}
        onClose={() => setIsFilterOpen(false)}
      />
    </Screen>
  );
}

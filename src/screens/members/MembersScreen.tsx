import Upload from 'lucide-react-native/icons/upload';
import { useCallback, useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { useGetMemberTotalsQuery, usePagedList } from '../../api';
import type { Member } from '../../api';
import {
  ChipRow,
  Fab,
  IconButton,
  QueryList,
  Screen,
  ScreenHeader,
  SearchField,
} from '../../components';
import type { TabScreenProps } from '../../navigation/types';
import { useBranches, useCurrentUser, useSelectedBranch } from '../../store';
import { useDebouncedValue } from '../../utils';
import { BranchChip } from '../branches/BranchPicker';
import { buildFilterOptions } from './memberFilters';
import type { MemberFilter } from './memberFilters';
import { MemberRow } from './MemberRow';
import { MembersEmptyState } from './MembersEmptyState';

export function MembersScreen({
  navigation,
  route,
}: TabScreenProps<'Members'>): ReactElement {
  const requestedFilter = route.params?.status;
  const hasManyBranches = useBranches().length > 1;
  const isAdmin = useCurrentUser().role === 'admin';
  const branch = useSelectedBranch();
  const [filter, setFilter] = useState<MemberFilter>(requestedFilter ?? 'all');
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const isSearching = search !== '';

  // The param is consumed, so that the same link works again after the filter has changed.
  useEffect(() => {
    if (requestedFilter !== undefined) {
      setFilter(requestedFilter);
      setSearchText('');
      navigation.setParams({ status: undefined });
    }
  }, [navigation, requestedFilter]);

  const totals = useGetMemberTotalsQuery({ branchId: branch.id });
  const members = usePagedList('listMembers', {
    // A search covers every branch of the user: the desk rarely knows where a member joined.
    ...(isSearching ? { search } : { branchId: branch.id }),
    status: filter === 'all' ? undefined : filter,
  });
  const isBranchEmpty = totals.currentData?.totalCount === 0;
  const hasToolbar = !isBranchEmpty || hasManyBranches || filter !== 'all';
  const scopeLabel = isSearching ? 'All branches' : branch.name;
  const renderMember = useCallback(
    (member: Member) => (
      <MemberRow
        member={member}
        onPress={() =>
          navigation.navigate('MemberProfile', { memberId: member.id })
        }
      />
    ),
    [navigation],
  );

  return (
    <Screen
      header={
        <ScreenHeader
          leading="drawer"
          title="Members"
          actions={
            <>
              {hasManyBranches && <BranchChip label={scopeLabel} />}
              {isAdmin && !isBranchEmpty && (
                <IconButton
                  icon={Upload}
                  label="Import members"
                  onPress={() => navigation.navigate('MemberImport')}
                />
              )}
            </>
          }
        />
      }
      toolbar={
        hasToolbar && (
          <>
            <SearchField
              placeholder="Search name or phone"
              value={searchText}
              onChangeText={setSearchText}
            />
            <ChipRow
              label="Status"
              options={buildFilterOptions(
                isSearching ? undefined : totals.currentData,
              )}
              value={filter}
              onChange={setFilter}
            />
          </>
        )
      }
    >
      <QueryList
        scrollResetKey={`${filter}/${branch.id}/${search}`}
        list={{
          ...members,
          refetch: () => Promise.all([members.refetch(), totals.refetch()]),
        }}
        hasFab
        getKey={member => member.id}
        renderItem={renderMember}
        empty={
          <MembersEmptyState
            search={search}
            filter={filter}
            onClearFilter={() => setFilter('all')}
          />
        }
      />
      {members.items?.length !== 0 && (
        <Fab
          label="Add member"
          onPress={() => navigation.navigate('MemberForm')}
        />
      )}
    </Screen>
  );
}

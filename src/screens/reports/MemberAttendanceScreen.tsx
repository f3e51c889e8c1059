import Users from 'lucide-react-native/icons/users';
import { useCallback, useState } from 'react';
import type { ReactElement } from 'react';
import { usePagedList } from '../../api';
import type { MemberAttendance } from '../../api';
import {
  DebouncedSearchField,
  EmptyState,
  NoResultsState,
  Pill,
  QueryList,
  Screen,
  ScreenHeader,
} from '../../components';
import type { RootScreenProps } from '../../navigation/types';
import { formatCount, joinDetails, useFormatters } from '../../utils';
import { MemberRow } from '../members/MemberRow';
import { formatPeriod } from './period';
import { useBranchLabel } from './reportFilter';

export function MemberAttendanceScreen({
  navigation,
  route: { params: filter },
}: RootScreenProps<'MemberAttendance'>): ReactElement {
  const { getToday } = useFormatters();
  const branchLabel = useBranchLabel(filter.branchId);
  const [search, setSearch] = useState('');
  const list = usePagedList('listMemberAttendance', {
    ...filter,
    search: search || undefined,
  });

  const renderMember = useCallback(
    ({ member, checkInCount }: MemberAttendance) => (
      <MemberRow
        member={member}
        trailing={
          <Pill
            label={formatCount(checkInCount, 'visit')}
            tone={checkInCount > 0 ? 'accent' : 'neutral'}
          />
        }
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
          title="Visits per member"
          subtitle={joinDetails(formatPeriod(filter, getToday()), branchLabel)}
        />
      }
      toolbar={
        <DebouncedSearchField
          placeholder="Search name or phone"
          onSearch={setSearch}
        />
      }
    >
      <QueryList
        list={list}
        scrollResetKey={search}
        getKey={item => item.member.id}
        renderItem={renderMember}
        empty={
          search ? (
            <NoResultsState search={search} />
          ) : (
            <EmptyState
              icon={Users}
              title="No members yet"
              message="Add members to see how often each one comes."
            />
          )
        }
      />
    </Screen>
  );
}

import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { usePagedList } from '../../api';
import {
  EmptyState,
  NoResultsState,
  Pill,
  QueryList,
  Screen,
  ScreenHeader,
  SearchField,
} from '../../components';
import type { RootScreenProps } from '../../navigation/types';
import {
  formatCount,
  joinDetails,
  useDebouncedValue,
  useFormatters,
} from '../../utils';
import { MemberRow } from '../members/MemberRow';
import { formatPeriod } from './period';
import { useBranchLabel } from './reportFilter';

export function MemberAttendanceScreen({
  navigation,
  route: { params: filter },
}: RootScreenProps<'MemberAttendance'>): ReactElement {
  const { getToday } = useFormatters();
  const branchLabel = useBranchLabel(filter.branchId);
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const list = usePagedList('listMemberAttendance', {
    ...filter,
    search: search || undefined,
  });

  return (
    <Screen
      header={
        <ScreenHeader
          title="Visits per member"
          subtitle={joinDetails(formatPeriod(filter, getToday()), branchLabel)}
        />
      }
      toolbar={
        <SearchField
          placeholder="Search name or phone"
          value={searchText}
          onChangeText={setSearchText}
        />
      }
    >
      <QueryList
        list={list}
        scrollResetKey={search}
        getKey={item => item.member.id}
        renderItem={({ member, checkInCount }) => (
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
        )}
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

import { useEffect, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import type { TextInput } from 'react-native';
import {
  useGetAttendanceCountsQuery,
  useGetUnmatchedCountsQuery,
} from '../../api';
import {
  Row,
  Screen,
  ScreenHeader,
  SearchField,
  SegmentedControl,
  Stack,
  useIsNarrow,
} from '../../components';
import type { Option } from '../../components';
import type { TabScreenProps } from '../../navigation/types';
import { useBranches, useSelectedBranch } from '../../store/session';
import { SyncBadge } from '../devices/SyncBadge';
import { useDevices } from '../devices/useDevices';
import { ScanPassButton } from '../pass/ScanPassButton';
import { UnmatchedPunchList } from '../punches/UnmatchedPunchList';
import { CheckInSearchResults } from './CheckInSearchResults';
import { OpenAttendanceList } from './OpenAttendanceList';
import { TodayAttendanceList } from './TodayAttendanceList';
import { useCheckIn } from './useCheckIn';
import { useCheckOut } from './useCheckOut';

const SEGMENT_LISTS = {
  open: OpenAttendanceList,
  today: TodayAttendanceList,
  unmatched: UnmatchedPunchList,
};

type Segment = keyof typeof SEGMENT_LISTS;

export function AttendanceScreen({
  navigation,
  route,
}: TabScreenProps<'Attendance'>): ReactElement {
  const branch = useSelectedBranch();
  const isNarrow = useIsNarrow();
  const hasManyBranches = useBranches().length > 1;
  const counts = useGetAttendanceCountsQuery({
    branchId: branch.id,
  }).currentData;
  const devices = useDevices(branch.id).currentData ?? [];
  const unmatchedCount = useGetUnmatchedCountsQuery({ branchId: branch.id })
    .currentData?.unmatchedCount;
  const [segment, setSegment] = useState<Segment>('open');
  const [searchText, setSearchText] = useState('');
  const searchInput = useRef<TextInput>(null);
  const checkInFlow = useCheckIn(endSearch);
  const checkOutFlow = useCheckOut(endSearch);

  function endSearch(): void {
    setSearchText('');
    // The keyboard would cover the toast and its Undo.
    Keyboard.dismiss();
  }

  const shouldFocusSearch = route.params?.shouldFocusSearch;
  useEffect(() => {
    if (shouldFocusSearch) {
      searchInput.current?.focus();
      navigation.setParams({ shouldFocusSearch: false });
    }
  }, [navigation, shouldFocusSearch]);

  const search = searchText.trim();
  const SegmentList = SEGMENT_LISTS[segment];
  const segments: Option<Segment>[] = [
    { value: 'open', label: 'Inside now', count: counts?.openCount },
    { value: 'today', label: 'Today', count: counts?.todayCount },
  ];
  if (devices.length > 0 || unmatchedCount || segment === 'unmatched') {
    segments.push({
      value: 'unmatched',
      label: 'Unmatched',
      count: unmatchedCount,
    });
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title="Check-in"
          subtitle={hasManyBranches ? branch.name : undefined}
          leading="drawer"
          actions={<SyncBadge devices={devices} />}
        />
      }
      toolbar={
        <>
          <Row gap="sm">
            <Stack fill>
              <SearchField
                ref={searchInput}
                placeholder={
                  isNarrow ? 'Find a member' : 'Find a member to check in'
                }
                value={searchText}
                onChangeText={setSearchText}
              />
            </Stack>
            <ScanPassButton />
          </Row>
          {search === '' && (
            <SegmentedControl<Segment>
              label="Visits"
              options={segments}
              value={segment}
              onChange={setSegment}
            />
          )}
        </>
      }
    >
      {search === '' ? (
        <SegmentList />
      ) : (
        <CheckInSearchResults
          search={search}
          pendingMemberId={
            checkInFlow.pendingMemberId ?? checkOutFlow.pendingMemberId
          }
          onCheckIn={checkInFlow.checkIn}
          onCheckOut={checkOutFlow.checkOut}
        />
      )}
      {checkInFlow.refusalSheet}
    </Screen>
  );
}

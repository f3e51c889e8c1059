import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useCallback } from 'react';
import type { ReactElement } from 'react';
import { useListVisitorsQuery, usePagedList } from '../../api';
import type { Attendance } from '../../api';
import { NoResultsState, QueryList, SectionLabel } from '../../components';
import {
  parsePhoneInput,
  useDebouncedValue,
  useFormatters,
  useStableCallback,
} from '../../utils';
import { convertSearchToPrefill } from '../members/form/memberPrefill';
import { isVisitor } from './checkInCandidate';
import type { CheckInCandidate } from './checkInCandidate';
import { CheckInCandidateRow } from './CheckInCandidateRow';
import { useOpenAttendanceByMember } from './useOpenAttendanceByMember';

interface CheckInSearchResultsProps {
  search: string;
  pendingMemberId: string | undefined;
  onCheckIn: (candidate: CheckInCandidate) => void;
  onCheckOut: (attendance: Attendance) => void;
}

function renderSectionHeader(candidate: CheckInCandidate): ReactElement {
  return (
    <SectionLabel
      title={isVisitor(candidate) ? 'From another branch' : 'Members'}
    />
  );
}

/** Searches the user's branches, and every branch when `search` is a complete phone number. */
export function CheckInSearchResults({
  search,
  pendingMemberId,
  onCheckIn,
  onCheckOut,
}: CheckInSearchResultsProps): ReactElement {
  const navigation = useNavigation();
  const debouncedSearch = useDebouncedValue(search);
  const phone = parsePhoneInput(debouncedSearch, useFormatters().countryCode);
  const members = usePagedList('listMembers', { search: debouncedSearch });
  const visitorsQuery = useListVisitorsQuery(phone ? { phone } : skipToken);
  const isFetching = members.isFetching || visitorsQuery.isFetching;

  // Until `members` has loaded, a member of the user's own branch would be listed as a visitor.
  const visitors =
    phone && !members.isFetching
      ? (visitorsQuery.currentData?.items ?? [])
          .filter(
            visitor => !members.items?.some(member => member.id === visitor.id),
          )
          .map(visitor => ({ ...visitor, visitorPhone: phone }))
      : [];
  const candidates = members.items && [...members.items, ...visitors];

  const openAttendanceByMember = useOpenAttendanceByMember();
  const checkIn = useStableCallback(onCheckIn);
  const checkOut = useStableCallback(onCheckOut);
  const renderCandidate = useCallback(
    (candidate: CheckInCandidate) => (
      <CheckInCandidateRow
        candidate={candidate}
        openAttendance={openAttendanceByMember.get(candidate.id)}
        isPending={candidate.id === pendingMemberId}
        onCheckIn={checkIn}
        onCheckOut={checkOut}
      />
    ),
    [checkIn, checkOut, openAttendanceByMember, pendingMemberId],
  );

  return (
    <QueryList<CheckInCandidate>
      list={{
        ...members,
        // "No matches" waits for both requests.
        items: isFetching && candidates?.length === 0 ? undefined : candidates,
        isFetching,
        error: members.error ?? visitorsQuery.error,
        refetch: () =>
          Promise.all([members.refetch(), phone && visitorsQuery.refetch()]),
      }}
      getKey={candidate => candidate.id}
      getSectionKey={candidate =>
        isVisitor(candidate) ? 'visitors' : 'members'
      }
      renderSectionHeader={
        visitors.length > 0 ? renderSectionHeader : undefined
      }
      renderItem={renderCandidate}
      empty={
        <NoResultsState
          search={debouncedSearch}
          action={{
            label: 'Add member',
            onPress: () =>
              navigation.navigate('MemberForm', convertSearchToPrefill(search)),
          }}
        />
      }
    />
  );
}

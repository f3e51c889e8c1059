import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useGetMemberQuery, usePagedList } from '../../../api';
import { Button, EmptyState } from '../../../components';
import { useBookingRows } from '../../classes/booking/useBookingRows';
import { mapToProfileRows } from './ProfileTab';
import type { ProfileTab } from './ProfileTab';

export function useBookingsTab(
  memberId: string,
  isActive: boolean,
): ProfileTab {
  const navigation = useNavigation();
  const member = useGetMemberQuery({ id: memberId }).currentData;
  const bookings = usePagedList(
    'listBookings',
    isActive ? { memberId } : skipToken,
  );
  const { renderRow, sheets } = useBookingRows(bookings.items);
  return {
    label: 'Bookings',
    list: mapToProfileRows(bookings, renderRow),
    header: (
      <>
        {member?.deletedAt === null && (
          <Button
            label="Book a class"
            variant="tinted"
            icon={CalendarPlus}
            onPress={() =>
              navigation.navigate('BookClass', {
                memberId,
                memberName: member.name,
                branchId: member.branchId,
              })
            }
          />
        )}
        {sheets}
      </>
    ),
    empty: (
      <EmptyState
        isCompact
        icon={CalendarDays}
        tone="neutral"
        title="No bookings yet"
        message="Each class they book appears here."
      />
    ),
  };
}

import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { useGetBookingWeekQuery } from '../../../api';
import type { Slot } from '../../../api';
import { Banner, Button } from '../../../components';
import type {
  RootScreenProps,
  TabParamList,
  TabScreenProps,
} from '../../../navigation/types';
import { useCurrentUser } from '../../../store';
import { addDays, useFormatters } from '../../../utils';
import { useSelectedMember } from '../../memberHome/useSelectedMember';
import {
  describeAllowance,
  findSlotBooking,
  getBookingOffer,
  getMemberSlotPill,
} from '../booking/bookingStatus';
import { SlotSheet } from '../booking/SlotSheet';
import { useBookSlot } from '../booking/useBookSlot';
import type { SlotItemProps } from '../SlotCard';
import { getSlotPhase } from '../slotStatus';
import { ScheduleLayout } from './ScheduleLayout';
import { useSchedule } from './useSchedule';

export function MemberClassesScreen({
  route,
}: TabScreenProps<'Classes'>): ReactElement {
  const { member, members } = useSelectedMember();
  return (
    <MemberSchedule
      memberId={member.id}
      branchId={member.branchId}
      bookingFor={members.length > 1 ? member.name : undefined}
      title="Classes"
      leading="none"
      params={route.params}
    />
  );
}

/** The schedule on which an employee books for a member. */
export function BookClassScreen({
  route,
}: RootScreenProps<'BookClass'>): ReactElement {
  const { memberId, memberName, branchId } = route.params;
  return (
    <MemberSchedule
      memberId={memberId}
      branchId={branchId}
      bookingFor={memberName}
      title="Book a class"
      leading="back"
    />
  );
}

interface MemberScheduleProps {
  memberId: string;
  branchId: string;
  /** The member's name, where it is not obvious who is being booked. */
  bookingFor?: string;
  title: string;
  leading: 'back' | 'none';
  params?: TabParamList['Classes'];
}

function MemberSchedule({
  memberId,
  branchId,
  bookingFor,
  params,
  ...headerProps
}: MemberScheduleProps): ReactElement {
  const isOwnProfile = useCurrentUser().members.some(
    ({ id }) => id === memberId,
  );
  const today = useFormatters().getToday();
  const schedule = useSchedule({
    defaultBranchId: branchId,
    ownMemberId: isOwnProfile ? memberId : undefined,
    params,
    shouldSkipPastDays: true,
  });
  const { now, date, week, list } = schedule;
  const weekQuery = useGetBookingWeekQuery({ memberId, date: week.from });
  const bookingWeek = weekQuery.currentData;
  const { bookSlot, isPending, refusalSheet } = useBookSlot();
  const [openSlotId, setOpenSlotId] = useState<string>();
  useEffect(() => setOpenSlotId(params?.slotId), [params]);

  const openBooking = findSlotBooking(bookingWeek, openSlotId);
  const openSlot =
    list.items?.find(({ id }) => id === openSlotId) ?? openBooking?.slot;
  const day = bookingWeek?.days.find(other => other.date === date);
  const isTodayOver =
    date === today &&
    Boolean(list.items?.length) &&
    !list.items?.some(slot => getSlotPhase(slot, now) === 'upcoming');

  function getSlotProps(slot: Slot): SlotItemProps {
    const booking = findSlotBooking(bookingWeek, slot.id);
    const offer = getBookingOffer(slot, booking, now);
    return {
      slot,
      pill: getMemberSlotPill(slot, booking, now),
      isMuted: ['ended', 'cancelled'].includes(getSlotPhase(slot, now)),
      onPress: () => setOpenSlotId(slot.id),
      action: offer && (
        <Button
          size="small"
          label={offer.label}
          accessibilityLabel={`${offer.label}: ${slot.name}`}
          variant={offer.isWaitlist ? 'secondary' : 'primary'}
          isLoading={isPending(slot.id, memberId)}
          onPress={() =>
            bookSlot({ slot, memberId, isWaitlist: offer.isWaitlist })
          }
        />
      ),
    };
  }

  return (
    <ScheduleLayout
      {...headerProps}
      schedule={schedule}
      list={{
        ...list,
        // Without the member's bookings, a booked slot would offer "Book".
        items: bookingWeek && list.items,
        error: list.error ?? weekQuery.error,
        isFetching: list.isFetching || weekQuery.isFetching,
        refetch: () => Promise.all([list.refetch(), weekQuery.refetch()]),
      }}
      getSlotProps={getSlotProps}
      subject={bookingFor}
      detail={bookingWeek && day && describeAllowance(bookingWeek, day, today)}
      notice={
        day?.hasPlan === false &&
        date >= today && (
          <Banner
            tone="warning"
            message="No active plan on this day"
            detail="Renew at the front desk to book."
          />
        )
      }
      footer={
        isTodayOver && (
          <Button
            variant="secondary"
            label="See tomorrow’s classes"
            onPress={() => schedule.selectDate(addDays(today, 1))}
          />
        )
      }
    >
      <SlotSheet
        slot={openSlot}
        booking={openBooking}
        onBook={(slot, isWaitlist) => bookSlot({ slot, memberId, isWaitlist })}
        onClose={() => setOpenSlotId(undefined)}
      />
      {refusalSheet}
    </ScheduleLayout>
  );
}

import { useCallback, useEffect, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useGetBookingWeekQuery } from '../../../api';
import type { Slot } from '../../../api';
import { Button } from '../../../components';
import { useCurrentUser } from '../../../store';
import { addDays, useFormatters } from '../../../utils';
import {
  describeAllowance,
  findSlotBooking,
  getBookingOffer,
  getMemberSlotPill,
} from '../booking/bookingStatus';
import type { BookingOffer } from '../booking/bookingStatus';
import { MissingPlanBanner } from '../booking/MissingPlanBanner';
import { SlotSheet } from '../booking/SlotSheet';
import { useBookSlot } from '../booking/useBookSlot';
import type { ScheduleTarget } from '../routes';
import type { SlotStatus } from '../SlotCard';
import { getSlotPhase, isSlotOver } from '../slotStatus';
import { ScheduleLayout } from './ScheduleLayout';
import { useSchedule } from './useSchedule';

interface MemberSlotItem extends SlotStatus {
  offer: BookingOffer | undefined;
  isBooking: boolean;
}

interface MemberScheduleProps {
  memberId: string;
  branchId: string;
  title: string;
  subject?: string;
  switcher?: ReactNode;
  leading: 'back' | 'none';
  params?: ScheduleTarget;
}

/** The schedule on which `memberId` is booked, by that member or by an employee. */
export function MemberSchedule({
  memberId,
  branchId,
  params,
  ...layoutProps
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
  const { now, date, week, view, list } = schedule;
  const weekQuery = useGetBookingWeekQuery({ memberId, date: week.from });
  const bookingWeek = weekQuery.currentData;
  const { bookSlot, isPending, refusalSheet } = useBookSlot();
  const [openSlotId, setOpenSlotId] = useState<string>();
  useEffect(() => setOpenSlotId(params?.slotId), [params]);

  const openBooking = findSlotBooking(bookingWeek, openSlotId);
  const openSlot =
    list.items?.find(({ id }) => id === openSlotId) ?? openBooking?.slot;
  const day = bookingWeek?.days.find(other => other.date === date);
  const uncoveredDates = (bookingWeek?.days ?? [])
    .filter(other => !other.hasPlan && other.date >= today)
    .map(other => other.date);
  const noticeDate = uncoveredDates.find(
    other => view === 'week' || other === date,
  );
  const closeSheet = (): void => setOpenSlotId(undefined);
  const isTodayOver =
    view === 'day' &&
    date === today &&
    Boolean(list.items?.length) &&
    !list.items?.some(slot => getSlotPhase(slot, now) === 'upcoming');

  function buildItem(slot: Slot): MemberSlotItem {
    const booking = findSlotBooking(bookingWeek, slot.id);
    const offer = uncoveredDates.includes(slot.localDate)
      ? undefined
      : getBookingOffer(slot, booking, now);
    return {
      slot,
      pill: getMemberSlotPill(slot, booking, now),
      isMuted: isSlotOver(slot, now),
      offer,
      isBooking: isPending(slot.id, memberId),
    };
  }

  const renderBookButton = useCallback(
    ({ slot, offer, isBooking }: MemberSlotItem) =>
      offer && (
        <Button
          size="small"
          label={offer.label}
          accessibilityLabel={`${offer.label}: ${slot.name}`}
          variant={offer.isWaitlist ? 'secondary' : 'primary'}
          isLoading={isBooking}
          onPress={() =>
            bookSlot({ slot, memberId, isWaitlist: offer.isWaitlist })
          }
        />
      ),
    [bookSlot, memberId],
  );

  return (
    <ScheduleLayout
      {...layoutProps}
      schedule={schedule}
      list={{
        ...list,
        // Without the member's bookings, a booked slot would offer "Book".
        items: bookingWeek && list.items?.map(buildItem),
        error: list.error ?? weekQuery.error,
        isFetching: list.isFetching || weekQuery.isFetching,
        refetch: () => Promise.all([list.refetch(), weekQuery.refetch()]),
      }}
      onOpenSlot={setOpenSlotId}
      renderAction={renderBookButton}
      detail={bookingWeek && day && describeAllowance(bookingWeek, day, today)}
      notice={
        noticeDate && (
          <MissingPlanBanner memberId={memberId} date={noticeDate} />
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
        restriction={
          openSlot &&
          uncoveredDates.includes(openSlot.localDate) && (
            <MissingPlanBanner
              memberId={memberId}
              date={openSlot.localDate}
              onLeave={closeSheet}
            />
          )
        }
        onClose={closeSheet}
      />
      {refusalSheet}
    </ScheduleLayout>
  );
}

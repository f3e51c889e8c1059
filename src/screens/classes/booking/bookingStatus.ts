import Check from 'lucide-react-native/icons/check';
import type { Booking, BookingWeek, DayAllowance, Slot } from '../../../api';
import type { PillProps } from '../../../components';
import {
  addDays,
  formatCount,
  formatOrdinal,
  joinDetails,
} from '../../../utils';
import type { CalendarDate } from '../../../utils';
import { getSlotPhase, isSlotFull } from '../slotStatus';

export interface BookingOffer {
  label: string;
  isWaitlist: boolean;
}

/** Prefers the member's booking or waitlist entry to a late cancellation of the same slot. */
export function findSlotBooking(
  week: BookingWeek | undefined,
  slotId: string | undefined,
): Booking | undefined {
  const bookings = week?.bookings.filter(booking => booking.slotId === slotId);
  return (
    bookings?.find(booking => booking.cancelledAt === null) ?? bookings?.[0]
  );
}

/** What the member can do to get into `slot`, if anything. */
export function getBookingOffer(
  slot: Slot,
  booking: Booking | undefined,
  now: number,
): BookingOffer | undefined {
  const isWaitlisted = booking?.state === 'waitlisted';
  const isBooked = booking?.cancelledAt === null && !isWaitlisted;
  if (isBooked || getSlotPhase(slot, now) !== 'upcoming') {
    return undefined;
  }
  if (!isSlotFull(slot)) {
    return { label: 'Book', isWaitlist: false };
  }
  return isWaitlisted
    ? undefined
    : { label: 'Join waitlist', isWaitlist: true };
}

export function getBookingPill(booking: Booking): PillProps {
  if (booking.slot.state === 'cancelled') {
    return { label: 'Class cancelled', tone: 'danger' };
  }
  switch (booking.state) {
    case 'booked':
      return { label: 'Booked', icon: Check };
    case 'attended':
      return { label: 'Attended', icon: Check };
    case 'waitlisted':
      return {
        label: `${formatOrdinal(booking.waitlistPosition ?? 1)} on waitlist`,
        tone: 'warning',
      };
    case 'no_show':
      return { label: 'No-show', tone: 'danger' };
    case 'cancelled':
      return booking.isLateCancellation
        ? { label: 'Cancelled late', tone: 'warning' }
        : { label: 'Cancelled', tone: 'neutral' };
  }
}

export function getMemberSlotPill(
  slot: Slot,
  booking: Booking | undefined,
  now: number,
): PillProps | undefined {
  const phase = getSlotPhase(slot, now);
  if (phase === 'cancelled') {
    return { label: 'Cancelled', tone: 'danger' };
  }
  if (
    booking &&
    (booking.state !== 'cancelled' || booking.isLateCancellation)
  ) {
    return getBookingPill(booking);
  }
  if (phase === 'upcoming') {
    return isSlotFull(slot) ? { label: 'Full', tone: 'warning' } : undefined;
  }
  return { label: phase === 'running' ? 'Started' : 'Ended', tone: 'neutral' };
}

/** `2 of 3 booked this week`, `4 sessions to book`, or nothing for an unused unlimited plan. */
export function describeAllowance(
  { weekStart, usedCount }: BookingWeek,
  { weeklyLimit, freeSessionCount }: DayAllowance,
  today: CalendarDate,
): string {
  const isCurrentWeek = weekStart <= today && today < addDays(weekStart, 7);
  const period = isCurrentWeek ? 'this week' : 'that week';
  if (freeSessionCount !== null) {
    return joinDetails(
      weeklyLimit !== null && `${usedCount} of ${weeklyLimit} ${period}`,
      `${formatCount(freeSessionCount, 'session')} to book`,
    );
  }
  if (weeklyLimit !== null) {
    return `${usedCount} of ${weeklyLimit} booked ${period}`;
  }
  return usedCount > 0 ? `${usedCount} booked ${period}` : '';
}

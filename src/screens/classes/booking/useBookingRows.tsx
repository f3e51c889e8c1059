import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Clock from 'lucide-react-native/icons/clock';
import { useCallback, useState } from 'react';
import type { ReactElement } from 'react';
import type { Booking } from '../../../api';
import { IconTile, ListRow, Pill } from '../../../components';
import { getCategoryTone } from '../../../theme';
import { getFirstName, joinDetails, useFormatters } from '../../../utils';
import { getBookingPill } from './bookingStatus';
import { SlotSheet } from './SlotSheet';
import { useBookSlot } from './useBookSlot';

interface BookingRows {
  renderRow: (booking: Booking) => ReactElement;
  /** Render these once, beside the rows. */
  sheets: ReactElement;
}

/** Rows for one member's `bookings`, each of which opens its slot's sheet. */
export function useBookingRows(
  bookings: readonly Booking[] | undefined,
): BookingRows {
  const [openId, setOpenId] = useState<string>();
  const { bookSlot, refusalSheet } = useBookSlot();
  const openBooking = bookings?.find(({ id }) => id === openId);
  // A cancelled row must not offer "Book" for a slot that the member has booked again.
  const currentBooking =
    bookings?.find(
      other =>
        other.slotId === openBooking?.slotId && other.cancelledAt === null,
    ) ?? openBooking;

  return {
    renderRow: useCallback(
      booking => (
        <BookingRow
          key={booking.id}
          booking={booking}
          onPress={() => setOpenId(booking.id)}
        />
      ),
      [],
    ),
    sheets: (
      <>
        <SlotSheet
          slot={currentBooking?.slot}
          booking={currentBooking}
          onBook={(slot, isWaitlist) =>
            currentBooking &&
            bookSlot({ slot, memberId: currentBooking.memberId, isWaitlist })
          }
          onClose={() => setOpenId(undefined)}
        />
        {refusalSheet}
      </>
    ),
  };
}

function BookingRow({
  booking,
  onPress,
}: {
  booking: Booking;
  onPress: () => void;
}): ReactElement {
  const { formatRelativeDate, formatTime } = useFormatters();
  const { slot, state } = booking;
  const isMissed = state === 'cancelled' || state === 'no_show';
  const heldIcon = state === 'waitlisted' ? Clock : CalendarCheck;
  return (
    <ListRow
      title={slot.name}
      subtitle={joinDetails(
        `${formatRelativeDate(slot.localDate)} ${formatTime(slot.startsAt)}`,
        getFirstName(slot.trainerName),
      )}
      leading={
        <IconTile
          icon={isMissed ? CalendarX : heldIcon}
          tone={isMissed ? 'neutral' : getCategoryTone(slot.name)}
        />
      }
      trailing={
        state === 'booked' ? undefined : <Pill {...getBookingPill(booking)} />
      }
      onPress={onPress}
    />
  );
}

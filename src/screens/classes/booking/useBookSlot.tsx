import { useRef, useState } from 'react';
import type { ReactElement } from 'react';
import {
  api,
  isApiError,
  useCreateBookingMutation,
  useJoinWaitlistMutation,
} from '../../../api';
import type { Booking, Slot } from '../../../api';
import { useToast } from '../../../components';
import { useAppDispatch } from '../../../store';
import {
  createUuid,
  formatOrdinal,
  getCalendarRange,
  useStableCallback,
} from '../../../utils';
import { BookingRefusalSheet } from './BookingRefusalSheet';

export interface BookingAttempt {
  slot: Slot;
  memberId: string;
  isWaitlist: boolean;
}

export interface BookingRefusal {
  attempt: BookingAttempt;
  error: unknown;
}

interface BookSlot {
  bookSlot: (attempt: BookingAttempt) => Promise<void>;
  isPending: (slotId: string, memberId: string) => boolean;
  /** Render this in the screen. */
  refusalSheet: ReactElement;
}

interface BookSlotOptions {
  /** Called before the refusal sheet opens another screen. */
  onLeave?: () => void;
}

function buildKey(slotId: string, memberId: string): string {
  return `${slotId} ${memberId}`;
}

function describeSuccess({ slot, waitlistPosition }: Booking): string {
  return waitlistPosition === null
    ? `${slot.name} booked`
    : `${formatOrdinal(waitlistPosition)} on the waitlist for ${slot.name}`;
}

/** Books or joins a waitlist, and shows a refusal with its next step. */
export function useBookSlot({ onLeave }: BookSlotOptions = {}): BookSlot {
  const toast = useToast();
  const dispatch = useAppDispatch();
  const [createBooking] = useCreateBookingMutation();
  const [joinWaitlist] = useJoinWaitlistMutation();
  const [pendingKeys, setPendingKeys] = useState<readonly string[]>([]);
  const [refusal, setRefusal] = useState<BookingRefusal & { id: string }>();
  const sentKeys = useRef(new Set<string>()).current;

  // Without this the slot would offer "Book" again until the refetch arrives.
  function cacheBooking(booking: Booking): void {
    const { memberId, slot } = booking;
    const date = getCalendarRange(slot.localDate, 'isoWeek').from;
    dispatch(
      api.util.updateQueryData('getBookingWeek', { memberId, date }, week => {
        week.bookings = [
          ...week.bookings.filter(other => other.slotId !== slot.id),
          booking,
        ];
      }),
    );
  }

  async function sendAttempt(
    attempt: BookingAttempt,
    id: string,
  ): Promise<void> {
    const { slot, memberId, isWaitlist } = attempt;
    const key = buildKey(slot.id, memberId);
    if (sentKeys.has(key)) {
      return;
    }
    setPendingKeys([...sentKeys.add(key)]);
    const sendRequest = isWaitlist ? joinWaitlist : createBooking;
    const { data, error } = await sendRequest({
      bookingRequest: { id, slotId: slot.id, memberId },
    });
    if (data) {
      cacheBooking(data);
      toast.showSuccess(describeSuccess(data));
    }
    setRefusal(data ? undefined : { attempt, error, id });
    sentKeys.delete(key);
    setPendingKeys([...sentKeys]);
  }

  function retryAttempt(attempt: BookingAttempt): void {
    // A request that got no answer may have been saved, so its retry carries the same id.
    const hadNoAnswer =
      isApiError(refusal?.error) && refusal.error.status === null;
    sendAttempt(attempt, hadNoAnswer ? refusal.id : createUuid());
  }

  const isPending = (slotId: string, memberId: string): boolean =>
    pendingKeys.includes(buildKey(slotId, memberId));

  return {
    bookSlot: useStableCallback(attempt => sendAttempt(attempt, createUuid())),
    isPending,
    refusalSheet: (
      <BookingRefusalSheet
        refusal={refusal}
        isLoading={
          refusal !== undefined &&
          isPending(refusal.attempt.slot.id, refusal.attempt.memberId)
        }
        onRetry={retryAttempt}
        onLeave={onLeave}
        onClose={() => setRefusal(undefined)}
      />
    ),
  };
}

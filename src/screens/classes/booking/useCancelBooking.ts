import { useState } from 'react';
import { getErrorMessage, useCancelBookingMutation } from '../../../api';
import type { BookingState, Slot } from '../../../api';
import { useToast } from '../../../components';
import { isPastCutoff } from '../slotStatus';
import { useNow } from '../useNow';

export const LATE_CANCELLATION_WARNING =
  'Cancelling frees the spot, but it counts toward the weekly limit and is recorded as a no-show.';

export interface CancellationTarget {
  id: string;
  state: BookingState;
  slot: Slot;
}

interface CancelBooking {
  /** When true, show `LATE_CANCELLATION_WARNING` before the button. */
  isLate: boolean;
  label: string;
  isLoading: boolean;
  errorMessage: string | undefined;
  cancelBooking: () => Promise<void>;
}

/** Cancels a booking or leaves a waitlist, never sending a late cancellation without a warning. */
export function useCancelBooking(
  target: CancellationTarget | undefined,
  onCancelled: () => void,
): CancelBooking {
  const toast = useToast();
  const [sendCancellation, result] = useCancelBookingMutation();
  const [pressedAt, setPressedAt] = useState(0);
  const now = Math.max(useNow(), pressedAt);
  const isWaitlisted = target?.state === 'waitlisted';
  const isLateAt = (time: number): boolean =>
    target?.state === 'booked' && isPastCutoff(target.slot, time);
  const isLate = isLateAt(now);
  const bookingLabel = isLate ? 'Cancel anyway' : 'Cancel booking';
  const error =
    result.originalArgs?.id === target?.id ? result.error : undefined;

  async function cancelBooking(): Promise<void> {
    setPressedAt(Date.now());
    // The cut-off passed since the last render, which now shows the warning.
    if (target === undefined || isLateAt(Date.now()) !== isLate) {
      return;
    }
    const { data } = await sendCancellation({ id: target.id });
    if (data) {
      onCancelled();
      toast.showSuccess(
        isWaitlisted ? 'Taken off the waitlist' : 'Booking cancelled',
      );
    }
  }

  return {
    isLate,
    label: isWaitlisted ? 'Leave waitlist' : bookingLabel,
    isLoading: result.isLoading,
    errorMessage: error && getErrorMessage(error),
    cancelBooking,
  };
}

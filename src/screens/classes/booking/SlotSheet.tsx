import type { ReactElement, ReactNode } from 'react';
import type { Booking, Slot } from '../../../api';
import {
  Banner,
  Button,
  Card,
  KeyValueRow,
  Pill,
  Row,
  Sheet,
  Text,
} from '../../../components';
import { joinDetails, useFormatters } from '../../../utils';
import { formatSlotTime, getSlotPhase, isPastCutoff } from '../slotStatus';
import { useNow } from '../useNow';
import { getBookingOffer, getMemberSlotPill } from './bookingStatus';
import {
  LATE_CANCELLATION_WARNING,
  useCancelBooking,
} from './useCancelBooking';

interface SlotSheetProps {
  /** The sheet is open while this is set. */
  slot: Slot | undefined;
  booking: Booking | undefined;
  /** Explains why the member cannot book the slot, and replaces the offer to. */
  restriction?: ReactNode;
  onBook: (slot: Slot, isWaitlist: boolean) => void;
  onClose: () => void;
}

/** A slot's details for one member, with the actions that book and cancel it. */
export function SlotSheet({
  slot,
  booking,
  restriction,
  onBook,
  onClose,
}: SlotSheetProps): ReactElement {
  const formatters = useFormatters();
  const now = useNow();
  const cancellation = useCancelBooking(booking, onClose);
  if (slot === undefined) {
    return <Sheet isVisible={false} title="" onClose={onClose} />;
  }
  const isUpcoming = getSlotPhase(slot, now) === 'upcoming';
  const offer = restriction ? undefined : getBookingOffer(slot, booking, now);
  const pill = getMemberSlotPill(slot, booking, now);
  const isCancellable =
    isUpcoming &&
    (booking?.state === 'booked' || booking?.state === 'waitlisted');
  const warning = cancellation.isLate ? (
    <Banner
      message="The time to cancel has passed"
      detail={LATE_CANCELLATION_WARNING}
    />
  ) : (
    restriction
  );

  return (
    <Sheet
      isVisible
      title={slot.name}
      subtitle={formatSlotTime(slot, formatters)}
      onClose={onClose}
      errorMessage={cancellation.errorMessage}
      footer={
        (offer || isCancellable) && (
          <>
            {offer && (
              <Button
                label={offer.isWaitlist ? offer.label : 'Book this class'}
                onPress={() => {
                  onClose();
                  onBook(slot, offer.isWaitlist);
                }}
              />
            )}
            {isCancellable && (
              <Button
                label={cancellation.label}
                variant="danger"
                isLoading={cancellation.isLoading}
                onPress={cancellation.cancelBooking}
              />
            )}
          </>
        )
      }
    >
      {pill && (
        <Row>
          <Pill {...pill} />
        </Row>
      )}
      {isUpcoming && warning}
      <SlotFacts slot={slot} />
      {isUpcoming && !warning && (
        <CutoffNote
          slot={slot}
          now={now}
          isWaitlist={offer?.isWaitlist ?? booking?.state === 'waitlisted'}
        />
      )}
    </Sheet>
  );
}

function SlotFacts({ slot }: { slot: Slot }): ReactElement {
  const { bookedCount, capacity, waitlistCount, cancellationReason } = slot;
  return (
    <Card>
      <KeyValueRow
        label={slot.hasSubstitute ? 'Substitute' : 'Trainer'}
        value={slot.trainerName}
      />
      <KeyValueRow
        label="Where"
        value={joinDetails(slot.room, slot.branchName)}
      />
      {slot.state !== 'cancelled' && (
        <KeyValueRow
          label="Booked"
          value={joinDetails(
            `${bookedCount} of ${capacity}`,
            waitlistCount > 0 && `${waitlistCount} waiting`,
          )}
        />
      )}
      {cancellationReason !== null && (
        <KeyValueRow label="Reason" value={cancellationReason} />
      )}
    </Card>
  );
}

function CutoffNote({
  slot,
  now,
  isWaitlist,
}: {
  slot: Slot;
  now: number;
  isWaitlist: boolean;
}): ReactElement {
  const { formatDate, formatTime, getLocalDate } = useFormatters();
  const cutoff = `${formatTime(slot.cutoffAt)} on ${formatDate(getLocalDate(slot.cutoffAt), 'ddd D MMM')}`;
  const [earlyNote, lateNote] = isWaitlist
    ? [
        `Until ${cutoff}, a spot that opens is booked for the first in line. After that, anyone can take it.`,
        'This close to the class, a spot that opens goes to whoever books first.',
      ]
    : [
        `Cancel by ${cutoff}. After that it counts as a no-show.`,
        'This close to the class, cancelling counts as a no-show.',
      ];
  return (
    <Text variant="caption" color="textMuted">
      {isPastCutoff(slot, now) ? lateNote : earlyNote}
    </Text>
  );
}

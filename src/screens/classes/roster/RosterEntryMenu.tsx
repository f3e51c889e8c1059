import { useNavigation } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import type { ReactElement } from 'react';
import type { RosterEntry, Slot } from '../../../api';
import { ActionMenuSheet, ConfirmSheet } from '../../../components';
import { MemberAvatar } from '../../members/MemberAvatar';
import {
  LATE_CANCELLATION_WARNING,
  useCancelBooking,
} from '../booking/useCancelBooking';
import type { SlotPhase } from '../slotStatus';

interface RosterEntryMenuProps {
  slot: Slot;
  phase: SlotPhase;
  /** The menu is open while this is set. */
  entry: RosterEntry | undefined;
  onClose: () => void;
}

/** What the desk can do with one member of a roster. */
export function RosterEntryMenu({
  slot,
  phase,
  entry,
  onClose,
}: RosterEntryMenuProps): ReactElement {
  const navigation = useNavigation();
  const [target, setTarget] = useState<RosterEntry>();
  const closeConfirmation = (): void => setTarget(undefined);
  const cancellation = useCancelBooking(
    target && { id: target.bookingId, state: target.state, slot },
    closeConfirmation,
  );
  const isWaitlisted = (entry ?? target)?.state === 'waitlisted';
  const cancelLabel = isWaitlisted ? 'Take off the waitlist' : 'Cancel booking';

  return (
    <>
      <ActionMenuSheet
        isVisible={entry !== undefined}
        onClose={onClose}
        title={entry?.name ?? ''}
        leading={entry && <MemberAvatar member={entry} />}
        actions={
          entry
            ? [
                {
                  label: 'Open profile',
                  icon: UserRound,
                  onPress: () =>
                    navigation.navigate('MemberProfile', {
                      memberId: entry.memberId,
                    }),
                },
                phase === 'upcoming' &&
                  (isWaitlisted || entry.state === 'booked') && {
                    label: cancelLabel,
                    icon: CalendarX,
                    isDestructive: true,
                    onPress: () => setTarget(entry),
                  },
              ]
            : []
        }
      />
      <ConfirmSheet
        isVisible={target !== undefined}
        onClose={closeConfirmation}
        title={
          cancellation.isLate
            ? 'The time to cancel has passed'
            : `${cancelLabel}?`
        }
        message={
          cancellation.isLate
            ? LATE_CANCELLATION_WARNING
            : `${target?.name} loses their ${isWaitlisted ? 'place in line for' : 'spot in'} ${slot.name}.`
        }
        illustration={target && <MemberAvatar member={target} size={72} />}
        confirmLabel={isWaitlisted ? cancelLabel : cancellation.label}
        cancelLabel="Keep it"
        isDestructive
        isLoading={cancellation.isLoading}
        errorMessage={cancellation.errorMessage}
        onConfirm={cancellation.cancelBooking}
      />
    </>
  );
}

import { useCallback } from 'react';
import type { ReactElement } from 'react';
import type { Member, Roster } from '../../../api';
import { Button, Pill, Sheet } from '../../../components';
import type { SheetVisibilityProps } from '../../../components';
import { joinDetails, useStableCallback } from '../../../utils';
import { MemberRow } from '../../members/MemberRow';
import { MemberSearchList } from '../../members/MemberSearchList';
import { useBookSlot } from '../booking/useBookSlot';
import { isSlotFull } from '../slotStatus';

interface BookMemberProps {
  roster: Roster;
  onClose: () => void;
}

/** Stays open after a booking, so that the desk can add several members. */
export function BookMemberSheet({
  roster,
  ...sheetProps
}: BookMemberProps & SheetVisibilityProps): ReactElement {
  const { name, bookedCount, capacity } = roster.slot;
  return (
    <Sheet
      {...sheetProps}
      isFullHeight
      title="Book a member"
      subtitle={joinDetails(name, `${bookedCount} of ${capacity} booked`)}
    >
      <MemberSearch roster={roster} onClose={sheetProps.onClose} />
    </Sheet>
  );
}

type RowState = 'booked' | 'waitlisted' | 'pending' | 'available';

function MemberSearch({ roster, onClose }: BookMemberProps): ReactElement {
  const { slot } = roster;
  const { bookSlot, isPending, refusalSheet } = useBookSlot({
    onLeave: onClose,
  });
  const isWaitlist = isSlotFull(slot);
  const label = isWaitlist ? 'Waitlist' : 'Book';

  const bookMember = useStableCallback((memberId: string) =>
    bookSlot({ slot, memberId, isWaitlist }),
  );

  function getRowState({ id }: Member): RowState {
    const isMember = ({ memberId }: { memberId: string }): boolean =>
      memberId === id;
    if (roster.booked.some(isMember)) {
      return 'booked';
    }
    if (isWaitlist && roster.waitlist.some(isMember)) {
      return 'waitlisted';
    }
    return isPending(slot.id, id) ? 'pending' : 'available';
  }

  const renderMember = useCallback(
    (member: Member, state?: RowState) => {
      if (state === 'booked') {
        return <MemberRow member={member} trailing={<Pill label="Booked" />} />;
      }
      if (state === 'waitlisted') {
        return (
          <MemberRow
            member={member}
            trailing={<Pill label="Waiting" tone="warning" />}
          />
        );
      }
      return (
        <MemberRow
          member={member}
          action={
            <Button
              size="small"
              variant="tinted"
              label={label}
              accessibilityLabel={`${label} ${member.name}`}
              isLoading={state === 'pending'}
              onPress={() => bookMember(member.id)}
            />
          }
        />
      );
    },
    [bookMember, label],
  );

  return (
    <>
      <MemberSearchList
        branchId={slot.branchId}
        getRowState={getRowState}
        renderMember={renderMember}
      />
      {refusalSheet}
    </>
  );
}

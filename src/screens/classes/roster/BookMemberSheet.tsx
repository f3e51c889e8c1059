import type { ReactElement } from 'react';
import type { Member, Roster } from '../../../api';
import { Button, Pill, Sheet } from '../../../components';
import type { SheetVisibilityProps } from '../../../components';
import { joinDetails } from '../../../utils';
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

function MemberSearch({ roster, onClose }: BookMemberProps): ReactElement {
  const { slot } = roster;
  const { bookSlot, isPending, refusalSheet } = useBookSlot({
    onLeave: onClose,
  });
  const isWaitlist = isSlotFull(slot);
  const label = isWaitlist ? 'Waitlist' : 'Book';

  function renderMember(member: Member): ReactElement {
    const isMember = ({ memberId }: { memberId: string }): boolean =>
      memberId === member.id;
    if (roster.booked.some(isMember)) {
      return <MemberRow member={member} trailing={<Pill label="Booked" />} />;
    }
    if (isWaitlist && roster.waitlist.some(isMember)) {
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
            isLoading={isPending(slot.id, member.id)}
            onPress={() => bookSlot({ slot, memberId: member.id, isWaitlist })}
          />
        }
      />
    );
  }

  return (
    <>
      <MemberSearchList branchId={slot.branchId} renderMember={renderMember} />
      {refusalSheet}
    </>
  );
}

import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Users from 'lucide-react-native/icons/users';
import { usePagedList } from '../../../api';
import type { Member, Roster } from '../../../api';
import {
  Button,
  EmptyState,
  NoResultsState,
  Pill,
  QueryList,
  SearchField,
  Sheet,
} from '../../../components';
import type { SheetVisibilityProps } from '../../../components';
import { sizes } from '../../../theme';
import { joinDetails, useDebouncedValue } from '../../../utils';
import { MemberRow } from '../../members/MemberRow';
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
  const [typedSearch, setTypedSearch] = useState('');
  const search = useDebouncedValue(typedSearch.trim());
  const members = usePagedList(
    'listMembers',
    search ? { search } : { branchId: slot.branchId },
  );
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
      <SearchField
        placeholder="Search name or phone"
        value={typedSearch}
        onChangeText={setTypedSearch}
      />
      <View style={styles.list}>
        <QueryList
          list={members}
          scrollResetKey={search}
          getKey={member => member.id}
          renderItem={renderMember}
          empty={
            search ? (
              <NoResultsState search={search} />
            ) : (
              <EmptyState
                icon={Users}
                title="No members yet"
                message="Add a member and sell them a plan first."
              />
            )
          }
        />
      </View>
      {refusalSheet}
    </>
  );
}

const styles = StyleSheet.create({
  // The sheet and the list each add the screen margin.
  list: { flex: 1, marginHorizontal: -sizes.screenMargin },
});

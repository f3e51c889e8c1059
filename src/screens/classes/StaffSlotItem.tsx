import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Slot } from '../../api';
import { SlotCard } from './SlotCard';
import type { SlotItemProps } from './SlotCard';
import { getStaffSlotPill, isSlotOver } from './slotStatus';

/** Returns how the desk and trainers see a slot: with its status, opening its roster. */
export function useStaffSlotProps(now: number): (slot: Slot) => SlotItemProps {
  const navigation = useNavigation();
  return slot => ({
    slot,
    pill: getStaffSlotPill(slot, now),
    isMuted: isSlotOver(slot, now),
    onPress: () => navigation.navigate('Roster', { slotId: slot.id }),
  });
}

export function StaffSlotCard({
  slot,
  now,
}: {
  slot: Slot;
  now: number;
}): ReactElement {
  return <SlotCard {...useStaffSlotProps(now)(slot)} />;
}

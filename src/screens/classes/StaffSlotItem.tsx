import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { ReactElement } from 'react';
import type { Slot } from '../../api';
import { SlotCard } from './SlotCard';
import type { SlotStatus } from './SlotCard';
import { getStaffSlotPill, isSlotOver } from './slotStatus';

/** Returns how the desk and trainers see `slot`. */
export function getStaffSlotStatus(slot: Slot, now: number): SlotStatus {
  return {
    slot,
    pill: getStaffSlotPill(slot, now),
    isMuted: isSlotOver(slot, now),
  };
}

export function useOpenRoster(): (slotId: string) => void {
  const navigation = useNavigation();
  return useCallback(
    slotId => navigation.navigate('Roster', { slotId }),
    [navigation],
  );
}

export function StaffSlotCard({
  slot,
  now,
}: {
  slot: Slot;
  now: number;
}): ReactElement {
  const openRoster = useOpenRoster();
  return (
    <SlotCard
      {...getStaffSlotStatus(slot, now)}
      onPress={() => openRoster(slot.id)}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Repeat from 'lucide-react-native/icons/repeat';
import UserRound from 'lucide-react-native/icons/user-round';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import type { ReactElement } from 'react';
import type { Slot } from '../../../api';
import { ActionMenuSheet, IconButton } from '../../../components';
import { useFormatters } from '../../../utils';
import { formatSlotTime, isSlotOver } from '../slotStatus';
import {
  CancelSlotSheet,
  CapacitySheet,
  SubstituteSheet,
} from './SlotChangeSheets';

type SheetName = 'menu' | 'capacity' | 'substitute' | 'cancellation';

/** The desk's changes to one slot. */
export function SlotMenu({
  slot,
  now,
}: {
  slot: Slot;
  now: number;
}): ReactElement {
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState<SheetName>();
  const isChangeable = !isSlotOver(slot, now);
  const closeSheet = (): void => setOpenSheet(undefined);

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label="Change this class"
        onPress={() => setOpenSheet('menu')}
      />
      <ActionMenuSheet
        isVisible={openSheet === 'menu'}
        onClose={closeSheet}
        title={slot.name}
        subtitle={formatSlotTime(slot, useFormatters())}
        actions={[
          isChangeable && {
            label: 'Change capacity',
            description: 'For this class only',
            icon: Users,
            onPress: () => setOpenSheet('capacity'),
          },
          isChangeable && {
            label: 'Name a substitute',
            description: 'For this class only',
            icon: UserRound,
            onPress: () => setOpenSheet('substitute'),
          },
          {
            label: 'Edit batch',
            description: 'Changes every future class',
            icon: Repeat,
            onPress: () =>
              navigation.navigate('BatchForm', { batchId: slot.batchId }),
          },
          isChangeable && {
            label: 'Cancel class',
            icon: CalendarX,
            isDestructive: true,
            onPress: () => setOpenSheet('cancellation'),
          },
        ]}
      />
      {openSheet === 'capacity' && (
        <CapacitySheet slot={slot} onClose={closeSheet} />
      )}
      {openSheet === 'substitute' && (
        <SubstituteSheet slot={slot} onClose={closeSheet} />
      )}
      {openSheet === 'cancellation' && (
        <CancelSlotSheet slot={slot} onClose={closeSheet} />
      )}
    </>
  );
}

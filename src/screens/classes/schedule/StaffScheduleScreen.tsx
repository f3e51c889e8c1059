import type { ReactElement } from 'react';
import { Button } from '../../../components';
import type { TabScreenProps } from '../../../navigation/types';
import { useCurrentUser, useSelectedBranch } from '../../../store';
import { getStaffSlotStatus, useOpenRoster } from '../StaffSlotItem';
import { useIsDesk } from '../useIsDesk';
import { ScheduleLayout } from './ScheduleLayout';
import { useSchedule } from './useSchedule';

/** The desk sees its selected branch; a trainer sees their own slots at every branch. */
export function StaffScheduleScreen({
  navigation,
  route,
}: TabScreenProps<'Classes'>): ReactElement {
  const isDesk = useIsDesk();
  const branch = useSelectedBranch();
  const schedule = useSchedule({
    defaultBranchId: isDesk ? branch.id : undefined,
    params: route.params,
  });
  const { list, now } = schedule;
  return (
    <ScheduleLayout
      schedule={schedule}
      title="Classes"
      leading={isDesk ? 'drawer' : 'none'}
      list={{
        ...list,
        items: list.items?.map(slot => getStaffSlotStatus(slot, now)),
      }}
      onOpenSlot={useOpenRoster()}
      footer={useCurrentUser().members.map(({ id, name, branchId }) => (
        <Button
          key={id}
          variant="text"
          label={`Book a class for ${name}`}
          onPress={() =>
            navigation.navigate('BookClass', {
              memberId: id,
              memberName: name,
              branchId,
            })
          }
        />
      ))}
    />
  );
}

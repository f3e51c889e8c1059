import DoorOpen from 'lucide-react-native/icons/door-open';
import type { ReactElement } from 'react';
import { usePagedList } from '../../api';
import { Button, EmptyState, QueryList } from '../../components';
import { useSelectedBranch } from '../../store/session';
import { AttendanceRow } from './AttendanceRow';
import { useCheckOut } from './useCheckOut';

export function OpenAttendanceList(): ReactElement {
  const branch = useSelectedBranch();
  const list = usePagedList('listOpenAttendance', { branchId: branch.id });
  const { checkOut, pendingMemberId } = useCheckOut();

  return (
    <QueryList
      list={list}
      getKey={attendance => attendance.id}
      renderItem={attendance => (
        <AttendanceRow
          attendance={attendance}
          action={
            <Button
              size="small"
              variant="secondary"
              label="Check out"
              accessibilityLabel={`Check out ${attendance.memberName}`}
              isDisabled={attendance.memberId === pendingMemberId}
              onPress={() => checkOut(attendance)}
            />
          }
        />
      )}
      empty={
        <EmptyState
          icon={DoorOpen}
          title="Nobody is inside"
          message="To check someone in, search for their name or phone number above."
        />
      }
    />
  );
}

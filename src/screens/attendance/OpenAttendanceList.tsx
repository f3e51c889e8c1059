import DoorOpen from 'lucide-react-native/icons/door-open';
import { useCallback, useState } from 'react';
import type { ReactElement } from 'react';
import { usePagedList } from '../../api';
import type { Attendance } from '../../api';
import { Button, EmptyState, QueryList } from '../../components';
import { useSelectedBranch } from '../../store/session';
import { useStableCallback } from '../../utils';
import { FlaggedAttendanceSheet } from '../punches/FlaggedAttendanceSheet';
import { AttendanceRow } from './AttendanceRow';
import { CheckOutButton } from './CheckOutButton';
import { useCheckOut } from './useCheckOut';

export function OpenAttendanceList(): ReactElement {
  const branch = useSelectedBranch();
  const list = usePagedList('listOpenAttendance', { branchId: branch.id });
  const checkOutFlow = useCheckOut();
  const { pendingMemberId } = checkOutFlow;
  const checkOut = useStableCallback(checkOutFlow.checkOut);
  const [flagged, setFlagged] = useState<Attendance | null>(null);

  const renderAttendance = useCallback(
    (attendance: Attendance) => {
      const action = attendance.isFlagged ? (
        <Button
          size="small"
          variant="danger"
          label="Resolve"
          accessibilityLabel={`Resolve ${attendance.memberName}`}
          onPress={() => setFlagged(attendance)}
        />
      ) : (
        <CheckOutButton
          memberName={attendance.memberName}
          isDisabled={attendance.memberId === pendingMemberId}
          onPress={() => checkOut(attendance)}
        />
      );
      return <AttendanceRow attendance={attendance} action={action} />;
    },
    [checkOut, pendingMemberId],
  );

  return (
    <>
      <QueryList
        list={list}
        getKey={attendance => attendance.id}
        renderItem={renderAttendance}
        empty={
          <EmptyState
            icon={DoorOpen}
            title="Nobody is inside"
            message="To check someone in, search for their name or phone number above."
          />
        }
      />
      {flagged && (
        <FlaggedAttendanceSheet
          attendance={flagged}
          onCheckOut={() => checkOut(flagged)}
          onHidden={() => setFlagged(null)}
        />
      )}
    </>
  );
}

import DoorOpen from 'lucide-react-native/icons/door-open';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { usePagedList } from '../../api';
import type { Attendance } from '../../api';
import { Button, EmptyState, QueryList } from '../../components';
import { useSelectedBranch } from '../../store/session';
import { FlaggedAttendanceSheet } from '../punches/FlaggedAttendanceSheet';
import { AttendanceRow } from './AttendanceRow';
import { useCheckOut } from './useCheckOut';

export function OpenAttendanceList(): ReactElement {
  const branch = useSelectedBranch();
  const list = usePagedList('listOpenAttendance', { branchId: branch.id });
  const { checkOut, pendingMemberId } = useCheckOut();
  const [flagged, setFlagged] = useState<Attendance | null>(null);

  function renderAction(attendance: Attendance): ReactElement {
    return attendance.isFlagged ? (
      <Button
        size="small"
        variant="danger"
        label="Resolve"
        accessibilityLabel={`Resolve ${attendance.memberName}`}
        onPress={() => setFlagged(attendance)}
      />
    ) : (
      <Button
        size="small"
        variant="secondary"
        label="Check out"
        accessibilityLabel={`Check out ${attendance.memberName}`}
        isDisabled={attendance.memberId === pendingMemberId}
        onPress={() => checkOut(attendance)}
      />
    );
  }

  return (
    <>
      <QueryList
        list={list}
        getKey={attendance => attendance.id}
        renderItem={attendance => (
          <AttendanceRow
            attendance={attendance}
            action={renderAction(attendance)}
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

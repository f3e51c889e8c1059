import Sunrise from 'lucide-react-native/icons/sunrise';
import { useCallback, useState } from 'react';
import type { ReactElement } from 'react';
import { usePagedList } from '../../api';
import type { Attendance } from '../../api';
import { Button, ConfirmSheet, EmptyState, QueryList } from '../../components';
import { useSelectedBranch } from '../../store/session';
import { useFormatters } from '../../utils';
import { AttendanceRow } from './AttendanceRow';
import { useUndoCheckIn } from './useUndoCheckIn';

export function TodayAttendanceList(): ReactElement {
  const branch = useSelectedBranch();
  const { formatTime } = useFormatters();
  const list = usePagedList('listAttendance', { branchId: branch.id });
  const undoCheckIn = useUndoCheckIn();
  const [undoTarget, setUndoTarget] = useState<Attendance | null>(null);

  const renderAttendance = useCallback(
    (attendance: Attendance) => (
      <AttendanceRow
        attendance={attendance}
        action={
          <Button
            size="small"
            variant="secondary"
            label="Undo"
            accessibilityLabel={`Undo check-in of ${attendance.memberName}`}
            onPress={() => setUndoTarget(attendance)}
          />
        }
      />
    ),
    [],
  );

  function confirmUndo(): void {
    if (undoTarget) {
      undoCheckIn(undoTarget);
    }
    setUndoTarget(null);
  }

  return (
    <>
      <QueryList
        list={list}
        getKey={attendance => attendance.id}
        renderItem={renderAttendance}
        empty={
          <EmptyState
            icon={Sunrise}
            title="No visits yet today"
            message="To check someone in, search for their name or phone number above."
          />
        }
      />
      <ConfirmSheet
        isVisible={undoTarget !== null}
        isDestructive
        title="Undo this check-in?"
        message={
          undoTarget
            ? `${undoTarget.memberName}’s ${formatTime(undoTarget.checkIn)} visit will be removed. If it used a session, they get it back.`
            : undefined
        }
        confirmLabel="Undo check-in"
        cancelLabel="Keep it"
        onConfirm={confirmUndo}
        onClose={() => setUndoTarget(null)}
      />
    </>
  );
}

import { skipToken } from '@reduxjs/toolkit/query';
import LogIn from 'lucide-react-native/icons/log-in';
import type { ReactElement } from 'react';
import { usePagedList } from '../../../api';
import type { Attendance } from '../../../api';
import { EmptyState, IconTile, ListRow, Pill } from '../../../components';
import {
  countMinutesBetween,
  formatDuration,
  joinDetails,
  useFormatters,
} from '../../../utils';
import { ATTENDANCE_SOURCE_LABELS } from '../../attendance/attendanceSources';
import { formatAttendanceTimes } from '../../attendance/formatAttendanceTimes';
import { mapToProfileRows } from './ProfileTab';
import type { ProfileTab } from './ProfileTab';

function renderAttendance(attendance: Attendance): ReactElement {
  return <MemberAttendanceRow attendance={attendance} />;
}

export function useAttendanceTab(
  memberId: string,
  isActive: boolean,
): ProfileTab {
  const attendance = usePagedList(
    'listAttendance',
    isActive ? { memberId } : skipToken,
  );
  return {
    label: 'Attendance',
    list: mapToProfileRows(attendance, renderAttendance),
    empty: (
      <EmptyState
        isCompact
        icon={LogIn}
        tone="neutral"
        title="No visits yet"
        message="Each check-in appears here."
      />
    ),
  };
}

function MemberAttendanceRow({
  attendance,
}: {
  attendance: Attendance;
}): ReactElement {
  const formatters = useFormatters();
  const { formatRelativeDate, getLocalDate } = formatters;
  const { checkIn, checkOut, source, overrideReason } = attendance;
  return (
    <ListRow
      title={formatRelativeDate(getLocalDate(checkIn))}
      subtitle={joinDetails(
        formatAttendanceTimes(attendance, formatters),
        checkOut && formatDuration(countMinutesBetween(checkIn, checkOut)),
        ATTENDANCE_SOURCE_LABELS[source],
        overrideReason,
      )}
      leading={<IconTile icon={LogIn} />}
      trailing={<AttendancePill attendance={attendance} />}
    />
  );
}

function AttendancePill({
  attendance,
}: {
  attendance: Attendance;
}): ReactElement | null {
  if (attendance.isFlagged) {
    return <Pill label="No active plan" tone="danger" />;
  }
  if (attendance.overrideReason !== null) {
    return <Pill label="Override" tone="warning" />;
  }
  const isOpen =
    attendance.checkOut === null &&
    Date.parse(attendance.autoCloseAt) > Date.now();
  return isOpen ? <Pill label="Inside now" /> : null;
}

import type { Attendance } from '../../api';
import type { Formatters } from '../../utils';

/** Returns `9:10 – 10:25`, or `9:10` without a check-out. */
export function formatAttendanceTimes(
  { checkIn, checkOut }: Attendance,
  { formatTime }: Formatters,
): string {
  return checkOut
    ? `${formatTime(checkIn)} – ${formatTime(checkOut)}`
    : formatTime(checkIn);
}

import type { AttendanceSource } from '../../api';

export const ATTENDANCE_SOURCE_LABELS: Record<AttendanceSource, string> = {
  manual: 'desk',
  biometric: 'fingerprint',
  pass: 'pass',
  roster: 'class',
};

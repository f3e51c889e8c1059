import ScanLine from 'lucide-react-native/icons/scan-line';
import type { TabRoute } from '../../navigation/types';
import { AttendanceScreen } from './AttendanceScreen';

declare module '../../navigation/types' {
  interface TabParams {
    Attendance: { shouldFocusSearch?: boolean } | undefined;
  }
}

export const ATTENDANCE_TAB: TabRoute = {
  name: 'Attendance',
  label: 'Check-in',
  icon: ScanLine,
  component: AttendanceScreen,
};

import { ADMIN_ROLES } from '../../navigation/roles';
import type { StackRoutes } from '../../navigation/types';
import { AbsentMembersScreen } from './AbsentMembersScreen';
import { MemberAttendanceScreen } from './MemberAttendanceScreen';
import type { ReportFilter } from './reportFilter';
import { ReportsScreen } from './ReportsScreen';
import { StaffPerformanceScreen } from './StaffPerformanceScreen';
import type { StaffSegment } from './StaffPerformanceScreen';

declare module '../../navigation/types' {
  interface StackParams {
    Reports: ReportFilter | undefined;
    StaffPerformance:
      { filter: ReportFilter; segment: StaffSegment } | undefined;
    MemberAttendance: ReportFilter;
    AbsentMembers: { branchId?: string };
  }
}

export const REPORT_ROUTES: StackRoutes = {
  Reports: { component: ReportsScreen, roles: ADMIN_ROLES },
  StaffPerformance: { component: StaffPerformanceScreen, roles: ADMIN_ROLES },
  MemberAttendance: { component: MemberAttendanceScreen, roles: ADMIN_ROLES },
  AbsentMembers: { component: AbsentMembersScreen, roles: ADMIN_ROLES },
};

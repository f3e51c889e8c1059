import CalendarDays from 'lucide-react-native/icons/calendar-days';
import House from 'lucide-react-native/icons/house';
import { DESK_ROLES } from '../../navigation/roles';
import type { Role, StackRoutes, TabRoute } from '../../navigation/types';
import type { CalendarDate } from '../../utils';
import { BatchesScreen } from './batches/BatchesScreen';
import { BatchFormScreen } from './batches/BatchFormScreen';
import { ClosureFormScreen } from './closures/ClosureFormScreen';
import { ClosuresScreen } from './closures/ClosuresScreen';
import { RosterScreen } from './roster/RosterScreen';
import { BookClassScreen } from './schedule/BookClassScreen';
import { MemberClassesScreen } from './schedule/MemberClassesScreen';
import { StaffScheduleScreen } from './schedule/StaffScheduleScreen';
import { TrainerTodayScreen } from './trainer/TrainerTodayScreen';

/** Where a schedule opens. `slotId` also opens that slot's sheet for a member. */
export interface ScheduleTarget {
  date?: CalendarDate;
  slotId?: string;
}

declare module '../../navigation/types' {
  interface StackParams {
    Roster: { slotId: string };
    BookClass: ScheduleTarget & {
      memberId: string;
      memberName: string;
      branchId: string;
    };
    Batches: undefined;
    BatchForm: { batchId?: string } | undefined;
    Closures: undefined;
    ClosureForm: undefined;
  }
  interface TabParams {
    Classes: ScheduleTarget | undefined;
    Today: undefined;
  }
}

const EMPLOYEE_ROLES: readonly Role[] = [...DESK_ROLES, 'trainer'];

export const CLASS_ROUTES: StackRoutes = {
  Roster: { component: RosterScreen, roles: EMPLOYEE_ROLES },
  BookClass: { component: BookClassScreen, roles: EMPLOYEE_ROLES },
  Batches: { component: BatchesScreen, roles: EMPLOYEE_ROLES },
  BatchForm: { component: BatchFormScreen, roles: DESK_ROLES },
  Closures: { component: ClosuresScreen, roles: DESK_ROLES },
  ClosureForm: { component: ClosureFormScreen, roles: DESK_ROLES },
};

export const STAFF_CLASSES_TAB: TabRoute = {
  name: 'Classes',
  label: 'Classes',
  icon: CalendarDays,
  component: StaffScheduleScreen,
};

export const MEMBER_CLASSES_TAB: TabRoute = {
  name: 'Classes',
  label: 'Classes',
  icon: CalendarDays,
  component: MemberClassesScreen,
};

export const TRAINER_TODAY_TAB: TabRoute = {
  name: 'Today',
  label: 'Today',
  icon: House,
  component: TrainerTodayScreen,
};

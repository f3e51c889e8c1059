import { ATTENDANCE_TAB } from '../screens/attendance/routes';
import { DASHBOARD_TAB } from '../screens/dashboard/routes';
import { DUES_TAB } from '../screens/dues/routes';
import { MEMBERS_TAB } from '../screens/members/routes';
import type { Role, TabRoute } from './types';

const DESK_TABS: readonly TabRoute[] = [
  DASHBOARD_TAB,
  MEMBERS_TAB,
  ATTENDANCE_TAB,
  DUES_TAB,
];

/** Each role's tabs from left to right. The first is its home. */
export const TABS_BY_ROLE: Record<Role, readonly TabRoute[]> = {
  admin: DESK_TABS,
  staff: DESK_TABS,
  trainer: [],
  member: [],
};

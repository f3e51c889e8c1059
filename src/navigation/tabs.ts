import { ATTENDANCE_TAB } from '../screens/attendance/routes';
import {
  MEMBER_CLASSES_TAB,
  STAFF_CLASSES_TAB,
  TRAINER_TODAY_TAB,
} from '../screens/classes/routes';
import { DASHBOARD_TAB } from '../screens/dashboard/routes';
import { DUES_TAB } from '../screens/dues/routes';
import {
  MEMBER_HOME_TAB,
  MEMBER_PAYMENTS_TAB,
} from '../screens/memberHome/routes';
import { MEMBERS_TAB } from '../screens/members/routes';
import { PROFILE_TAB } from '../screens/profile/routes';
import type { Role, TabRoute } from './types';

const DESK_TABS: readonly TabRoute[] = [
  DASHBOARD_TAB,
  MEMBERS_TAB,
  ATTENDANCE_TAB,
  STAFF_CLASSES_TAB,
  DUES_TAB,
];

/** Each role's tabs from left to right. The first is its home. */
export const TABS_BY_ROLE: Record<Role, readonly TabRoute[]> = {
  admin: DESK_TABS,
  staff: DESK_TABS,
  trainer: [TRAINER_TODAY_TAB, STAFF_CLASSES_TAB, PROFILE_TAB],
  member: [
    MEMBER_HOME_TAB,
    MEMBER_CLASSES_TAB,
    MEMBER_PAYMENTS_TAB,
    PROFILE_TAB,
  ],
};

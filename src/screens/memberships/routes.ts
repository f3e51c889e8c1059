import type { MembershipDetails } from '../../api';
import { DESK_ROLES } from '../../navigation/roles';
import type { StackRoutes } from '../../navigation/types';
import { ChangePlanScreen } from './ChangePlanScreen';
import { MembershipScreen } from './MembershipScreen';

declare module '../../navigation/types' {
  interface StackParams {
    /** Without `membershipId`, shows the membership in force, otherwise the next one. */
    Membership: { memberId: string; membershipId?: string };
    ChangePlan: { membership: MembershipDetails };
  }
}

export const MEMBERSHIP_ROUTES: StackRoutes = {
  Membership: { component: MembershipScreen, roles: DESK_ROLES },
  ChangePlan: { component: ChangePlanScreen, roles: DESK_ROLES },
};

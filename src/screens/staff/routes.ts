import { ADMIN_ROLES } from '../../navigation/roles';
import type { StackRoutes } from '../../navigation/types';
import { StaffScreen } from './StaffScreen';
import { UserFormScreen } from './UserFormScreen';

declare module '../../navigation/types' {
  interface StackParams {
    Staff: undefined;
    UserForm: { userId?: string } | undefined;
  }
}

export const STAFF_ROUTES: StackRoutes = {
  Staff: { component: StaffScreen, roles: ADMIN_ROLES },
  UserForm: { component: UserFormScreen, roles: ADMIN_ROLES },
};

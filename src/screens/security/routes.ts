import { ALL_ROLES } from '../../navigation/roles';
import type { StackRoutes } from '../../navigation/types';
import { SecurityScreen } from './SecurityScreen';

declare module '../../navigation/types' {
  interface StackParams {
    Security: undefined;
  }
}

export const SECURITY_ROUTES: StackRoutes = {
  Security: { component: SecurityScreen, roles: ALL_ROLES },
};

import { DESK_ROLES } from '../../navigation/roles';
import type { StackRoutes } from '../../navigation/types';
import { ExpiringScreen } from './ExpiringScreen';

declare module '../../navigation/types' {
  interface StackParams {
    Expiring: undefined;
  }
}

export const REMINDER_ROUTES: StackRoutes = {
  Expiring: { component: ExpiringScreen, roles: DESK_ROLES },
};

import { DESK_ROLES } from '../../navigation/roles';
import type { StackRoutes } from '../../navigation/types';
import { PendingChangesScreen } from './PendingChangesScreen';

declare module '../../navigation/types' {
  interface StackParams {
    PendingChanges: undefined;
  }
}

export const OFFLINE_ROUTES: StackRoutes = {
  PendingChanges: { component: PendingChangesScreen, roles: DESK_ROLES },
};

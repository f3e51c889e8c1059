import { DESK_ROLES } from '../../navigation/roles';
import type { StackRoutes } from '../../navigation/types';
import { StatementScreen } from './StatementScreen';

declare module '../../navigation/types' {
  interface StackParams {
    Statement: { memberId: string };
  }
}

export const STATEMENT_ROUTES: StackRoutes = {
  Statement: { component: StatementScreen, roles: [...DESK_ROLES, 'member'] },
};

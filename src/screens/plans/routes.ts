import { ADMIN_ROLES } from '../../navigation/roles';
import type { StackRoutes } from '../../navigation/types';
import { PlanFormScreen } from './PlanFormScreen';
import { PlansScreen } from './PlansScreen';

declare module '../../navigation/types' {
  interface StackParams {
    Plans: undefined;
    PlanForm: { planId?: string } | undefined;
  }
}

export const PLAN_ROUTES: StackRoutes = {
  Plans: { component: PlansScreen, roles: ADMIN_ROLES },
  PlanForm: { component: PlanFormScreen, roles: ADMIN_ROLES },
};

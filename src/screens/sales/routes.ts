import { DESK_ROLES } from '../../navigation/roles';
import type { StackRoutes } from '../../navigation/types';
import { SellPlanScreen } from './SellPlanScreen';

declare module '../../navigation/types' {
  interface StackParams {
    SellPlan: { memberId: string };
  }
}

export const SALE_ROUTES: StackRoutes = {
  SellPlan: { component: SellPlanScreen, roles: DESK_ROLES },
};

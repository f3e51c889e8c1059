import { MEMBER_ROUTES } from '../screens/members/routes';
import { PLAN_ROUTES } from '../screens/plans/routes';
import type { StackRoutes } from './types';

/** The stack screens of every area, one line each. */
export const STACK_ROUTES: StackRoutes = {
  ...MEMBER_ROUTES,
  ...PLAN_ROUTES,
};

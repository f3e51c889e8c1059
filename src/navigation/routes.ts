import { MEMBER_ROUTES } from '../screens/members/routes';
import { PAYMENT_ROUTES } from '../screens/payments/routes';
import { PLAN_ROUTES } from '../screens/plans/routes';
import { SALE_ROUTES } from '../screens/sales/routes';
import { SETTINGS_ROUTES } from '../screens/settings/routes';
import { STAFF_ROUTES } from '../screens/staff/routes';
import type { StackRoutes } from './types';

/** The stack screens of every area, one line each. */
export const STACK_ROUTES: StackRoutes = {
  ...MEMBER_ROUTES,
  ...PAYMENT_ROUTES,
  ...PLAN_ROUTES,
  ...SALE_ROUTES,
  ...SETTINGS_ROUTES,
  ...STAFF_ROUTES,
};

import { CLASS_ROUTES } from '../screens/classes/routes';
import { CASH_RECONCILIATION_ROUTES } from '../screens/cashReconciliation/routes';
import { DEVICE_ROUTES } from '../screens/devices/routes';
import { MEMBER_HOME_ROUTES } from '../screens/memberHome/routes';
import { MEMBER_IMPORT_ROUTES } from '../screens/memberImport/routes';
import { MEMBER_ROUTES } from '../screens/members/routes';
import { MEMBERSHIP_ROUTES } from '../screens/memberships/routes';
import { NOTIFICATION_ROUTES } from '../screens/notifications/routes';
import { PASS_ROUTES } from '../screens/pass/routes';
import { OFFLINE_ROUTES } from '../screens/offline/routes';
import { PAYMENT_ROUTES } from '../screens/payments/routes';
import { PLAN_ROUTES } from '../screens/plans/routes';
import { REMINDER_ROUTES } from '../screens/reminders/routes';
import { REPORT_ROUTES } from '../screens/reports/routes';
import { SALE_ROUTES } from '../screens/sales/routes';
import { SECURITY_ROUTES } from '../screens/security/routes';
import { SETTINGS_ROUTES } from '../screens/settings/routes';
import { STAFF_ROUTES } from '../screens/staff/routes';
import { STATEMENT_ROUTES } from '../screens/statement/routes';
import type { StackRoutes } from './types';

/** The stack screens of every area, one line each. */
export const STACK_ROUTES: StackRoutes = {
  ...CLASS_ROUTES,
  ...CASH_RECONCILIATION_ROUTES,
  ...DEVICE_ROUTES,
  ...MEMBER_HOME_ROUTES,
  ...MEMBER_IMPORT_ROUTES,
  ...MEMBER_ROUTES,
  ...MEMBERSHIP_ROUTES,
  ...NOTIFICATION_ROUTES,
  ...PASS_ROUTES,
  ...OFFLINE_ROUTES,
  ...PAYMENT_ROUTES,
  ...PLAN_ROUTES,
  ...REMINDER_ROUTES,
  ...REPORT_ROUTES,
  ...SALE_ROUTES,
  ...SECURITY_ROUTES,
  ...SETTINGS_ROUTES,
  ...STAFF_ROUTES,
  ...STATEMENT_ROUTES,
};

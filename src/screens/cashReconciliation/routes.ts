import { DESK_ROLES } from '../../navigation/roles';
import type { StackRoutes } from '../../navigation/types';
import type { CalendarDate } from '../../utils';
import { CashReconciliationScreen } from './CashReconciliationScreen';
import { ReconciliationHistoryScreen } from './ReconciliationHistoryScreen';

declare module '../../navigation/types' {
  interface StackParams {
    CashReconciliation: { date: CalendarDate } | undefined;
    ReconciliationHistory: undefined;
  }
}

export const CASH_RECONCILIATION_ROUTES: StackRoutes = {
  CashReconciliation: {
    component: CashReconciliationScreen,
    roles: DESK_ROLES,
  },
  ReconciliationHistory: {
    component: ReconciliationHistoryScreen,
    roles: DESK_ROLES,
  },
};

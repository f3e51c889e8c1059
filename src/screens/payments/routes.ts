import { DESK_ROLES } from '../../navigation/roles';
import type { StackRoutes } from '../../navigation/types';
import type { CalendarDate } from '../../utils';
import { PaymentDetailsScreen } from './details/PaymentDetailsScreen';
import { PaymentsScreen } from './list/PaymentsScreen';
import { ReceiptScreen } from './ReceiptScreen';

declare module '../../navigation/types' {
  interface StackParams {
    Payments: { date: CalendarDate } | undefined;
    PaymentDetails: { paymentId: string };
    Receipt: { paymentId: string };
  }
}

export const PAYMENT_ROUTES: StackRoutes = {
  Payments: { component: PaymentsScreen, roles: DESK_ROLES },
  PaymentDetails: {
    component: PaymentDetailsScreen,
    roles: [...DESK_ROLES, 'member'],
  },
  Receipt: { component: ReceiptScreen, roles: [...DESK_ROLES, 'member'] },
};

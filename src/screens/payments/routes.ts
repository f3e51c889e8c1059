import { DESK_ROLES } from '../../navigation/roles';
import type { StackRoutes } from '../../navigation/types';
import { ReceiptScreen } from './ReceiptScreen';

declare module '../../navigation/types' {
  interface StackParams {
    Receipt: { paymentId: string };
  }
}

export const PAYMENT_ROUTES: StackRoutes = {
  Receipt: { component: ReceiptScreen, roles: [...DESK_ROLES, 'member'] },
};

import House from 'lucide-react-native/icons/house';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { StackRoutes, TabRoute } from '../../navigation/types';
import { MemberHomeScreen } from './MemberHomeScreen';
import { MemberPaymentsScreen } from './MemberPaymentsScreen';
import { VisitsScreen } from './VisitsScreen';

declare module '../../navigation/types' {
  interface StackParams {
    Visits: undefined;
  }
  interface TabParams {
    MemberHome: undefined;
    MemberPayments: undefined;
  }
}

export const MEMBER_HOME_ROUTES: StackRoutes = {
  Visits: { component: VisitsScreen, roles: ['member'] },
};

export const MEMBER_HOME_TAB: TabRoute = {
  name: 'MemberHome',
  label: 'Home',
  icon: House,
  component: MemberHomeScreen,
};

export const MEMBER_PAYMENTS_TAB: TabRoute = {
  name: 'MemberPayments',
  label: 'Payments',
  icon: ReceiptText,
  component: MemberPaymentsScreen,
};

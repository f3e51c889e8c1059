import House from 'lucide-react-native/icons/house';
import type { TabRoute } from '../../navigation/types';
import { DashboardScreen } from './DashboardScreen';

declare module '../../navigation/types' {
  interface TabParams {
    Dashboard: undefined;
  }
}

export const DASHBOARD_TAB: TabRoute = {
  name: 'Dashboard',
  label: 'Home',
  icon: House,
  component: DashboardScreen,
};

import Wallet from 'lucide-react-native/icons/wallet';
import type { TabRoute } from '../../navigation/types';
import { DuesScreen } from './DuesScreen';

declare module '../../navigation/types' {
  interface TabParams {
    Dues: undefined;
  }
}

export const DUES_TAB: TabRoute = {
  name: 'Dues',
  label: 'Dues',
  icon: Wallet,
  component: DuesScreen,
};

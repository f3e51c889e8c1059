import type { LucideIcon } from 'lucide-react-native';
import Calculator from 'lucide-react-native/icons/calculator';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import House from 'lucide-react-native/icons/house';
import IdCard from 'lucide-react-native/icons/id-card';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Repeat from 'lucide-react-native/icons/repeat';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Settings from 'lucide-react-native/icons/settings';
import Tags from 'lucide-react-native/icons/tags';
import Trophy from 'lucide-react-native/icons/trophy';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ComponentType } from 'react';
import { DuesBadge } from '../screens/dues/DuesBadge';
import type { RootStackParamList, TabParamList } from './types';

/** A drawer row opens a tab or a stack route. It is hidden from the roles that lack it. */
export type DrawerItem = {
  label: string;
  icon: LucideIcon;
  /** Rendered at the end of the row, such as a count. */
  Badge?: ComponentType;
} & ({ tab: keyof TabParamList } | { route: keyof RootStackParamList });

interface DrawerSection {
  title: string;
  items: readonly DrawerItem[];
}

export const DRAWER_SECTIONS: readonly DrawerSection[] = [
  {
    title: 'Front desk',
    items: [
      { label: 'Dashboard', icon: House, tab: 'Dashboard' },
      { label: 'Members', icon: Users, tab: 'Members' },
      { label: 'Attendance', icon: ScanLine, tab: 'Attendance' },
      { label: 'Dues', icon: Wallet, tab: 'Dues', Badge: DuesBadge },
      { label: 'Payments', icon: ReceiptText, route: 'Payments' },
      { label: 'Day close', icon: Calculator, route: 'CashReconciliation' },
    ],
  },
  {
    title: 'Classes',
    items: [
      { label: 'Schedule', icon: CalendarDays, tab: 'Classes' },
      { label: 'Batches', icon: Repeat, route: 'Batches' },
      { label: 'Closures', icon: CalendarOff, route: 'Closures' },
    ],
  },
  {
    title: 'Manage',
    items: [
      { label: 'Reports', icon: ChartColumn, route: 'Reports' },
      { label: 'Plans', icon: Tags, route: 'Plans' },
      { label: 'Staff and trainers', icon: IdCard, route: 'Staff' },
      { label: 'Staff performance', icon: Trophy, route: 'StaffPerformance' },
      { label: 'Terminals', icon: FingerprintPattern, route: 'Devices' },
      { label: 'Settings', icon: Settings, route: 'Settings' },
    ],
  },
];

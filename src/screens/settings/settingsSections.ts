import type { LucideIcon } from 'lucide-react-native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Bell from 'lucide-react-native/icons/bell';
import Building from 'lucide-react-native/icons/building';
import Clock from 'lucide-react-native/icons/clock';
import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import KeyRound from 'lucide-react-native/icons/key-round';
import MapPin from 'lucide-react-native/icons/map-pin';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { Tone } from '../../theme';
import type { RootStackParamList } from '../../navigation/types';
import type { SessionUser } from '../../store';
import { formatCount, joinDetails } from '../../utils';

type RouteWithoutParams = {
  [Name in keyof RootStackParamList]: undefined extends RootStackParamList[Name]
    ? Name
    : never;
}[keyof RootStackParamList];

/** A row of the Settings menu. It is hidden from the roles that lack its `route`. */
export interface SettingsItem {
  title: string;
  describe: (user: SessionUser) => string;
  icon: LucideIcon;
  tone: Tone;
  route: RouteWithoutParams;
}

interface SettingsSection {
  title: string;
  items: readonly SettingsItem[];
}

export const SETTINGS_SECTIONS: readonly SettingsSection[] = [
  {
    title: 'You',
    items: [
      {
        title: 'Notifications',
        describe: () => 'On your phone and by e-mail',
        icon: Bell,
        tone: 'info',
        route: 'NotificationSettings',
      },
      {
        title: 'Sign-in and security',
        describe: () => 'Passkeys, and what to do about a lost phone',
        icon: KeyRound,
        tone: 'accent',
        route: 'Security',
      },
    ],
  },
  {
    title: 'Gym',
    items: [
      {
        title: 'Gym details',
        describe: ({ gym }) => gym.address ?? 'Name, address and region',
        icon: Building,
        tone: 'accent',
        route: 'GymDetails',
      },
      {
        title: 'Branches',
        describe: ({ branches }) => branches.map(({ name }) => name).join(', '),
        icon: MapPin,
        tone: 'coral',
        route: 'Branches',
      },
      {
        title: 'Terminals',
        describe: () => 'Check-in by fingerprint or face',
        icon: FingerprintPattern,
        tone: 'teal',
        route: 'Devices',
      },
      {
        title: 'Receipts and tax',
        describe: ({ gym }) =>
          joinDetails(
            `Prefix ${gym.receiptPrefix}`,
            gym.taxRate === null ? 'no tax' : `${Number(gym.taxRate)}% tax`,
          ),
        icon: ReceiptText,
        tone: 'info',
        route: 'ReceiptSettings',
      },
      {
        title: 'Reminders and time limits',
        describe: ({ gym }) =>
          `Renewal reminder ${formatCount(gym.reminderLeadDays, 'day')} ahead`,
        icon: Clock,
        tone: 'warning',
        route: 'TimingSettings',
      },
    ],
  },
  {
    title: 'Records',
    items: [
      {
        title: 'Audit log',
        describe: () => 'Who changed what, and when',
        icon: ScrollText,
        tone: 'violet',
        route: 'AuditLog',
      },
      {
        title: 'Backups',
        describe: () => 'When your data was last saved',
        icon: DatabaseBackup,
        tone: 'accent',
        route: 'Backups',
      },
      {
        title: 'Deleted members',
        describe: () => 'Restore a member with their history',
        icon: ArchiveRestore,
        tone: 'neutral',
        route: 'DeletedMembers',
      },
    ],
  },
];

import type { LucideIcon } from 'lucide-react-native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Download from 'lucide-react-native/icons/download';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import KeyRound from 'lucide-react-native/icons/key-round';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import Scale from 'lucide-react-native/icons/scale';
import Settings from 'lucide-react-native/icons/settings';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Sun from 'lucide-react-native/icons/sun';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Upload from 'lucide-react-native/icons/upload';
import UserCog from 'lucide-react-native/icons/user-cog';
import UserPlus from 'lucide-react-native/icons/user-plus';
import UserX from 'lucide-react-native/icons/user-x';
import type { AuditAction, AuditEntry, Role } from '../../api';
import { ROLE_LABELS } from '../../navigation/roles';
import type { Tone } from '../../theme';
import {
  isNegativeMoney,
  isPositiveMoney,
  joinDetails,
  ZERO_MONEY,
} from '../../utils';
import {
  describeSettingChange,
  describeValueChange,
} from './describeSettingChange';

/** An entry, and its parts as text. A part that the entry lacks is empty. */
export interface AuditParts {
  entry: AuditEntry;
  member: string;
  subject: string;
  /** Formatted, and without a sign. */
  amount: string;
}

interface AuditActionStyle {
  icon: LucideIcon;
  tone: Tone;
  describe: (parts: AuditParts) => [title: string, detail?: string | null];
}

const formatRole = (role: string): string => ROLE_LABELS[role as Role];

export const AUDIT_ACTIONS: Record<AuditAction, AuditActionStyle> = {
  check_in_overridden: {
    icon: ShieldAlert,
    tone: 'warning',
    describe: ({ member }) => [`Checked in ${member} without a plan`],
  },
  check_in_undone: {
    icon: Undo2,
    tone: 'warning',
    describe: ({ member }) => [`Undid a check-in of ${member}`],
  },
  discount_given: {
    icon: BadgePercent,
    tone: 'info',
    describe: ({ member, subject, amount }) => [
      `Gave ${amount} off to ${member}`,
      subject,
    ],
  },
  adjustment_added: {
    icon: Scale,
    tone: 'info',
    describe: ({ entry, member, amount }) => [
      isNegativeMoney(entry.amount ?? ZERO_MONEY)
        ? `Credited ${amount} to ${member}`
        : `Charged ${amount} to ${member}`,
    ],
  },
  payment_refunded: {
    icon: Undo2,
    tone: 'danger',
    describe: ({ member, subject, amount }) => [
      `Refunded ${amount} to ${member}`,
      subject,
    ],
  },
  payment_corrected: {
    icon: Pencil,
    tone: 'info',
    describe: ({ member, subject, amount }) => [
      `Corrected a payment from ${member}`,
      joinDetails(subject, `now ${amount}`),
    ],
  },
  payment_confirmed: {
    icon: CircleCheck,
    tone: 'accent',
    describe: ({ member, subject, amount }) => [
      `Confirmed ${amount} from ${member}`,
      subject,
    ],
  },
  payment_failed: {
    icon: CircleX,
    tone: 'danger',
    describe: ({ member, amount }) => [
      `Marked ${amount} from ${member} as failed`,
    ],
  },
  membership_frozen: {
    icon: Snowflake,
    tone: 'info',
    describe: ({ member, subject }) => [`Froze the plan of ${member}`, subject],
  },
  membership_unfrozen: {
    icon: Sun,
    tone: 'accent',
    describe: ({ member, subject }) => [
      `Unfroze the plan of ${member}`,
      subject,
    ],
  },
  membership_cancelled: {
    icon: CircleX,
    tone: 'danger',
    describe: ({ member, subject, amount }) => [
      `Cancelled the plan of ${member}`,
      joinDetails(subject, amount && `${amount} credited`),
    ],
  },
  plan_changed: {
    icon: ArrowLeftRight,
    tone: 'info',
    describe: ({ member, subject, amount }) => [
      `Changed the plan of ${member}`,
      joinDetails(subject, amount && `${amount} credited`),
    ],
  },
  member_deleted: {
    icon: Trash,
    tone: 'danger',
    describe: ({ entry, member, amount }) => [
      `Deleted ${member}`,
      entry.amount && isPositiveMoney(entry.amount) ? `Owed ${amount}` : null,
    ],
  },
  member_restored: {
    icon: Undo2,
    tone: 'accent',
    describe: ({ member }) => [`Restored ${member}`],
  },
  member_erased: {
    icon: Trash,
    tone: 'danger',
    describe: () => ['Erased a member’s personal data'],
  },
  members_imported: {
    icon: Upload,
    tone: 'teal',
    describe: ({ subject }) => ['Imported members', subject],
  },
  data_exported: {
    icon: Download,
    tone: 'teal',
    describe: ({ subject }) => ['Exported data', subject],
  },
  user_invited: {
    icon: UserPlus,
    tone: 'violet',
    describe: ({ entry, subject }) => [
      `Invited ${subject}`,
      entry.newValue && formatRole(entry.newValue),
    ],
  },
  user_renamed: {
    icon: UserCog,
    tone: 'violet',
    describe: ({ entry }) => [
      'Renamed a team member',
      describeValueChange(entry),
    ],
  },
  user_role_changed: {
    icon: UserCog,
    tone: 'violet',
    describe: ({ entry, subject }) => [
      `Changed the role of ${subject}`,
      describeValueChange(entry, formatRole),
    ],
  },
  user_branches_changed: {
    icon: MapPin,
    tone: 'violet',
    describe: ({ entry, subject }) => [
      `Changed the branches of ${subject}`,
      describeValueChange(entry),
    ],
  },
  user_deactivated: {
    icon: UserX,
    tone: 'danger',
    describe: ({ subject }) => [`Deactivated ${subject}`],
  },
  user_reactivated: {
    icon: UserPlus,
    tone: 'accent',
    describe: ({ subject }) => [`Reactivated ${subject}`],
  },
  setting_changed: {
    icon: Settings,
    tone: 'neutral',
    describe: ({ entry }) => describeSettingChange(entry),
  },
  branch_added: {
    icon: MapPin,
    tone: 'coral',
    describe: ({ subject }) => [`Added the branch ${subject}`],
  },
  branch_renamed: {
    icon: MapPin,
    tone: 'coral',
    describe: ({ entry }) => ['Renamed a branch', describeValueChange(entry)],
  },
  branch_closed: {
    icon: CalendarOff,
    tone: 'warning',
    describe: ({ subject }) => [`Scheduled a closure of ${subject}`],
  },
  branch_reopened: {
    icon: CalendarCheck,
    tone: 'teal',
    describe: ({ subject }) => [`Reopened ${subject}`],
  },
  device_added: {
    icon: FingerprintPattern,
    tone: 'teal',
    describe: ({ subject }) => [`Added the terminal ${subject}`],
  },
  device_changed: {
    icon: FingerprintPattern,
    tone: 'teal',
    describe: ({ subject }) => [`Edited the terminal ${subject}`],
  },
  device_address_approved: {
    icon: FingerprintPattern,
    tone: 'teal',
    describe: ({ subject }) => [
      `Approved a new address for the terminal ${subject}`,
    ],
  },
  device_key_rotated: {
    icon: KeyRound,
    tone: 'teal',
    describe: ({ subject }) => [`Replaced the key of the terminal ${subject}`],
  },
  device_removed: {
    icon: FingerprintPattern,
    tone: 'danger',
    describe: ({ subject }) => [`Removed the terminal ${subject}`],
  },
};

import { ADMIN_ROLES, DESK_ROLES } from '../../navigation/roles';
import type { StackRoutes } from '../../navigation/types';
import { AuditLogScreen } from '../audit/AuditLogScreen';
import { BackupsScreen } from '../backups/BackupsScreen';
import { BranchesScreen } from '../branches/BranchesScreen';
import { GymDetailsScreen } from './GymDetailsScreen';
import { ReceiptSettingsScreen } from './ReceiptSettingsScreen';
import { SettingsScreen } from './SettingsScreen';
import { TimingSettingsScreen } from './TimingSettingsScreen';

declare module '../../navigation/types' {
  interface StackParams {
    Settings: undefined;
    GymDetails: undefined;
    ReceiptSettings: undefined;
    TimingSettings: undefined;
    Branches: undefined;
    AuditLog: undefined;
    Backups: undefined;
  }
}

export const SETTINGS_ROUTES: StackRoutes = {
  Settings: { component: SettingsScreen, roles: DESK_ROLES },
  GymDetails: { component: GymDetailsScreen, roles: ADMIN_ROLES },
  ReceiptSettings: { component: ReceiptSettingsScreen, roles: ADMIN_ROLES },
  TimingSettings: { component: TimingSettingsScreen, roles: ADMIN_ROLES },
  Branches: { component: BranchesScreen, roles: ADMIN_ROLES },
  AuditLog: { component: AuditLogScreen, roles: ADMIN_ROLES },
  Backups: { component: BackupsScreen, roles: ADMIN_ROLES },
};

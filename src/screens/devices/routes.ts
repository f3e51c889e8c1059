import { ADMIN_ROLES, DESK_ROLES } from '../../navigation/roles';
import type { StackRoutes } from '../../navigation/types';
import { LinkPunchesScreen } from '../punches/LinkPunchesScreen';
import { DeviceFormScreen } from './DeviceFormScreen';
import { DeviceScreen } from './DeviceScreen';
import { DevicesScreen } from './DevicesScreen';
import { RejectedPunchesScreen } from './RejectedPunchesScreen';

declare module '../../navigation/types' {
  interface StackParams {
    Devices: undefined;
    Device: { deviceId: string };
    DeviceForm: { deviceId?: string } | undefined;
    RejectedPunches: { deviceId: string; deviceName: string };
    LinkPunches: { branchId: string; biometricId: string };
  }
}

export const DEVICE_ROUTES: StackRoutes = {
  Devices: { component: DevicesScreen, roles: DESK_ROLES },
  Device: { component: DeviceScreen, roles: DESK_ROLES },
  DeviceForm: { component: DeviceFormScreen, roles: ADMIN_ROLES },
  RejectedPunches: { component: RejectedPunchesScreen, roles: ADMIN_ROLES },
  LinkPunches: { component: LinkPunchesScreen, roles: DESK_ROLES },
};

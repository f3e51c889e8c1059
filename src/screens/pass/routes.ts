import { ALL_ROLES, DESK_ROLES } from '../../navigation/roles';
import type { StackRoutes } from '../../navigation/types';
import { PassScreen } from './PassScreen';
import { ScanPassScreen } from './ScanPassScreen';

declare module '../../navigation/types' {
  interface StackParams {
    /** `memberId` is one of the user's own profiles. */
    Pass: { memberId: string };
    ScanPass: undefined;
  }
}

export const PASS_ROUTES: StackRoutes = {
  Pass: { component: PassScreen, roles: ALL_ROLES },
  ScanPass: { component: ScanPassScreen, roles: DESK_ROLES },
};

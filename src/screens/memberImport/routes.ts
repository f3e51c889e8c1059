import { ADMIN_ROLES } from '../../navigation/roles';
import type { StackRoutes } from '../../navigation/types';
import { MemberImportScreen } from './MemberImportScreen';

declare module '../../navigation/types' {
  interface StackParams {
    MemberImport: undefined;
  }
}

export const MEMBER_IMPORT_ROUTES: StackRoutes = {
  MemberImport: { component: MemberImportScreen, roles: ADMIN_ROLES },
};

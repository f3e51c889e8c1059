import Users from 'lucide-react-native/icons/users';
import { ADMIN_ROLES, DESK_ROLES } from '../../navigation/roles';
import type { StackRoutes, TabRoute } from '../../navigation/types';
import { DeletedMembersScreen } from './deletion/DeletedMembersScreen';
import { MemberFormScreen } from './form/MemberFormScreen';
import type { MemberPrefill } from './form/memberPrefill';
import type { MemberFilter } from './memberFilters';
import { MembersScreen } from './MembersScreen';
import { MemberProfileScreen } from './profile/MemberProfileScreen';

declare module '../../navigation/types' {
  interface StackParams {
    DeletedMembers: undefined;
    MemberProfile: { memberId: string };
    MemberForm: ({ memberId?: string } & MemberPrefill) | undefined;
  }
  interface TabParams {
    Members: { status?: MemberFilter } | undefined;
  }
}

export const MEMBERS_TAB: TabRoute = {
  name: 'Members',
  label: 'Members',
  icon: Users,
  component: MembersScreen,
};

export const MEMBER_ROUTES: StackRoutes = {
  DeletedMembers: { component: DeletedMembersScreen, roles: ADMIN_ROLES },
  MemberProfile: { component: MemberProfileScreen, roles: DESK_ROLES },
  MemberForm: { component: MemberFormScreen, roles: DESK_ROLES },
};

import Users from 'lucide-react-native/icons/users';
import { DESK_ROLES } from '../../navigation/roles';
import type { StackRoutes, TabRoute } from '../../navigation/types';
import { MemberFormScreen } from './form/MemberFormScreen';
import type { MemberFilter } from './memberFilters';
import { MembersScreen } from './MembersScreen';
import { MemberProfileScreen } from './profile/MemberProfileScreen';

declare module '../../navigation/types' {
  interface StackParams {
    MemberProfile: { memberId: string };
    MemberForm: { memberId?: string } | undefined;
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
  MemberProfile: { component: MemberProfileScreen, roles: DESK_ROLES },
  MemberForm: { component: MemberFormScreen, roles: DESK_ROLES },
};

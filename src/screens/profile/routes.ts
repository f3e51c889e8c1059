import User from 'lucide-react-native/icons/user';
import type { TabRoute } from '../../navigation/types';
import { ProfileScreen } from './ProfileScreen';

declare module '../../navigation/types' {
  interface TabParams {
    Profile: undefined;
  }
}

export const PROFILE_TAB: TabRoute = {
  name: 'Profile',
  label: 'Profile',
  icon: User,
  component: ProfileScreen,
};

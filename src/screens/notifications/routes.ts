import { ALL_ROLES } from '../../navigation/roles';
import type { StackRoutes } from '../../navigation/types';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';
import { NotificationsScreen } from './NotificationsScreen';

declare module '../../navigation/types' {
  interface StackParams {
    Notifications: undefined;
    NotificationSettings: undefined;
  }
}

export const NOTIFICATION_ROUTES: StackRoutes = {
  Notifications: { component: NotificationsScreen, roles: ALL_ROLES },
  NotificationSettings: {
    component: NotificationSettingsScreen,
    roles: ALL_ROLES,
  },
};

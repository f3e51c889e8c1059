import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useGetNotificationSummaryQuery } from '../../api';
import { IconButton } from '../../components';

export function NotificationBell(): ReactElement {
  const navigation = useNavigation();
  const unreadCount = useGetNotificationSummaryQuery().data?.unreadCount ?? 0;
  return (
    <IconButton
      icon={Bell}
      label={
        unreadCount > 0
          ? `Notifications, ${unreadCount} unread`
          : 'Notifications'
      }
      hasBadge={unreadCount > 0}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}

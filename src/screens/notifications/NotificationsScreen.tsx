import Bell from 'lucide-react-native/icons/bell';
import Settings from 'lucide-react-native/icons/settings';
import { useCallback } from 'react';
import type { ReactElement } from 'react';
import {
  getErrorMessage,
  useGetNotificationSummaryQuery,
  useMarkNotificationsReadMutation,
  usePagedList,
} from '../../api';
import type { Notification } from '../../api';
import {
  EmptyState,
  IconButton,
  QueryList,
  Screen,
  ScreenHeader,
  SectionLabel,
  useToast,
} from '../../components';
import type { Role, RootScreenProps } from '../../navigation/types';
import { useCurrentUser } from '../../store';
import { useFormatters, useStableCallback } from '../../utils';
import { NotificationRow } from './NotificationRow';
import { useOpenNotification } from './useOpenNotification';

const DESK_EMPTY_MESSAGE =
  'You’ll hear here when someone comes in without a plan.';
const EMPTY_MESSAGES: Record<Role, string> = {
  admin: DESK_EMPTY_MESSAGE,
  staff: DESK_EMPTY_MESSAGE,
  trainer: 'Changes to the classes you teach appear here.',
  member: 'Reminders and changes to your classes appear here.',
};

export function NotificationsScreen({
  navigation,
}: RootScreenProps<'Notifications'>): ReactElement {
  const { role } = useCurrentUser();
  const toast = useToast();
  const { formatRelativeDate, getLocalDate } = useFormatters();
  const openNotification = useStableCallback(useOpenNotification());
  const list = usePagedList('listNotifications', {});
  const unreadCount = useGetNotificationSummaryQuery().data?.unreadCount ?? 0;
  const [markRead] = useMarkNotificationsReadMutation();

  async function markAllRead(): Promise<void> {
    const { error } = await markRead({ readRequest: {} });
    if (error) {
      toast.showError(getErrorMessage(error));
    }
  }

  const renderNotification = useCallback(
    (notification: Notification) => (
      <NotificationRow
        notification={notification}
        onPress={() =>
          openNotification({
            ...notification,
            ids: notification.readAt === null ? [notification.id] : [],
          })
        }
      />
    ),
    [openNotification],
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title="Notifications"
          subtitle={unreadCount > 0 ? `${unreadCount} unread` : undefined}
          actions={
            <IconButton
              icon={Settings}
              label="Notification settings"
              onPress={() => navigation.navigate('NotificationSettings')}
            />
          }
        />
      }
    >
      <QueryList
        list={list}
        getKey={notification => notification.id}
        getSectionKey={({ createdAt }) => getLocalDate(createdAt)}
        renderSectionHeader={({ id, createdAt }) => (
          <SectionLabel
            title={formatRelativeDate(getLocalDate(createdAt))}
            action={
              unreadCount > 0 && id === list.items?.[0].id
                ? { label: 'Mark all as read', onPress: markAllRead }
                : undefined
            }
          />
        )}
        renderItem={renderNotification}
        empty={
          <EmptyState
            icon={Bell}
            title="Nothing new"
            message={EMPTY_MESSAGES[role]}
          />
        }
      />
    </Screen>
  );
}

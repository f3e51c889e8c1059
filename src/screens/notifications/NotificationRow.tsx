import type { LucideIcon } from 'lucide-react-native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import Hourglass from 'lucide-react-native/icons/hourglass';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Notification, NotificationKind } from '../../api';
import { IconTile, ListRow, Stack, Text } from '../../components';
import { useCurrentUser } from '../../store';
import { colors, radii } from '../../theme';
import type { Tone } from '../../theme';
import { useFormatters } from '../../utils';
import { formatNotificationTitle } from './formatNotificationTitle';

const KIND_TILES: Record<NotificationKind, { icon: LucideIcon; tone: Tone }> = {
  due: { icon: Wallet, tone: 'danger' },
  renewal: { icon: Hourglass, tone: 'warning' },
  class_cancelled: { icon: CalendarX, tone: 'coral' },
  class_changed: { icon: CalendarClock, tone: 'info' },
  class_assigned: { icon: CalendarCheck, tone: 'violet' },
  waitlist_promoted: { icon: CalendarCheck, tone: 'accent' },
  booking_released: { icon: CalendarX, tone: 'coral' },
  branch_closed: { icon: DoorClosed, tone: 'violet' },
  check_in_flagged: { icon: TriangleAlert, tone: 'danger' },
};

interface NotificationRowProps {
  notification: Notification;
  onPress: () => void;
}

export function NotificationRow({
  notification,
  onPress,
}: NotificationRowProps): ReactElement {
  const title = formatNotificationTitle(notification, useCurrentUser());
  const time = useFormatters().formatTime(notification.createdAt);
  const isUnread = notification.readAt === null;
  return (
    <ListRow
      title={title}
      titleColor={isUnread ? 'text' : 'textSoft'}
      subtitle={notification.body}
      subtitleLineCount={0}
      leading={<IconTile {...KIND_TILES[notification.kind]} />}
      trailing={
        <Stack gap="sm" align="flex-end">
          <Text variant="micro" color="textMuted">
            {time}
          </Text>
          {isUnread && <View style={styles.unreadDot} />}
        </Stack>
      }
      accessibilityLabel={`${isUnread ? 'Unread. ' : ''}${title}. ${notification.body} ${time}`}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  unreadDot: {
    width: 8,
    height: 8,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
});

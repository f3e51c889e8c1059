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
import { IconTile, Stack, Text, Touchable } from '../../components';
import { useCurrentUser } from '../../store';
import { colors, radii, spacing } from '../../theme';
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

/** Unlike a `ListRow`, it never shortens its text. */
export function NotificationRow({
  notification,
  onPress,
}: NotificationRowProps): ReactElement {
  const title = formatNotificationTitle(notification, useCurrentUser());
  const time = useFormatters().formatTime(notification.createdAt);
  const isUnread = notification.readAt === null;
  return (
    <Touchable
      aria-label={`${isUnread ? 'Unread. ' : ''}${title}. ${notification.body} ${time}`}
      onPress={() => onPress()}
      style={styles.row}
    >
      <IconTile {...KIND_TILES[notification.kind]} />
      <Stack fill gap="xxs">
        <Text variant="bodyStrong" color={isUnread ? 'text' : 'textSoft'}>
          {title}
        </Text>
        <Text variant="caption" color="textMuted">
          {notification.body}
        </Text>
        <Text variant="micro" color="textMuted">
          {time}
        </Text>
      </Stack>
      {isUnread && <View style={styles.unreadDot} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, padding: 14 },
  unreadDot: {
    marginTop: 6,
    width: 8,
    height: 8,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
});

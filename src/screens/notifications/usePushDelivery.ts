import { useEffect, useRef } from 'react';
import {
  useAcknowledgeNotificationsMutation,
  useGetNotificationSummaryQuery,
} from '../../api';
import type { Notification } from '../../api';
import { useToast } from '../../components';
import { useServices } from '../../services';
import { useCurrentUser } from '../../store';
import type { CurrentUser } from '../../store';
import { formatNotificationTitle } from './formatNotificationTitle';
import { decodeTarget, encodeTarget } from './notificationTarget';
import type { NotificationTarget } from './notificationTarget';
import { useOpenNotification } from './useOpenNotification';

interface Message {
  title: string;
  body: string;
  target: NotificationTarget;
}

/** Several notifications at once become one message. */
function buildMessage(
  notifications: Notification[],
  user: CurrentUser,
): Message {
  const [newest] = notifications;
  const ids = notifications.map(({ id }) => id);
  const title = formatNotificationTitle(newest, user);
  return ids.length === 1
    ? { title, body: newest.body, target: { ...newest, ids } }
    : {
        title: `${ids.length} new notifications`,
        body: title,
        target: { ids },
      };
}

/**
 * Shows each undelivered notification and acknowledges it, which cancels its e-mail. A live event
 * causes the refetch that finds them. If the push fails, a toast shows the message instead.
 */
export function usePushDelivery(): void {
  const user = useCurrentUser();
  const toast = useToast();
  const { localNotifications, pushGateway } = useServices();
  const openNotification = useOpenNotification();
  const undelivered = useGetNotificationSummaryQuery().data?.undelivered;
  const [acknowledge] = useAcknowledgeNotificationsMutation();
  const shownIds = useRef(new Set<string>());

  useEffect(
    () =>
      localNotifications.onOpen(data => openNotification(decodeTarget(data))),
    [localNotifications, openNotification],
  );

  // After a failed acknowledgement the server also sends the e-mail, which does no harm.
  useEffect(
    () =>
      pushGateway.onReceive(({ data }) =>
        acknowledge({
          acknowledgementRequest: { ids: decodeTarget(data).ids },
        }),
      ),
    [acknowledge, pushGateway],
  );

  useEffect(() => {
    const unshown = undelivered?.filter(({ id }) => !shownIds.current.has(id));
    if (!unshown?.length) {
      return;
    }
    const { title, body, target } = buildMessage(unshown, user);
    target.ids.forEach(id => shownIds.current.add(id));
    pushGateway.send(user.id, title, body, encodeTarget(target)).catch(() => {
      toast.showInfo(title, {
        label: 'View',
        onPress: () => openNotification(target),
      });
      acknowledge({ acknowledgementRequest: { ids: target.ids } });
    });
  }, [acknowledge, openNotification, pushGateway, toast, undelivered, user]);
}

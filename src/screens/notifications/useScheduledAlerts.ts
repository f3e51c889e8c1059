import { useEffect } from 'react';
import { shallowEqual } from 'react-redux';
import { api, useGetNotificationPreferencesQuery } from '../../api';
import { reportError, useServices } from '../../services';
import { useAppSelector, useCurrentUser } from '../../store';
import { buildAlerts } from './buildAlerts';
import { useNotificationPermission } from './useNotificationPermission';

/**
 * Rebuilds the phone's scheduled notifications whenever their sources change. The caller keeps
 * each profile's upcoming bookings subscribed.
 */
export function useScheduledAlerts(): void {
  const user = useCurrentUser();
  const { localNotifications } = useServices();
  const preferences = useGetNotificationPreferencesQuery().data;
  const { isGranted } = useNotificationPermission();
  const pages = useAppSelector(
    state =>
      user.members.map(
        ({ id }) =>
          api.endpoints.listBookings.select({
            memberId: id,
            period: 'upcoming',
          })(state).data,
      ),
    shallowEqual,
  );

  useEffect(() => {
    // Without all the sources, as when offline, the previous schedule stays.
    if (!isGranted || !preferences || pages.includes(undefined)) {
      return;
    }
    const bookings = pages.flatMap(page => page?.items ?? []);
    localNotifications
      .replaceScheduled(
        buildAlerts({ user, bookings, preferences, nowMs: Date.now() }),
      )
      .catch(error => reportError('replaceScheduled failed', error));
  }, [isGranted, localNotifications, pages, preferences, user]);
}

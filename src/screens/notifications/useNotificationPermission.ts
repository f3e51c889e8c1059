import { useEffect } from 'react';
import { AppState } from 'react-native';
import { reportError, useServices } from '../../services';
import { useAppDispatch, useAppSelector } from '../../store';
import { notificationPermissionRead } from '../../store/notificationPermissionSlice';

interface NotificationPermission {
  /** Null until the system has answered. */
  isGranted: boolean | null;
  /** Resolves to whether permission is granted now. */
  requestPermission: () => Promise<boolean>;
}

export function useNotificationPermission(): NotificationPermission {
  const { localNotifications } = useServices();
  const dispatch = useAppDispatch();
  const isGranted = useAppSelector(
    state => state.notificationPermission.isGranted,
  );

  // The user may change it in the system settings while the app is in the background.
  useEffect(() => {
    function readPermission(): void {
      localNotifications.hasPermission().then(
        result => dispatch(notificationPermissionRead(result)),
        error => reportError('hasPermission failed', error),
      );
    }
    readPermission();
    const subscription = AppState.addEventListener('change', readPermission);
    return () => subscription.remove();
  }, [dispatch, localNotifications]);

  async function requestPermission(): Promise<boolean> {
    const result = await localNotifications.requestPermission().catch(error => {
      reportError('requestPermission failed', error);
      return false;
    });
    dispatch(notificationPermissionRead(result));
    return result;
  }

  return { isGranted, requestPermission };
}

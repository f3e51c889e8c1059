import { useEffect } from 'react';
import { reportError, useServices } from '../../services';
import { useAppSelector } from '../../store';

/**
 * Keeps the phone registered for the signed-in user. It follows the session rather than a mount,
 * because scheduled notifications must outlive the app being closed.
 */
export function usePushRegistration(): void {
  const { pushGateway } = useServices();
  const token = useAppSelector(({ auth }) =>
    auth.status === 'restoring' ? undefined : (auth.user?.id ?? null),
  );
  useEffect(() => {
    if (token !== undefined) {
      pushGateway
        .register(token)
        .catch(error => reportError('PushGateway.register failed', error));
    }
  }, [pushGateway, token]);
}

import { useToast } from '../../components';
import { useServices } from '../../services';

/** Returns the function that opens the app's page in the system settings and reports a failure. */
export function useOpenAppSettings(): () => void {
  const { externalApps } = useServices();
  const toast = useToast();
  return () => {
    externalApps
      .openAppSettings()
      .catch(() => toast.showError('Couldn’t open the phone’s settings.'));
  };
}

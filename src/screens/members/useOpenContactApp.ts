import { useToast } from '../../components';
import { useServices } from '../../services';

const APP_NAMES = {
  openDialer: 'the dialler',
  openSms: 'Messages',
  openWhatsApp: 'WhatsApp',
};

export type ContactArgs = [phone: string, message?: string];
type OpenContactApp = (
  method: keyof typeof APP_NAMES,
  ...args: ContactArgs
) => void;

/** Returns the function that opens another app for a phone number and reports a failure. */
export function useOpenContactApp(): OpenContactApp {
  const { externalApps } = useServices();
  const toast = useToast();
  return (method, ...args) => {
    const openApp: (...contactArgs: ContactArgs) => Promise<void> =
      externalApps[method];
    openApp(...args).catch(() =>
      toast.showError(`Couldn’t open ${APP_NAMES[method]} on this phone.`),
    );
  };
}

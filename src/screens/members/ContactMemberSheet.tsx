import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import type { Member } from '../../api';
import { ActionMenuSheet, useToast } from '../../components';
import type { SheetVisibilityProps } from '../../components';
import { useServices } from '../../services';
import { formatPhone, getFirstName } from '../../utils';

const APP_NAMES = {
  openDialer: 'the dialler',
  openSms: 'Messages',
  openWhatsApp: 'WhatsApp',
};

type ContactArgs = [phone: string, message?: string];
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

interface ContactMemberSheetProps extends SheetVisibilityProps {
  member: Pick<Member, 'name' | 'phone'>;
  /** Defaults to the phone number. */
  subtitle?: string;
  /** Filled in for the user to send. */
  message?: string;
}

export function ContactMemberSheet({
  member: { name, phone },
  subtitle = formatPhone(phone),
  message,
  ...visibilityProps
}: ContactMemberSheetProps): ReactElement {
  const openApp = useOpenContactApp();
  const recipient: ContactArgs = message ? [phone, message] : [phone];
  const description = message && 'With the reminder filled in';
  return (
    <ActionMenuSheet
      {...visibilityProps}
      title={`Message ${getFirstName(name)}`}
      subtitle={subtitle}
      actions={[
        {
          label: 'WhatsApp',
          description,
          icon: MessageCircle,
          onPress: () => openApp('openWhatsApp', ...recipient),
        },
        {
          label: 'Text message',
          description,
          icon: MessageSquareText,
          onPress: () => openApp('openSms', ...recipient),
        },
        {
          label: 'Call instead',
          icon: Phone,
          onPress: () => openApp('openDialer', phone),
        },
      ]}
    />
  );
}

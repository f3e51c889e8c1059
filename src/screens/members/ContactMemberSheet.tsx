import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import type { Member } from '../../api';
import { ActionMenuSheet } from '../../components';
import type { SheetVisibilityProps } from '../../components';
import { formatPhone, getFirstName } from '../../utils';
import { useOpenContactApp } from './useOpenContactApp';
import type { ContactArgs } from './useOpenContactApp';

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

import LogIn from 'lucide-react-native/icons/log-in';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Phone from 'lucide-react-native/icons/phone';
import { useState } from 'react';
import type { ReactElement } from 'react';
import type { Member } from '../../../api';
import {
  ActionMenuSheet,
  ActionTile,
  Row,
  useToast,
} from '../../../components';
import { useServices } from '../../../services';
import { formatPhone, getFirstName } from '../../../utils';
import { useCheckIn } from '../../attendance/useCheckIn';
import { FreezeTile } from '../../memberships/FreezeTile';

export function MemberActionTiles({
  member,
}: {
  member: Member;
}): ReactElement {
  const { externalApps } = useServices();
  const toast = useToast();
  const { checkIn, pendingMemberId, refusalSheet } = useCheckIn();
  const [isMessageMenuOpen, setIsMessageMenuOpen] = useState(false);

  function openApp(
    method: 'openDialer' | 'openSms' | 'openWhatsApp',
    appName: string,
  ): void {
    externalApps[method](member.phone).catch(() =>
      toast.showError(`Couldn’t open ${appName} on this phone.`),
    );
  }

  return (
    <Row gap="sm">
      <ActionTile
        icon={LogIn}
        label="Check in"
        isDisabled={pendingMemberId === member.id}
        onPress={() => checkIn(member)}
      />
      <FreezeTile member={member} />
      <ActionTile
        icon={Phone}
        label="Call"
        onPress={() => openApp('openDialer', 'the dialler')}
      />
      <ActionTile
        icon={MessageCircle}
        label="Message"
        onPress={() => setIsMessageMenuOpen(true)}
      />
      {refusalSheet}
      <ActionMenuSheet
        title={`Message ${getFirstName(member.name)}`}
        subtitle={formatPhone(member.phone)}
        isVisible={isMessageMenuOpen}
        onClose={() => setIsMessageMenuOpen(false)}
        actions={[
          {
            label: 'WhatsApp',
            icon: MessageCircle,
            onPress: () => openApp('openWhatsApp', 'WhatsApp'),
          },
          {
            label: 'Text message',
            icon: MessageSquareText,
            onPress: () => openApp('openSms', 'Messages'),
          },
        ]}
      />
    </Row>
  );
}

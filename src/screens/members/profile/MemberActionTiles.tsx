import LogIn from 'lucide-react-native/icons/log-in';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import { useState } from 'react';
import type { ReactElement } from 'react';
import type { Member } from '../../../api';
import { ActionTile, Row } from '../../../components';
import { useCheckIn } from '../../attendance/useCheckIn';
import { FreezeTile } from '../../memberships/FreezeTile';
import { ContactMemberSheet } from '../ContactMemberSheet';
import { useOpenContactApp } from '../useOpenContactApp';

export function MemberActionTiles({
  member,
}: {
  member: Member;
}): ReactElement {
  const openApp = useOpenContactApp();
  const { checkIn, pendingMemberId, refusalSheet } = useCheckIn();
  const [isMessageMenuOpen, setIsMessageMenuOpen] = useState(false);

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
        onPress={() => openApp('openDialer', member.phone)}
      />
      <ActionTile
        icon={MessageCircle}
        label="Message"
        onPress={() => setIsMessageMenuOpen(true)}
      />
      {refusalSheet}
      <ContactMemberSheet
        member={member}
        isVisible={isMessageMenuOpen}
        onClose={() => setIsMessageMenuOpen(false)}
      />
    </Row>
  );
}

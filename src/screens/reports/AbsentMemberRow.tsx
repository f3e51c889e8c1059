import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import { useState } from 'react';
import type { ReactElement } from 'react';
import type { AbsentMember } from '../../api';
import { IconButton, Row, useIsNarrow } from '../../components';
import { useGym } from '../../store';
import { countDaysBetween, getFirstName, useFormatters } from '../../utils';
import { ContactMemberSheet } from '../members/ContactMemberSheet';
import { MemberRow } from '../members/MemberRow';
import { useOpenContactApp } from '../members/useOpenContactApp';

export const ABSENCE_TITLE = 'Not seen for 14 days';
export const NO_ABSENCE_MESSAGE =
  'A member with a plan is listed here after two weeks without a visit.';

export function AbsentMemberRow({
  item: { member, lastAttendanceDate },
}: {
  item: AbsentMember;
}): ReactElement {
  const navigation = useNavigation();
  const gym = useGym();
  const { getToday } = useFormatters();
  const openApp = useOpenContactApp();
  const isNarrow = useIsNarrow();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <MemberRow
        member={member}
        subtitle={
          lastAttendanceDate
            ? `Away ${countDaysBetween(lastAttendanceDate, getToday())} days`
            : 'No visits yet'
        }
        onPress={() =>
          navigation.navigate('MemberProfile', { memberId: member.id })
        }
        action={
          <Row gap="sm">
            {/* The sheet offers the call too. */}
            {!isNarrow && (
              <IconButton
                icon={Phone}
                label={`Call ${member.name}`}
                onPress={() => openApp('openDialer', member.phone)}
              />
            )}
            <IconButton
              icon={MessageCircle}
              label={`Message ${member.name}`}
              onPress={() => setIsSheetOpen(true)}
            />
          </Row>
        }
      />
      <ContactMemberSheet
        member={member}
        message={`Hi ${getFirstName(member.name)}, we’ve missed you at ${gym.name}. Is there anything we can do to help you get back to training?`}
        isVisible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

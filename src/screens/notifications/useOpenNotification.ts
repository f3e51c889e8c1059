import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useMarkNotificationsReadMutation } from '../../api';
import { useNavigateToTab } from '../../navigation/useNavigateToTab';
import { useCurrentUser } from '../../store';
import { useSelectedMember } from '../memberHome/useSelectedMember';
import type { NotificationTarget } from './notificationTarget';

/** Returns the function that marks a notification read and opens what it is about. */
export function useOpenNotification(): (target: NotificationTarget) => void {
  const navigation = useNavigation();
  const navigateToTab = useNavigateToTab();
  const { role } = useCurrentUser();
  const { selectMember } = useSelectedMember();
  const [markRead] = useMarkNotificationsReadMutation();

  return useCallback(
    ({ ids, kind, memberId, slotId, slotDate }) => {
      if (kind === undefined) {
        return navigation.navigate('Notifications');
      }
      if (ids.length > 0) {
        // After a failure the notification simply stays unread.
        markRead({ readRequest: { ids } });
      }
      const isMember = role === 'member';
      if (isMember && memberId) {
        selectMember(memberId);
      }

      if (kind === 'check_in_flagged') {
        navigateToTab('Attendance');
      } else if (slotId && !memberId) {
        // A class notification with no member is for its trainer.
        navigation.navigate('Roster', { slotId });
      } else if (kind !== 'due' && kind !== 'renewal') {
        navigateToTab('Classes', {
          date: slotDate ?? undefined,
          slotId: slotId ?? undefined,
        });
      } else if (isMember) {
        navigateToTab(kind === 'due' ? 'MemberPayments' : 'MemberHome');
      } else if (memberId) {
        // An employee who is also a member has no member tabs.
        navigation.navigate('Pass', { memberId });
      }
    },
    [markRead, navigateToTab, navigation, role, selectMember],
  );
}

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
  const { role, members } = useCurrentUser();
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
      const profile = members.find(({ id }) => id === memberId);
      const isAboutSlot = kind !== 'due' && kind !== 'renewal';
      const target = {
        date: slotDate ?? undefined,
        slotId: slotId ?? undefined,
      };

      if (kind === 'check_in_flagged') {
        navigateToTab('Attendance');
      } else if (role === 'member') {
        if (profile) {
          selectMember(profile.id);
        }
        if (isAboutSlot) {
          navigateToTab('Classes', target);
        } else {
          navigateToTab(kind === 'due' ? 'MemberPayments' : 'MemberHome');
        }
      } else if (profile && isAboutSlot) {
        // An employee who is also a member has no member tabs.
        navigation.navigate('BookClass', {
          ...target,
          memberId: profile.id,
          memberName: profile.name,
          branchId: profile.branchId,
        });
      } else if (profile) {
        navigation.navigate('Pass', { memberId: profile.id });
      } else if (slotId) {
        navigation.navigate('Roster', { slotId });
      } else {
        navigateToTab('Classes', target);
      }
    },
    [markRead, members, navigateToTab, navigation, role, selectMember],
  );
}

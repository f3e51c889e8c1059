import type { Notification } from '../../api';
import type { CurrentUser } from '../../store';
import { getFirstName } from '../../utils';

/** Names the member unless the notification can only be about the user. */
export function formatNotificationTitle(
  {
    title,
    memberId,
    memberName,
  }: Pick<Notification, 'title' | 'memberId' | 'memberName'>,
  { members }: Pick<CurrentUser, 'members'>,
): string {
  const isOwnProfile = members.some(({ id }) => id === memberId);
  if (memberName === null || (isOwnProfile && members.length === 1)) {
    return title;
  }
  return `${isOwnProfile ? getFirstName(memberName) : memberName}: ${title}`;
}

import type { ReactElement } from 'react';
import { GreetingHeader, ScrollScreen } from '../../components';
import { useCurrentUser } from '../../store';
import { joinDetails } from '../../utils';
import { UpcomingBookings } from '../classes/booking/UpcomingBookings';
import { NotificationBell } from '../notifications/NotificationBell';
import { PermissionPrompt } from '../notifications/PermissionPrompt';
import { DueBanner } from './DueBanner';
import { PlanCard } from './PlanCard';
import { ProfileSwitcher } from './ProfileSwitcher';
import { RecentReceipts } from './RecentReceipts';
import { RecentVisitsCard } from './RecentVisitsCard';
import { useRefreshMemberData } from './useRefreshMemberData';
import { useSelectedMember } from './useSelectedMember';

export function MemberHomeScreen(): ReactElement {
  const { gym, branches } = useCurrentUser();
  const { member, members, selectMember } = useSelectedMember();
  const refreshData = useRefreshMemberData();
  const branch = branches.find(({ id }) => id === member.branchId);

  return (
    <ScrollScreen
      onRefresh={refreshData}
      header={
        <GreetingHeader
          leading="none"
          name={member.name}
          subtitle={joinDetails(gym.name, branch?.name)}
          actions={<NotificationBell />}
        />
      }
      toolbar={
        members.length > 1 && (
          <ProfileSwitcher memberId={member.id} onSelect={selectMember} />
        )
      }
    >
      <PlanCard member={member} />
      <DueBanner member={member} />
      <RecentVisitsCard memberId={member.id} />
      <UpcomingBookings memberId={member.id} />
      {member.status !== 'expired' && <PermissionPrompt />}
      <RecentReceipts memberId={member.id} />
    </ScrollScreen>
  );
}

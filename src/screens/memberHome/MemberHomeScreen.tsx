import { useState } from 'react';
import type { ReactElement } from 'react';
import { GreetingHeader, ScrollScreen } from '../../components';
import { useCurrentUser } from '../../store';
import { joinDetails } from '../../utils';
import { UpcomingBookings } from '../classes/booking/UpcomingBookings';
import { NotificationBell } from '../notifications/NotificationBell';
import { PermissionPrompt } from '../notifications/PermissionPrompt';
import { DueBanner } from './DueBanner';
import { PlanCard } from './PlanCard';
import { ProfilePickerSheet } from './ProfileSwitcher';
import { RecentReceipts } from './RecentReceipts';
import { RecentVisitsCard } from './RecentVisitsCard';
import { useRefreshMemberData } from './useRefreshMemberData';
import { useSelectedMember } from './useSelectedMember';

export function MemberHomeScreen(): ReactElement {
  const { gym, branches } = useCurrentUser();
  const { member, members } = useSelectedMember();
  const refreshData = useRefreshMemberData();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const branch = branches.find(({ id }) => id === member.branchId);

  return (
    <ScrollScreen
      onRefresh={refreshData}
      header={
        <GreetingHeader
          leading="none"
          name={member.name}
          subtitle={joinDetails(gym.name, branch?.name)}
          switcher={
            members.length > 1
              ? {
                  label: 'Switch profile',
                  onPress: () => setIsPickerOpen(true),
                }
              : undefined
          }
          actions={<NotificationBell />}
        />
      }
    >
      <PlanCard member={member} />
      <DueBanner member={member} />
      <RecentVisitsCard memberId={member.id} />
      <UpcomingBookings memberId={member.id} />
      {member.endDate !== null && <PermissionPrompt />}
      <RecentReceipts memberId={member.id} />
      <ProfilePickerSheet
        isVisible={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
      />
    </ScrollScreen>
  );
}

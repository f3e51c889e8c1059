import type { ReactElement } from 'react';
import { useCurrentUser } from '../../store';
import { useStoredQuery } from '../memberHome/useStoredQuery';
import { usePushDelivery } from './usePushDelivery';
import { useScheduledAlerts } from './useScheduledAlerts';

/** Draws nothing. Mounted for the whole session, it delivers pushes and schedules alerts. */
export function NotificationHost(): ReactElement {
  const { members } = useCurrentUser();
  usePushDelivery();
  return (
    <>
      {members.length > 0 && <AlertScheduler />}
      {members.map(({ id }) => (
        <ProfileSubscription key={id} memberId={id} />
      ))}
    </>
  );
}

function AlertScheduler(): null {
  useScheduledAlerts();
  return null;
}

/** Keeps a profile's pass and bookings on the phone, also when it is never selected. */
function ProfileSubscription({ memberId }: { memberId: string }): null {
  useStoredQuery('getCheckInToken', { id: memberId });
  useStoredQuery('listBookings', { memberId, period: 'upcoming' });
  return null;
}

import type { Notification, NotificationPreferences } from '../api';
import { buildMember } from './memberFixtures';
import { buildId } from './sessionFixtures';

export const PREFERENCES: NotificationPreferences = {
  dueEmails: true,
  renewalEmails: true,
  classEmails: true,
  expiryAlerts: true,
  classAlerts: true,
};

export function buildNotification(
  overrides: Partial<Notification> = {},
): Notification {
  const member = buildMember();
  return {
    id: buildId(7001),
    kind: 'due',
    title: '$40.00 is due',
    body: 'You can pay at the front desk on your next visit.',
    memberId: member.id,
    memberName: member.name,
    slotId: null,
    slotDate: null,
    createdAt: '2027-01-11T14:00:00Z',
    readAt: null,
    ...overrides,
  };
}

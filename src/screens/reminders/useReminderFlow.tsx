import { useCallback, useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { getErrorMessage, useSendReminderMutation } from '../../api';
import type { Member, ReminderKind } from '../../api';
import { useToast } from '../../components';
import { useGym } from '../../store';
import { getFirstName, useFormatters, useStableCallback } from '../../utils';
import type { Formatters } from '../../utils';
import { ContactMemberSheet } from '../members/ContactMemberSheet';

export interface ReminderFlow {
  /** Reports the outcome in a toast, or opens `fallbackSheet` when nothing can reach the member. */
  sendReminder: (member: Member) => Promise<void>;
  openFallback: (member: Member) => void;
  pendingMemberId: string | undefined;
  /** Render this anywhere in the screen. */
  fallbackSheet: ReactElement | null;
}

function buildMessage(
  kind: ReminderKind,
  { name, balance, endDate }: Member,
  gymName: string,
  { formatMoney, formatShortDate }: Formatters,
): string {
  const reminder =
    kind === 'renewal' && endDate !== null
      ? `your plan ends on ${formatShortDate(endDate)}. Renew at the front desk to train without a break.`
      : `${formatMoney(balance)} is due. You can pay at the front desk on your next visit.`;
  return `Hi ${getFirstName(name)}, a reminder from ${gymName}: ${reminder} Thank you!`;
}

export function useReminderFlow(kind: ReminderKind): ReminderFlow {
  const gym = useGym();
  const formatters = useFormatters();
  const toast = useToast();
  const [postReminder, { isLoading, originalArgs }] = useSendReminderMutation();
  const [fallback, setFallback] = useState<{
    member: Member;
    isVisible: boolean;
  }>();
  const openFallback = useCallback(
    (member: Member) => setFallback({ member, isVisible: true }),
    [],
  );

  const sendReminder = useStableCallback(async (member: Member) => {
    const { data, error } = await postReminder({
      reminderRequest: { memberId: member.id, kind },
    });
    if (!data) {
      toast.showError(getErrorMessage(error));
    } else if (data.channel === 'none') {
      openFallback(member);
    } else {
      toast.showSuccess(`Reminder sent to ${member.name}`);
    }
  });
  const pendingMemberId = isLoading
    ? originalArgs?.reminderRequest.memberId
    : undefined;

  // Every row of a list receives the flow, so a new identity would render them all.
  return useMemo(
    () => ({
      sendReminder,
      openFallback,
      pendingMemberId,
      fallbackSheet: fallback ? (
        <ContactMemberSheet
          member={fallback.member}
          subtitle={
            fallback.member.email === null
              ? 'No e-mail address, so the app can’t reach them'
              : 'Neither the app nor an e-mail reached them'
          }
          message={buildMessage(kind, fallback.member, gym.name, formatters)}
          isVisible={fallback.isVisible}
          onClose={() => setFallback({ ...fallback, isVisible: false })}
        />
      ) : null,
    }),
    [
      fallback,
      formatters,
      gym.name,
      kind,
      openFallback,
      pendingMemberId,
      sendReminder,
    ],
  );
}

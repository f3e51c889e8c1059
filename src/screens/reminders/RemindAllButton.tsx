import BellRing from 'lucide-react-native/icons/bell-ring';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { getErrorMessage, useSendDueRemindersMutation } from '../../api';
import {
  Button,
  ConfirmSheet,
  IconHalo,
  ProgressBar,
  useToast,
} from '../../components';
import { useSelectedBranch } from '../../store';
import { formatCount } from '../../utils';

function describeOutcome(sentCount: number, unreachableCount: number): string {
  const sent =
    sentCount > 0 ? `Reminded ${formatCount(sentCount, 'member')}` : null;
  if (unreachableCount === 0) {
    return sent ?? 'Everyone was already reminded today';
  }
  const unreachable = `${formatCount(unreachableCount, 'has', 'have')} no e-mail address; message them from the list.`;
  return sent ? `${sent}. ${unreachable}` : unreachable;
}

/** Reminds every member with dues at the selected branch, one bounded request after another. */
export function RemindAllButton({
  memberCount,
}: {
  memberCount: number;
}): ReactElement {
  const branchId = useSelectedBranch().id;
  const toast = useToast();
  const [sendDueReminders, { error, reset }] = useSendDueRemindersMutation();
  const [isOpen, setIsOpen] = useState(false);
  const [processedCount, setProcessedCount] = useState<number | null>(null);

  // Starting again after a failure is safe: nobody is reminded twice in a day.
  async function remindAll(): Promise<void> {
    const totals = { sent: 0, unreachable: 0, skipped: 0 };
    let cursor: string | null = null;
    do {
      setProcessedCount(totals.sent + totals.unreachable + totals.skipped);
      const { data }: Awaited<ReturnType<typeof sendDueReminders>> =
        await sendDueReminders({ dueRemindersRequest: { branchId, cursor } });
      if (!data) {
        return setProcessedCount(null);
      }
      totals.sent += data.sentCount;
      totals.unreachable += data.unreachableCount;
      totals.skipped += data.skippedCount;
      cursor = data.nextCursor;
    } while (cursor !== null);

    setProcessedCount(null);
    setIsOpen(false);
    const showToast = totals.sent > 0 ? toast.showSuccess : toast.showInfo;
    showToast(describeOutcome(totals.sent, totals.unreachable));
  }

  return (
    <>
      <Button
        size="small"
        variant="tinted"
        icon={BellRing}
        label="Remind all"
        onPress={() => setIsOpen(true)}
      />
      <ConfirmSheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        onHidden={reset}
        illustration={<IconHalo icon={BellRing} size={56} />}
        title={`Remind ${formatCount(memberCount, 'member')}?`}
        message="Each gets their balance in the app or by e-mail. Nobody is reminded twice in a day."
        confirmLabel="Send reminders"
        isLoading={processedCount !== null}
        errorMessage={error && getErrorMessage(error)}
        onConfirm={remindAll}
      >
        {processedCount ? (
          <ProgressBar
            label="Members reminded"
            fraction={processedCount / memberCount}
          />
        ) : null}
      </ConfirmSheet>
    </>
  );
}

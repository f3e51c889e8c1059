import type { ReactElement } from 'react';
import type { Due } from '../../api';
import { Text } from '../../components';
import { formatCount, useFormatters } from '../../utils';
import { PendingAmount } from '../offline/UnsentPayments';
import { ReminderCard } from '../reminders/ReminderCard';
import type { ReminderFlow } from '../reminders/useReminderFlow';

interface DueCardProps {
  due: Due;
  reminderFlow: ReminderFlow;
  onCollect: () => void;
}

export function DueCard({
  due,
  reminderFlow,
  onCollect,
}: DueCardProps): ReactElement {
  const { formatMoney } = useFormatters();
  const { member } = due;
  return (
    <ReminderCard
      member={member}
      lastReminder={due.lastReminder}
      flow={reminderFlow}
      detail={
        <>
          <DueAge due={due} />
          {member.planName && ` · ${member.planName}`}
          <PendingAmount memberId={member.id} />
        </>
      }
      value={formatMoney(due.balance)}
      action={{
        label: 'Collect',
        accessibilityLabel: `Collect from ${member.name}`,
        onPress: onCollect,
      }}
    />
  );
}

function DueAge({ due: { daysOverdue, member } }: { due: Due }): ReactElement {
  const { formatShortDate, getToday } = useFormatters();
  if (daysOverdue > 0) {
    return (
      <Text color="danger">{formatCount(daysOverdue, 'day')} overdue</Text>
    );
  }
  return member.dueSince && member.dueSince > getToday() ? (
    <Text>Due {formatShortDate(member.dueSince)}</Text>
  ) : (
    <Text color="warning">Due today</Text>
  );
}

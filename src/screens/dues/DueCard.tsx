import type { ReactElement } from 'react';
import type { Due } from '../../api';
import { Text } from '../../components';
import { useFormatters } from '../../utils';
import { PendingAmount } from '../offline/PendingAmount';
import { ReminderCard } from '../reminders/ReminderCard';
import type { ReminderFlow } from '../reminders/useReminderFlow';
import { describeDueDate } from './describeDueDate';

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
  const formatters = useFormatters();
  const { member, daysOverdue } = due;
  const dueDate = describeDueDate(daysOverdue, member.dueSince, formatters);
  return (
    <ReminderCard
      member={member}
      lastReminder={due.lastReminder}
      flow={reminderFlow}
      detail={
        <>
          <Text color={dueDate.color}>{dueDate.label}</Text>
          {member.planName && ` · ${member.planName}`}
          <PendingAmount memberId={member.id} />
        </>
      }
      value={formatters.formatMoney(due.balance)}
      action={{
        label: 'Collect',
        accessibilityLabel: `Collect from ${member.name}`,
        onPress: onCollect,
      }}
    />
  );
}

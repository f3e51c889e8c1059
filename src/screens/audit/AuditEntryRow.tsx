import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { AuditEntry } from '../../api';
import { IconTile, ListRow, Text } from '../../components';
import {
  isNegativeMoney,
  joinDetails,
  negateMoney,
  useFormatters,
} from '../../utils';
import { AUDIT_ACTIONS } from './auditActions';

export function AuditEntryRow({ entry }: { entry: AuditEntry }): ReactElement {
  const navigation = useNavigation();
  const { formatMoney, formatTime } = useFormatters();
  const { action, amount, memberId, reason } = entry;
  const { icon, tone, describe } = AUDIT_ACTIONS[action];
  const [title, detail] = describe({
    entry,
    member: entry.memberName ?? 'a member',
    subject: entry.subject ?? '',
    amount:
      amount === null
        ? ''
        : formatMoney(isNegativeMoney(amount) ? negateMoney(amount) : amount),
  });
  const explanation = joinDetails(detail, reason && `“${reason}”`);
  const hasProfile =
    memberId !== null &&
    action !== 'member_deleted' &&
    action !== 'member_erased';

  return (
    <ListRow
      title={title}
      titleLineCount={0}
      subtitle={
        <>
          {explanation !== '' && (
            <Text color="textSoft">{`${explanation}\n`}</Text>
          )}
          {joinDetails(entry.userName, formatTime(entry.createdAt))}
        </>
      }
      subtitleLineCount={0}
      leading={<IconTile icon={icon} tone={tone} />}
      onPress={
        hasProfile
          ? () => navigation.navigate('MemberProfile', { memberId })
          : undefined
      }
    />
  );
}

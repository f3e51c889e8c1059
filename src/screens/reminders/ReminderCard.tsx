import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import BellOff from 'lucide-react-native/icons/bell-off';
import Clock from 'lucide-react-native/icons/clock';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { DeliveryChannel, Member, Reminder } from '../../api';
import {
  Button,
  Card,
  Row,
  Stack,
  Text,
  Touchable,
  useIsNarrow,
} from '../../components';
import type { ButtonProps } from '../../components';
import { colors, sizes, spacing } from '../../theme';
import { useFormatters } from '../../utils';
import { MemberAvatar } from '../members/MemberAvatar';
import type { ReminderFlow } from './useReminderFlow';

const CHANNELS: Record<
  DeliveryChannel,
  { icon: LucideIcon; describe: (day: string) => string }
> = {
  pending: { icon: Clock, describe: day => `Reminded ${day}, on its way` },
  app: { icon: Smartphone, describe: day => `Reminded ${day} in the app` },
  email: { icon: Mail, describe: day => `Reminded ${day} by e-mail` },
  none: { icon: BellOff, describe: day => `Not reached ${day}` },
};

interface ReminderCardProps {
  member: Member;
  lastReminder: Reminder | null;
  flow: ReminderFlow;
  /** Inline `Text` spans under the name. */
  detail: ReactNode;
  value?: string;
  /** The action that settles the matter. */
  action: Pick<ButtonProps, 'label' | 'accessibilityLabel' | 'onPress'>;
}

/** A member who can be reminded, with how the last reminder went out. */
export function ReminderCard({
  member,
  lastReminder,
  flow,
  detail,
  value,
  action,
}: ReminderCardProps): ReactElement {
  const navigation = useNavigation();
  const { formatShortDate, getLocalDate, getToday } = useFormatters();
  const sendLabel = useIsNarrow() ? 'Remind' : 'Send reminder';
  const sentOn = lastReminder && getLocalDate(lastReminder.sentAt);
  const isRemindedToday = sentOn === getToday();

  return (
    <Card>
      <Touchable
        onPress={() =>
          navigation.navigate('MemberProfile', { memberId: member.id })
        }
      >
        <Row style={styles.summary}>
          <MemberAvatar member={member} />
          <Stack fill gap="xxs">
            <Row wrap gap="xs">
              <Stack gap="xxs" style={styles.identity}>
                <Text variant="bodyStrong" numberOfLines={2}>
                  {member.name}
                </Text>
                <Text variant="caption" color="textMuted" numberOfLines={2}>
                  {detail}
                </Text>
              </Stack>
              {value ? <Text variant="heading">{value}</Text> : null}
            </Row>
            {lastReminder && sentOn && (
              <DeliveryLine
                channel={lastReminder.channel}
                day={isRemindedToday ? 'today' : formatShortDate(sentOn)}
              />
            )}
          </Stack>
        </Row>
      </Touchable>
      <Row gap="sm">
        {isRemindedToday && lastReminder?.channel === 'none' ? (
          <Button
            fill
            size="small"
            variant="secondary"
            icon={MessageCircle}
            label="Message"
            accessibilityLabel={`Message ${member.name}`}
            onPress={() => flow.openFallback(member)}
          />
        ) : (
          <Button
            fill
            size="small"
            variant="secondary"
            label={sendLabel}
            accessibilityLabel={`Send reminder to ${member.name}`}
            isDisabled={isRemindedToday}
            isLoading={flow.pendingMemberId === member.id}
            onPress={() => flow.sendReminder(member)}
          />
        )}
        <Button fill size="small" variant="tinted" {...action} />
      </Row>
    </Card>
  );
}

function DeliveryLine({
  channel,
  day,
}: {
  channel: DeliveryChannel;
  day: string;
}): ReactElement {
  const { icon: Icon, describe } = CHANNELS[channel];
  const color = channel === 'none' ? 'warning' : 'textMuted';
  return (
    <Row gap="xs">
      <Icon size={13} color={colors[color]} />
      <Text variant="caption" color={color} style={styles.delivery}>
        {describe(day)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: { minHeight: sizes.touchTarget, marginBottom: spacing.xs },
  // A long amount wraps below the name instead of narrowing it further.
  identity: { flexGrow: 1, flexBasis: 120 },
  delivery: { flexShrink: 1 },
});

import { useNavigation } from '@react-navigation/native';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Due } from '../../api';
import {
  Button,
  Card,
  Row,
  Stack,
  Text,
  Touchable,
  useToast,
} from '../../components';
import { useServices } from '../../services';
import { sizes } from '../../theme';
import { formatCount, useFormatters } from '../../utils';
import { MemberAvatar } from '../members/MemberAvatar';

interface DueCardProps {
  due: Due;
  onCollect: () => void;
}

export function DueCard({ due, onCollect }: DueCardProps): ReactElement {
  const navigation = useNavigation();
  const { externalApps } = useServices();
  const { formatMoney } = useFormatters();
  const toast = useToast();
  const { member } = due;

  function callMember(): void {
    externalApps
      .openDialer(member.phone)
      .catch(() => toast.showError('This device can’t make calls.'));
  }

  return (
    <Card>
      <Touchable
        onPress={() =>
          navigation.navigate('MemberProfile', { memberId: member.id })
        }
      >
        <Row style={styles.summary}>
          <MemberAvatar member={member} />
          <Row fill wrap gap="xs">
            <Stack gap="xxs" style={styles.identity}>
              <Text variant="bodyStrong" numberOfLines={2}>
                {member.name}
              </Text>
              <Text variant="caption" color="textMuted" numberOfLines={2}>
                <DueAge due={due} />
                {member.planName && ` · ${member.planName}`}
              </Text>
            </Stack>
            <Text variant="heading">{formatMoney(due.balance)}</Text>
          </Row>
        </Row>
      </Touchable>
      <Row gap="sm">
        <Button
          fill
          size="small"
          variant="secondary"
          icon={Phone}
          label="Call"
          accessibilityLabel={`Call ${member.name}`}
          onPress={callMember}
        />
        <Button
          fill
          size="small"
          variant="tinted"
          label="Collect"
          accessibilityLabel={`Collect from ${member.name}`}
          onPress={onCollect}
        />
      </Row>
    </Card>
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

const styles = StyleSheet.create({
  summary: { minHeight: sizes.touchTarget },
  // A long amount wraps below the name instead of narrowing it further.
  identity: { flexGrow: 1, flexBasis: 120 },
});

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button, ListRow, Text } from '../../components';
import { toneColors } from '../../theme';
import { formatCount, isPositiveMoney, useFormatters } from '../../utils';
import { MemberAvatar } from '../members/MemberAvatar';
import { describeMemberStatus } from '../members/memberStatus';
import { PendingAmount } from '../offline/UnsentPayments';
import { hasActivePlan, isVisitor } from './checkInCandidate';
import type { CheckInCandidate } from './checkInCandidate';

interface CheckInCandidateRowProps {
  candidate: CheckInCandidate;
  isPending: boolean;
  onCheckIn: () => void;
}

export function CheckInCandidateRow({
  candidate,
  isPending,
  onCheckIn,
}: CheckInCandidateRowProps): ReactElement {
  const navigation = useNavigation();

  return (
    <ListRow
      title={candidate.name}
      subtitle={<PlanStatus candidate={candidate} />}
      subtitleLineCount={0}
      leading={<MemberAvatar member={candidate} />}
      onPress={
        isVisitor(candidate)
          ? undefined
          : () =>
              navigation.navigate('MemberProfile', { memberId: candidate.id })
      }
      action={
        <Button
          size="small"
          variant={hasActivePlan(candidate) ? 'primary' : 'secondary'}
          label="Check in"
          accessibilityLabel={`Check in ${candidate.name}`}
          isDisabled={isPending}
          onPress={onCheckIn}
        />
      }
    />
  );
}

function PlanStatus({
  candidate,
}: {
  candidate: CheckInCandidate;
}): ReactElement {
  const { formatShortMoney, getToday } = useFormatters();
  if (isVisitor(candidate)) {
    return hasActivePlan(candidate) ? (
      <Text color="accent">Active plan</Text>
    ) : (
      <Text color="danger">No active plan</Text>
    );
  }
  const { planName, sessionsLeft, balance } = candidate;
  const { label, tone = 'accent' } = describeMemberStatus(
    candidate,
    getToday(),
  );
  return (
    <>
      {planName && `${planName} · `}
      <Text style={{ color: toneColors[tone] }}>{label}</Text>
      {hasActivePlan(candidate) &&
        sessionsLeft !== null &&
        `\n${formatCount(sessionsLeft, 'session')} left`}
      {isPositiveMoney(balance) && (
        <Text color="danger">{`\n${formatShortMoney(balance)} due`}</Text>
      )}
      <PendingAmount memberId={candidate.id} />
    </>
  );
}

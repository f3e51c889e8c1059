import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Attendance } from '../../api';
import { Button, ListRow, Text } from '../../components';
import { toneColors } from '../../theme';
import { formatCount, isPositiveMoney, useFormatters } from '../../utils';
import { MemberAvatar } from '../members/MemberAvatar';
import { describeMemberStatus } from '../members/memberStatus';
import { PendingAmount } from '../offline/PendingAmount';
import { hasActivePlan, isVisitor } from './checkInCandidate';
import type { CheckInCandidate } from './checkInCandidate';
import { CheckOutButton } from './CheckOutButton';

interface CheckInCandidateRowProps {
  candidate: CheckInCandidate;
  /** Set while the member is inside. */
  openAttendance: Attendance | undefined;
  isPending: boolean;
  onCheckIn: (candidate: CheckInCandidate) => void;
  onCheckOut: (attendance: Attendance) => void;
}

export function CheckInCandidateRow({
  candidate,
  openAttendance,
  isPending,
  onCheckIn,
  onCheckOut,
}: CheckInCandidateRowProps): ReactElement {
  const navigation = useNavigation();
  const { formatTime } = useFormatters();

  return (
    <ListRow
      title={candidate.name}
      subtitle={
        <>
          <PlanStatus candidate={candidate} />
          {openAttendance &&
            `\nInside since ${formatTime(openAttendance.checkIn)}`}
        </>
      }
      subtitleLineCount={0}
      leading={<MemberAvatar member={candidate} />}
      onPress={
        isVisitor(candidate)
          ? undefined
          : () =>
              navigation.navigate('MemberProfile', { memberId: candidate.id })
      }
      action={
        openAttendance ? (
          <CheckOutButton
            memberName={candidate.name}
            isDisabled={isPending}
            onPress={() => onCheckOut(openAttendance)}
          />
        ) : (
          <Button
            size="small"
            variant={hasActivePlan(candidate) ? 'primary' : 'secondary'}
            label="Check in"
            accessibilityLabel={`Check in ${candidate.name}`}
            isDisabled={isPending}
            onPress={() => onCheckIn(candidate)}
          />
        )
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

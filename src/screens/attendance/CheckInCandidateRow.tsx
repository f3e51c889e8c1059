import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button, ListRow, Text } from '../../components';
import { toneColors } from '../../theme';
import { useFormatters } from '../../utils';
import { MemberAvatar } from '../members/MemberAvatar';
import { MemberPlanLine } from '../members/MemberPlanLine';
import { describeMemberStatus } from '../members/memberStatus';
import { isVisitor } from './checkInCandidate';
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
  const hasActivePlan =
    candidate.planPhase === 'current' && candidate.status !== 'frozen';

  return (
    <ListRow
      title={candidate.name}
      subtitle={
        <PlanStatus candidate={candidate} hasActivePlan={hasActivePlan} />
      }
      subtitleLineCount={0}
      leading={<MemberAvatar member={candidate} size={48} />}
      onPress={
        isVisitor(candidate)
          ? undefined
          : () =>
              navigation.navigate('MemberProfile', { memberId: candidate.id })
      }
      action={
        <Button
          size="small"
          variant={hasActivePlan ? 'primary' : 'secondary'}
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
  hasActivePlan,
}: {
  candidate: CheckInCandidate;
  hasActivePlan: boolean;
}): ReactElement {
  const { getToday } = useFormatters();
  if (isVisitor(candidate)) {
    return hasActivePlan ? (
      <Text color="accent">Active plan</Text>
    ) : (
      <Text color="danger">No active plan</Text>
    );
  }
  const { label, tone = 'accent' } = describeMemberStatus(
    candidate,
    getToday(),
  );
  return (
    <>
      <Text style={{ color: toneColors[tone] }}>{label}</Text>
      {'\n'}
      <MemberPlanLine member={candidate} />
    </>
  );
}

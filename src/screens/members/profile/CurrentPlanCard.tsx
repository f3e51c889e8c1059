import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Member, PlanPhase } from '../../../api';
import {
  Button,
  HeroCard,
  ProgressBar,
  Row,
  Stack,
  Text,
} from '../../../components';
import {
  addDays,
  countDaysBetween,
  formatCount,
  useFormatters,
} from '../../../utils';
import type { Formatters } from '../../../utils';
import { MemberStatusPill } from '../MemberStatusPill';
import { useTitleVariant } from './useTitleVariant';

const PHASE_LABELS: Record<PlanPhase, string> = {
  none: 'Membership',
  upcoming: 'Next plan',
  current: 'Current plan',
  used_up: 'Last plan',
  ended: 'Last plan',
};

function describeValidity(
  { planPhase, startDate, endDate, frozenUntil, sessionsLeft }: Member,
  { formatShortDate }: Formatters,
): string {
  if (planPhase === 'used_up') {
    return 'Every session has been used';
  }
  if (startDate === null || endDate === null) {
    return 'Needed for check-in and classes';
  }
  if (planPhase === 'ended') {
    return `Ended ${formatShortDate(endDate)}`;
  }
  if (frozenUntil !== null) {
    return `Back ${formatShortDate(addDays(frozenUntil, 1))} · ends ${formatShortDate(endDate)}`;
  }
  if (sessionsLeft !== null) {
    return `${formatCount(sessionsLeft, 'session')} left · until ${formatShortDate(endDate)}`;
  }
  return `${formatShortDate(startDate)} – ${formatShortDate(endDate)}`;
}

export function CurrentPlanCard({ member }: { member: Member }): ReactElement {
  const navigation = useNavigation();
  const formatters = useFormatters();
  const { planPhase, planName, startDate, endDate, sessionsLeft } = member;
  const title = planName ?? 'Choose a plan';
  const titleVariant = useTitleVariant(title);
  const isRunningByTime =
    planPhase === 'current' &&
    sessionsLeft === null &&
    startDate !== null &&
    endDate !== null;

  return (
    <HeroCard>
      <Stack gap="sm">
        <Row justify="space-between">
          <Text variant="overline" color="accent">
            {PHASE_LABELS[planPhase]}
          </Text>
          <MemberStatusPill member={member} />
        </Row>
        <Row>
          <Stack fill gap="xxs">
            <Text variant={titleVariant}>{title}</Text>
            <Text variant="caption" color="textSoft">
              {describeValidity(member, formatters)}
            </Text>
          </Stack>
          <Button
            size="small"
            label={planPhase === 'none' ? 'Sell plan' : 'Renew'}
            onPress={() =>
              navigation.navigate('SellPlan', { memberId: member.id })
            }
          />
        </Row>
      </Stack>
      {isRunningByTime && (
        <ProgressBar
          label="Plan time used"
          fraction={
            (countDaysBetween(startDate, formatters.getToday()) + 1) /
            (countDaysBetween(startDate, endDate) + 1)
          }
        />
      )}
    </HeroCard>
  );
}

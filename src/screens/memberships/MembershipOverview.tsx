import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CircleX from 'lucide-react-native/icons/circle-x';
import Snowflake from 'lucide-react-native/icons/snowflake';
import { useState } from 'react';
import type { ReactElement } from 'react';
import type { MembershipDetails } from '../../api';
import {
  ActionTile,
  Banner,
  DataCard,
  HeroCard,
  Pill,
  Row,
  SectionLabel,
  SplitRow,
  Stack,
  Text,
} from '../../components';
import { joinDetails, useFormatters } from '../../utils';
import { CancelMembershipSheet } from './CancelMembershipSheet';
import {
  findCurrentFreeze,
  isUnfinished,
  listOpenFreezes,
  MEMBERSHIP_STATE_PILLS,
} from './membershipState';
import { MembershipTimeline } from './MembershipTimeline';
import { useFreezeSheet } from './useFreezeSheet';

interface MembershipOverviewProps {
  membership: MembershipDetails;
  /** True for the membership of a deleted member. */
  isReadOnly: boolean;
}

export function MembershipOverview({
  membership,
  isReadOnly,
}: MembershipOverviewProps): ReactElement {
  const navigation = useNavigation();
  const { formatDateRange, getToday } = useFormatters();
  const { openSheet, sheet } = useFreezeSheet();
  const [isCancelling, setIsCancelling] = useState(false);
  const { planName, state, startDate, endDate, sessionsLeft, durationValue } =
    membership;
  const currentFreeze = findCurrentFreeze(membership, getToday());
  const hasEnded = !isUnfinished(membership);
  const SummaryCard = hasEnded ? DataCard : HeroCard;

  return (
    <>
      <SummaryCard>
        <Stack gap="xs">
          <Row>
            <SplitRow
              trailing={
                <Pill
                  {...(currentFreeze
                    ? { label: 'Frozen', tone: 'info' }
                    : MEMBERSHIP_STATE_PILLS[state])}
                />
              }
            >
              <Text role="heading" variant="title">
                {planName}
              </Text>
            </SplitRow>
          </Row>
          <Text color="textSoft">
            {joinDetails(
              formatDateRange(startDate, endDate),
              sessionsLeft !== null &&
                `${sessionsLeft} of ${durationValue} sessions left`,
            )}
          </Text>
        </Stack>
      </SummaryCard>
      {!isReadOnly && state !== 'cancelled' && (
        <>
          {listOpenFreezes(membership, getToday()).map(freeze => (
            <Banner
              key={freeze.id}
              tone="info"
              icon={Snowflake}
              message={
                freeze === currentFreeze ? 'Frozen now' : 'Freeze planned'
              }
              detail={formatDateRange(freeze.startDate, freeze.endDate)}
              actionLabel={freeze === currentFreeze ? 'End early' : 'Remove'}
              onPress={() => openSheet(freeze)}
            />
          ))}
          <Row gap="sm">
            <ActionTile
              icon={Snowflake}
              label="Freeze"
              isDisabled={hasEnded}
              onPress={() => openSheet(membership)}
            />
            <ActionTile
              icon={ArrowLeftRight}
              label="Change plan"
              isDisabled={hasEnded}
              onPress={() => navigation.navigate('ChangePlan', { membership })}
            />
            <ActionTile
              icon={CircleX}
              label="Cancel plan"
              onPress={() => setIsCancelling(true)}
            />
          </Row>
        </>
      )}
      <SectionLabel title="History" />
      <MembershipTimeline membership={membership} />
      {sheet}
      {isCancelling && (
        <CancelMembershipSheet
          membership={membership}
          onClose={() => setIsCancelling(false)}
        />
      )}
    </>
  );
}

import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import type { ReactElement } from 'react';
import type { Member } from '../../api';
import {
  Button,
  CardsSkeleton,
  DashedDivider,
  PaperCard,
  QueryView,
  Row,
  ScreenHeader,
  ScrollScreen,
  Stack,
  Text,
  useIsNarrow,
} from '../../components';
import type { RootScreenProps } from '../../navigation/types';
import { useCurrentUser, useGym } from '../../store';
import { joinDetails, useFormatters } from '../../utils';
import { ProfileSwitcher } from '../memberHome/ProfileSwitcher';
import { useStoredQuery } from '../memberHome/useStoredQuery';
import { MemberAvatar } from '../members/MemberAvatar';
import { describePlanProgress } from '../members/memberStatus';
import { QrCode } from './QrCode';
import { ReissuePassSheet } from './ReissuePassSheet';

export function PassScreen({
  navigation,
  route,
}: RootScreenProps<'Pass'>): ReactElement {
  const { members } = useCurrentUser();
  const { memberId } = route.params;
  const member = members.find(({ id }) => id === memberId);
  const query = useStoredQuery('getCheckInToken', { id: memberId });
  const [isReissueOpen, setIsReissueOpen] = useState(false);

  return (
    <ScrollScreen
      header={<ScreenHeader title="Pass" leading="close" />}
      toolbar={
        members.length > 1 && (
          <ProfileSwitcher
            memberId={memberId}
            onSelect={id => navigation.setParams({ memberId: id })}
          />
        )
      }
    >
      <QueryView query={query} skeleton={<CardsSkeleton heights={[440]} />}>
        {({ token }) =>
          member && (
            <>
              <PassCard member={member} token={token} />
              <Button
                variant="text"
                icon={RefreshCw}
                label="Get a new pass"
                onPress={() => setIsReissueOpen(true)}
              />
            </>
          )
        }
      </QueryView>
      <ReissuePassSheet
        memberId={memberId}
        isVisible={isReissueOpen}
        onClose={() => setIsReissueOpen(false)}
      />
    </ScrollScreen>
  );
}

function PassCard({
  member,
  token,
}: {
  member: Member;
  token: string;
}): ReactElement {
  const gym = useGym();
  const nameVariant = useIsNarrow() ? 'bodyStrong' : 'subtitle';
  const today = useFormatters().getToday();
  return (
    <>
      <PaperCard>
        <QrCode text={token} label={`Pass of ${member.name}`} />
        <DashedDivider />
        <Row>
          {member.photoId !== null && (
            <MemberAvatar member={member} size={48} />
          )}
          <Stack fill gap="xxs">
            <Text variant="overline" color="paperTextMuted">
              {gym.name}
            </Text>
            <Text variant={nameVariant} color="paperText">
              {member.name}
            </Text>
            <Text variant="caption" color="paperTextMuted">
              {joinDetails(
                member.planName ?? 'No plan',
                describePlanProgress(member, today),
              )}
            </Text>
          </Stack>
        </Row>
      </PaperCard>
      <Text variant="caption" color="textMuted" align="center">
        Show this at the front desk. It works offline.
      </Text>
    </>
  );
}

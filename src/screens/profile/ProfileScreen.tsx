import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Bell from 'lucide-react-native/icons/bell';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import MapPin from 'lucide-react-native/icons/map-pin';
import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactElement } from 'react';
import {
  Avatar,
  IconButton,
  IconTile,
  ListGroup,
  ListRow,
  Row,
  ScreenHeader,
  ScrollScreen,
  SectionLabel,
  Stack,
  Text,
  useIsNarrow,
} from '../../components';
import { ROLE_LABELS } from '../../navigation/roles';
import { useNavigateToTab } from '../../navigation/useNavigateToTab';
import { useCurrentUser } from '../../store';
import { joinDetails } from '../../utils';
import { useSignOutSheet } from '../auth/useSignOutSheet';
import { useGymSwitcher } from '../gyms/useGymSwitcher';
import { useSelectedMember } from '../memberHome/useSelectedMember';
import { MemberAvatar } from '../members/MemberAvatar';
import { MemberRow } from '../members/MemberRow';

/** The account tab of members and trainers. */
export function ProfileScreen(): ReactElement {
  const navigation = useNavigation();
  const { gym, branches, members } = useCurrentUser();
  const signOutSheet = useSignOutSheet();
  const gymSwitcher = useGymSwitcher();

  return (
    <ScrollScreen header={<ScreenHeader title="Profile" leading="none" />}>
      <AccountIdentity />
      {members.length > 0 && <ProfileList />}
      <SectionLabel title="Gym" />
      <ListGroup>
        <ListRow
          title={gym.name}
          subtitle={joinDetails(
            branches.map(({ name }) => name).join(', '),
            gym.address,
          )}
          leading={<IconTile icon={MapPin} tone="teal" />}
        />
        {gymSwitcher.canSwitch && (
          <ListRow
            title="Switch gym"
            leading={<IconTile icon={ArrowLeftRight} tone="violet" />}
            onPress={gymSwitcher.open}
          />
        )}
      </ListGroup>
      <SectionLabel title="Account" />
      <ListGroup>
        <ListRow
          title="Notification settings"
          subtitle="Reminders on your phone and by e-mail"
          leading={<IconTile icon={Bell} tone="info" />}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
        <ListRow
          title="Sign-in and security"
          leading={<IconTile icon={KeyRound} tone="accent" />}
          onPress={() => navigation.navigate('Security')}
        />
        <ListRow
          title="Sign out"
          titleColor="danger"
          leading={<IconTile icon={LogOut} tone="danger" />}
          hasChevron={false}
          onPress={signOutSheet.open}
        />
      </ListGroup>
      {gymSwitcher.sheet}
      {signOutSheet.sheet}
    </ScrollScreen>
  );
}

function AccountIdentity(): ReactElement {
  const { name, email, role, members } = useCurrentUser();
  // The desk edits a member's name on the profile, never on the user.
  const profile = role === 'member' ? members[0] : undefined;
  const isNarrow = useIsNarrow();
  const avatarSize = isNarrow ? 48 : 68;
  return (
    <Row gap="base">
      {profile ? (
        <MemberAvatar member={profile} size={avatarSize} />
      ) : (
        <Avatar name={name} size={avatarSize} />
      )}
      <Stack fill gap="xxs">
        <Text variant={isNarrow ? 'bodyStrong' : 'subtitle'}>
          {profile?.name ?? name}
        </Text>
        <Text variant="caption" color="textMuted">
          {joinDetails(ROLE_LABELS[role], email)}
        </Text>
      </Stack>
    </Row>
  );
}

function ProfileList(): ReactElement {
  const navigation = useNavigation();
  const navigateToTab = useNavigateToTab();
  const { role } = useCurrentUser();
  const { members, selectMember } = useSelectedMember();

  function showHome(memberId: string): void {
    selectMember(memberId);
    navigateToTab('MemberHome');
  }

  return (
    <>
      <SectionLabel title={members.length > 1 ? 'Family' : 'Membership'} />
      <ListGroup>
        {members.map(member => (
          <MemberRow
            key={member.id}
            member={member}
            onPress={role === 'member' ? () => showHome(member.id) : undefined}
            action={
              <IconButton
                icon={QrCode}
                label={`Show the pass of ${member.name}`}
                variant="tinted"
                onPress={() =>
                  navigation.navigate('Pass', { memberId: member.id })
                }
              />
            }
          />
        ))}
      </ListGroup>
    </>
  );
}

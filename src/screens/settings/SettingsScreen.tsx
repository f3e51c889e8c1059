import { CommonActions, useNavigationState } from '@react-navigation/native';
import { Fragment } from 'react';
import type { ReactElement } from 'react';
import {
  Avatar,
  HeroCard,
  IconTile,
  ListGroup,
  ListRow,
  Row,
  ScreenHeader,
  ScrollScreen,
  SectionLabel,
  Stack,
  Text,
} from '../../components';
import { ROLE_LABELS } from '../../navigation/roles';
import type { RootScreenProps } from '../../navigation/types';
import { useCurrentUser } from '../../store';
import { joinDetails } from '../../utils';
import { SignOutButton } from '../auth/SignOutButton';
import { SwitchGymButton } from '../gyms/SwitchGymButton';
import { SETTINGS_SECTIONS } from './settingsSections';

export function SettingsScreen({
  navigation,
}: RootScreenProps<'Settings'>): ReactElement {
  const user = useCurrentUser();
  // The stack holds only the routes of the user's role.
  const routeNames: readonly string[] = useNavigationState(
    state => state.routeNames,
  );
  const sections = SETTINGS_SECTIONS.map(({ title, items }) => ({
    title,
    items: items.filter(item => routeNames.includes(item.route)),
  })).filter(({ items }) => items.length > 0);

  return (
    <ScrollScreen header={<ScreenHeader title="Settings" />}>
      <HeroCard>
        <Row>
          <Avatar name={user.name} size={52} />
          <Stack fill gap="xxs">
            <Text variant="heading" numberOfLines={2}>
              {user.name}
            </Text>
            <Text variant="caption" color="textSoft">
              {joinDetails(ROLE_LABELS[user.role], user.gym.name)}
            </Text>
            <Text variant="caption" color="textSoft" numberOfLines={1}>
              {user.email}
            </Text>
          </Stack>
          <SwitchGymButton />
        </Row>
      </HeroCard>
      {sections.map(({ title, items }) => (
        <Fragment key={title}>
          <SectionLabel title={title} />
          <ListGroup>
            {items.map(item => (
              <ListRow
                key={item.route}
                title={item.title}
                subtitle={item.describe(user)}
                subtitleLineCount={2}
                leading={<IconTile icon={item.icon} tone={item.tone} />}
                onPress={() =>
                  navigation.dispatch(CommonActions.navigate(item.route))
                }
              />
            ))}
          </ListGroup>
        </Fragment>
      ))}
      <SignOutButton variant="secondary" />
    </ScrollScreen>
  );
}

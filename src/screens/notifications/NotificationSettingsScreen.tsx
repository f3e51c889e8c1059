import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import {
  api,
  getErrorMessage,
  useGetNotificationPreferencesQuery,
  useUpdateNotificationPreferencesMutation,
} from '../../api';
import type { NotificationPreferences } from '../../api';
import {
  Button,
  CardsSkeleton,
  IconTile,
  ListGroup,
  ListRow,
  QueryView,
  ScreenHeader,
  ScrollScreen,
  SectionLabel,
  SwitchRow,
  Text,
  useToast,
} from '../../components';
import { useAppDispatch, useCurrentUser } from '../../store';
import { useNotificationPermission } from './useNotificationPermission';
import { useOpenAppSettings } from '../settings/useOpenAppSettings';

export function NotificationSettingsScreen(): ReactElement {
  const query = useGetNotificationPreferencesQuery();
  return (
    <ScrollScreen header={<ScreenHeader title="Notification settings" />}>
      <QueryView
        query={query}
        skeleton={<CardsSkeleton heights={[200, 200]} />}
      >
        {preferences => <PreferenceSections preferences={preferences} />}
      </QueryView>
    </ScrollScreen>
  );
}

function PreferenceSections({
  preferences,
}: {
  preferences: NotificationPreferences;
}): ReactElement {
  const { email, members } = useCurrentUser();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const [updatePreferences] = useUpdateNotificationPreferencesMutation();
  const hasProfile = members.length > 0;

  async function savePreference(
    name: keyof NotificationPreferences,
    value: boolean,
  ): Promise<void> {
    const notificationPreferences = { ...preferences, [name]: value };
    const patch = dispatch(
      api.util.updateQueryData(
        'getNotificationPreferences',
        undefined,
        () => notificationPreferences,
      ),
    );
    const { error } = await updatePreferences({ notificationPreferences });
    if (error) {
      patch.undo();
      toast.showError(getErrorMessage(error));
    }
  }

  const renderSwitch = (
    name: keyof NotificationPreferences,
    label: string,
    description: string,
  ): ReactElement => (
    <SwitchRow
      label={label}
      description={description}
      value={preferences[name]}
      onChange={value => savePreference(name, value)}
    />
  );

  return (
    <>
      <SectionLabel title="On your phone" />
      <ListGroup>
        <PermissionRow />
        {hasProfile &&
          renderSwitch(
            'classAlerts',
            'Before a class',
            '2 hours before it starts',
          )}
        {hasProfile &&
          renderSwitch(
            'expiryAlerts',
            'Before a plan ends',
            'Ahead of time, and on the last day',
          )}
      </ListGroup>
      <SectionLabel title="By e-mail" />
      <ListGroup>
        {renderSwitch(
          'classEmails',
          'Class changes',
          hasProfile
            ? 'Cancellations, new times and waitlist spots'
            : 'Changes to the classes you teach',
        )}
        {hasProfile &&
          renderSwitch(
            'renewalEmails',
            'Renewals',
            'When a plan is about to end',
          )}
        {hasProfile &&
          renderSwitch('dueEmails', 'Dues', 'While there is something to pay')}
      </ListGroup>
      <Text variant="caption" color="textMuted">
        We e-mail {email} only when the app hasn’t shown you the message.
        Everything also appears under the bell.
      </Text>
    </>
  );
}

function PermissionRow(): ReactElement {
  const { isGranted, requestPermission } = useNotificationPermission();
  const toast = useToast();
  const openAppSettings = useOpenAppSettings();

  // Once the user has refused, the system no longer shows its prompt.
  async function turnOnNotifications(): Promise<void> {
    if (!(await requestPermission())) {
      toast.showInfo('Allow notifications in the phone’s settings', {
        label: 'Open',
        onPress: openAppSettings,
      });
    }
  }

  return isGranted === false ? (
    <ListRow
      title="Notifications are off"
      subtitle="Updates appear only in the app"
      leading={<IconTile icon={BellOff} tone="warning" />}
      action={
        <Button size="small" label="Turn on" onPress={turnOnNotifications} />
      }
    />
  ) : (
    <ListRow
      title="Notifications are on"
      subtitle="Change sounds and banners"
      leading={<IconTile icon={BellRing} />}
      onPress={openAppSettings}
    />
  );
}

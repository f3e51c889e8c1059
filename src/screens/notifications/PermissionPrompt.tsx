import BellRing from 'lucide-react-native/icons/bell-ring';
import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import {
  Button,
  Card,
  IconTile,
  Row,
  Stack,
  Text,
  useToast,
} from '../../components';
import { reportError, useServices } from '../../services';
import { useNotificationPermission } from './useNotificationPermission';

const ANSWERED_KEY = 'notificationPromptAnswered';

/** Explains notifications before the system asks. It is offered once per phone. */
export function PermissionPrompt(): ReactElement | null {
  const { keyValueStorage } = useServices();
  const toast = useToast();
  const { isGranted, requestPermission } = useNotificationPermission();
  const [isAnswered, setIsAnswered] = useState(true);

  useEffect(() => {
    keyValueStorage.getItem(ANSWERED_KEY).then(
      value => setIsAnswered(value !== null),
      error => reportError(`Failed to load ${ANSWERED_KEY}`, error),
    );
  }, [keyValueStorage]);

  function dismissPrompt(): void {
    setIsAnswered(true);
    keyValueStorage
      .setItem(ANSWERED_KEY, 'true')
      .catch(error => reportError(`Failed to store ${ANSWERED_KEY}`, error));
  }

  async function turnOnNotifications(): Promise<void> {
    if (await requestPermission()) {
      toast.showSuccess('Reminders are on');
    } else {
      toast.showInfo('You’ll find updates under the bell instead');
    }
    dismissPrompt();
  }

  if (isGranted !== false || isAnswered) {
    return null;
  }
  return (
    <Card>
      <Stack>
        <Row>
          <IconTile icon={BellRing} tone="info" />
          <Stack fill gap="xxs">
            <Text variant="bodyStrong">Never miss a class</Text>
            <Text variant="caption" color="textMuted">
              Get a reminder before each class you book, and before your plan
              ends.
            </Text>
          </Stack>
        </Row>
        <Row gap="sm">
          <Button
            fill
            size="small"
            variant="secondary"
            label="Not now"
            onPress={dismissPrompt}
          />
          <Button
            fill
            size="small"
            variant="tinted"
            label="Turn on"
            accessibilityLabel="Turn on reminders"
            onPress={turnOnNotifications}
          />
        </Row>
      </Stack>
    </Card>
  );
}

import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import {
  useCreatePasskeyMutation,
  useStartPasskeyRegistrationMutation,
} from '../../api';
import { Button, FieldError, Stack, useToast } from '../../components';
import { useServices } from '../../services';
import { usePasskeyCeremony } from './usePasskeyCeremony';

export function AddPasskeyButton(): ReactElement {
  const toast = useToast();
  const { passkeys } = useServices();
  const [startRegistration] = useStartPasskeyRegistrationMutation();
  const [createPasskey] = useCreatePasskeyMutation();
  const ceremony = usePasskeyCeremony({
    fetchChallenge: () => startRegistration().unwrap(),
    promptUser: options => passkeys.createCredential(options),
    async submitResponse(response) {
      const passkeyRequest = { ...response, name: passkeys.deviceName };
      await createPasskey({ passkeyRequest }).unwrap();
      toast.showSuccess('Passkey added');
    },
    unavailableMessage:
      'Set a screen lock and turn on a password manager in your phone’s settings, then try again.',
  });

  return (
    <Stack gap="sm">
      {ceremony.errorMessage && <FieldError message={ceremony.errorMessage} />}
      <Button
        label="Add a passkey"
        icon={Plus}
        isLoading={ceremony.isRunning}
        onPress={ceremony.start}
      />
    </Stack>
  );
}

import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import {
  useStartPasskeySignInMutation,
  useVerifyPasskeyMutation,
} from '../../api';
import { Button, FieldError, Stack } from '../../components';
import { useServices } from '../../services';
import { startSession, useAppDispatch } from '../../store';
import { usePasskeyCeremony } from '../security/usePasskeyCeremony';
import { usePasskeySupport } from '../security/usePasskeySupport';

/** Renders nothing where passkeys are not supported. */
export function PasskeySignInButton(): ReactElement | null {
  const dispatch = useAppDispatch();
  const { passkeys } = useServices();
  const isSupported = usePasskeySupport();
  const [startSignIn] = useStartPasskeySignInMutation();
  const [verifyPasskey] = useVerifyPasskeyMutation();
  const ceremony = usePasskeyCeremony({
    fetchChallenge: () => startSignIn().unwrap(),
    promptUser: options => passkeys.getAssertion(options),
    async submitResponse(assertionRequest) {
      const tokens = await verifyPasskey({ assertionRequest }).unwrap();
      await dispatch(startSession(tokens));
    },
    unavailableMessage:
      'No passkey on this phone yet. Sign in with a code, then add one under Sign-in and security.',
  });

  if (!isSupported) {
    return null;
  }
  return (
    <Stack gap="sm">
      <Button
        label="Use a passkey"
        variant="secondary"
        icon={KeyRound}
        isLoading={ceremony.isRunning}
        onPress={ceremony.start}
      />
      {ceremony.errorMessage && <FieldError message={ceremony.errorMessage} />}
    </Stack>
  );
}

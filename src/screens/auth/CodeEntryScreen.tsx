import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import type { ReactElement } from 'react';
import {
  getErrorMessage,
  hasErrorCode,
  useVerifyCodeMutation,
} from '../../api';
import {
  Banner,
  Button,
  FieldError,
  ScreenHeader,
  Stack,
  Text,
} from '../../components';
import { useServices } from '../../services';
import { startSession, useAppDispatch } from '../../store';
import { AuthLayout } from './AuthLayout';
import { CODE_LENGTH, CodeInput } from './CodeInput';
import { PasskeySignInButton } from './PasskeySignInButton';
import { ResendCodeButton } from './ResendCodeButton';
import type { AuthScreenProps } from './routes';

export function CodeEntryScreen({
  route,
}: AuthScreenProps<'CodeEntry'>): ReactElement {
  const { email } = route.params;
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const [verifyCode] = useVerifyCodeMutation();
  const [code, setCode] = useState('');
  const [error, setError] = useState<unknown>(null);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const isLocked = hasErrorCode(error, 'account_locked');

  async function submitCode(digits: string): Promise<void> {
    setIsSubmitting(true);
    setError(null);
    try {
      const tokens = await verifyCode({
        verifyRequest: { email, code: digits },
      }).unwrap();
      await dispatch(startSession(tokens));
    } catch (submitError) {
      haptics.trigger('error');
      setError(submitError);
      // After a connection failure the code is still good, so it stays.
      if (hasErrorCode(submitError, 'invalid_code')) {
        setCode('');
      }
    } finally {
      setIsSubmitting(false);
    }
  }

  function changeCode(digits: string): void {
    if (isSubmitting || digits === code) {
      return;
    }
    setCode(digits);
    setError(null);
    if (digits.length === CODE_LENGTH) {
      submitCode(digits);
    }
  }

  return (
    <AuthLayout header={<ScreenHeader />}>
      <Stack gap="sm">
        <Text role="heading" variant="figure">
          Check your inbox
        </Text>
        <Text variant="bodyLarge" color="textSoft">
          We sent a 6-digit code to <Text color="text">{email}</Text>. It works
          for 10 minutes.
        </Text>
      </Stack>
      <Stack gap="sm">
        <CodeInput
          value={code}
          isInvalid={hasErrorCode(error, 'invalid_code')}
          onChange={changeCode}
        />
        {isLocked && <Banner icon={Lock} message={getErrorMessage(error)} />}
        {isLocked && <PasskeySignInButton />}
        {error !== null && !isLocked && (
          <FieldError message={getErrorMessage(error)} />
        )}
      </Stack>
      <Stack gap="xs">
        <Button
          label="Sign in"
          isDisabled={code.length < CODE_LENGTH}
          isLoading={isSubmitting}
          onPress={() => submitCode(code)}
        />
        <ResendCodeButton email={email} onSent={() => changeCode('')} />
      </Stack>
    </AuthLayout>
  );
}

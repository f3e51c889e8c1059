import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import { z } from 'zod/v3';
import {
  applyFieldErrors,
  getErrorMessage,
  useRequestCodeMutation,
} from '../../api';
import {
  Banner,
  BrandMark,
  Button,
  EmailField,
  Stack,
  Text,
} from '../../components';
import { useIsKeyboardVisible } from '../../components/layout/useIsKeyboardVisible';
import { useAppSelector } from '../../store';
import { spacing } from '../../theme';
import { emailInputSchema } from '../../utils';
import { AuthLayout } from './AuthLayout';
import { PasskeySignInButton } from './PasskeySignInButton';
import type { AuthScreenProps } from './routes';

const signInSchema = z.object({ email: emailInputSchema });

export function SignInScreen({
  navigation,
}: AuthScreenProps<'SignIn'>): ReactElement {
  const hasExpired = useAppSelector(state => state.auth.hasExpired);
  const isKeyboardVisible = useIsKeyboardVisible();
  const [requestCode] = useRequestCodeMutation();
  const form = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: '' },
  });
  const { isSubmitting } = form.formState;

  const submit = form.handleSubmit(async ({ email }) => {
    // Android reports no keyboard to a screen that opens while it is already up.
    Keyboard.dismiss();
    const { error } = await requestCode({ codeRequest: { email } });
    if (!error) {
      navigation.navigate('CodeEntry', { email });
    } else if (!applyFieldErrors(error, form)) {
      form.setError('email', { message: getErrorMessage(error) });
    }
  });

  return (
    <AuthLayout>
      {/* The mark gives way to the keyboard, so that the button stays in view. */}
      {!isKeyboardVisible && (
        <View style={styles.mark}>
          <BrandMark />
        </View>
      )}
      <Stack gap="sm" style={styles.introduction}>
        <Text role="heading" variant="display">
          Frontrack
        </Text>
        <Text variant="bodyLarge" color="textSoft">
          Your gym’s members, classes and payments, in one place.
        </Text>
      </Stack>
      <Stack gap="base">
        {hasExpired && (
          <Banner message="You were signed out. Sign in again to continue." />
        )}
        <EmailField
          control={form.control}
          name="email"
          label="E-mail"
          placeholder="name@example.com"
          autoComplete="email"
          returnKeyType="send"
          onSubmitEditing={isSubmitting ? undefined : () => submit()}
        />
        <Button
          label="Send me a code"
          isLoading={isSubmitting}
          onPress={submit}
        />
        <PasskeySignInButton />
      </Stack>
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  mark: { marginTop: '28%' },
  introduction: { marginBottom: spacing.md },
});

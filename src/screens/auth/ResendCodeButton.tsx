import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getErrorMessage, useRequestCodeMutation } from '../../api';
import { Button, Text, useToast } from '../../components';
import { spacing } from '../../theme';

const RESEND_DELAY_MS = 30_000;

interface ResendCodeButtonProps {
  email: string;
  onSent: () => void;
}

export function ResendCodeButton({
  email,
  onSent,
}: ResendCodeButtonProps): ReactElement {
  const toast = useToast();
  const [requestCode, { isLoading }] = useRequestCodeMutation();
  // Timestamps, not a counter: timers pause while the user is in the mail app.
  const [now, setNow] = useState(Date.now);
  const [sentAt, setSentAt] = useState(now);
  const secondsLeft = Math.ceil(
    (sentAt + RESEND_DELAY_MS - Math.max(now, sentAt)) / 1000,
  );
  const isWaiting = secondsLeft > 0;

  useEffect(() => {
    if (isWaiting) {
      const timer = setInterval(() => setNow(Date.now()), 1000);
      return () => clearInterval(timer);
    }
  }, [isWaiting]);

  async function resendCode(): Promise<void> {
    const { error } = await requestCode({ codeRequest: { email } });
    if (error) {
      toast.showError(getErrorMessage(error));
      return;
    }
    setSentAt(Date.now());
    toast.showSuccess('New code sent');
    onSent();
  }

  if (isWaiting) {
    return (
      <Text color="textMuted" align="center" style={styles.countdown}>
        Send a new code in {secondsLeft} s
      </Text>
    );
  }
  return (
    <Button
      variant="text"
      label="Send a new code"
      isLoading={isLoading}
      onPress={resendCode}
    />
  );
}

const styles = StyleSheet.create({
  countdown: { paddingVertical: spacing.base },
});

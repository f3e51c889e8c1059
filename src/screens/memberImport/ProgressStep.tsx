import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import {
  ProgressRing,
  Screen,
  ScreenHeader,
  Stack,
  Text,
} from '../../components';
import { colors, spacing } from '../../theme';
import type { UploadProgress } from './useMemberImport';

export function ProgressStep({
  progress: { fileName, isDryRun, fraction },
}: {
  progress: UploadProgress;
}): ReactElement {
  const isSent = fraction >= 1;
  const serverActivity = isDryRun ? 'Reading the rows' : 'Adding your members';
  return (
    <Screen
      header={<ScreenHeader title="Import members" subtitle={fileName} />}
    >
      <Stack fill align="center" justify="center" gap="lg" style={styles.body}>
        <ProgressRing fraction={fraction} label="Upload" size={112}>
          {isSent ? (
            <ActivityIndicator aria-hidden color={colors.accent} />
          ) : (
            <Text variant="subtitle">{`${Math.floor(fraction * 100)}%`}</Text>
          )}
        </ProgressRing>
        <Stack gap="sm" aria-live="polite">
          <Text role="heading" variant="title" align="center">
            {isSent ? serverActivity : 'Sending the file'}
          </Text>
          <Text color="textMuted" align="center">
            {isDryRun
              ? 'Nothing is saved yet. You’ll see a preview next.'
              : 'A long list can take a minute. Keep the app open.'}
          </Text>
        </Stack>
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { padding: spacing.xl },
});

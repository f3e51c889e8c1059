import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconHalo, Stack, Text } from '../../components';
import { spacing } from '../../theme';
import type { Tone } from '../../theme';

interface StepHeadingProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message: string;
}

export function StepHeading({
  icon,
  tone,
  title,
  message,
}: StepHeadingProps): ReactElement {
  return (
    <Stack align="center" gap="base" style={styles.heading}>
      <IconHalo icon={icon} tone={tone} size={88} />
      <Stack gap="sm">
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text color="textMuted" align="center">
          {message}
        </Text>
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: spacing.md, paddingHorizontal: spacing.base },
});

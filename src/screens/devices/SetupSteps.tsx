import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Device } from '../../api';
import { Card, Row, Stack, Text } from '../../components';
import { useServices } from '../../services';
import { colors, getTintColor, radii, spacing } from '../../theme';
import { listAdmsSteps, listKeySteps } from './setupInstructions';

export const SETUP_TITLE = 'How to connect it';

export function SetupSteps({ device }: { device: Device }): ReactElement {
  const { serverUrl } = useServices();
  const steps = device.serialNumber
    ? listAdmsSteps(serverUrl)
    : listKeySteps(serverUrl);

  return (
    <Card>
      <Stack gap="base">
        {steps.map(({ text, settings }, index) => (
          <Row key={text} align="flex-start">
            <View style={styles.number}>
              <Text variant="label" color="accent">
                {index + 1}
              </Text>
            </View>
            <Stack fill gap="sm">
              <Text color="textSoft">{text}</Text>
              {settings && (
                <View style={styles.settings}>
                  {settings.map(({ label, value }) => (
                    <Row key={label} wrap gap="xs" justify="space-between">
                      <Text variant="caption" color="textMuted">
                        {label}
                      </Text>
                      <Text
                        selectable
                        variant="captionStrong"
                        style={styles.value}
                      >
                        {value}
                      </Text>
                    </Row>
                  ))}
                </View>
              )}
            </Stack>
          </Row>
        ))}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  number: {
    minWidth: spacing.xl,
    minHeight: spacing.xl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: getTintColor('accent'),
  },
  settings: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.field,
    backgroundColor: colors.background,
  },
  value: { maxWidth: '100%' },
});

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../theme';
import { Row } from '../base/Stack';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';

interface SectionLabelProps {
  title: string;
  action?: { label: string; onPress: () => void };
  /** Non-interactive text at the end. */
  detail?: string;
}

export function SectionLabel({
  title,
  action,
  detail,
}: SectionLabelProps): ReactElement {
  return (
    <Row justify="space-between" style={styles.row}>
      <Text
        role="heading"
        variant="overline"
        color="textMuted"
        style={styles.text}
      >
        {title}
      </Text>
      {detail ? (
        <Text variant="captionStrong" color="accent" style={styles.text}>
          {detail}
        </Text>
      ) : null}
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text variant="captionStrong" color="accent">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: spacing.xs },
  text: { flexShrink: 1 },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
    marginVertical: -13,
  },
});

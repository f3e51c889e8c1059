import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes } from '../../theme';
import { getFirstName, useFormatters } from '../../utils';
import { Row } from '../base/Stack';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';
import { ScreenHeader } from './ScreenHeader';
import { useIsNarrow } from './useIsNarrow';

interface GreetingHeaderProps {
  name: string;
  subtitle: string;
  /** Makes the header a button with a chevron, to switch branch or profile. */
  switcher?: { label: string; onPress: () => void };
  leading?: 'drawer' | 'none';
  actions?: ReactNode;
}

function getGreeting(hour: number): string {
  if (hour < 12) {
    return 'Good morning';
  }
  return hour < 18 ? 'Good afternoon' : 'Good evening';
}

/** The header of a role's home screen. */
export function GreetingHeader({
  name,
  subtitle,
  switcher,
  leading = 'drawer',
  actions,
}: GreetingHeaderProps): ReactElement {
  const hour = useFormatters().getCurrentHour();
  // The full greeting would leave no room for the name.
  const greeting = useIsNarrow() ? 'Hi' : getGreeting(hour);
  const firstName = getFirstName(name);
  const content = (
    <>
      <Text
        variant="bodyLarge"
        color="textMuted"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
      >
        {firstName ? `${greeting}, ` : greeting}
        <Text variant="heading" color="text">
          {firstName}
        </Text>
      </Text>
      <Row gap="xs">
        <Text
          variant="caption"
          color="textMuted"
          numberOfLines={1}
          style={styles.subtitle}
        >
          {subtitle}
        </Text>
        {switcher && <ChevronDown size={14} color={colors.textMuted} />}
      </Row>
    </>
  );
  return (
    <ScreenHeader leading={leading} actions={actions}>
      {switcher ? (
        <Touchable
          aria-label={`${subtitle}. ${switcher.label}`}
          onPress={() => switcher.onPress()}
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <View accessible role="heading" style={styles.content}>
          {content}
        </View>
      )}
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  content: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  subtitle: { flexShrink: 1 },
});

import { DrawerActions, useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Menu from 'lucide-react-native/icons/menu';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme';
import { Row } from '../base/Stack';
import { Text } from '../base/Text';
import { IconButton } from '../controls/IconButton';

const LEADING_BUTTONS = {
  drawer: { icon: Menu, label: 'Open menu' },
  back: { icon: ArrowLeft, label: 'Back' },
  close: { icon: X, label: 'Close' },
} as const;

type LeadingKind = keyof typeof LEADING_BUTTONS;

interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  /** `drawer` and `none` mark a top-level screen, which has a large title. */
  leading?: LeadingKind | 'none';
  actions?: ReactNode;
  /** Replaces `title` and `subtitle`. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  leading = 'back',
  actions,
  children,
}: ScreenHeaderProps): ReactElement {
  const isTopLevel = leading === 'drawer' || leading === 'none';
  return (
    <Row style={styles.header}>
      {leading !== 'none' && <LeadingButton kind={leading} />}
      <View style={styles.titles}>
        {children}
        {title ? (
          <Text
            role="heading"
            variant={isTopLevel ? 'title' : 'heading'}
            numberOfLines={isTopLevel ? 1 : 2}
            maxFontSizeMultiplier={isTopLevel ? 1.15 : 1.3}
          >
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions ? <Row gap="sm">{actions}</Row> : null}
    </Row>
  );
}

function LeadingButton({ kind }: { kind: LeadingKind }): ReactElement {
  const navigation = useNavigation();

  function navigate(): void {
    if (kind === 'drawer') {
      navigation.dispatch(DrawerActions.openDrawer());
    } else {
      navigation.goBack();
    }
  }

  return <IconButton {...LEADING_BUTTONS[kind]} onPress={navigate} />;
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: sizes.screenMargin,
    paddingTop: 6,
    paddingBottom: spacing.md,
  },
  titles: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
});

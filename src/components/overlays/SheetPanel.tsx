import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { applyOpacity, colors, radii, sizes, spacing } from '../../theme';
import { Row, Stack } from '../base/Stack';
import { Text } from '../base/Text';
import { IconButton } from '../controls/IconButton';
import { FieldScrollView } from '../forms/FieldScrollView';
import { SubmitError } from '../forms/SubmitError';
import { useIsKeyboardVisible } from '../layout/useIsKeyboardVisible';
import { useSheetQueue } from './sheetQueue';
import { ToastOutlet } from './ToastOutlet';
import { useSwipeToClose } from './useSwipeToClose';

export interface SheetPanelProps {
  /** The heading and the accessible name of the sheet. */
  title: string;
  subtitle?: string;
  /** Drawn before the title, such as an `Avatar`. */
  leading?: ReactNode;
  /** False leaves only the drag handle, for content that draws its own heading. */
  hasHeader?: boolean;
  /** Makes the sheet full height and leaves scrolling to `children`, such as a list. */
  isFullHeight?: boolean;
  /** Why the last action failed; shown above the `footer`. */
  errorMessage?: string | null;
  /** Actions that stay visible above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
  onClose: () => void;
}

export function SheetPanel({
  title,
  subtitle,
  leading,
  hasHeader = true,
  isFullHeight,
  errorMessage,
  footer,
  children,
  onClose,
  isOpen,
}: SheetPanelProps & { isOpen: boolean }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const paddingBottom = Math.max(
    useIsKeyboardVisible() ? 0 : bottom,
    spacing.base,
  );
  const { translateY, panHandlers } = useSwipeToClose(onClose);
  const { requestedIds: childSheetIds } = useSheetQueue();

  return (
    <>
      <Animated.View
        onAccessibilityEscape={onClose}
        style={[
          styles.panel,
          isFullHeight && styles.fill,
          !isOpen && styles.inert,
          { paddingBottom, transform: [{ translateY }] },
        ]}
      >
        <View {...panHandlers} style={styles.header}>
          <View style={styles.handle} />
          {hasHeader && (
            <Row>
              {leading}
              <Stack fill gap="xxs">
                <Text
                  role="heading"
                  variant={leading ? 'bodyStrong' : 'subtitle'}
                  numberOfLines={2}
                >
                  {title}
                </Text>
                {subtitle ? (
                  <Text variant="caption" color="textMuted">
                    {subtitle}
                  </Text>
                ) : null}
              </Stack>
              <IconButton icon={X} label="Close" onPress={onClose} />
            </Row>
          )}
        </View>
        {isFullHeight ? (
          <View style={[styles.content, styles.fill]}>{children}</View>
        ) : (
          <FieldScrollView
            bounces={false}
            style={styles.scroll}
            contentContainerStyle={styles.content}
          >
            {children}
          </FieldScrollView>
        )}
        {footer || errorMessage ? (
          <View style={[styles.content, styles.footer]}>
            {errorMessage ? <SubmitError message={errorMessage} /> : null}
            {footer}
          </View>
        ) : null}
      </Animated.View>
      {isOpen && childSheetIds.length === 0 && <ToastOutlet placement="top" />}
    </>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  fill: { flex: 1 },
  inert: { pointerEvents: 'none' },
  header: {
    gap: spacing.md,
    paddingHorizontal: sizes.screenMargin,
    paddingTop: 10,
    paddingBottom: 14,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: applyOpacity(colors.text, 0.2),
  },
  scroll: { flexGrow: 0 },
  content: { gap: spacing.md, paddingHorizontal: sizes.screenMargin },
  footer: { paddingTop: 14 },
});

import { createContext, useContext } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, spacing } from '../../theme';
import { FieldScrollView } from '../forms/FieldScrollView';
import { SubmitError } from '../forms/SubmitError';
import { useBottomInset } from './useBottomInset';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';
import { useRefreshControl } from './useRefreshControl';

/** An app-wide message shown under every screen's header. Provide null when there is none. */
export const ScreenBannerContext = createContext<ReactNode>(null);

export interface ScreenProps {
  /** A `ScreenHeader`. */
  header?: ReactNode;
  /** Controls that stay fixed under the header, such as search and filters. */
  toolbar?: ReactNode;
  /** Actions that stay fixed at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Drawn behind everything, including the status bar. */
  backdrop?: ReactNode;
  children?: ReactNode;
  testID?: string;
}

/** The frame of every screen. `children` fill it without margins, as a `QueryList` expects. */
export function Screen({
  header,
  toolbar,
  footer,
  backdrop,
  children,
  testID,
}: ScreenProps): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  const banner = useContext(ScreenBannerContext);
  return (
    // An edge-to-edge window does not resize for the keyboard, so Android pads as iOS does.
    <KeyboardAvoidingView
      behavior="padding"
      style={styles.screen}
      testID={testID}
    >
      {backdrop}
      <View
        style={[
          styles.fill,
          { paddingTop: top, paddingLeft: left, paddingRight: right },
        ]}
      >
        {header}
        {banner ? <View style={styles.toolbar}>{banner}</View> : null}
        {toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
        <View style={styles.fill}>{children}</View>
        {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

function ScreenFooter({ children }: { children: ReactNode }): ReactElement {
  const bottomInset = useBottomInset();
  const paddingBottom = Math.max(
    useIsKeyboardVisible() ? 0 : bottomInset,
    spacing.md,
  );
  return <View style={[styles.footer, { paddingBottom }]}>{children}</View>;
}

export interface ScrollScreenProps extends ScreenProps {
  /** Enables pull to refresh. Return the refetch promise. */
  onRefresh?: () => unknown;
  contentStyle?: StyleProp<ViewStyle>;
}

/** A screen whose `children` scroll, inside the screen margin and 12 points apart. */
export function ScrollScreen({
  onRefresh,
  contentStyle,
  children,
  ...props
}: ScrollScreenProps): ReactElement {
  const refreshControl = useRefreshControl(onRefresh);
  const bottomInset = useBottomInset();
  const paddingBottom = (props.footer ? 0 : bottomInset) + spacing.base;
  return (
    <Screen {...props}>
      <FieldScrollView
        refreshControl={refreshControl}
        contentContainerStyle={[
          styles.content,
          { paddingBottom },
          contentStyle,
        ]}
      >
        {children}
      </FieldScrollView>
    </Screen>
  );
}

interface FormScreenProps extends ScrollScreenProps {
  /** Why the last save failed; shown above the `footer` buttons. */
  errorMessage?: string | null;
}

/** A scrolling form. `footer` holds the submit button. */
export function FormScreen({
  errorMessage,
  footer,
  contentStyle,
  ...props
}: FormScreenProps): ReactElement {
  return (
    <ScrollScreen
      {...props}
      contentStyle={[styles.form, contentStyle]}
      footer={
        (footer || errorMessage) && (
          <>
            {errorMessage ? <SubmitError message={errorMessage} /> : null}
            {footer}
          </>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  toolbar: {
    gap: spacing.md,
    paddingHorizontal: sizes.screenMargin,
    paddingBottom: spacing.md,
  },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: sizes.screenMargin,
  },
  form: { gap: 14 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: sizes.screenMargin,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});

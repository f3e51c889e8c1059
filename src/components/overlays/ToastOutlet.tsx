import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useContext, useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { applyOpacity, colors, radii, sizes, spacing } from '../../theme';
import { Text } from '../base/Text';
import { Button } from '../controls/Button';
import { CurrentToastContext } from './Toast';
import type { ToastState } from './Toast';

const APPEARANCES = {
  success: { icon: CircleCheck, color: colors.accent },
  error: { icon: CircleAlert, color: colors.danger },
  info: { icon: Info, color: colors.info },
};
// Clears a tab bar or a footer button.
const BOTTOM_OFFSET = 84;

/** Draws the current toast. A sheet has its own outlet, because a modal covers the root one. */
export function ToastOutlet({
  placement,
}: {
  placement: 'top' | 'bottom';
}): ReactElement | null {
  const toast = useContext(CurrentToastContext);
  const { top, bottom } = useSafeAreaInsets();
  const position =
    placement === 'top'
      ? { top: top + spacing.sm }
      : { bottom: bottom + BOTTOM_OFFSET };
  return (
    toast && (
      <View style={[styles.outlet, position]}>
        <ToastCard key={toast.message} {...toast} />
      </View>
    )
  );
}

function ToastCard({ kind, message, action }: ToastState): ReactElement {
  const { icon: Icon, color } = APPEARANCES[kind];
  const [opacity] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const animation = Animated.timing(opacity, {
      toValue: 1,
      duration: 160,
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [opacity]);

  return (
    <Animated.View role="status" style={[styles.toast, { opacity }]}>
      <View style={styles.content}>
        <Icon size={sizes.icon} color={color} />
        <Text variant="bodyStrong" style={styles.message}>
          {message}
        </Text>
      </View>
      {action && <Button variant="text" size="small" {...action} />}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  outlet: {
    position: 'absolute',
    left: sizes.screenMargin,
    right: sizes.screenMargin,
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.selected,
    boxShadow: `0 8px 24px ${applyOpacity(colors.backdrop, 0.5)}`,
    pointerEvents: 'box-none',
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 14,
    pointerEvents: 'none',
  },
  message: { flex: 1, minWidth: 0 },
});

import type { LucideIcon } from 'lucide-react-native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { applyOpacity, colors, radii, sizes, spacing } from '../../theme';
import { Touchable } from '../base/Touchable';
import { useBottomInset } from '../layout/useBottomInset';

interface FabProps {
  /** The accessible name. */
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
}

/** The floating primary action. Render it last in a `Screen`, and set `hasFab` on the list. */
export function Fab({
  label,
  onPress,
  icon: Icon = Plus,
}: FabProps): ReactElement {
  const bottom = useBottomInset() + spacing.base;
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.fab, { bottom }]}
    >
      <Icon size={26} color={colors.onAccent} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fab: {
    position: 'absolute',
    right: sizes.screenMargin,
    width: sizes.fab,
    height: sizes.fab,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
    boxShadow: `0 6px 16px ${applyOpacity(colors.backdrop, 0.5)}`,
  },
});

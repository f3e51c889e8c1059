import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../../theme';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';

interface ActionTileProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
}

/** A quick action with its icon above its label. Tiles share the width of a `Row`. */
export function ActionTile({
  icon: Icon,
  label,
  onPress,
  isDisabled,
}: ActionTileProps): ReactElement {
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={isDisabled}
      style={styles.tile}
    >
      <Icon size={sizes.icon} color={colors.accent} />
      <Text
        variant="label"
        color="textSoft"
        align="center"
        maxFontSizeMultiplier={1.15}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: 62,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../theme';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';
import { useIsNarrow } from '../layout/useIsNarrow';
import { formatOptionLabel } from './Option';
import type { SelectionProps } from './Option';

/** Switches between views of one screen. Segments wrap when large text does not fit. */
export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SelectionProps<Value>): ReactElement {
  const isNarrow = useIsNarrow();
  const hasTwoColumns = isNarrow && options.length === 4;
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.target, hasTwoColumns && styles.halfWidth]}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant={isNarrow ? 'label' : 'captionStrong'}
                color={isSelected ? 'text' : 'textMuted'}
                align="center"
              >
                {formatOptionLabel(option)}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.field,
    backgroundColor: colors.surface,
  },
  target: { flexGrow: 1, minWidth: 64, paddingVertical: spacing.xs },
  halfWidth: { minWidth: '45%' },
  segment: {
    minHeight: sizes.touchTarget - spacing.sm,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.small,
  },
  selected: { backgroundColor: colors.selected },
});

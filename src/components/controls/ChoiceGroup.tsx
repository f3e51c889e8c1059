import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../../theme';
import { Row } from '../base/Stack';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';
import { useControlBackground } from '../overlays/useControlBackground';
import type { Option } from './Option';

interface ChoiceGroupProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option<Value>[];
  selectedValues: readonly Value[];
  onPress: (value: Value) => void;
  isMultiple?: boolean;
}

/** A row of options that are all visible at once, such as payment methods or weekdays. */
export function ChoiceGroup<Value>({
  label,
  options,
  selectedValues,
  onPress,
  isMultiple,
}: ChoiceGroupProps<Value>): ReactElement {
  const background = useControlBackground();
  return (
    <Row
      role={isMultiple ? 'group' : 'radiogroup'}
      aria-label={label}
      gap={options.length > 5 ? 'xs' : 'sm'}
      wrap
    >
      {options.map(option => {
        const isSelected = selectedValues.includes(option.value);
        return (
          <Touchable
            key={String(option.value)}
            role={isMultiple ? 'checkbox' : 'radio'}
            aria-checked={isSelected}
            hitSlop={spacing.xxs}
            onPress={() => onPress(option.value)}
            style={[
              styles.choice,
              background,
              options.length <= 4 && styles.wide,
              options.length > 5 && styles.narrow,
              isSelected && styles.selected,
            ]}
          >
            <Text
              variant="captionStrong"
              color={isSelected ? 'onAccent' : 'textSoft'}
              align="center"
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  choice: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: 6,
    paddingVertical: spacing.xs,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
  },
  // Seven weekdays fit one row of a 320-point screen.
  narrow: { minWidth: 36, paddingHorizontal: spacing.xxs },
  wide: { minWidth: 64 },
  selected: { backgroundColor: colors.accent, borderColor: colors.accent },
});

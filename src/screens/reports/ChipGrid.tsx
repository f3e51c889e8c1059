import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components';
import type { Option } from '../../components';
import { spacing } from '../../theme';

interface ChipGridProps<Value extends string> {
  /** The accessible name of the group. */
  label: string;
  columnCount: number;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Single-choice chips in columns of equal width. */
export function ChipGrid<Value extends string>({
  label,
  columnCount,
  options,
  value,
  onChange,
}: ChipGridProps<Value>): ReactElement {
  // Rounded down: three columns of 33.33…% can add up to more than a row.
  const width = `${Math.floor(100 / columnCount)}%` as const;
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {options.map(option => (
        <View key={option.value} style={[styles.cell, { width }]}>
          <Chip
            role="radio"
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -spacing.xs,
  },
  cell: { paddingHorizontal: spacing.xs },
});

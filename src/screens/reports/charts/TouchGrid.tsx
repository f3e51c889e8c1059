import { useRef } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { GestureResponderEvent } from 'react-native';

interface TouchGridProps {
  label: string;
  /** Describes the selected cell to a screen reader. */
  valueText: string;
  columnCount: number;
  rowCount?: number;
  /** Cells are numbered row by row. */
  selectedIndex: number;
  onSelect: (index: number) => void;
}

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

function clampIndex(index: number, count: number): number {
  return Math.min(Math.max(Math.floor(index), 0), count - 1);
}

/** Covers its parent and selects the cell under a tap or a drag: a chart's cells are too small to be buttons. */
export function TouchGrid({
  label,
  valueText,
  columnCount,
  rowCount = 1,
  selectedIndex,
  onSelect,
}: TouchGridProps): ReactElement {
  const size = useRef({ width: 1, height: 1 });
  const cellCount = columnCount * rowCount;

  function selectTouchedCell({ nativeEvent }: GestureResponderEvent): void {
    const { width, height } = size.current;
    const column = clampIndex(
      (nativeEvent.locationX / width) * columnCount,
      columnCount,
    );
    const row = clampIndex(
      (nativeEvent.locationY / height) * rowCount,
      rowCount,
    );
    onSelect(row * columnCount + column);
  }

  return (
    <View
      accessible
      role="slider"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={cellCount - 1}
      aria-valuenow={selectedIndex}
      aria-valuetext={valueText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        onSelect(
          clampIndex(
            selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1),
            cellCount,
          ),
        )
      }
      onLayout={({ nativeEvent }) => {
        size.current = nativeEvent.layout;
      }}
      onStartShouldSetResponder={() => true}
      onResponderGrant={selectTouchedCell}
      onResponderMove={selectTouchedCell}
      style={StyleSheet.absoluteFill}
    />
  );
}

import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Row, Stack, Text } from '../../../components';
import { applyOpacity, colors, spacing } from '../../../theme';
import { formatCount, moment } from '../../../utils';
import { selectHourRange } from '../../dashboard/hourRange';
import { formatHour, HOURS_PER_AXIS_LABEL } from './chartPoints';
import { TouchGrid } from './TouchGrid';

const ROW_HEIGHT = 22;
const WEEKDAY_WIDTH = 32;
const MIN_OPACITY = 0.16;

/** Adds up the rows of a heat map into 24 counts. */
export function sumByHour(heatMap: readonly (readonly number[])[]): number[] {
  return Array.from({ length: 24 }, (_, hour) =>
    heatMap.reduce((sum, row) => sum + (row[hour] ?? 0), 0),
  );
}

function formatWeekday(mondayOffset: number, pattern: string): string {
  return moment
    .utc()
    .isoWeekday(mondayOffset + 1)
    .format(pattern);
}

function getCellColor(count: number, highestCount: number): string {
  return count === 0
    ? colors.border
    : applyOpacity(
        colors.accent,
        MIN_OPACITY + ((1 - MIN_OPACITY) * count) / highestCount,
      );
}

/** `counts` has a row for each weekday, Monday first, and a column for each hour. */
export function HeatMap({
  counts,
}: {
  counts: readonly (readonly number[])[];
}): ReactElement {
  const [touchedIndex, setTouchedIndex] = useState<number>();
  const { start, end } = selectHourRange(sumByHour(counts));
  const columnCount = end - start;
  const rows = counts.map(row => row.slice(start, end));
  const cells = rows.flat();
  const highestCount = Math.max(...cells);
  const selectedIndex = touchedIndex ?? cells.indexOf(highestCount);
  const selectedCount = cells[selectedIndex] ?? 0;
  const hour = start + (selectedIndex % columnCount);
  const timeText = `${formatWeekday(Math.floor(selectedIndex / columnCount), 'dddd')}s ${formatHour(hour)}–${formatHour(hour + 1)}`;
  const countText = formatCount(selectedCount, 'visit');

  return (
    <Card>
      <Row aria-hidden justify="space-between" gap="xs" wrap>
        <Text variant="bodyStrong">{timeText}</Text>
        <Text variant="caption" color="textMuted">
          {selectedCount === highestCount
            ? `Busiest · ${countText}`
            : countText}
        </Text>
      </Row>
      <View style={styles.body}>
        <View aria-hidden style={styles.weekdays}>
          {rows.map((_, index) => (
            <Text
              key={index}
              variant="micro"
              color="textMuted"
              maxFontSizeMultiplier={1.2}
              style={styles.weekday}
            >
              {formatWeekday(index, 'ddd')}
            </Text>
          ))}
        </View>
        <Stack fill gap="xs">
          <View>
            {rows.map((row, rowIndex) => (
              <View key={rowIndex} style={styles.row}>
                {row.map((count, columnIndex) => (
                  <View
                    key={columnIndex}
                    style={[
                      styles.cell,
                      { backgroundColor: getCellColor(count, highestCount) },
                      rowIndex * columnCount + columnIndex === selectedIndex &&
                        styles.selectedCell,
                    ]}
                  />
                ))}
              </View>
            ))}
            <TouchGrid
              label="Visits by weekday and hour"
              valueText={`${timeText} · ${countText}`}
              columnCount={columnCount}
              rowCount={rows.length}
              selectedIndex={selectedIndex}
              onSelect={setTouchedIndex}
            />
          </View>
          <View aria-hidden style={styles.body}>
            {Array.from(
              { length: columnCount / HOURS_PER_AXIS_LABEL },
              (_, index) => (
                <Text
                  key={index}
                  variant="micro"
                  color="textMuted"
                  maxFontSizeMultiplier={1.2}
                  style={styles.hour}
                >
                  {formatHour(start + index * HOURS_PER_AXIS_LABEL)}
                </Text>
              ),
            )}
          </View>
        </Stack>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { flexDirection: 'row' },
  weekdays: { width: WEEKDAY_WIDTH },
  weekday: { height: ROW_HEIGHT, paddingTop: spacing.xxs },
  row: { flexDirection: 'row', height: ROW_HEIGHT },
  cell: { flex: 1, margin: 1.5, borderRadius: 4 },
  selectedCell: {
    outlineWidth: 1.5,
    outlineStyle: 'solid',
    outlineColor: colors.text,
  },
  hour: { flex: 1 },
});

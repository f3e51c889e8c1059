import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { Text } from '../../../components';
import {
  applyOpacity,
  colors,
  radii,
  spacing,
  typography,
} from '../../../theme';
import { roundUpAxisStep } from './chartPoints';
import type { ChartPoint } from './chartPoints';
import { TouchGrid } from './TouchGrid';

const SECTION_COUNT = 2;
const SECTION_HEIGHT = 56;
const AXIS_CHARACTER_WIDTH = 7;
const AXIS_LABEL_WIDTH = 48;
const MAX_BAR_WIDTH = 22;
const BAR_WIDTH_FRACTION = 0.68;
const DIMMED_OPACITY = 0.5;

interface ReportChartProps {
  label: string;
  points: readonly ChartPoint[];
  formatValue: (value: number) => string;
  /** Defaults to `formatValue`. */
  formatAxisValue?: (value: number) => string;
  /** The smallest distance between two lines of the vertical axis. */
  minimumStep?: number;
  /** Defaults to the highest bar. */
  initialIndex?: number;
}

function getBarColor(value: number, isSelected: boolean): string {
  const color = value < 0 ? colors.danger : colors.accent;
  return isSelected ? color : applyOpacity(color, DIMMED_OPACITY);
}

/** Bars with the value of the touched one. Give it a `key` that changes with the period. */
export function ReportChart({
  label,
  points,
  formatValue,
  formatAxisValue = formatValue,
  minimumStep = 1,
  initialIndex,
}: ReportChartProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(0);
  const [touchedIndex, setTouchedIndex] = useState(initialIndex);
  const values = points.map(point => point.value);
  const [lowest, highest] = [Math.min(0, ...values), Math.max(...values)];
  const selectedIndex =
    touchedIndex !== undefined && touchedIndex < points.length
      ? touchedIndex
      : values.indexOf(highest);
  const selected = points[selectedIndex];
  const valueText = selected
    ? `${selected.label} · ${formatValue(selected.value)}`
    : '';

  const step = roundUpAxisStep(
    Math.max(highest / SECTION_COUNT, -lowest / SECTION_COUNT, minimumStep),
  );
  const negativeSectionCount = Math.ceil(-lowest / step);
  const axisTexts = Array.from(
    { length: negativeSectionCount + SECTION_COUNT + 1 },
    (_, index) => formatAxisValue((index - negativeSectionCount) * step),
  );
  const axisWidth =
    Math.max(...axisTexts.map(text => text.length)) *
      AXIS_CHARACTER_WIDTH *
      fontScale +
    spacing.sm;
  const plotWidth = width - axisWidth;
  const columnWidth = plotWidth / points.length;
  const barWidth = Math.min(columnWidth * BAR_WIDTH_FRACTION, MAX_BAR_WIDTH);
  // BarChart applies initialSpacing twice, so the first margin is added to the axis instead.
  const barMargin = (columnWidth - barWidth) / 2;
  const selectedCenter = (selectedIndex + 0.5) * columnWidth;

  return (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <View aria-hidden style={[styles.tooltipRow, { marginLeft: axisWidth }]}>
        {/* The spacers keep the tooltip over the selected bar and inside the chart. */}
        <View style={{ flex: Math.max(selectedCenter, 0) }} />
        <View style={styles.tooltip}>
          <Text variant="label" testID="chart-value">
            {valueText}
          </Text>
        </View>
        <View style={{ flex: Math.max(plotWidth - selectedCenter, 0) }} />
      </View>
      <View
        style={{
          height:
            (SECTION_COUNT + negativeSectionCount) * SECTION_HEIGHT +
            spacing.base,
        }}
      >
        {plotWidth > 0 && (
          <View aria-hidden>
            <BarChart
              data={values.map((value, index) => ({
                value,
                frontColor: getBarColor(value, index === selectedIndex),
              }))}
              width={plotWidth - barMargin}
              height={SECTION_COUNT * SECTION_HEIGHT}
              barWidth={barWidth}
              spacing={2 * barMargin}
              initialSpacing={0}
              endSpacing={0}
              barBorderRadius={Math.min(barWidth / 2, 4)}
              maxValue={step * SECTION_COUNT}
              stepValue={step}
              noOfSections={SECTION_COUNT}
              negativeStepValue={step}
              mostNegativeValue={-step * negativeSectionCount}
              noOfSectionsBelowXAxis={negativeSectionCount}
              yAxisLabelTexts={axisTexts}
              yAxisLabelWidth={axisWidth + barMargin}
              yAxisTextStyle={styles.axisText}
              yAxisLabelContainerStyle={styles.axisTextContainer}
              yAxisThickness={0}
              xAxisColor={colors.borderStrong}
              rulesType="solid"
              rulesColor={colors.border}
              disablePress
              disableScroll
            />
          </View>
        )}
        <View style={[styles.plot, { left: axisWidth }]}>
          <TouchGrid
            label={label}
            valueText={valueText}
            columnCount={points.length}
            selectedIndex={selectedIndex}
            onSelect={setTouchedIndex}
          />
        </View>
      </View>
      <View aria-hidden style={styles.axisRow}>
        {plotWidth > 0 &&
          points.map(
            ({ axisLabel }, index) =>
              axisLabel && (
                <Text
                  key={index}
                  variant="micro"
                  color="textMuted"
                  align="center"
                  maxFontSizeMultiplier={1.1}
                  style={[
                    styles.axisLabel,
                    {
                      left:
                        axisWidth +
                        (index + 0.5) * columnWidth -
                        AXIS_LABEL_WIDTH / 2,
                    },
                  ]}
                >
                  {axisLabel}
                </Text>
              ),
          )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tooltipRow: { flexDirection: 'row' },
  tooltip: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.selected,
  },
  plot: { position: 'absolute', top: 0, right: 0, bottom: 0 },
  axisText: { fontSize: typography.micro.fontSize, color: colors.textMuted },
  axisTextContainer: { justifyContent: 'flex-start' },
  axisRow: { height: typography.micro.lineHeight },
  axisLabel: { position: 'absolute', width: AXIS_LABEL_WIDTH },
});

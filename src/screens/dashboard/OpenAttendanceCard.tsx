import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Dashboard } from '../../api';
import { Button, HeroCard, MiniBars, Row, Stack, Text } from '../../components';
import { useNavigateToTab } from '../../navigation/useNavigateToTab';
import { colors, radii } from '../../theme';
import { formatCount, useFormatters } from '../../utils';
import { selectHourRange } from './hourRange';

const AXIS_FRACTIONS = [0, 0.25, 0.5, 0.75, 1];

export function OpenAttendanceCard({
  dashboard,
}: {
  dashboard: Dashboard;
}): ReactElement {
  const navigateToTab = useNavigateToTab();
  const { formatNumber, getCurrentHour } = useFormatters();
  const { openAttendanceCount, checkInCount, checkInsByHour } = dashboard;
  const { start, end } = selectHourRange(checkInsByHour);
  const busiestHour = checkInsByHour.indexOf(Math.max(...checkInsByHour));

  return (
    <HeroCard>
      <Row align="flex-start">
        <Stack accessible fill gap="xxs">
          <Row gap="xs">
            <View style={styles.dot} />
            <Text variant="overline" color="accent">
              Inside now
            </Text>
          </Row>
          <Text variant="display" testID="open-attendance-count">
            {formatNumber(openAttendanceCount)}
          </Text>
          <Text
            variant="caption"
            color="textSoft"
          >{`${formatCount(checkInCount, 'check-in')} today`}</Text>
        </Stack>
        <Button
          size="small"
          icon={ScanLine}
          label="Check in"
          onPress={() =>
            navigateToTab('Attendance', { shouldFocusSearch: true })
          }
        />
      </Row>
      <Stack gap="xs">
        <MiniBars
          label={
            checkInCount === 0
              ? 'No check-ins yet today'
              : `Check-ins by hour, busiest at ${busiestHour}:00`
          }
          values={checkInsByHour.slice(start, end)}
          highlightedIndex={getCurrentHour() - start}
        />
        <Row aria-hidden gap="xs" justify="space-between">
          {AXIS_FRACTIONS.map(fraction => (
            <Text
              key={fraction}
              variant="micro"
              color="textSoft"
              maxFontSizeMultiplier={1.3}
            >{`${start + (end - start) * fraction}:00`}</Text>
          ))}
        </Row>
      </Stack>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  dot: {
    width: 6,
    height: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
});

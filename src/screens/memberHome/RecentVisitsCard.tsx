import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Row, Text } from '../../components';
import { applyOpacity, colors, radii, sizes, spacing } from '../../theme';
import { addDays, useFormatters } from '../../utils';
import { useStoredQuery } from './useStoredQuery';

const DAY_COUNT = 7;
// Covers four visits a day.
const ATTENDANCE_LIMIT = 4 * DAY_COUNT;

/** The last seven days at a glance. Opens the full list, which also shows a failure to load. */
export function RecentVisitsCard({
  memberId,
}: {
  memberId: string;
}): ReactElement {
  const navigation = useNavigation();
  const { getLocalDate, getToday } = useFormatters();
  const { currentData } = useStoredQuery('listAttendance', {
    memberId,
    limit: ATTENDANCE_LIMIT,
  });
  const today = getToday();
  const dates = Array.from({ length: DAY_COUNT }, (_, index) =>
    addDays(today, index + 1 - DAY_COUNT),
  );
  const attendanceDates = currentData?.items
    .map(attendance => getLocalDate(attendance.checkIn))
    .filter(date => dates.includes(date));

  return (
    <Card
      tone="coral"
      style={styles.card}
      onPress={() => navigation.navigate('Visits')}
    >
      <Row justify="space-between">
        <Text variant="bodyStrong" style={styles.label}>
          {attendanceDates ? (
            <>
              <Text color="coral">{attendanceDates.length}</Text>
              {attendanceDates.length === 1 ? ' visit' : ' visits'} in 7 days
            </>
          ) : (
            'Recent visits'
          )}
        </Text>
        <Row gap="xs" aria-hidden>
          {dates.map(date => (
            <View
              key={date}
              style={[
                styles.bar,
                attendanceDates?.includes(date) && styles.attended,
              ]}
            />
          ))}
        </Row>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.base,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
  bar: {
    width: 5,
    height: 9,
    borderRadius: radii.pill,
    backgroundColor: applyOpacity(colors.coral, 0.3),
  },
  attended: { height: 18, backgroundColor: colors.coral },
});

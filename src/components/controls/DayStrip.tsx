import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { formatDate } from '../../utils';
import type { CalendarDate } from '../../utils';
import { Row } from '../base/Stack';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';

interface DayStripProps {
  dates: readonly CalendarDate[];
  value: CalendarDate;
  today: CalendarDate;
  onChange: (date: CalendarDate) => void;
}

/** Picks one day of a week. */
export function DayStrip({
  dates,
  value,
  today,
  onChange,
}: DayStripProps): ReactElement {
  return (
    <Row role="radiogroup" aria-label="Day" gap="xs">
      {dates.map(date => {
        const isSelected = date === value;
        const dayColor = date === today ? 'accent' : 'text';
        return (
          <Touchable
            key={date}
            role="radio"
            aria-checked={isSelected}
            aria-label={formatDate(date, 'dddd D MMMM')}
            hitSlop={spacing.xxs}
            onPress={() => onChange(date)}
            style={[styles.day, isSelected && styles.selected]}
          >
            <Text
              variant="microStrong"
              color={isSelected ? 'onAccent' : 'textSoft'}
              maxFontSizeMultiplier={1.3}
            >
              {formatDate(date, 'ddd')}
            </Text>
            <Text
              variant="heading"
              color={isSelected ? 'onAccent' : dayColor}
              maxFontSizeMultiplier={1.3}
            >
              {formatDate(date, 'D')}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  day: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    minHeight: 62,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.accent },
});

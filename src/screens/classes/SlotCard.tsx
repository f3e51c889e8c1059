import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Slot } from '../../api';
import {
  Card,
  Pill,
  ProgressBar,
  Row,
  Stack,
  Text,
  Touchable,
  useIsNarrow,
} from '../../components';
import type { PillProps } from '../../components';
import {
  colors,
  getCategoryTone,
  radii,
  sizes,
  spacing,
  toneColors,
} from '../../theme';
import {
  countMinutesBetween,
  getFirstName,
  joinDetails,
  useFormatters,
} from '../../utils';
import { isSlotFull } from './slotStatus';

export interface SlotStatus {
  slot: Slot;
  pill?: PillProps;
  /** Greys out a slot that has ended or is cancelled. */
  isMuted?: boolean;
}

interface SlotItemProps extends SlotStatus {
  onPress: () => void;
  /** A button at the end, outside the item's own press target. A `SlotRow` leaves it out. */
  action?: ReactNode;
  hasBranchName?: boolean;
}

const PADDING = 14;

function describeSlot(slot: Slot, hasBranchName?: boolean): string {
  return joinDetails(
    getFirstName(slot.trainerName),
    slot.room,
    hasBranchName && slot.branchName,
  );
}

function ColorBar({
  slot,
  isMuted,
}: Pick<SlotItemProps, 'slot' | 'isMuted'>): ReactElement {
  const backgroundColor = isMuted
    ? colors.selected
    : toneColors[getCategoryTone(slot.name)];
  return <View style={[styles.bar, { backgroundColor }]} />;
}

function BookedCount({ slot }: { slot: Slot }): ReactElement {
  return (
    <Text variant="caption" color="textMuted">
      {`${slot.bookedCount}/${slot.capacity}`}
    </Text>
  );
}

function useSlotLabel({ slot, pill, hasBranchName }: SlotItemProps): string {
  const { formatTime } = useFormatters();
  return [
    `${slot.name} at ${formatTime(slot.startsAt)}`,
    describeSlot(slot, hasBranchName),
    slot.state !== 'cancelled' &&
      `${slot.bookedCount} of ${slot.capacity} booked`,
    pill?.label,
  ]
    .filter(Boolean)
    .join(', ');
}

/** A slot in a day's list. */
export function SlotCard(props: SlotItemProps): ReactElement {
  const { slot, onPress, pill, action, hasBranchName, isMuted } = props;
  const { formatTime } = useFormatters();
  const { fontScale } = useWindowDimensions();
  // A button or pill beside the name would squeeze it.
  const isStacked = useIsNarrow();
  const textColor = isMuted ? 'textMuted' : 'text';
  const meterTone = isSlotFull(slot) ? 'warning' : 'accent';
  return (
    <Card style={[styles.card, !isStacked && styles.oneRow]} testID="slot">
      <Touchable
        aria-label={useSlotLabel(props)}
        onPress={() => onPress()}
        style={styles.content}
      >
        <Stack gap="xxs" style={[styles.time, { width: 44 * fontScale }]}>
          <Text variant="bodyStrong" color={textColor}>
            {formatTime(slot.startsAt)}
          </Text>
          <Text variant="micro" color="textMuted">
            {`${countMinutesBetween(slot.startsAt, slot.endsAt)} min`}
          </Text>
        </Stack>
        <ColorBar slot={slot} isMuted={isMuted} />
        <Stack fill gap="xxs" align="flex-start">
          <Text variant="bodyStrong" color={textColor} numberOfLines={2}>
            {slot.name}
          </Text>
          <Text variant="caption" color="textMuted" numberOfLines={2}>
            {slot.cancellationReason ?? describeSlot(slot, hasBranchName)}
          </Text>
          {slot.state !== 'cancelled' && (
            <Row gap="sm" style={styles.spaced}>
              <ProgressBar
                fraction={slot.bookedCount / slot.capacity}
                tone={isMuted ? 'neutral' : meterTone}
                style={styles.meter}
              />
              <BookedCount slot={slot} />
            </Row>
          )}
          {isStacked && pill && !action && (
            <View style={styles.spaced}>
              <Pill {...pill} />
            </View>
          )}
        </Stack>
        {!isStacked && pill && !action && <Pill {...pill} />}
        {!pill && !action && (
          <ChevronRight size={sizes.icon} color={colors.textMuted} />
        )}
      </Touchable>
      {action ? (
        <View style={isStacked ? styles.stackedAction : styles.action}>
          {action}
        </View>
      ) : null}
    </Card>
  );
}

/** A slot in a week's list. */
export function SlotRow(props: SlotItemProps): ReactElement {
  const { slot, onPress, pill, hasBranchName, isMuted } = props;
  const { formatTime } = useFormatters();
  const { fontScale } = useWindowDimensions();
  const isStacked = useIsNarrow();
  const textColor = isMuted ? 'textMuted' : 'text';
  const status = (
    <>
      {pill && <Pill {...pill} />}
      {slot.state !== 'cancelled' && <BookedCount slot={slot} />}
    </>
  );
  return (
    <Touchable
      aria-label={useSlotLabel(props)}
      onPress={() => onPress()}
      style={[styles.content, styles.row]}
      testID="slot"
    >
      <Text
        variant="bodyStrong"
        color={textColor}
        style={{ width: 44 * fontScale }}
      >
        {formatTime(slot.startsAt)}
      </Text>
      <ColorBar slot={slot} isMuted={isMuted} />
      <Stack fill gap="xxs">
        <Text variant="bodyStrong" color={textColor} numberOfLines={2}>
          {slot.name}
        </Text>
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          {describeSlot(slot, hasBranchName)}
        </Text>
        {isStacked && (
          <Row wrap gap="sm">
            {status}
          </Row>
        )}
      </Stack>
      {!isStacked && (
        <Stack gap="xxs" align="flex-end">
          {status}
        </Stack>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  oneRow: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: PADDING,
  },
  row: { paddingVertical: 10 },
  time: { alignSelf: 'flex-start' },
  bar: { alignSelf: 'stretch', width: 3, borderRadius: radii.pill },
  spaced: { marginTop: spacing.xs },
  meter: { width: 64 },
  action: { marginLeft: -spacing.sm, paddingRight: PADDING },
  stackedAction: { paddingHorizontal: PADDING, paddingBottom: PADDING },
});

import { useEffect, useState } from 'react';
import type { PropsWithChildren, ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import type { DimensionValue } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { colors, radii, spacing } from '../../theme';
import { Row, Stack } from '../base/Stack';
import { CARD_PADDING } from '../display/Card';
import { ListGroup } from '../display/ListRow';

const PULSE_DURATION_MS = 800;
const TITLE_WIDTHS = ['55%', '40%', '62%', '48%'] as const;

/** Pulses the `SkeletonBlock`s inside it and announces them once as "Loading". */
export function Skeleton({ children }: PropsWithChildren): ReactElement {
  const isMotionReduced = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (isMotionReduced) {
      return undefined;
    }
    const fadeTo = (toValue: number): Animated.CompositeAnimation =>
      Animated.timing(opacity, {
        toValue,
        duration: PULSE_DURATION_MS,
        useNativeDriver: true,
      });
    const animation = Animated.loop(
      Animated.sequence([fadeTo(0.5), fadeTo(1)]),
    );
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.skeleton, { opacity }]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  height: number;
  width?: DimensionValue;
  radius?: number;
  /** Shares the width of a `Row` equally with its siblings. */
  fill?: boolean;
}

export function SkeletonBlock({
  height,
  width,
  radius = radii.card,
  fill,
}: SkeletonBlockProps): ReactElement {
  return (
    <View
      style={[
        styles.block,
        fill && styles.fill,
        { height, width, borderRadius: radius },
      ]}
    />
  );
}

export function ListSkeleton({
  rowCount = 6,
}: {
  rowCount?: number;
}): ReactElement {
  return (
    <Skeleton>
      <ListGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <Row key={index} style={styles.row}>
            <SkeletonBlock width={40} height={40} radius={radii.pill} />
            <Stack fill gap="sm">
              <SkeletonBlock
                width={TITLE_WIDTHS[index % TITLE_WIDTHS.length]}
                height={12}
              />
              <SkeletonBlock width="32%" height={10} />
            </Stack>
          </Row>
        ))}
      </ListGroup>
    </Skeleton>
  );
}

/** One block for each of `heights`, in place of a column of cards or fields. */
export function CardsSkeleton({
  heights = [140, 72, 200],
}: {
  heights?: readonly number[];
}): ReactElement {
  return (
    <Skeleton>
      {heights.map((height, index) => (
        <SkeletonBlock key={index} height={height} />
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
  block: { backgroundColor: colors.border },
  fill: { flex: 1 },
  row: { paddingHorizontal: CARD_PADDING, paddingVertical: spacing.md },
});

import type { ReactElement, ReactNode } from 'react';
import type { Slot } from '../../api';
import {
  HeroCard,
  ProgressRing,
  Row,
  Stack,
  Text,
  useIsNarrow,
} from '../../components';
import { joinDetails, useFormatters } from '../../utils';
import { formatSlotTime } from './slotStatus';

interface SlotHeroCardProps {
  slot: Slot;
  /** Makes the ring show who is present instead of how full the slot is. */
  presentCount?: number;
  /** A second line of details. */
  note?: string;
  children?: ReactNode;
}

export function SlotHeroCard({
  slot,
  presentCount,
  note,
  children,
}: SlotHeroCardProps): ReactElement {
  const { bookedCount, capacity } = slot;
  const isCancelled = slot.state === 'cancelled';
  // The ring would squeeze the name on a narrow screen, so its count joins the details.
  const isNarrow = useIsNarrow();
  const [count, total, unit] =
    presentCount === undefined
      ? [bookedCount, capacity, 'booked']
      : [presentCount, bookedCount, 'present'];
  const detailLines = [
    joinDetails(
      slot.room,
      !isCancelled && `${bookedCount} of ${capacity} booked`,
    ),
    joinDetails(
      isNarrow && presentCount !== undefined && `${presentCount} present`,
      note,
    ),
  ].filter(Boolean);
  return (
    <HeroCard>
      <Row>
        <Stack fill gap="xs">
          <Text variant="overline" color="accent">
            {formatSlotTime(slot, useFormatters())}
          </Text>
          <Text
            role="heading"
            variant={isNarrow ? 'subtitle' : 'title'}
            numberOfLines={3}
          >
            {slot.name}
          </Text>
          {detailLines.map(line => (
            <Text key={line} variant="caption" color="textSoft">
              {line}
            </Text>
          ))}
        </Stack>
        {!isCancelled && !isNarrow && (
          <ProgressRing fraction={count / total}>
            <Text variant="title" maxFontSizeMultiplier={1.15}>
              {count}
            </Text>
            <Text variant="micro" color="textSoft" maxFontSizeMultiplier={1.15}>
              {unit}
            </Text>
          </ProgressRing>
        )}
      </Row>
      {children}
    </HeroCard>
  );
}

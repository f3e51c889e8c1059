import type { Slot } from '../../api';
import type { PillProps } from '../../components';
import { joinDetails } from '../../utils';
import type { Formatters } from '../../utils';

export type SlotPhase = 'upcoming' | 'running' | 'ended' | 'cancelled';

/** The phase at `now`, so that a cached slot stays right as time passes. */
export function getSlotPhase(slot: Slot, now: number): SlotPhase {
  if (slot.state === 'cancelled') {
    return 'cancelled';
  }
  if (now < Date.parse(slot.startsAt)) {
    return 'upcoming';
  }
  return now < Date.parse(slot.endsAt) ? 'running' : 'ended';
}

export function isSlotOver(slot: Slot, now: number): boolean {
  const phase = getSlotPhase(slot, now);
  return phase === 'ended' || phase === 'cancelled';
}

export function isSlotFull(slot: Slot): boolean {
  return slot.bookedCount >= slot.capacity;
}

export function isPastCutoff(slot: Slot, now: number): boolean {
  return now > Date.parse(slot.cutoffAt);
}

/** An ended slot on whose roster nobody is marked present, and not everyone absent. */
export function isSlotUnmarked(slot: Slot, now: number): boolean {
  return (
    getSlotPhase(slot, now) === 'ended' &&
    slot.attendedCount === 0 &&
    slot.noShowCount < slot.bookedCount
  );
}

/** The status that the desk and trainers see on a slot, if any. */
export function getStaffSlotPill(
  slot: Slot,
  now: number,
): PillProps | undefined {
  switch (getSlotPhase(slot, now)) {
    case 'cancelled':
      return { label: 'Cancelled', tone: 'danger' };
    case 'running':
      return { label: 'On now' };
    case 'ended':
      return isSlotUnmarked(slot, now)
        ? { label: 'Not marked', tone: 'warning' }
        : { label: `${slot.attendedCount} came`, tone: 'neutral' };
    case 'upcoming':
      if (slot.waitlistCount > 0) {
        return { label: `${slot.waitlistCount} waiting`, tone: 'warning' };
      }
      return isSlotFull(slot) ? { label: 'Full', tone: 'warning' } : undefined;
  }
}

/** `Today · 10:00 – 10:45` */
export function formatSlotTime(
  slot: Slot,
  { formatRelativeDate, formatTime }: Formatters,
): string {
  return joinDetails(
    formatRelativeDate(slot.localDate),
    `${formatTime(slot.startsAt)} – ${formatTime(slot.endsAt)}`,
  );
}

import type { DeviceDirection, SyncState } from '../../api';
import type { Tone } from '../../theme';
import type { Formatters } from '../../utils';

export const DIRECTIONS: Record<
  DeviceDirection,
  { label: string; explanation: string }
> = {
  both: {
    label: 'In and out',
    explanation: 'The first punch checks a member in and the next one out.',
  },
  entry: { label: 'Entry only', explanation: 'Every punch is a check-in.' },
  exit: { label: 'Exit only', explanation: 'Every punch is a check-out.' },
};

interface SyncStateDescription {
  label: string;
  /** For the badge on a narrow screen. */
  shortLabel: string;
  tone: Tone;
  title: string;
  advice: string;
  /** The badge of a branch shows the state with the highest priority. */
  priority: number;
}

export const SYNC_STATES: Record<SyncState, SyncStateDescription> = {
  synced: {
    label: 'Synced',
    shortLabel: 'Synced',
    tone: 'accent',
    title: 'Connected',
    advice: 'Punches appear under Inside now as they happen.',
    priority: 0,
  },
  never_connected: {
    label: 'Not set up',
    shortLabel: 'Set up',
    tone: 'neutral',
    title: 'Waiting for the terminal',
    advice: 'Follow the steps below. This page updates when it connects.',
    priority: 1,
  },
  offline: {
    label: 'Offline',
    shortLabel: 'Offline',
    tone: 'warning',
    title: 'Not connected',
    advice:
      'Check its power and network. It keeps its punches and sends them when it is back.',
    priority: 2,
  },
  wrong_clock: {
    label: 'Wrong time',
    shortLabel: 'Fix',
    tone: 'danger',
    title: 'Its clock is wrong',
    advice:
      'Its last punch was not counted. Set the date and time on the terminal, then punch once.',
    priority: 3,
  },
  wrong_mode: {
    label: 'Wrong mode',
    shortLabel: 'Fix',
    tone: 'danger',
    title: 'In access-control mode',
    advice:
      'Its punches can’t be read. On the terminal, change the device type to T&A Push, then punch once.',
    priority: 4,
  },
  address_changed: {
    label: 'Needs approval',
    shortLabel: 'Approve',
    tone: 'danger',
    title: 'Connecting from a new address',
    advice:
      'Approve it if your router restarted or your internet line changed. Its punches wait until then.',
    priority: 5,
  },
};

/** `9:12` today, otherwise `9 Jan`. */
export function formatRecentInstant(
  instant: string,
  { formatShortDate, formatTime, getLocalDate, getToday }: Formatters,
): string {
  const date = getLocalDate(instant);
  return date === getToday() ? formatTime(instant) : formatShortDate(date);
}

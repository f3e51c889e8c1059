import { useNavigation } from '@react-navigation/native';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Device } from '../../api';
import { Pill, Touchable, useIsNarrow } from '../../components';
import type { PillProps } from '../../components';
import { useIsOffline } from '../../store';
import { sizes } from '../../theme';
import { useFormatters } from '../../utils';
import type { Formatters } from '../../utils';
import { formatRecentInstant, SYNC_STATES } from './deviceLabels';

const JUST_NOW_MS = 2 * 60_000;

/** Puts the most urgent state first and, among equals, the device heard from last. */
function compareUrgency(first: Device, second: Device): number {
  return (
    SYNC_STATES[second.syncState].priority -
      SYNC_STATES[first.syncState].priority ||
    Date.parse(second.lastSeenAt ?? second.createdAt) -
      Date.parse(first.lastSeenAt ?? first.createdAt)
  );
}

function describeSync(
  { syncState, lastSeenAt }: Device,
  isAppOffline: boolean,
  formatters: Formatters,
): PillProps {
  const { label, tone } = SYNC_STATES[syncState];
  if (!lastSeenAt || (syncState !== 'synced' && syncState !== 'offline')) {
    return { label, tone };
  }
  const time = formatRecentInstant(lastSeenAt, formatters);
  if (syncState === 'offline' || isAppOffline) {
    return { label: `Last sync ${time}`, tone: 'warning' };
  }
  const isRecent = Date.now() - Date.parse(lastSeenAt) < JUST_NOW_MS;
  return { label: `Synced ${isRecent ? 'just now' : time}`, tone };
}

/** The state of a branch's devices. Renders nothing when it has none. */
export function SyncBadge({
  devices,
}: {
  devices: readonly Device[];
}): ReactElement | null {
  const navigation = useNavigation();
  const formatters = useFormatters();
  const isAppOffline = useIsOffline();
  const isNarrow = useIsNarrow();
  const [device] = [...devices].sort(compareUrgency);
  if (device === undefined) {
    return null;
  }
  const pill = describeSync(device, isAppOffline, formatters);

  return (
    <Touchable
      aria-label={`${device.name}: ${pill.label}`}
      style={styles.target}
      onPress={() => navigation.navigate('Device', { deviceId: device.id })}
    >
      <Pill
        tone={pill.tone}
        label={isNarrow ? SYNC_STATES[device.syncState].shortLabel : pill.label}
        icon={FingerprintPattern}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});

import { useIsFocused } from '@react-navigation/native';
import { useListDevicesQuery } from '../../api';
import type { Device } from '../../api';
import type { QueryState } from '../../components';

// No live event says that a terminal has gone silent.
const POLL_INTERVAL_MS = 60_000;

/** The devices of `branchId`, or of all the user's branches. */
export function useDevices(branchId?: string): QueryState<Device[]> {
  const pollingInterval = useIsFocused() ? POLL_INTERVAL_MS : 0;
  const query = useListDevicesQuery(
    { branchId },
    { pollingInterval, skipPollingIfUnfocused: true },
  );
  return { ...query, currentData: query.currentData?.items };
}

/** `currentData` is null when the device has been removed. */
export function useDevice(deviceId: string): QueryState<Device | null> {
  const query = useDevices();
  const device = query.currentData?.find(({ id }) => id === deviceId);
  const isMissing = query.currentData !== undefined && !query.isFetching;
  return { ...query, currentData: device ?? (isMissing ? null : undefined) };
}

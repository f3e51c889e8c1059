import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import type { ReactElement } from 'react';
import type { Device } from '../../api';
import {
  EmptyState,
  QueryScreen,
  ScreenHeader,
  ScrollScreen,
} from '../../components';
import type { QueryState } from '../../components';

interface DeviceQueryScreenProps {
  /** The result of `useDevice`. */
  query: QueryState<Device | null>;
  children: (device: Device, refetch: () => unknown) => ReactElement;
}

/** Shows the loading, error and removed states of one device. */
export function DeviceQueryScreen({
  query,
  children,
}: DeviceQueryScreenProps): ReactElement {
  const header = <ScreenHeader title="Terminal" />;
  return (
    <QueryScreen query={query} header={header}>
      {device =>
        device ? (
          children(device, query.refetch)
        ) : (
          <ScrollScreen header={header}>
            <EmptyState
              icon={FingerprintPattern}
              title="This terminal was removed"
              message="The visits that it recorded are kept."
            />
          </ScrollScreen>
        )
      }
    </QueryScreen>
  );
}

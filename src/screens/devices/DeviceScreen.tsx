import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import type { Device } from '../../api';
import {
  Card,
  IconButton,
  KeyValueRow,
  ListGroup,
  ScreenHeader,
  ScrollScreen,
  SectionLabel,
} from '../../components';
import type { RootScreenProps } from '../../navigation/types';
import { useBranches, useCurrentUser } from '../../store';
import { useFormatters } from '../../utils';
import { DeviceActions } from './DeviceActions';
import { DIRECTIONS } from './deviceLabels';
import { DeviceQueryScreen } from './DeviceQueryScreen';
import { DeviceStatusCard } from './DeviceStatusCard';
import { SETUP_TITLE, SetupSteps } from './SetupSteps';
import { SetupStepsRow } from './SetupStepsRow';
import { useDevice } from './useDevices';

export function DeviceScreen({
  route,
}: RootScreenProps<'Device'>): ReactElement {
  return (
    <DeviceQueryScreen query={useDevice(route.params.deviceId)}>
      {(device, refetch) => (
        <DeviceDetails device={device} onRefresh={refetch} />
      )}
    </DeviceQueryScreen>
  );
}

function DeviceDetails({
  device,
  onRefresh,
}: {
  device: Device;
  onRefresh: () => unknown;
}): ReactElement {
  const navigation = useNavigation();
  const { formatDateTime } = useFormatters();
  const isAdmin = useCurrentUser().role === 'admin';
  const branch = useBranches().find(({ id }) => id === device.branchId);
  const { serialNumber, pinnedAddress, lastSeenAt } = device;
  const needsSetup = device.syncState === 'never_connected';

  return (
    <ScrollScreen
      onRefresh={onRefresh}
      header={
        <ScreenHeader
          title={device.name}
          subtitle={branch?.name}
          actions={
            isAdmin && (
              <IconButton
                icon={Pencil}
                label="Edit terminal"
                onPress={() =>
                  navigation.navigate('DeviceForm', { deviceId: device.id })
                }
              />
            )
          }
        />
      }
    >
      <DeviceStatusCard device={device} />
      {needsSetup && (
        <>
          <SectionLabel title={SETUP_TITLE} />
          <SetupSteps device={device} />
        </>
      )}
      <Card>
        {lastSeenAt && (
          <KeyValueRow label="Last sync" value={formatDateTime(lastSeenAt)} />
        )}
        <KeyValueRow
          label="Direction"
          value={DIRECTIONS[device.direction].label}
        />
        {serialNumber && (
          <KeyValueRow label="Serial number" value={serialNumber} />
        )}
        {pinnedAddress && (
          <KeyValueRow label="Approved address" value={pinnedAddress} />
        )}
      </Card>
      {!needsSetup && (
        <ListGroup>
          <SetupStepsRow device={device} />
        </ListGroup>
      )}
      {isAdmin && <DeviceActions device={device} />}
    </ScrollScreen>
  );
}

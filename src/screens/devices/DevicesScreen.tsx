import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import { useCallback } from 'react';
import type { ReactElement } from 'react';
import type { Device } from '../../api';
import {
  convertQueryToList,
  EmptyState,
  Fab,
  IconTile,
  ListRow,
  Pill,
  QueryList,
  Screen,
  ScreenHeader,
  SectionLabel,
} from '../../components';
import type { RootScreenProps } from '../../navigation/types';
import { useBranches, useCurrentUser } from '../../store';
import { DIRECTIONS, SYNC_STATES } from './deviceLabels';
import { useDevices } from './useDevices';

export function DevicesScreen({
  navigation,
}: RootScreenProps<'Devices'>): ReactElement {
  const branches = useBranches();
  const isAdmin = useCurrentUser().role === 'admin';
  const list = convertQueryToList(useDevices(), devices =>
    branches.flatMap(branch =>
      devices
        .filter(device => device.branchId === branch.id)
        .map(device => ({ ...device, branchName: branch.name })),
    ),
  );
  const addAction = {
    label: 'Add terminal',
    onPress: () => navigation.navigate('DeviceForm'),
  };

  const renderDevice = useCallback(
    (device: Device) => {
      const { label, tone } = SYNC_STATES[device.syncState];
      return (
        <ListRow
          title={device.name}
          subtitle={DIRECTIONS[device.direction].label}
          leading={<IconTile icon={FingerprintPattern} tone={tone} />}
          trailing={<Pill label={label} tone={tone} />}
          onPress={() => navigation.navigate('Device', { deviceId: device.id })}
        />
      );
    },
    [navigation],
  );

  return (
    <Screen header={<ScreenHeader title="Terminals" />}>
      <QueryList
        list={list}
        hasFab={isAdmin}
        getKey={device => device.id}
        getSectionKey={device => device.branchId}
        renderSectionHeader={device => (
          <SectionLabel title={device.branchName} />
        )}
        renderItem={renderDevice}
        empty={
          <EmptyState
            icon={FingerprintPattern}
            title="No terminals yet"
            message={
              isAdmin
                ? 'Connect a fingerprint or face terminal, and members check themselves in.'
                : 'The owner can connect a fingerprint or face terminal here.'
            }
            action={isAdmin ? addAction : undefined}
          />
        }
      />
      {isAdmin && Boolean(list.items?.length) && <Fab {...addAction} />}
    </Screen>
  );
}

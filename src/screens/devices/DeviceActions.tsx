import { useNavigation } from '@react-navigation/native';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import KeyRound from 'lucide-react-native/icons/key-round';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import type { ReactElement } from 'react';
import {
  getErrorMessage,
  useRemoveDeviceMutation,
  useRotateDeviceKeyMutation,
} from '../../api';
import type { Device } from '../../api';
import {
  ConfirmSheet,
  IconHalo,
  IconTile,
  ListGroup,
  ListRow,
  useToast,
} from '../../components';
import { DeviceKeySheet } from './DeviceKeySheet';

/** What only an admin may do with a device. */
export function DeviceActions({ device }: { device: Device }): ReactElement {
  const navigation = useNavigation();
  const toast = useToast();
  const [openSheet, setOpenSheet] = useState<'rotate' | 'remove' | null>(null);
  const [rotate, rotation] = useRotateDeviceKeyMutation();
  const [remove, removal] = useRemoveDeviceMutation();
  const { id, name } = device;

  function closeSheet(): void {
    setOpenSheet(null);
    rotation.reset();
    removal.reset();
  }

  async function rotateKey(): Promise<void> {
    const { error } = await rotate({ id });
    if (!error) {
      setOpenSheet(null);
    }
  }

  async function removeDevice(): Promise<void> {
    const { error } = await remove({ id });
    if (!error) {
      setOpenSheet(null);
      toast.showSuccess(`${name} removed`);
      navigation.goBack();
    }
  }

  return (
    <>
      <ListGroup>
        <ListRow
          title="Punches not counted"
          subtitle="Wrong time or unreadable"
          leading={<IconTile icon={ClockAlert} tone="warning" />}
          onPress={() =>
            navigation.navigate('RejectedPunches', {
              deviceId: id,
              deviceName: name,
            })
          }
        />
        {device.serialNumber === null && (
          <ListRow
            title="Replace key"
            leading={<IconTile icon={KeyRound} tone="info" />}
            hasChevron={false}
            onPress={() => setOpenSheet('rotate')}
          />
        )}
        <ListRow
          title="Remove terminal"
          titleColor="danger"
          leading={<IconTile icon={Trash} tone="danger" />}
          hasChevron={false}
          onPress={() => setOpenSheet('remove')}
        />
      </ListGroup>
      <ConfirmSheet
        isVisible={openSheet === 'rotate'}
        illustration={<IconHalo icon={KeyRound} tone="info" />}
        title="Replace the key?"
        message={`${name} stops recording visits until it has the new key.`}
        confirmLabel="Create new key"
        isLoading={rotation.isLoading}
        errorMessage={rotation.error && getErrorMessage(rotation.error)}
        onConfirm={rotateKey}
        onClose={closeSheet}
      />
      <ConfirmSheet
        isVisible={openSheet === 'remove'}
        isDestructive
        illustration={<IconHalo icon={Trash} tone="danger" />}
        title={`Remove ${name}?`}
        message="Its punches are refused from now on, including any that it has not sent yet. Past visits are kept."
        confirmLabel="Remove"
        isLoading={removal.isLoading}
        errorMessage={removal.error && getErrorMessage(removal.error)}
        onConfirm={removeDevice}
        onClose={closeSheet}
      />
      {rotation.data?.deviceKey && (
        <DeviceKeySheet
          deviceKey={rotation.data.deviceKey}
          onHidden={rotation.reset}
        />
      )}
    </>
  );
}

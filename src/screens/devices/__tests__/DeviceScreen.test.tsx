import { screen } from '@testing-library/react-native';
import type { Device } from '../../../api';
import {
  buildPage,
  buildUser,
  createFakeApi,
  pressButton,
  renderScreen,
} from '../../../test-utils';
import { buildDevice } from '../../../test-utils/deviceFixtures';
import { DeviceScreen } from '../DeviceScreen';

const keyDevice = buildDevice({ serialNumber: null, pinnedAddress: null });

function renderDevice(device: Device, role: 'admin' | 'staff' = 'admin') {
  const api = createFakeApi({
    listDevices: buildPage([device]),
    approveDeviceAddress: device,
    rotateDeviceKey: { ...device, deviceKey: 'key-2' },
    removeDevice: '',
  });
  return renderScreen(DeviceScreen, {
    api,
    user: buildUser({ role }),
    params: { deviceId: device.id },
  });
}

it('lets staff approve a new address', async () => {
  const { api } = await renderDevice(
    buildDevice({
      syncState: 'address_changed',
      pendingAddress: '203.0.113.2',
    }),
    'staff',
  );

  await pressButton('Approve 203.0.113.2');

  expect(await screen.findByText(/^Approved\./)).toBeOnTheScreen();
  expect(api.getRequests('approveDeviceAddress')[0].body).toEqual({
    address: '203.0.113.2',
  });
});

it('hides the admin actions from staff', async () => {
  await renderDevice(keyDevice, 'staff');

  await screen.findByText('Connected');

  expect(screen.queryByText('Remove terminal')).toBeNull();
});

it('shows the new key after a confirmed rotation', async () => {
  await renderDevice(keyDevice);

  await pressButton('Replace key');
  await pressButton('Create new key');

  expect(await screen.findByText('key-2')).toBeOnTheScreen();
});

it('asks before removing the device', async () => {
  const { api } = await renderDevice(keyDevice);

  await pressButton('Remove terminal');
  expect(api.getRequests('removeDevice')).toHaveLength(0);
  await pressButton('Remove');

  expect(await screen.findByText('Front door removed')).toBeOnTheScreen();
});

it('says that a missing device was removed', async () => {
  await renderScreen(DeviceScreen, { params: { deviceId: keyDevice.id } });

  expect(await screen.findByText(/was removed/)).toBeOnTheScreen();
});

import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { Device } from '../../../api';
import {
  buildId,
  buildPage,
  buildUser,
  createErrorReply,
  createFakeApi,
  pressButton,
  renderScreen,
  renderWithProviders,
  TEST_BRANCH,
  TEST_NOW,
} from '../../../test-utils';
import type { FakeHandlers } from '../../../test-utils';
import { buildDevice } from '../../../test-utils/deviceFixtures';
import { DeviceFormScreen } from '../DeviceFormScreen';
import { DeviceScreen } from '../DeviceScreen';
import { listAdmsSteps } from '../setupInstructions';
import { SyncBadge } from '../SyncBadge';

const keyDevice = buildDevice({ serialNumber: null, pinnedAddress: null });

beforeEach(() => jest.setSystemTime(TEST_NOW));

describe('SyncBadge', () => {
  const lastSeenAt = '2027-01-09T15:00:00Z';

  it.each<[string, Partial<Device>]>([
    ['Synced just now', {}],
    ['Synced 9 Jan', { lastSeenAt }],
    ['Last sync 9 Jan', { syncState: 'offline', lastSeenAt }],
    ['Not set up', { syncState: 'never_connected', lastSeenAt: null }],
    ['Wrong mode', { syncState: 'wrong_mode' }],
  ])('reads "%s"', async (label, overrides) => {
    await renderWithProviders(<SyncBadge devices={[buildDevice(overrides)]} />);

    expect(screen.getByText(label)).toBeOnTheScreen();
  });

  it('opens the device with the most urgent state', async () => {
    const urgent = buildDevice({
      id: buildId(2),
      syncState: 'address_changed',
    });
    const { onNavigate } = await renderWithProviders(
      <SyncBadge devices={[buildDevice(), urgent]} />,
    );

    await pressButton('Front door: Needs approval');

    expect(onNavigate.mock.lastCall[0].payload).toMatchObject({
      name: 'Device',
      params: { deviceId: urgent.id },
    });
  });
});

describe('DeviceFormScreen', () => {
  async function renderForm(handlers: FakeHandlers = {}) {
    const api = createFakeApi(handlers);
    const context = await renderScreen(DeviceFormScreen, { api });
    fireEvent.changeText(screen.getByLabelText('Name'), 'Front door');
    return context;
  }

  async function saveSerialNumber(text: string) {
    fireEvent.changeText(screen.getByLabelText('Serial number'), text);
    await pressButton('Save terminal');
  }

  async function saveKeyDevice() {
    fireEvent.press(screen.getByText('Other'));
    await pressButton('Save terminal');
  }

  it('registers a serial number and opens the set-up steps', async () => {
    const { api, onNavigate } = await renderForm({
      createDevice: { ...buildDevice(), deviceKey: null },
    });

    await saveSerialNumber(' CQZ7 ');

    await waitFor(() => expect(onNavigate).toHaveBeenCalled());
    expect(api.getRequests('createDevice')[0].body).toMatchObject({
      branchId: TEST_BRANCH.id,
      serialNumber: 'CQZ7',
      direction: 'both',
    });
  });

  it('requires a serial number', async () => {
    await renderForm();

    await saveSerialNumber('');

    expect(await screen.findByText(/Enter the serial/)).toBeOnTheScreen();
  });

  it('shows a registered serial number beside its field', async () => {
    await renderForm({
      createDevice: createErrorReply(422, 'invalid_field', {
        serialNumber: 'is already registered',
      }),
    });

    await saveSerialNumber('CQZ7');

    expect(await screen.findByText(/already registered/)).toBeOnTheScreen();
  });

  it('shows the key of a device without a serial number', async () => {
    await renderForm({ createDevice: { ...keyDevice, deviceKey: 'key-1' } });

    await saveKeyDevice();

    expect(await screen.findByText('key-1')).toBeOnTheScreen();
  });

  it('replaces a key that was lost with the first reply', async () => {
    await renderForm({
      createDevice: { ...keyDevice, deviceKey: null },
      rotateDeviceKey: { ...keyDevice, deviceKey: 'key-2' },
    });

    await saveKeyDevice();

    expect(await screen.findByText('key-2')).toBeOnTheScreen();
  });
});

describe('DeviceScreen', () => {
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
});

it.each([
  ['https://gym.example.com:8443/api', 'gym.example.com', '80'],
  ['http://192.168.1.20:8080', '192.168.1.20', '8080'],
])('derives the ADMS settings from %s', (serverUrl, host, port) => {
  expect(listAdmsSteps(serverUrl)[1].settings).toEqual(
    expect.arrayContaining([
      { label: 'Server address', value: host },
      { label: 'Server port', value: port },
    ]),
  );
});

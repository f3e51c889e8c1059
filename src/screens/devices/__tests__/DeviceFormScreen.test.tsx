import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  createErrorReply,
  createFakeApi,
  pressButton,
  renderScreen,
  TEST_BRANCH,
} from '../../../test-utils';
import type { FakeHandlers } from '../../../test-utils';
import { buildDevice } from '../../../test-utils/deviceFixtures';
import { DeviceFormScreen } from '../DeviceFormScreen';

const keyDevice = buildDevice({ serialNumber: null, pinnedAddress: null });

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

it('registers the trimmed serial number at the selected branch', async () => {
  const { api } = await renderForm({
    createDevice: { ...buildDevice(), deviceKey: null },
  });

  await saveSerialNumber(' CQZ7 ');

  await screen.findByText('Terminal added');
  expect(api.getRequests('createDevice')[0].body).toMatchObject({
    branchId: TEST_BRANCH.id,
    serialNumber: 'CQZ7',
    direction: 'both',
  });
});

it('opens the new device after saving it', async () => {
  const { onNavigate } = await renderForm({
    createDevice: { ...buildDevice(), deviceKey: null },
  });

  await saveSerialNumber('CQZ7');

  await waitFor(() =>
    expect(onNavigate.mock.lastCall[0].payload.name).toBe('Device'),
  );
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

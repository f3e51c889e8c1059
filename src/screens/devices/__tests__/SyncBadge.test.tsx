import { screen } from '@testing-library/react-native';
import type { Device } from '../../../api';
import {
  buildId,
  pressButton,
  renderWithProviders,
  TEST_NOW,
} from '../../../test-utils';
import { buildDevice } from '../../../test-utils/deviceFixtures';
import { SyncBadge } from '../SyncBadge';

beforeEach(() => jest.setSystemTime(TEST_NOW));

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

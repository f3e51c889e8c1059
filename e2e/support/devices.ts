import type {
  CreateDeviceRequest,
  DeviceWithKey,
} from '../../src/api/generated/endpoints';
import { createApiClient } from './apiClient';
import type { TestGym } from './gym';

export function createDevice(
  gym: TestGym,
  overrides: Partial<CreateDeviceRequest> = {},
): Promise<DeviceWithKey> {
  return gym.api.post('/devices', {
    branchId: gym.branchId,
    name: 'Front door',
    ...overrides,
  });
}

export function postPunch(
  { deviceKey }: Pick<DeviceWithKey, 'deviceKey'>,
  biometricId: string,
): Promise<void> {
  return createApiClient().post('/device/punch', {
    deviceKey,
    biometricId,
    timestamp: new Date().toISOString(),
  });
}

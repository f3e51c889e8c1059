import type { Device, UnmatchedPunch } from '../api';
import { TEST_NOW } from './memberFixtures';
import { buildId, TEST_BRANCH } from './sessionFixtures';

export function buildDevice(overrides: Partial<Device> = {}): Device {
  return {
    id: buildId(9001),
    branchId: TEST_BRANCH.id,
    name: 'Front door',
    direction: 'both',
    serialNumber: 'CQZ7232460001',
    pinnedAddress: '203.0.113.1',
    pendingAddress: null,
    lastSeenAt: TEST_NOW.toISOString(),
    createdAt: '2027-01-01T00:00:00Z',
    syncState: 'synced',
    ...overrides,
  };
}

export function buildUnmatchedPunch(
  overrides: Partial<UnmatchedPunch> = {},
): UnmatchedPunch {
  return {
    branchId: TEST_BRANCH.id,
    biometricId: '99',
    punchCount: 2,
    lastPunchedAt: TEST_NOW.toISOString(),
    isIgnored: false,
    ...overrides,
  };
}

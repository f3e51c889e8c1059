import type { CurrentBranch, CurrentGym, CurrentUser } from '../store';

export const TEST_TOKENS = { accessToken: 'access', refreshToken: 'refresh' };

/** Returns a fixed UUID for `index`. Response validation refuses other strings as ids. */
export function buildId(index: number): string {
  return `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
}

export const TEST_BRANCH: CurrentBranch = {
  id: buildId(9001),
  name: 'Riverside',
};

export function buildGym(overrides: Partial<CurrentGym> = {}): CurrentGym {
  return {
    id: buildId(9002),
    name: 'Ironworks Gym',
    currency: 'USD',
    timezone: 'America/New_York',
    countryCode: 'US',
    address: null,
    taxId: null,
    taxRate: null,
    receiptPrefix: 'IRON',
    reminderLeadDays: 3,
    cancelCutoffHours: 2,
    autoCheckOutHours: 4,
    createdAt: '2026-01-05T14:00:00Z',
    ...overrides,
  };
}

export function buildUser(overrides: Partial<CurrentUser> = {}): CurrentUser {
  return {
    id: buildId(9003),
    name: 'Nadia Silva',
    role: 'admin',
    gym: buildGym(),
    branches: [TEST_BRANCH],
    email: 'nadia@example.com',
    members: [],
    gymUsers: [],
    ...overrides,
  };
}

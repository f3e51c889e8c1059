export * from './createFakeApi';
export * from './createFakeServices';
export * from './createTestStore';
export * from './memberFixtures';
export * from './renderWithProviders';
export * from './sessionFixtures';

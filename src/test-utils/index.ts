export * from './createFakeApi';
export * from './createFakeServices';
export * from './createTestStore';
export * from './deskFixtures';
export * from './memberFixtures';
export * from './pressButton';
export * from './renderWithProviders';
export * from './sessionFixtures';

export { expect } from '@playwright/test';
export * from './apiClient';
export * from './app';
export * from './capture';
export * from './demoAccounts';
export * from './deskSteps';
export * from './fixtures';
export * from './gym';
export * from './networkStates';

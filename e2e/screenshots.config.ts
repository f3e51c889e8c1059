import { defineConfig } from '@playwright/test';
import { createConfig } from './support/createConfig';

export default defineConfig(
  createConfig({
    directory: 'screenshots',
    hasDemoData: true,
    deviceScaleFactor: 2,
  }),
  // The specs share the demo accounts, and a new code cancels the previous one.
  { workers: 1 },
);

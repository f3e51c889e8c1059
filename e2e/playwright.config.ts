import { defineConfig } from '@playwright/test';
import { createConfig } from './support/createConfig';

export default defineConfig(
  createConfig({
    directory: 'tests',
    hasDemoData: false,
    deviceScaleFactor: 1,
  }),
  { fullyParallel: true },
);

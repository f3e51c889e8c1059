import { defineConfig } from '@playwright/test';
import { createConfig } from './support/createConfig';

// Vite inherits this. Only a development build logs the warnings of React and react-native-web.
process.env.NODE_ENV = 'development';

export default defineConfig(
  createConfig({
    directory: 'screenshots',
    hasDemoData: true,
    deviceScaleFactor: 2,
  }),
  { fullyParallel: true },
);

import path from 'node:path';
import type { PlaywrightTestConfig } from '@playwright/test';
import {
  buildDatabaseUrl,
  findChromium,
  PREVIEW_PORT,
  PREVIEW_URL,
  ROOT_DIRECTORY,
  SERVER_PORT,
  SERVER_URL,
} from './environment';

const SERVER_COMMAND =
  process.env.E2E_SERVER ?? 'cargo run --quiet --example frontrack-dev --';
// Long enough for cargo to compile the server from nothing.
const SERVER_START_TIMEOUT_MS = 30 * 60_000;
const PREVIEW_START_TIMEOUT_MS = 5 * 60_000;

export const PHONE_VIEWPORT = { width: 390, height: 844 };

interface SuiteOptions {
  /** The directory under e2e/, and the suffix of the suite's database name. */
  directory: string;
  hasDemoData: boolean;
  deviceScaleFactor: number;
}

/** Runs a build of the preview against the development server on its own database. */
export function createConfig({
  directory,
  hasDemoData,
  deviceScaleFactor,
}: SuiteOptions): PlaywrightTestConfig {
  const serverFlags = [
    process.env.E2E_KEEP_DATA ? '' : '--reset',
    hasDemoData ? '' : '--no-demo',
  ].join(' ');
  const viteFlags = `--config dev/vite.config.mts --outDir ../build/preview-${PREVIEW_PORT} --logLevel error`;

  return {
    testDir: path.join(ROOT_DIRECTORY, 'e2e', directory),
    outputDir: path.join(ROOT_DIRECTORY, 'test-results', directory),
    forbidOnly: Boolean(process.env.CI),
    reporter: 'list',
    timeout: 90_000,
    expect: { timeout: 15_000 },
    use: {
      baseURL: PREVIEW_URL,
      viewport: PHONE_VIEWPORT,
      deviceScaleFactor,
      locale: 'en-US',
      timezoneId: 'America/New_York',
      actionTimeout: 15_000,
      screenshot: 'only-on-failure',
      contextOptions: { reducedMotion: 'reduce' },
      launchOptions: { executablePath: findChromium() },
    },
    webServer: [
      {
        name: 'server',
        command: `${SERVER_COMMAND} serve ${serverFlags}`,
        cwd: path.join(ROOT_DIRECTORY, 'server'),
        env: {
          DATABASE_URL: buildDatabaseUrl(directory),
          BIND_ADDRESS: `127.0.0.1:${SERVER_PORT}`,
          RUST_LOG: 'error',
        },
        url: `${SERVER_URL}/health`,
        timeout: SERVER_START_TIMEOUT_MS,
      },
      {
        name: 'preview',
        command: `npx vite build ${viteFlags} && npx vite preview ${viteFlags} --host 127.0.0.1 --port ${PREVIEW_PORT} --strictPort`,
        cwd: ROOT_DIRECTORY,
        env: { VITE_API_URL: SERVER_URL },
        url: PREVIEW_URL,
        timeout: PREVIEW_START_TIMEOUT_MS,
      },
    ],
  };
}

import { existsSync } from 'node:fs';
import path from 'node:path';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const MACOS_CHROMIUM = '/Applications/Chromium.app/Contents/MacOS/Chromium';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const SERVER_PORT = Number(process.env.E2E_PORT ?? 8180);
export const PREVIEW_PORT = SERVER_PORT + 1;
export const SERVER_URL = `http://127.0.0.1:${SERVER_PORT}`;
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;

/** Takes only the server from DATABASE_URL: the run resets the database that it is given. */
export function buildDatabaseUrl(suffix: string): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgres://localhost');
  url.pathname = `/${process.env.E2E_DATABASE ?? 'frontrack'}_e2e_${suffix}`;
  return url.href;
}

export function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = CHROMIUM_NAMES.flatMap(name =>
    directories.map(directory => path.join(directory, name)),
  );
  const executablePath =
    process.env.CHROMIUM_PATH ??
    [...candidates, MACOS_CHROMIUM].find(existsSync);
  if (executablePath === undefined) {
    throw new Error(
      'Chromium is not on PATH. Install it or set CHROMIUM_PATH.',
    );
  }
  return executablePath;
}

// Starts the development server, Metro and the browser preview.
import { connect } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { fetchDemoAccounts } from '../devServerApi';
import { ProcessGroup } from './processGroup.mts';

const HOST = '127.0.0.1';
const POLL_INTERVAL_MS = 250;
const CONNECT_TIMEOUT_MS = 3000;

const {
  DATABASE_URL = 'postgres://localhost/frontrack_dev',
  SERVER_HOST = HOST,
  SERVER_PORT = '8080',
  METRO_PORT = '8081',
  PREVIEW_PORT = '5173',
} = process.env;
const serverUrl = `http://${SERVER_HOST === '0.0.0.0' ? HOST : SERVER_HOST}:${SERVER_PORT}`;

function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

function isListening(host: string, port: string): Promise<boolean> {
  return new Promise(resolve => {
    const socket = connect({
      host,
      port: Number(port),
      timeout: CONNECT_TIMEOUT_MS,
    });
    const settle = (isConnected: boolean): void => {
      socket.destroy();
      resolve(isConnected);
    };
    socket.on('connect', () => settle(true));
    socket.on('error', () => settle(false));
    socket.on('timeout', () => settle(false));
  });
}

/** Fails before a compilation of minutes. The server itself checks a socket URL. */
async function checkDatabase(): Promise<void> {
  const url = URL.parse(DATABASE_URL);
  if (!url?.hostname || url.hostname.includes('%')) {
    return;
  }
  const port = url.port || '5432';
  if (!(await isListening(url.hostname.replace(/^\[|\]$/g, ''), port))) {
    exitWithError(
      `PostgreSQL cannot be reached at ${url.hostname}:${port}.\n` +
        'Start it, or set DATABASE_URL, for example to postgres://user:password@localhost:5432/frontrack_dev',
    );
  }
}

async function checkPorts(ports: Record<string, string>): Promise<void> {
  for (const [variable, port] of Object.entries(ports)) {
    if (await isListening(HOST, port)) {
      exitWithError(`Port ${port} is in use. Set ${variable} to another port.`);
    }
  }
}

async function printSummary(): Promise<void> {
  const accounts = await fetchDemoAccounts(serverUrl);
  const emailWidth = Math.max(...accounts.map(({ email }) => email.length));
  console.log(`
Frontrack is running. Ctrl-C stops it.

  Preview  http://${HOST}:${PREVIEW_PORT}
  API      ${serverUrl}
  Metro    http://${HOST}:${METRO_PORT}  (then npm run android, or npm run ios)

Demo accounts. Their one-time codes appear here and beside the preview.

${accounts.map(({ email, label }) => `  ${email.padEnd(emailWidth)}  ${label}`).join('\n')}
`);
}

const { values: flags } = parseArgs({
  options: { reset: { type: 'boolean' } },
});
await checkDatabase();
await checkPorts({ SERVER_PORT, METRO_PORT, PREVIEW_PORT });

const group = new ProcessGroup();
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, () => group.stopProcesses());
}

console.log(
  'Starting. The first run compiles the server and seeds the demo gym, which takes several minutes.',
);
group.startProcess({
  name: 'server',
  executable: 'cargo',
  args: [
    'run',
    '--example',
    'frontrack-dev',
    '--',
    'serve',
    ...(flags.reset ? ['--reset'] : []),
  ],
  cwd: 'server',
  env: { DATABASE_URL, BIND_ADDRESS: `${SERVER_HOST}:${SERVER_PORT}` },
});
group.startProcess({
  name: 'metro',
  executable: 'node_modules/.bin/react-native',
  args: ['start', '--port', METRO_PORT, '--no-interactive'],
});
group.startProcess({
  name: 'preview',
  executable: 'node_modules/.bin/vite',
  args: [
    '--config',
    'dev/vite.config.mts',
    '--host',
    HOST,
    '--port',
    PREVIEW_PORT,
    '--strictPort',
    '--logLevel',
    'warn',
  ],
  env: { VITE_API_URL: serverUrl },
});

async function isReady(): Promise<boolean> {
  const results = await Promise.all([
    isListening(new URL(serverUrl).hostname, SERVER_PORT),
    isListening(HOST, METRO_PORT),
    isListening(HOST, PREVIEW_PORT),
  ]);
  return results.every(Boolean);
}

while (!group.isStopping && !(await isReady())) {
  await sleep(POLL_INTERVAL_MS);
}
if (!group.isStopping) {
  await printSummary().catch(error => {
    group.stopProcesses();
    throw error;
  });
}

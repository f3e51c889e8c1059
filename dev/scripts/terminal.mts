// Plays an ADMS terminal against the development server on this computer.
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';

const POLL_INTERVAL_MS = 10_000;
const SERVER_URL = `http://127.0.0.1:${Number(process.env.SERVER_PORT ?? 8080)}`;

const {
  values: { serial },
  positionals: biometricIds,
} = parseArgs({
  allowPositionals: true,
  options: { serial: { type: 'string', default: 'DEMO7232460001' } },
});

async function sendRequest(
  route: string,
  parameters: Record<string, string> = {},
  body?: string,
): Promise<string> {
  const query = new URLSearchParams({ SN: serial, ...parameters });
  const response = await fetch(`${SERVER_URL}/iclock/${route}?${query}`, {
    method: body === undefined ? 'GET' : 'POST',
    body,
  });
  if (response.status === 401) {
    throw new Error(`Serial ${serial} is not registered or needs approval`);
  }
  if (!response.ok) {
    throw new Error(`${route} returned ${response.status}`);
  }
  return response.text();
}

/** Performs the handshake and returns the UTC offset that the server sent. */
async function fetchOffsetMinutes(): Promise<number> {
  const options = await sendRequest('cdata', { options: 'all' });
  const timeZone = Number(/^TimeZone=(.+)$/m.exec(options)?.[1]);
  return Math.abs(timeZone) <= 12 ? timeZone * 60 : timeZone;
}

async function sendPunch(biometricId: string): Promise<void> {
  const localTime = new Date(Date.now() + offsetMinutes * 60_000)
    .toISOString()
    .slice(0, 19)
    .replace('T', ' ');
  const line = `${biometricId}\t${localTime}\t0\t1\t0\t0\t0\r\n`;
  const reply = await sendRequest('cdata', { table: 'ATTLOG' }, line);
  console.log(`ID ${biometricId} at ${localTime}: ${reply}`);
}

async function pollServer(): Promise<never> {
  for (;;) {
    if ((await sendRequest('getrequest')).endsWith(':CHECK')) {
      offsetMinutes = await fetchOffsetMinutes();
    }
    // An unreferenced timer lets the process exit when its input ends.
    await sleep(POLL_INTERVAL_MS, undefined, { ref: false });
  }
}

function exitWithError(error: Error): never {
  console.error(`${SERVER_URL}: ${error.message}`);
  process.exit(1);
}

async function sendPunches(
  ids: Iterable<string> | AsyncIterable<string>,
): Promise<void> {
  for await (const id of ids) {
    await sendPunch(id.trim());
  }
}

let offsetMinutes = await fetchOffsetMinutes().catch(exitWithError);

if (biometricIds.length > 0) {
  await sendPunches(biometricIds).catch(exitWithError);
} else {
  console.log(`${serial} is connected. Type a biometric ID to punch.`);
  pollServer().catch(exitWithError);
  await sendPunches(createInterface(process.stdin)).catch(exitWithError);
}

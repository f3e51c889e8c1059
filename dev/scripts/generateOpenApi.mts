// Rewrites server/openapi.json from the server's handlers.
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';

// Not a shell redirection, which would empty the file when cargo fails.
const document = execFileSync(
  'cargo',
  ['run', '--quiet', '--example', 'frontrack-dev', '--', 'openapi'],
  { cwd: 'server', stdio: ['ignore', 'pipe', 'inherit'], maxBuffer: Infinity },
);
writeFileSync('server/openapi.json', document);

// Fails when server/openapi.json is invalid, or when regenerating changes a file.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import SwaggerParser from '@apidevtools/swagger-parser';

const SCHEMA_FILE = 'server/openapi.json';
const CLIENT_DIRECTORY = 'src/api/generated';
const REGIONS_FILE = 'src/screens/setup/regions.gen.ts';

function readGeneratedFiles(): Map<string, string> {
  const files = readdirSync(CLIENT_DIRECTORY)
    .map(name => `${CLIENT_DIRECTORY}/${name}`)
    .concat(SCHEMA_FILE, REGIONS_FILE);
  return new Map(files.map(file => [file, readFileSync(file, 'utf8')]));
}

const before = readGeneratedFiles();
execFileSync('npm', ['run', '--silent', 'generate'], { stdio: 'inherit' });
const after = readGeneratedFiles();

await SwaggerParser.validate(SCHEMA_FILE);

const staleFiles = [...new Set([...before.keys(), ...after.keys()])].filter(
  file => before.get(file) !== after.get(file),
);
if (staleFiles.length > 0) {
  console.error(`Stale, and now regenerated: ${staleFiles.join(', ')}`);
  process.exit(1);
}
console.log(`${SCHEMA_FILE} is valid, and it and the client are current.`);

// Checks what can be checked of a phone build without Xcode or the Android SDK.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['android', 'ios'] as const;
const OUTPUT_DIRECTORY = 'build/release';
const MAX_BUNDLE_BYTES = 5_000_000;
const FORBIDDEN_SOURCE =
  /^(dev|e2e|src\/test-utils|node_modules\/react-native-web)\//;
const REACT_NATIVE = 'node_modules/.bin/react-native';
const HERMES_HOST = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMESC = `node_modules/hermes-compiler/hermesc/${HERMES_HOST}/hermesc`;

type Platform = (typeof PLATFORMS)[number];

interface CliConfig {
  project: Record<Platform, object | null>;
  dependencies: Record<string, { platforms: Record<Platform, object | null> }>;
}

function readJson<Value>(file: string): Value {
  return JSON.parse(readFileSync(file, 'utf8'));
}

// react-native.config.js leaves these out on iOS.
const ANDROID_ONLY_PACKAGES = ['react-native-vision-camera-barcode-scanner'];

/** Every dependency with a podspec has native code, and must link on both platforms. */
function checkAutolinking(): void {
  const config: CliConfig = JSON.parse(
    execFileSync(REACT_NATIVE, ['config'], { encoding: 'utf8' }),
  );
  const { dependencies } = readJson<{ dependencies: object }>('package.json');
  const nativePackages = Object.keys(dependencies).filter(
    name =>
      name !== 'react-native' &&
      readdirSync(`node_modules/${name}`).some(file =>
        file.endsWith('.podspec'),
      ),
  );
  for (const platform of PLATFORMS) {
    assert.ok(config.project[platform], `No ${platform} project was found`);
    const unlinked = nativePackages.filter(
      name =>
        !config.dependencies[name]?.platforms[platform] &&
        !(platform === 'ios' && ANDROID_ONLY_PACKAGES.includes(name)),
    );
    assert.deepEqual(unlinked, [], `Not linked on ${platform}: ${unlinked}`);
  }
  console.log(`autolinking: ${nativePackages.length} native packages`);
}

function checkBundle(platform: Platform): void {
  const bundle = `${OUTPUT_DIRECTORY}/index.${platform}.bundle`;
  execFileSync(
    REACT_NATIVE,
    [
      'bundle',
      ...['--platform', platform, '--entry-file', 'index.js'],
      ...['--dev', 'false', '--minify', 'true'],
      // Metro's cache does not notice a change to babel.config.js.
      '--reset-cache',
      ...['--assets-dest', `${OUTPUT_DIRECTORY}/${platform}-assets`],
      ...['--bundle-output', bundle, '--sourcemap-output', `${bundle}.map`],
    ],
    {
      stdio: ['ignore', 'ignore', 'inherit'],
      env: { API_URL: 'https://api.example.com', ...process.env },
    },
  );
  execFileSync(
    HERMESC,
    ['-O', '-w', '-emit-binary', '-out', `${bundle}.hbc`, bundle],
    {
      stdio: 'inherit',
    },
  );

  const sources = readJson<{ sources: string[] }>(`${bundle}.map`).sources.map(
    source => path.relative('.', source),
  );
  assert.ok(sources.includes('src/App.tsx'), `${bundle}.map lacks src/App.tsx`);
  const forbidden = sources.filter(source => FORBIDDEN_SOURCE.test(source));
  assert.deepEqual(forbidden, [], `${bundle} contains ${forbidden}`);

  const byteCount = statSync(bundle).size;
  assert.ok(
    byteCount < MAX_BUNDLE_BYTES,
    `${bundle} must be under ${MAX_BUNDLE_BYTES} bytes, got ${byteCount}`,
  );
  console.log(
    `${platform}: ${(byteCount / 1e6).toFixed(2)} MB, compiles with Hermes`,
  );
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
checkAutolinking();
PLATFORMS.forEach(checkBundle);

import assert from 'node:assert/strict';
import { statSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { OUTPUT_DIRECTORY, readText, runCommand } from './commands';

const HERMES_COMPILER = path.resolve(
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);
const BUILD_SETTINGS = {
  RAFTERS_API_URL: 'https://api.rafters.example',
  RAFTERS_SENTRY_DSN: 'https://key@sentry.rafters.example/1',
};

function formatFileSize(filePath: string): string {
  return `${(statSync(filePath).size / 1e6).toFixed(2)} MB`;
}

/** Returns the bundle's path. */
function buildReleaseBundle(platform: string, buildSettings: Record<string, string>): string {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  const inputParameters = [
    // Metro's default is a single worker on two cores.
    '--max-workers',
    String(availableParallelism()),
    '--entry-file',
    'index.js',
    '--dev',
    'false',
    '--platform',
    platform,
  ];
  const outputParameters = ['--bundle-output', bundlePath, '--sourcemap-output', `${bundlePath}.map`];
  runCommand('npx', ['react-native', 'bundle', ...inputParameters, ...outputParameters], buildSettings);
  return bundlePath;
}

export function checkApiUrlRequirement() {
  for (const apiUrl of ['', 'http://api.rafters.example'])
    assert.throws(
      () => buildReleaseBundle('android', { RAFTERS_API_URL: apiUrl }),
      /RAFTERS_API_URL must be/,
    );
  console.log('Release bundles: refused without an https:// API address');
}

export function checkReleaseBundle(platform: string) {
  const bundlePath = buildReleaseBundle(platform, BUILD_SETTINGS);
  for (const [name, value] of Object.entries(BUILD_SETTINGS))
    assert(readText(bundlePath).includes(value), `The ${platform} bundle lacks the value of ${name}`);

  const { sources }: { sources: string[] } = JSON.parse(readText(`${bundlePath}.map`));
  const modulePaths = sources.map(source => path.relative('.', source));
  assert(modulePaths.includes('mobile/App.tsx'), `The ${platform} source map does not list mobile/App.tsx`);
  assert.deepEqual(
    modulePaths.filter(modulePath => /^(dev|test)\//.test(modulePath)),
    [],
    `The ${platform} bundle contains modules from dev/ or test/`,
  );

  runCommand(HERMES_COMPILER, ['-emit-binary', '-O', '-w', '-out', `${bundlePath}.hbc`, bundlePath]);
  console.log(
    `Release bundle, ${platform}: ${formatFileSize(bundlePath)}, ${formatFileSize(`${bundlePath}.hbc`)} as bytecode, no module from dev/ or test/`,
  );
}

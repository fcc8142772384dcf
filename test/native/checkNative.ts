import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = path.resolve('.cache/native');
const HERMES_COMPILER = path.resolve(
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);
const PLATFORMS = ['android', 'ios'];

function runCommand(command: string, parameters: string[]): string {
  const env = { ...process.env, RAFTERS_API_URL: 'https://api.rafters.example' };
  return execFileSync(command, parameters, { cwd: 'mobile', env, encoding: 'utf8', stdio: 'pipe' });
}

function formatFileSize(filePath: string): string {
  return `${(statSync(filePath).size / 1e6).toFixed(2)} MB`;
}

function checkAutolinking() {
  const { project, dependencies } = JSON.parse(runCommand('npx', ['react-native', 'config']));
  for (const platform of PLATFORMS) {
    assert(project[platform], `The ${platform} project was not found`);
    for (const name of Object.keys(dependencies))
      assert(dependencies[name].platforms[platform], `${name} is not autolinked on ${platform}`);
  }
  console.log(`Autolinking: ${Object.keys(dependencies).length} native packages on both platforms`);
}

function checkCodegen() {
  const script = path.resolve('node_modules/react-native/scripts/generate-codegen-artifacts.js');
  runCommand('node', [script, '-p', '.', '-t', 'all', '-o', path.join(OUTPUT_DIRECTORY, 'codegen')]);
  console.log('Codegen: all native specs parse');
}

function checkReleaseBundle(platform: string) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  const outputParameters = ['--bundle-output', bundlePath, '--sourcemap-output', `${bundlePath}.map`];
  runCommand('npx', [
    'react-native',
    'bundle',
    '--entry-file',
    'index.js',
    '--dev',
    'false',
    '--platform',
    platform,
    ...outputParameters,
  ]);

  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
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

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
checkAutolinking();
checkCodegen();
PLATFORMS.forEach(checkReleaseBundle);

import { readFile } from 'node:fs/promises';
import { build } from 'esbuild';

const { dependencies } = JSON.parse(await readFile('package.json', 'utf8'));

await build({
  entryPoints: ['src/main.ts', 'src/jobThread.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  // The contracts workspace is TypeScript source, so it is compiled in. Node loads the other packages.
  external: Object.keys(dependencies).filter(name => name !== '@rafters/contracts'),
  logLevel: 'info',
});

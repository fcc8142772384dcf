import { spawn } from 'node:child_process';
import { createDevelopmentDatabase, DEVELOPMENT_DATABASE_URL } from '../test/support/databases';
import { prepareDemo } from './demo/prepareDemo';
import { startDevelopmentServer } from './developmentServer';
import { startPreviewServer } from './preview/previewServer';
import { TEST_LOGINS } from './testLogins';

const API_PORT = Number(process.env.PORT ?? 3000);
const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 8080);
const METRO_ARGUMENTS = [
  '../node_modules/react-native/cli.js',
  'start',
  '--no-interactive',
  '--host',
  '127.0.0.1',
];

async function main() {
  const usesLivePlatforms = process.env.PLATFORMS === 'live';
  await createDevelopmentDatabase();
  const server = await startDevelopmentServer({
    databaseUrl: DEVELOPMENT_DATABASE_URL,
    port: API_PORT,
    usesLivePlatforms,
    onCodeReceived: ({ email, code }) => console.log(`Sign-in code for ${email}: ${code}`),
  });

  console.log('Preparing the demo leagues and bundling the preview. The first run takes about a minute.');
  const demo = usesLivePlatforms ? undefined : await prepareDemo(server);
  const preview = await startPreviewServer(server, PREVIEW_PORT, demo);
  const metro = spawn(process.execPath, METRO_ARGUMENTS, {
    cwd: 'mobile',
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  process.once('exit', () => metro.kill());
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.once(signal, () => server.stop().finally(() => process.exit()));

  console.log(
    `\nPreview  ${preview.url}\nAPI      ${server.url}\nMetro    http://127.0.0.1:8081\n\nTest logins`,
  );
  for (const { email, description } of Object.values(TEST_LOGINS))
    console.log(`  ${email.padEnd(28)}${description}`);
  if (demo) console.log('\nLeagues to link');
  for (const { label, value } of demo?.linkHints ?? []) console.log(`  ${label}: ${value}`);
}

main().catch(error => {
  console.error(error.message);
  process.exit(1);
});

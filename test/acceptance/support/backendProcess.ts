import { startTestServer } from '../../support/testServer';

// The server needs Node's own module loader, so it runs beside Jest. Each message calls one export of the scenario file.
const scenarios = await import(`../scenarios/${process.argv[2]}.ts`);
const server = await startTestServer(await scenarios.getServerOptions?.());

process.on('message', async ({ callId, functionName, parameters }) => {
  try {
    process.send!({ callId, result: await scenarios[functionName](server, ...parameters) });
  } catch (error) {
    process.send!({ callId, errorStack: error.stack });
  }
});
process.once('disconnect', () => server.stop().finally(() => process.exit()));
process.send!({ url: server.url });

import { execFile } from 'node:child_process';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { promisify } from 'node:util';
import express from 'express';
import { createProxyMiddleware } from 'http-proxy-middleware';
import Metro from 'metro';
import type { Demo } from '../demo/prepareDemo';
import type { DevelopmentServer } from '../developmentServer';
import { TEST_LOGINS } from '../testLogins';

const BUNDLE_PATH = '/index.bundle?platform=web&dev=false&minify=false';

async function buildStylesheet() {
  const { stdout } = await promisify(execFile)('npx', ['tailwindcss', '--input', 'src/theme/tailwind.css'], {
    cwd: 'mobile',
  });
  return stdout;
}

/** Serves the phone app in a browser. Other paths go to the API, so that both have one origin. */
export async function startPreviewServer(server: DevelopmentServer, port: number, demo?: Demo) {
  const metro = await Metro.createConnectMiddleware(
    await Metro.loadConfig({ config: 'dev/preview/metro.config.cjs' }),
  );
  const apiProxy = createProxyMiddleware({ target: server.url });

  const app = express();
  app.use(express.static('dev/preview/public'));
  app.use('/preview/fonts', express.static('mobile/src/assets/fonts'));
  app.get(['/index.bundle', '/index.map'], metro.middleware);
  app.get('/preview/app.js', (_request, response) => response.redirect(BUNDLE_PATH));
  app.get('/preview/app.css', async (_request, response) =>
    response.type('css').send(await buildStylesheet()),
  );
  app.get('/preview/panel', (_request, response) =>
    response.json({
      logins: Object.values(TEST_LOGINS).map(({ email, description }) => ({
        label: description,
        value: email,
      })),
      codes: server.smtp.receivedCodes
        .slice(-3)
        .toReversed()
        .map(({ email, code }) => ({ label: email, value: code })),
      linkHints: demo?.linkHints ?? [],
      controlLabels: demo?.controls.map(control => control.label) ?? [],
    }),
  );
  app.post('/preview/controls/:index', async (request, response) =>
    response.json(await demo?.controls[Number(request.params.index)].run()),
  );
  app.use(apiProxy);

  const httpServer = app.listen(port, '127.0.0.1').on('upgrade', apiProxy.upgrade);
  await once(httpServer, 'listening');
  const url = `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`;

  const bundleResponse = await fetch(url + BUNDLE_PATH);
  const bundleText = await bundleResponse.text();
  if (!bundleResponse.ok) throw new Error(`Bundling the preview failed: ${JSON.parse(bundleText).message}`);

  return {
    url,
    async stop() {
      httpServer.close().closeAllConnections();
      await metro.end();
    },
  };
}

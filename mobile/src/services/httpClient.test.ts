import { once } from 'node:events';
import { createServer } from 'node:http';
import { TIMEOUT_FAILURE } from './apiFailure';
import { createHttpClient } from './httpClient';

async function requestFrom(handleRequest) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const result = await createHttpClient(`http://127.0.0.1:${server.address().port}`).sendRequest(
    { url: '/me' },
    null,
  );
  server.close().closeAllConnections();
  return result;
}

test('a request without a response times out', async () => {
  expect(await requestFrom(() => {})).toEqual({ error: TIMEOUT_FAILURE });
});

test("a proxy's error page becomes a readable failure", async () => {
  const result = await requestFrom((_request, response) =>
    response.writeHead(502).end('<h1>Bad Gateway</h1>'),
  );

  expect(result).toMatchObject({
    error: { status: 502, message: 'Something went wrong. Please try again.' },
  });
});

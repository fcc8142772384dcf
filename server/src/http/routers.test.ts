import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { setUpTestServer } from '../../../test/support/setUpTestServer';

const server = await setUpTestServer();

test('reports health without a session', async () => {
  expect((await server.anonymous.get('/health')).status).toBe(200);
});

test('refuses malformed JSON', async () => {
  const response = await server.anonymous.post('/auth/code').type('json').send('{"email":');

  expect(response.body.error.code).toBe('malformed_request');
});

test('refuses a body above 100 kB', async () => {
  const response = await server.anonymous.post('/auth/code', { email: 'a'.repeat(110_000) });

  expect(response.status).toBe(413);
});

test('names a missing field', async () => {
  const response = await server.anonymous.post('/auth/code', {});

  expect(response.body.error.message).toBe('email: Invalid input: expected string, received undefined');
});

test('says when to retry after 120 writes in a minute', async () => {
  const user = await server.createUser();
  await Promise.all(range(120).map(() => user.patch('/me', { displayName: 'Ada' }).expect(200)));

  const response = await user.patch('/me', { displayName: 'Ada' });

  expect(response.status).toBe(429);
  expect(Number(response.get('Retry-After'))).toBe(response.body.error.retryAfterSeconds);
});

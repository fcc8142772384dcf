import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { createApiClient } from '../../../../test/support/apiClient';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';

const server = await setUpTestServer();

async function requestCode(email) {
  await server.anonymous.post('/auth/code', { email }).expect(204);
  return server.smtp.getLatestCode(email.trim().toLowerCase());
}

const verifyCode = (email, code) => server.anonymous.post('/auth/verify', { email, code });
const getWrongCode = code => (code === '000000' ? '000001' : '000000');

test('signs in with the e-mailed code', async () => {
  const { body } = await verifyCode('first@rafters.test', await requestCode('first@rafters.test'));

  const response = await createApiClient(server.url, body.token).get('/me');

  expect(response.body).toMatchObject({ email: 'first@rafters.test', displayName: null });
});

test('treats an address in any case and with spaces as the same account', async () => {
  const user = await server.createUser();
  const typedEmail = ` ${user.email.toUpperCase()} `;

  const response = await verifyCode(typedEmail, await requestCode(typedEmail));

  expect(response.body.user.id).toBe(user.id);
});

test('accepts a code with spaces and hyphens', async () => {
  const code = await requestCode('spaced@rafters.test');

  const response = await verifyCode('spaced@rafters.test', ` ${code.slice(0, 3)} - ${code.slice(3)} `);

  expect(response.status).toBe(200);
});

test('refuses a wrong code', async () => {
  const response = await verifyCode(
    'wrong@rafters.test',
    getWrongCode(await requestCode('wrong@rafters.test')),
  );

  expect(response.body.error.code).toBe('code_incorrect');
});

test('accepts only one of two simultaneous uses of a code', async () => {
  const code = await requestCode('twice@rafters.test');

  const responses = await Promise.all(range(2).map(() => verifyCode('twice@rafters.test', code)));

  expect(responses.map(response => response.status).sort()).toEqual([200, 400]);
});

test('refuses a code after 10 minutes', async () => {
  const code = await requestCode('late@rafters.test');
  server.clock.advanceTime({ minutes: 10 });

  expect((await verifyCode('late@rafters.test', code)).body.error.code).toBe('code_expired');
});

test('refuses the right code after five wrong attempts', async () => {
  const code = await requestCode('guess@rafters.test');
  await Promise.all(range(5).map(() => verifyCode('guess@rafters.test', getWrongCode(code))));

  expect((await verifyCode('guess@rafters.test', code)).body.error.code).toBe('code_attempts_exceeded');
});

test('sends at most five codes an hour to an address', async () => {
  await Promise.all(range(5).map(() => requestCode('many@rafters.test')));

  const response = await server.anonymous.post('/auth/code', { email: 'many@rafters.test' });

  expect(response.body.error.message).toBe("We've sent several codes to this address. Try again in 60 min.");
});

test('refuses an address that contains a header', async () => {
  const response = await server.anonymous.post('/auth/code', {
    email: 'a@rafters.test\r\nBcc: b@rafters.test',
  });

  expect(response.status).toBe(400);
});

test('stores only a hash of the token', async () => {
  const user = await server.createUser();

  const { rows } = await server.context.pool.query('SELECT * FROM sessions WHERE user_id = $1', [user.id]);

  expect(rows).toHaveLength(1);
  expect(JSON.stringify(rows)).not.toContain(user.session.token);
});

test('refuses the token after sign-out', async () => {
  const user = await server.createUser();

  await user.delete('/auth/session').expect(204);

  expect((await user.get('/me')).status).toBe(401);
});

test('closes the socket on sign-out', async () => {
  const user = await server.createUser();
  const socket = await user.connectSocket();

  await user.delete('/auth/session');

  await expect.poll(() => socket.connected, { timeout: 10_000 }).toBe(false);
});

test('refuses a socket without a valid token', async () => {
  await expect(server.anonymous.connectSocket()).rejects.toThrow('unauthorized');
});

test.each([
  ['  ', "Your name can't be blank."],
  ['A\0B', "Your name has a character that can't be saved."],
  ['🏈'.repeat(41), 'Your name can be up to 40 characters.'],
])('refuses the display name %j', async (displayName, expectedMessage) => {
  const user = await server.createUser();

  expect((await user.patch('/me', { displayName })).body.error.message).toBe(expectedMessage);
});

test('counts an emoji in a display name as one character', async () => {
  const user = await server.createUser();

  expect((await user.patch('/me', { displayName: '🏈'.repeat(40) })).body.displayName).toBe('🏈'.repeat(40));
});

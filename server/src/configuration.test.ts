import { generateKeyPairSync } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { parseConfiguration, VARIABLE_NAMES } from './configuration';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://localhost/rafters',
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'hello@rafters.test',
  PUBLIC_URL: 'https://rafters.test',
  SECRET_KEY: 'ab'.repeat(32),
};

test.each(Object.keys(ENVIRONMENT))('names %s when it is blank', name => {
  expect(() => parseConfiguration({ ...ENVIRONMENT, [name]: ' ' })).toThrow(`${name} is not set`);
});

test('describes an invalid secret without repeating it', () => {
  expect(() => parseConfiguration({ ...ENVIRONMENT, SECRET_KEY: 'hunter2' })).toThrow(
    new Error('Invalid configuration: SECRET_KEY must be 64 hexadecimal digits'),
  );
});

test('removes the trailing slash of a URL', () => {
  expect(parseConfiguration({ ...ENVIRONMENT, PUBLIC_URL: 'https://rafters.test/' }).PUBLIC_URL).toBe(
    'https://rafters.test',
  );
});

test('names the missing variable of a partly configured service', () => {
  expect(() => parseConfiguration({ ...ENVIRONMENT, GOOGLE_CLIENT_ID: 'rafters' })).toThrow(
    new Error('Invalid configuration: GOOGLE_CLIENT_SECRET is not set'),
  );
});

const EC_KEY = generateKeyPairSync('ec', { namedCurve: 'P-256' }).privateKey.export({
  type: 'pkcs8',
  format: 'pem',
});

test('accepts a private key with escaped line breaks', () => {
  const { appStore } = parseConfiguration({
    ...ENVIRONMENT,
    APP_STORE_ISSUER_ID: 'issuer',
    APP_STORE_KEY_ID: 'key',
    APP_STORE_PRIVATE_KEY: EC_KEY.replaceAll('\n', '\\n'),
  });

  expect(appStore.APP_STORE_PRIVATE_KEY).toBe(EC_KEY);
});

test('refuses a private key of the wrong type', () => {
  const googlePlay = { GOOGLE_PLAY_CLIENT_EMAIL: 'billing@rafters.test', GOOGLE_PLAY_PRIVATE_KEY: EC_KEY };

  expect(() => parseConfiguration({ ...ENVIRONMENT, ...googlePlay })).toThrow(
    'GOOGLE_PLAY_PRIVATE_KEY must be an RSA private key in PEM format',
  );
});

test('docs/deployment.md lists every variable', () => {
  const page = readFileSync('docs/deployment.md', 'utf8');

  expect(VARIABLE_NAMES.filter(name => !page.includes(`\`${name}\``))).toEqual([]);
});

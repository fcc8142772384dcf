import { expect, test } from 'vitest';
import { parseConfiguration } from './configuration';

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

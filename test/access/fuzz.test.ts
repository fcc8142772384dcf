import { flattenObject } from 'es-toolkit';
import { set } from 'es-toolkit/compat';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { takeDatabaseSnapshot } from '../support/databaseContents';
import { createPopulatedLeague } from '../support/populatedLeague';
import { setUpTestServer } from '../support/setUpTestServer';
import { ACCESS_RULES } from './accessTable';
import { callEndpoint } from './callEndpoint';

/** Values that pass a loose check and then fail in PostgreSQL or in a lookup. Every field gets each of them. */
const EDGE_VALUES = [
  'a\0b',
  2 ** 31,
  1e30,
  -1,
  1.5,
  'constructor',
  null,
  '00000000-0000-0000-0000-000000000000',
];
const RANDOM_VALUE_COUNT = 4;

const server = await setUpTestServer();
const { commissioner, values } = await createPopulatedLeague(server);
const snapshot = await takeDatabaseSnapshot(server.context.pool);

test.each(ACCESS_RULES)('%s answers no input with a 500', async (endpoint, _requiredRole, createInput) => {
  const validCall = { values, input: createInput?.(values) };
  const parameterPaths = [...endpoint.matchAll(/\/:(\w+)/g)].map(([, name]) => `values.${name}`);
  const inputPaths = Object.keys(flattenObject(validCall.input ?? {})).map(path => `input.${path}`);

  // One field changes at a time, so that the others get the call past validation.
  for (const fieldPath of [...parameterPaths, ...inputPaths, 'input.unknownField']) {
    await server.context.pool.query('DELETE FROM rate_limits');
    const property = fc.asyncProperty(fc.jsonValue({ maxDepth: 2, stringUnit: 'grapheme' }), async value => {
      const call = set(structuredClone(validCall), fieldPath, value);
      const { status } = await callEndpoint(commissioner, endpoint, call.values, call.input);
      expect(status, fieldPath).not.toBe(500);
    });
    const examples = fieldPath === 'input.unknownField' ? [] : EDGE_VALUES.map(value => [value]);
    await fc.assert(property, {
      examples,
      numRuns: examples.length + RANDOM_VALUE_COUNT,
      endOnFailure: true,
    });
    if (!endpoint.startsWith('GET')) await snapshot.restoreTables();
  }
});

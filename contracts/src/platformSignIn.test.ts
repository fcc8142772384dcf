import { expect, test } from 'vitest';
import { espnCookiesSchema } from './platformSignIn';

const UUID = '0A1B2C3D-4E5F-4A6B-8C7D-000000000001';
const COOKIES = { espnS2: 'AEB%2Bx%2Fy%3D', swid: `{${UUID}}` };
const HEADER = `region=us; espn_s2=${COOKIES.espnS2}; SWID=${COOKIES.swid}`;

test.each([
  { swid: UUID },
  { swid: ` ${UUID.toLowerCase()}\n` },
  { swid: `%7B${UUID}%7D` },
  { swid: `SWID:"{${UUID}}"` },
  { espnS2: 'AEB+x/y=' },
  { espnS2: '"AEB%2Bx\n%2Fy%3D";' },
  { espnS2: HEADER, swid: HEADER },
])('accepts the pasted ESPN cookies %j', pasted => {
  expect(espnCookiesSchema.parse({ ...COOKIES, ...pasted })).toEqual(COOKIES);
});

test.each([
  { swid: '' },
  { espnS2: ' ' },
  { espnS2: 'AEB…' },
  { espnS2: COOKIES.swid, swid: COOKIES.espnS2 },
])('refuses the ESPN cookies %j', pasted => {
  expect(espnCookiesSchema.safeParse({ ...COOKIES, ...pasted }).success).toBe(false);
});

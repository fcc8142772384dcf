import { z } from 'zod';
import { idSchema } from './http';
import { PLATFORMS } from './linking';
import { createTextSchema } from './text';

/** Accepts a bare value, one in quotes, `name=value`, or a whole `Cookie` header. */
function extractCookieValue(text: string, cookieName: string): string {
  const value = new RegExp(`${cookieName}["']?\\s*[=:]([^;]*)`, 'i').exec(text)?.[1] ?? text;
  return value.replace(/[\s"'“”;]/g, '');
}

/** Some browsers show a cookie decoded, but ESPN expects it percent-encoded. */
function encodeCookieValue(value: string): string {
  return value.replace(/[+/=]/g, encodeURIComponent);
}

function normalizeSwid(text: string): string {
  return `{${extractCookieValue(text, 'SWID')
    .replace(/[{}]|%7[BD]/gi, '')
    .toUpperCase()}}`;
}

export const espnCookiesSchema = z.object({
  espnS2: z
    .string()
    .overwrite(text => encodeCookieValue(extractCookieValue(text, 'espn_s2')))
    .regex(/^[\w%.~-]{1,2000}$/, 'Paste the whole espn_s2 value: a long run of letters, digits and % signs.'),
  swid: z
    .string()
    .overwrite(normalizeSwid)
    .regex(
      /^\{[\dA-F]{8}(-[\dA-F]{4}){3}-[\dA-F]{12}\}$/,
      'Paste the whole SWID value: five groups of letters and digits.',
    ),
});

export const mflLoginSchema = z.object({
  username: createTextSchema('The username', 200),
  password: z.string().min(1, 'Enter your password.').max(200, 'That password is too long.'),
});

export const platformSignInSchema = z.object({
  platform: z.enum(PLATFORMS),
  /** The input of `espnCookiesSchema` or `mflLoginSchema`. */
  fields: z.record(z.string(), z.string()),
});
export type PlatformSignInRequest = z.infer<typeof platformSignInSchema>;

export const reconnectRequestSchema = z.object({
  signInId: idSchema,
  /** The default is the connection where the league plays today. */
  connectionId: idSchema.optional(),
});
export type ReconnectRequest = z.infer<typeof reconnectRequestSchema>;

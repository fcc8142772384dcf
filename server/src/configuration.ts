import { createPrivateKey } from 'node:crypto';
import { attempt, mapValues } from 'es-toolkit';
import { z } from 'zod';

const httpUrlSchema = z
  .url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' })
  .overwrite(url => url.replace(/\/+$/, ''));

/** Accepts `\n` for a line break, because many hosts take only single-line values. */
function createPrivateKeySchema(keyType: 'ec' | 'rsa'): z.ZodString {
  return z
    .string()
    .overwrite(pem => pem.replaceAll('\\n', '\n'))
    .refine(
      pem => attempt(() => createPrivateKey(pem).asymmetricKeyType)[1] === keyType,
      `must be an ${keyType.toUpperCase()} private key in PEM format`,
    );
}

/** A service is available when all of its variables are set. Setting only some of them is an error. */
const OPTIONAL_SERVICES = {
  appleSignIn: z.object({
    APPLE_CLIENT_ID: z.string(),
    APPLE_TEAM_ID: z.string(),
    APPLE_KEY_ID: z.string(),
    APPLE_PRIVATE_KEY: createPrivateKeySchema('ec'),
  }),
  googleSignIn: z.object({ GOOGLE_CLIENT_ID: z.string(), GOOGLE_CLIENT_SECRET: z.string() }),
  appStore: z.object({
    APP_STORE_ISSUER_ID: z.string(),
    APP_STORE_KEY_ID: z.string(),
    APP_STORE_PRIVATE_KEY: createPrivateKeySchema('ec'),
  }),
  googlePlay: z.object({
    GOOGLE_PLAY_CLIENT_EMAIL: z.string(),
    GOOGLE_PLAY_PRIVATE_KEY: createPrivateKeySchema('rsa'),
  }),
};

const variablesSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string().includes('@', 'must contain an e-mail address'),
  PUBLIC_URL: httpUrlSchema,
  SECRET_KEY: z.string().regex(/^[0-9a-f]{64}$/i, 'must be 64 hexadecimal digits'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('must be an integer from 0 to 65535').int().min(0).max(65535).default(3000),
  SLEEPER_BASE_URL: httpUrlSchema.default('https://api.sleeper.app'),
  ESPN_BASE_URL: httpUrlSchema.default('https://lm-api-reads.fantasy.espn.com'),
  ESPN_FAN_BASE_URL: httpUrlSchema.default('https://fan.api.espn.com'),
  ESPN_SCOREBOARD_BASE_URL: httpUrlSchema.default('https://site.api.espn.com'),
  MFL_BASE_URL: httpUrlSchema.default('https://api.myfantasyleague.com'),
  APPLE_ISSUER_URL: httpUrlSchema.default('https://appleid.apple.com'),
  GOOGLE_ISSUER_URL: httpUrlSchema.default('https://accounts.google.com'),
  APP_STORE_BASE_URL: httpUrlSchema.default('https://api.storekit.apple.com'),
  APP_STORE_SANDBOX_BASE_URL: httpUrlSchema.default('https://api.storekit-sandbox.apple.com'),
  GOOGLE_PLAY_BASE_URL: httpUrlSchema.default('https://androidpublisher.googleapis.com'),
  GOOGLE_PLAY_TOKEN_URL: httpUrlSchema.default('https://oauth2.googleapis.com/token'),
  TERMS_URL: httpUrlSchema.optional(),
  PRIVACY_POLICY_URL: httpUrlSchema.optional(),
});

const configurationSchema = variablesSchema.extend(z.object(OPTIONAL_SERVICES).partial().shape);

export type Configuration = z.infer<typeof configurationSchema>;

export const VARIABLE_NAMES = [variablesSchema, ...Object.values(OPTIONAL_SERVICES)].flatMap(schema =>
  Object.keys(schema.shape),
);

/** Validates `environment`, treating blank values as unset. The error names each variable that is missing or invalid. */
export function parseConfiguration(environment: Record<string, string | undefined>): Configuration {
  const variables = Object.fromEntries(
    VARIABLE_NAMES.map(name => [name, environment[name]?.trim() || undefined]),
  );
  const services = mapValues(OPTIONAL_SERVICES, schema =>
    Object.keys(schema.shape).some(name => variables[name]) ? variables : undefined,
  );
  const result = configurationSchema.safeParse({ ...variables, ...services });
  if (result.success) return result.data;

  const problems = result.error.issues.map(issue => {
    const name = String(issue.path.at(-1));
    return `${name} ${variables[name] === undefined ? 'is not set' : issue.message}`;
  });
  throw new Error(`Invalid configuration: ${problems.join('; ')}`);
}

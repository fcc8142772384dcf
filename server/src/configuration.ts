import { z } from 'zod';

const httpUrlSchema = z
  .url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' })
  .overwrite(url => url.replace(/\/+$/, ''));

const configurationSchema = z.object({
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
});

export type Configuration = z.infer<typeof configurationSchema>;

/** Validates `environment`, treating blank values as unset. The error names each variable that is missing or invalid. */
export function parseConfiguration(environment: Record<string, string | undefined>): Configuration {
  const variables = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const result = configurationSchema.safeParse(variables);
  if (result.success) return result.data;

  const problems = result.error.issues.map(issue => {
    const name = String(issue.path[0]);
    return `${name} ${variables[name] === undefined ? 'is not set' : issue.message}`;
  });
  throw new Error(`Invalid configuration: ${problems.join('; ')}`);
}

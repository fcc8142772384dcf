import { BLANK_QUERY_MESSAGE, leagueQuerySchema, type Platform } from '@rafters/contracts/linking';
import { espnCookiesSchema, mflLoginSchema } from '@rafters/contracts/platformSignIn';
import { z } from 'zod';
import type { TextFieldProps } from '../../components/Input/TextField';

export type FormValues = Record<string, string>;

/** The field `query` is the league search. Any other field belongs to the platform's sign-in. */
export interface FormDefinition {
  /** The label in the switch between a platform's forms. */
  name: string;
  schema: z.ZodObject<Record<string, z.ZodString>>;
  fields: (TextFieldProps & { name: string })[];
  steps?: { title: string; texts: string[] };
  privacyNote?: string;
}

function createQueryForm(name: string, field: TextFieldProps): FormDefinition {
  return {
    name,
    schema: z.object({ query: leagueQuerySchema.min(1, BLANK_QUERY_MESSAGE) }),
    fields: [{ name: 'query', ...field }],
  };
}

/** Finds a league without a sign-in. */
export const QUERY_FORMS: Record<Platform, FormDefinition> = {
  sleeper: createQueryForm('Username', {
    label: 'Username or league ID',
    hint: 'A link to your league works too. Rafters only reads your league.',
  }),
  espn: createQueryForm('Public league', {
    label: 'League ID or link',
    hint: 'The ID is the number after "leagueId=" in your league\'s web address.',
  }),
  mfl: createQueryForm('League ID', {
    label: 'League ID or link',
    hint: "The ID ends your league's home page address. For a league that has moved away, paste the whole address.",
  }),
};

export const SIGN_IN_FORMS: Partial<Record<Platform, FormDefinition>> = {
  espn: {
    name: 'Private league',
    schema: espnCookiesSchema,
    steps: {
      title: 'Find your two ESPN cookies',
      texts: [
        'On a computer, sign in at fantasy.espn.com.',
        'Right-click the page and choose Inspect. Open Application (Storage in Safari and Firefox), then Cookies.',
        'Copy the values of espn_s2 and SWID, and paste them here.',
      ],
    },
    fields: [
      { name: 'espnS2', label: 'espn_s2', placeholder: 'AEB…', autoComplete: 'off' },
      { name: 'swid', label: 'SWID', placeholder: '{1A2B3C4D-…}', autoComplete: 'off' },
    ],
    privacyNote: 'Your cookies are stored encrypted, sent only to ESPN, and erased if you leave the league.',
  },
  mfl: {
    name: 'Sign in',
    schema: mflLoginSchema,
    fields: [
      { name: 'username', label: 'MyFantasyLeague username', autoComplete: 'username' },
      { name: 'password', label: 'Password', autoComplete: 'current-password', secureTextEntry: true },
    ],
    privacyNote: 'Rafters passes your password to MyFantasyLeague once and never stores it.',
  },
};

/** An account's league list can lack an old league, so a sign-in also takes a league ID. */
export function addOptionalQuery(form: FormDefinition): FormDefinition {
  return {
    ...form,
    schema: form.schema.extend({ query: leagueQuerySchema }),
    fields: [
      ...form.fields,
      {
        name: 'query',
        label: 'League ID or link (optional)',
        hint: 'Leave it empty to see all your leagues.',
      },
    ],
  };
}

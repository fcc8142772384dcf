import { z } from 'zod';
import { idSchema } from './http';
import { createOptionalTextSchema, createTextSchema } from './text';

export const PLATFORMS = ['sleeper', 'espn', 'mfl'] as const;
export type Platform = (typeof PLATFORMS)[number];

export const PLATFORM_NAMES: Record<Platform, string> = {
  sleeper: 'Sleeper',
  espn: 'ESPN',
  mfl: 'MyFantasyLeague',
};

export const LEAGUE_FORMATS = ['redraft', 'keeper', 'dynasty'] as const;
export type LeagueFormat = (typeof LEAGUE_FORMATS)[number];

export const MAX_SEASON_COUNT = 20;

const SEASON_COUNT_MESSAGE = `Choose between 1 and ${MAX_SEASON_COUNT} seasons.`;

/** A username, a league ID or a league's URL. */
export const leagueQuerySchema = createOptionalTextSchema('The username or league ID', 300);

export const BLANK_QUERY_MESSAGE = 'Fill this in to find your league.';

export const leagueSearchSchema = z
  .object({
    platform: z.enum(PLATFORMS),
    /** If it is blank, the search lists the leagues of the account in `signInId`. */
    query: leagueQuerySchema.default(''),
    signInId: idSchema.optional(),
  })
  .refine(search => search.query !== '' || search.signInId !== undefined, BLANK_QUERY_MESSAGE);
export type LeagueSearch = z.infer<typeof leagueSearchSchema>;

export const linkRequestSchema = z.object({
  platform: z.enum(PLATFORMS),
  externalLeagueId: createTextSchema('The league ID', 300),
  seasonCount: z
    .int(SEASON_COUNT_MESSAGE)
    .min(1, SEASON_COUNT_MESSAGE)
    .max(MAX_SEASON_COUNT, SEASON_COUNT_MESSAGE),
  signInId: idSchema.optional(),
});
export type LinkRequest = z.infer<typeof linkRequestSchema>;

/** A league as its platform describes it. */
export interface PlatformLeague {
  externalLeagueId: string;
  name: string;
  avatarUrl: string | null;
  year: number;
  /** `teamCount` and `format` are null where an account's league list lacks them. */
  teamCount: number | null;
  format: LeagueFormat | null;
}

export interface LeagueSearchResult extends PlatformLeague {
  /** The Rafters league for this platform league that the user already belongs to. */
  joinedLeagueId: string | null;
  /** Whether any user has linked this platform league. */
  isOnRafters: boolean;
}

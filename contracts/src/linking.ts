import { z } from 'zod';
import { createTextSchema } from './text';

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

export const leagueSearchSchema = z.object({
  platform: z.enum(PLATFORMS),
  /** A username, a league ID or a league's URL. */
  query: createTextSchema('The username or league ID', 300),
});
export type LeagueSearch = z.infer<typeof leagueSearchSchema>;

export const linkRequestSchema = z.object({
  platform: z.enum(PLATFORMS),
  externalLeagueId: createTextSchema('The league ID', 300),
  seasonCount: z
    .int(SEASON_COUNT_MESSAGE)
    .min(1, SEASON_COUNT_MESSAGE)
    .max(MAX_SEASON_COUNT, SEASON_COUNT_MESSAGE),
});
export type LinkRequest = z.infer<typeof linkRequestSchema>;

/** A league as its platform describes it. */
export interface PlatformLeague {
  externalLeagueId: string;
  name: string;
  avatarUrl: string | null;
  year: number;
  teamCount: number;
  format: LeagueFormat;
}

export interface LeagueSearchResult extends PlatformLeague {
  /** The Rafters league for this platform league that the user already belongs to. */
  joinedLeagueId: string | null;
  /** Whether any user has linked this platform league. */
  isOnRafters: boolean;
}

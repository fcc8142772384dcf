import { z } from 'zod';
import { platformNameSchema } from '../seasonData';

/** Sleeper sends null, or nothing, for most empty values. */
function withDefault<Value>(schema: z.ZodType<Value>, fallback: Value): z.ZodType<Value> {
  return schema.nullish().transform(value => value ?? fallback);
}

const countSchema = withDefault(z.number(), 0);
const yearSchema = z.coerce.number().int();
const rosterIdSchema = z.int().transform(String);
const playerIdsSchema = withDefault(z.array(z.string()), []);

export const stateSchema = z.object({ season: yearSchema, season_type: z.string(), week: z.int() });

export const accountSchema = z.object({ user_id: z.string() });

export const leagueSchema = z.object({
  league_id: z.string(),
  /** The chain of seasons ends with null or "0". */
  previous_league_id: z
    .string()
    .nullish()
    .transform(id => (id && id !== '0' ? id : null)),
  name: platformNameSchema,
  avatar: z.string().nullish(),
  season: yearSchema,
  sport: z.string(),
  status: z.string(),
  total_rosters: z.int(),
  roster_positions: z.array(z.string()),
  scoring_settings: z.record(z.string(), countSchema),
  metadata: withDefault(z.record(z.string(), z.unknown()), {}),
  settings: z.object({
    type: countSchema,
    leg: countSchema,
    last_scored_leg: countSchema,
    playoff_week_start: countSchema,
    playoff_teams: countSchema,
    playoff_round_type: countSchema,
    playoff_type: countSchema,
    league_average_match: countSchema,
    best_ball: countSchema,
  }),
});

export const userSchema = z.object({
  user_id: z.string(),
  display_name: z.string(),
  avatar: z.string().nullish(),
  is_owner: z.boolean().nullish(),
  metadata: z.object({ team_name: z.string().nullish(), avatar: z.string().nullish() }).nullish(),
});

export const rosterSchema = z.object({
  roster_id: rosterIdSchema,
  owner_id: z.string().nullish(),
  players: playerIdsSchema,
  metadata: z.object({ record: z.string().nullish() }).nullish(),
  settings: z.object({
    wins: countSchema,
    losses: countSchema,
    ties: countSchema,
    fpts: countSchema,
    fpts_decimal: countSchema,
    fpts_against: countSchema,
    fpts_against_decimal: countSchema,
    division: z.int().nullish(),
  }),
});

export const matchupEntrySchema = z.object({
  roster_id: rosterIdSchema,
  matchup_id: z.int().nullish(),
  points: countSchema,
  custom_points: z.number().nullish(),
  players: z.array(z.string()).nullish(),
  starters: withDefault(z.array(z.string().nullable()), []),
  players_points: withDefault(z.record(z.string(), countSchema), {}),
});

export const bracketGameSchema = z
  .object({
    m: z.int(),
    r: z.int(),
    p: z.int().nullish(),
    t1: rosterIdSchema.nullish(),
    t2: rosterIdSchema.nullish(),
    w: rosterIdSchema.nullish(),
    l: rosterIdSchema.nullish(),
  })
  .transform(game => ({
    gameNumber: game.m,
    round: game.r,
    winnerRank: game.p ?? null,
    homeTeamId: game.t1 ?? null,
    awayTeamId: game.t2 ?? null,
    winnerTeamId: game.w ?? null,
    loserTeamId: game.l ?? null,
  }));

const rosterIdsByPlayerSchema = withDefault(z.record(z.string(), rosterIdSchema), {});

export const transactionSchema = z.object({
  transaction_id: z.string(),
  type: z.string(),
  status: z.string(),
  leg: z.int(),
  created: z.number(),
  status_updated: z.number().nullish(),
  settings: z.object({ waiver_bid: z.number().nullish() }).nullish(),
  adds: rosterIdsByPlayerSchema,
  drops: rosterIdsByPlayerSchema,
  draft_picks: withDefault(
    z.array(
      z.object({
        season: yearSchema,
        round: z.int(),
        roster_id: rosterIdSchema,
        previous_owner_id: rosterIdSchema,
        owner_id: rosterIdSchema,
      }),
    ),
    [],
  ),
  waiver_budget: withDefault(
    z.array(z.object({ sender: rosterIdSchema, receiver: rosterIdSchema, amount: z.number() })),
    [],
  ),
});

export const draftSchema = z.object({
  draft_id: z.string(),
  type: z.string(),
  /** Maps a user id to a draft slot. */
  draft_order: withDefault(z.record(z.string(), z.int()), {}),
  /** Present only in the response for a single draft. */
  slot_to_roster_id: withDefault(z.record(z.string(), rosterIdSchema.nullable()), {}),
});

export const draftPickSchema = z.object({
  pick_no: z.int(),
  round: z.int(),
  draft_slot: z.int(),
  roster_id: z.coerce.string().nullish(),
  player_id: z.string(),
  is_keeper: z.boolean().nullish(),
  metadata: z.object({ amount: z.coerce.number().nullish() }).nullish(),
});

export type SleeperLeague = z.infer<typeof leagueSchema>;
export type SleeperUser = z.infer<typeof userSchema>;
export type SleeperRoster = z.infer<typeof rosterSchema>;
export type SleeperMatchupEntry = z.infer<typeof matchupEntrySchema>;
export type SleeperBracketGame = z.infer<typeof bracketGameSchema>;
export type SleeperTransaction = z.infer<typeof transactionSchema>;
export type SleeperDraft = z.infer<typeof draftSchema> & { picks: z.infer<typeof draftPickSchema>[] };

/** Everything downloaded for one season. */
export interface SleeperSeason {
  league: SleeperLeague;
  users: SleeperUser[];
  rosters: SleeperRoster[];
  matchupEntries: (SleeperMatchupEntry & { week: number })[];
  transactions: SleeperTransaction[];
  winnersBracket: SleeperBracketGame[];
  losersBracket: SleeperBracketGame[];
  drafts: SleeperDraft[];
  hasFailedRequest: boolean;
}
